export async function listProjects(apiClient, signal) {
    return (await apiClient.get('/projects', { signal })).data.items;
}

export async function updateProject(apiClient, projectId, changes) {
    return (await apiClient.patch(`/projects/${projectId}`, changes)).data;
}
