import { MAX_DELIVERY_ATTEMPTS } from '@crewdue/domain/notifications/rules';
import { sql } from '../database/sql.js';
import { buildJobInsert, NOTIFICATION_PUSH_QUEUE } from '../jobs/jobQueue.js';
import { RECIPIENTS } from '../preferences/repository.js';

/** Returns the statement that inserts those of `notifications` whose member is active. */
export function buildNotificationInsert(notifications, now) {
    return sql`
        INSERT INTO notifications (member_id, kind, target_type, target_id, title, body, created_at)
        SELECT member_id, kind, target_type, target_id, title, body, ${now}
        FROM json_populate_recordset(NULL::notifications, ${JSON.stringify(notifications)})
        WHERE (SELECT active FROM members WHERE members.id = member_id)`;
}

/** As buildNotificationInsert, and also enqueues a push for each member who has push on and a device. */
export function buildPushedNotificationInsert(notifications, now) {
    const jobRows = sql`
        SELECT ${NOTIFICATION_PUSH_QUEUE}::text, jsonb_build_object('notification_id', inserted.id), 0 AS priority
        FROM inserted
        WHERE (SELECT 'push' = ANY(channels) FROM ${RECIPIENTS} AS recipients WHERE recipients.id = inserted.member_id)`;
    return sql`
        WITH inserted AS (${buildNotificationInsert(notifications, now)} RETURNING id, member_id)
        ${buildJobInsert(jobRows, { retryLimit: MAX_DELIVERY_ATTEMPTS - 1 })}`;
}

/** Resolves to the notification if it is still unread and its member still receives pushes. */
export async function findPushableNotification(database, notificationId) {
    const { rows } = await database.query(sql`
        SELECT member_id, target_type, target_id, title, body
        FROM notifications
        JOIN ${RECIPIENTS} AS recipients ON recipients.id = member_id
        WHERE notifications.id = ${notificationId} AND NOT read AND 'push' = ANY(channels)`);
    return rows[0];
}

/** Lists up to `rowLimit` notifications, newest first, after `cursorKey`: `[created_at, sequence_number]` or null. */
export async function listNotifications(database, memberId, cursorKey, rowLimit) {
    const cursorCondition = cursorKey
        ? sql`(created_at, sequence_number) < (${cursorKey[0]}, ${cursorKey[1]})`
        : sql`true`;
    const { rows } = await database.query(sql`
        SELECT id, member_id, kind, target_type, target_id, title, body, read, created_at, sequence_number
        FROM notifications
        WHERE member_id = ${memberId} AND ${cursorCondition}
        ORDER BY created_at DESC, sequence_number DESC
        LIMIT ${rowLimit}`);
    return rows;
}

export async function countUnreadNotifications(database, memberId) {
    const { rows } = await database.query(sql`
        SELECT count(*) FROM notifications WHERE member_id = ${memberId} AND NOT read`);
    return rows[0].count;
}

/** Resolves to whether `memberId` has that notification. */
export async function markNotificationRead(database, memberId, notificationId) {
    const { rowCount } = await database.query(sql`
        UPDATE notifications SET read = true WHERE id = ${notificationId} AND member_id = ${memberId}`);
    return rowCount > 0;
}

/** Marks the notifications created up to and including `latestCreatedAt`, or all of them when it is nullish. */
export async function markNotificationsReadUpTo(database, memberId, latestCreatedAt) {
    await database.query(sql`
        UPDATE notifications SET read = true
        WHERE member_id = ${memberId} AND NOT read AND created_at <= ${latestCreatedAt ?? 'infinity'}`);
}
