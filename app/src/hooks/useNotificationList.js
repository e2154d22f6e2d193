import { useQueryClient } from '@tanstack/react-query';
import { listNotifications, markNotificationRead, markNotificationsReadUpTo } from '../api/notifications.js';
import { ignoreError } from '../stores/scheduling.js';
import { enqueueToast } from '../stores/toastStore.js';
import { describeError } from '../utils/errorMessages.js';
import { useApiClient, usePagedServerQuery } from './useServerQuery.js';
import { UNREAD_COUNT_QUERY } from './useUnreadCount.js';

const LIST_QUERY = {
    queryKey: ['notifications'],
    load: (apiClient, signal, cursor) => listNotifications(apiClient, { cursor }, signal),
};

/** The paged notifications with `unreadCount`, `markRead(notification)` and `markAllRead()`. Neither rejects. */
export function useNotificationList() {
    const apiClient = useApiClient();
    const queryClient = useQueryClient();
    const list = usePagedServerQuery(LIST_QUERY);

    function invalidateQueries() {
        return Promise.all(
            [LIST_QUERY, UNREAD_COUNT_QUERY].map(({ queryKey }) => queryClient.invalidateQueries({ queryKey })),
        );
    }

    async function markRead(notification) {
        if (!notification.read) {
            // The member asked to open the item, so a failure only leaves the notification unread.
            await markNotificationRead(apiClient, notification.id).then(invalidateQueries, ignoreError);
        }
    }

    // A notification that the list has not shown yet stays unread.
    function markAllRead() {
        return markNotificationsReadUpTo(apiClient, list.items[0].created_at).then(invalidateQueries, (error) =>
            enqueueToast({ message: `Not marked as read. ${describeError(error)}` }),
        );
    }

    return { ...list, unreadCount: list.data?.pages[0].unread_count ?? 0, markRead, markAllRead };
}
