export async function listNotifications(apiClient, params, signal) {
    return (await apiClient.get('/notifications', { params, signal })).data;
}

export async function markNotificationRead(apiClient, notificationId) {
    await apiClient.post(`/notifications/${notificationId}/read`);
}

export async function markNotificationsReadUpTo(apiClient, latestCreatedAt) {
    await apiClient.post('/notifications/read-all', { latest_created_at: latestCreatedAt });
}

/** Marks the recent notifications about one task or meeting as read. */
export async function markTargetNotificationsRead(apiClient, targetId) {
    const { items } = await listNotifications(apiClient);
    const unreadItems = items.filter(({ read, target_id }) => !read && target_id === targetId);
    await Promise.all(unreadItems.map(({ id }) => markNotificationRead(apiClient, id)));
}
