export function countBytes(text) {
    return new TextEncoder().encode(text).length;
}

/** Returns the part of `storage`, an AsyncStorage, whose keys belong to one member. */
export function createMemberStorage(storage, memberId) {
    const namespace = `crewdue/${memberId}/`;

    async function listStorageKeys(keyPrefix) {
        return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(namespace + keyPrefix));
    }

    return {
        getItem: (key) => storage.getItem(namespace + key),
        setItem: (key, text) => storage.setItem(namespace + key, text),
        removeItem: (key) => storage.removeItem(namespace + key),

        /** Returns `[key, text]` for each key that starts with `keyPrefix`. */
        async readEntries(keyPrefix) {
            const entries = await storage.multiGet(await listStorageKeys(keyPrefix));
            return entries.map(([storageKey, text]) => [storageKey.slice(namespace.length), text]);
        },

        async removeEntries(keyPrefix) {
            await storage.multiRemove(await listStorageKeys(keyPrefix));
        },
    };
}
