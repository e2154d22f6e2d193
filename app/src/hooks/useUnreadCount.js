import { listNotifications } from '../api/notifications.js';
import { useServerQuery } from './useServerQuery.js';

export const UNREAD_COUNT_QUERY = {
    queryKey: ['unreadCount'],
    load: async (apiClient, signal) => (await listNotifications(apiClient, { limit: 1 }, signal)).unread_count,
};

export function useUnreadCount() {
    return useServerQuery(UNREAD_COUNT_QUERY).data ?? 0;
}
