export async function getProgress(apiClient, query, signal) {
    return (await apiClient.get('/progress', { params: query, signal })).data;
}
