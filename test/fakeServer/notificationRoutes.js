import { randomUUID } from 'node:crypto';
import { notificationListQuerySchema, readAllSchema } from '@crewdue/domain/notifications/schemas';
import { slicePage } from './paging.js';

export function notifyMembers({ notifications }, { actor, now }, memberIds, kind, item) {
    for (const memberId of memberIds.filter((id) => id !== actor.id)) {
        notifications.unshift({
            id: randomUUID(),
            member_id: memberId,
            kind,
            target_type: kind.split('_')[0],
            target_id: item.id,
            title: item.title,
            body: actor.display_name,
            read: false,
            created_at: now.toISOString(),
        });
    }
}

function listOwnNotifications({ notifications }, actor) {
    return notifications.filter((notification) => notification.member_id === actor.id);
}

function listNotifications(database, { actor, query }) {
    const notifications = listOwnNotifications(database, actor);
    return [
        200,
        { ...slicePage(notifications, query), unread_count: notifications.filter(({ read }) => !read).length },
    ];
}

function markAllRead(database, { actor, body, now }) {
    for (const notification of listOwnNotifications(database, actor)) {
        notification.read ||= notification.created_at <= (body?.latest_created_at ?? now.toISOString());
    }
    return [204];
}

export const NOTIFICATION_ROUTES = {
    'GET /notifications': { querySchema: notificationListQuerySchema, handle: listNotifications },
    'POST /notifications/read-all': { bodySchema: readAllSchema, handle: markAllRead },
};
