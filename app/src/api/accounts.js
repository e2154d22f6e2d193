export async function checkHealth(apiClient) {
    await apiClient.get('/health');
}

export async function createSessionToken(apiClient, credentials) {
    return (await apiClient.post('/auth/sign-in', credentials)).data.token;
}

export async function revokeSessionToken(apiClient) {
    await apiClient.post('/auth/sign-out', {});
}

/** Returns `{ member, organisation, configured_channels }`. */
export async function readProfile(apiClient) {
    return (await apiClient.get('/me')).data;
}

export async function listMembers(apiClient, signal) {
    return (await apiClient.get('/members', { signal })).data.items;
}
