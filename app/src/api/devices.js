export async function saveDevice(apiClient, device) {
    await apiClient.put('/devices', device);
}
