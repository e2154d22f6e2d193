import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns a store of the member's view settings, such as filters, restored from `memberStorage`. */
export async function restoreSettingsStore(memberStorage) {
    const options = { name: 'settings', version: 1, storage: createJSONStorage(() => memberStorage) };
    const store = createStore(persist(() => ({}), { ...options, skipHydration: true }));
    await store.persist.rehydrate();
    return store;
}
