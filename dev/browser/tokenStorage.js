import { TOKEN_KEY } from './storageKeys.js';

/** Uses sessionStorage, which is per tab, so that two tabs can be signed in as two members. */
export const tokenStorage = {
    async readToken() {
        return sessionStorage.getItem(TOKEN_KEY);
    },
    async writeToken(token) {
        sessionStorage.setItem(TOKEN_KEY, token);
    },
    async deleteToken() {
        sessionStorage.removeItem(TOKEN_KEY);
    },
};
