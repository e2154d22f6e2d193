import { findRecipientTimezones } from '../preferences/repository.js';
import { buildPushedNotificationInsert } from './repository.js';

function selectOnePerRecipient(actor, notifications) {
    const seenMemberIds = new Set([actor.id]);
    return notifications.filter(({ member_id }) => !seenMemberIds.has(member_id) && seenMemberIds.add(member_id));
}

function hasZonedBody(notification) {
    return typeof notification.body === 'function';
}

async function renderZonedBodies(transaction, notifications) {
    const memberIds = notifications.map(({ member_id }) => member_id);
    const timezonesByMemberId = await findRecipientTimezones(transaction, memberIds);
    return notifications
        .filter(({ member_id }) => timezonesByMemberId.has(member_id))
        .map((notification) =>
            hasZonedBody(notification)
                ? { ...notification, body: notification.body(timezonesByMemberId.get(notification.member_id)) }
                : notification,
        );
}

/**
 * Adds `notifications` (`{ member_id, kind, target_type, target_id, title, body }`) and their push jobs to
 * `transaction`. `actor` and inactive members get nothing, and any other member only their first entry. A `body` that
 * names a time is a function from the recipient's IANA timezone to the text, and costs one round trip.
 */
export async function notifyMembers(transaction, actor, notifications, now) {
    const selected = selectOnePerRecipient(actor, notifications);
    const rendered = selected.some(hasZonedBody) ? await renderZonedBodies(transaction, selected) : selected;
    if (rendered.length > 0) {
        transaction.enqueueStatement(buildPushedNotificationInsert(rendered, now));
    }
}
