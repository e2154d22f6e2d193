function omitSecrets({ password, second_factor_code, ...account }) {
    return { display_name: null, email: null, phone: null, is_admin: false, ...account };
}

/**
 * Creates an in-memory AccountDirectory. An entry of `accounts` is an account plus its `password` and an optional
 * `second_factor_code`. `accounts` and `isAvailable` can be changed at any time.
 */
export function createFakeAccountDirectory(accounts = []) {
    function readAccounts() {
        if (!directory.isAvailable) {
            throw new Error('The fake account directory has isAvailable set to false');
        }
        return directory.accounts;
    }

    const directory = {
        accounts,
        isAvailable: true,

        async listAccounts() {
            return readAccounts().map(omitSecrets);
        },

        async verifyCredentials({ username, password, second_factor_code }) {
            const account = readAccounts().find((candidate) => candidate.username === username);
            if (account?.password !== password) {
                return { outcome: 'rejected' };
            }
            if (account.second_factor_code && account.second_factor_code !== second_factor_code) {
                return { outcome: second_factor_code ? 'rejected' : 'second_factor_required' };
            }
            return { outcome: 'accepted', account: omitSecrets(account) };
        },
    };
    return directory;
}
