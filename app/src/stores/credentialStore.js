import { createSerialExecutor } from './scheduling.js';

const FORMAT_VERSION = 1;

/**
 * Keeps `{ session: { token, profile } | null, signedOutTokens }` in secure storage. The profile is stored with the
 * token, so that an offline start does not depend on the cache. `signedOutTokens` are still to be revoked.
 */
export function createCredentialStore(tokenStorage) {
    const runSerially = createSerialExecutor();
    let credentials = { version: FORMAT_VERSION, session: null, signedOutTokens: [] };

    async function persistCredentials() {
        // Deleting first means that a failed write cannot leave an ended session for the next start to restore.
        if (credentials.session === null) {
            await tokenStorage.deleteToken();
        }
        if (credentials.session !== null || credentials.signedOutTokens.length > 0) {
            await tokenStorage.writeToken(JSON.stringify(credentials));
        }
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
