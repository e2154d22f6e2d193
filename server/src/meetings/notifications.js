import { parseLocation } from '@crewdue/domain/locations/parse';
import { computeDurationMs, listAttendeeIds } from '@crewdue/domain/meetings/rules';
import { formatZonedTime } from '@crewdue/domain/notifications/zonedTime';
import { notifyMembers } from '../notifications/service.js';

const ACTIONS_BY_STATE = {
    held: 'marked this meeting as held',
    postponed: 'postponed this meeting',
    cancelled: 'cancelled this meeting',
};

function buildNotifications(meeting, memberIds, kind, body) {
    const shared = { kind, target_type: 'meeting', target_id: meeting.id, title: meeting.title, body };
    return memberIds.map((memberId) => ({ member_id: memberId, ...shared }));
}

/** Shortens each link to its host: a push has little space, and shows on a locked screen. */
function formatLocation(location) {
    return location && parseLocation(location, null).displayText;
}

function buildInvites(actor, meeting, memberIds) {
    const location = formatLocation(meeting.location);
    return buildNotifications(meeting, memberIds, 'meeting_invite', (timezone) =>
        [`${actor.display_name} invited you`, formatZonedTime(meeting.start_at, timezone), location]
            .filter(Boolean)
            .join(' · '),
    );
}

/** The recipients can no longer open `meeting`, so its start identifies it for them. */
function buildRemovalNotices(meeting, memberIds, summary) {
    return buildNotifications(
        meeting,
        memberIds,
        'meeting_changed',
        (timezone) => `${summary} · ${formatZonedTime(meeting.start_at, timezone)}`,
    );
}

function describeLocationChange(from, to) {
    if (!from || !to) {
        return to ? `Location: ${to}` : `Location removed (was ${from})`;
    }
    // Two links on one host have the same short form.
    return from === to ? `Location updated: ${to}` : `${from} → ${to}`;
}

function buildChangeNotices(actor, previousMeeting, meeting, memberIds, requestedState) {
    const hasChanged = (field) => previousMeeting[field] !== meeting[field];
    const action =
        (requestedState !== previousMeeting.state && ACTIONS_BY_STATE[requestedState]) || 'changed this meeting';
    const hasNewDuration = computeDurationMs(previousMeeting) !== computeDurationMs(meeting);
    const locationChange =
        hasChanged('location') &&
        describeLocationChange(formatLocation(previousMeeting.location), formatLocation(meeting.location));

    return buildNotifications(meeting, memberIds, 'meeting_changed', (timezone) => {
        const parts = [
            `${actor.display_name} ${action}`,
            hasChanged('start_at') && `New time: ${formatZonedTime(meeting.start_at, timezone)}`,
            hasChanged('end_at') && hasNewDuration && `New end time: ${formatZonedTime(meeting.end_at, timezone)}`,
            locationChange,
            hasChanged('title') && `New title (was “${previousMeeting.title}”)`,
            hasChanged('notes') && 'Notes updated',
        ];
        return parts.filter(Boolean).join(' · ');
    });
}

export function notifyMeetingCreated({ transaction, actor, now }, meeting) {
    return notifyMembers(transaction, actor, buildInvites(actor, meeting, listAttendeeIds(meeting)), now);
}

export function notifyMeetingEdited(
    { transaction, actor, now },
    { previousMeeting, meeting, attendeeDiff, changes, requestedState },
) {
    const { addedIds, keptIds, removedIds } = attendeeDiff;
    const hasOtherChange = Object.keys(changes).some((field) => field !== 'attendee_ids');
    const notifications = [
        ...buildInvites(actor, meeting, addedIds),
        // A removed attendee must not learn what else the edit changed.
        ...buildRemovalNotices(previousMeeting, removedIds, `${actor.display_name} removed you from this meeting`),
        ...buildChangeNotices(actor, previousMeeting, meeting, hasOtherChange ? keptIds : [], requestedState),
    ];
    return notifyMembers(transaction, actor, notifications, now);
}

export function notifyMeetingDeleted({ transaction, actor, now }, meeting) {
    const summary = `${actor.display_name} deleted this meeting`;
    return notifyMembers(transaction, actor, buildRemovalNotices(meeting, listAttendeeIds(meeting), summary), now);
}

export function notifyMeetingDeclined({ transaction, actor, now }, meeting) {
    const body = `${actor.display_name} declined this meeting`;
    return notifyMembers(
        transaction,
        actor,
        buildNotifications(meeting, [meeting.organiser_id], 'meeting_changed', body),
        now,
    );
}
