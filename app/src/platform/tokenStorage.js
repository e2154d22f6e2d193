import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'crewdue.token';

// Readable while the phone is locked, and never restored from an iOS backup to another device.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores the session token in the iOS Keychain, or encrypted with a key in the Android Keystore. */
export const tokenStorage = {
    readToken() {
        return SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS);
    },
    writeToken(token) {
        return SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS);
    },
    deleteToken() {
        return SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS);
    },
};
