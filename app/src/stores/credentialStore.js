import { createSerialExecutor } from './scheduling.js';

const FORMAT_VERSION = 1;

/**
 * Keeps `{ session: { token, profile } | null, signedOutTokens }` in secure storage. The profile is stored with the
 * token, so that an offline start does not depend on the cache. `signedOutTokens` are still to be revoked.
 */
export function createCredentialStore(tokenStorage) {
    const runSerially = createSerialExecutor();
    let credentials = { version: FORMAT_VERSION, session: null, signedOutTokens: [] };

    function persistCredentials() {
        const isEmpty = credentials.session === null && credentials.signedOutTokens.length === 0;
        return isEmpty ? tokenStorage.deleteToken() : tokenStorage.writeToken(JSON.stringify(credentials));
    }

    return {
        getCredentials: () => credentials,

        async restoreCredentials() {
            const storedCredentials = JSON.parse((await tokenStorage.readToken()) ?? 'null');
            if (storedCredentials?.version === FORMAT_VERSION) {
                credentials = storedCredentials;
            }
        },

        updateCredentials(changes) {
            credentials = { ...credentials, ...changes };
            return runSerially(persistCredentials);
        },
    };
}
