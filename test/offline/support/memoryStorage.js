/**
 * Returns the AsyncStorage methods that the app uses, over the Map `entries`. Each call first awaits
 * `beforeOperation(methodName, key)`, which can delay it or make it fail.
 */
export function createMemoryStorage(entries, beforeOperation) {
    const methods = {
        getItem: (key) => entries.get(key) ?? null,
        setItem: (key, text) => entries.set(key, text),
        removeItem: (key) => entries.delete(key),
        getAllKeys: () => [...entries.keys()],
        multiGet: (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
        multiRemove: (keys) => keys.forEach((key) => entries.delete(key)),
    };
    return Object.fromEntries(
        Object.entries(methods).map(([methodName, method]) => [
            methodName,
            async (key, text) => {
                await beforeOperation(methodName, key);
                return method(key, text);
            },
        ]),
    );
}

/** Returns a `beforeOperation` that fails `failingMethodName` for the keys that contain `keySubstring`. */
export function failStorage(failingMethodName, keySubstring = '') {
    return (methodName, key) => {
        if (methodName === failingMethodName && key.includes(keySubstring)) {
            throw new Error('database or disk is full');
        }
    };
}
