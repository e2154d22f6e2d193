import { parseLocation } from '@crewdue/domain/locations/parse';
import { formatZonedTime } from '@crewdue/domain/notifications/zonedTime';

const WORDING_BY_KIND = {
    before_due: { notificationKind: 'task_reminder', subjectPrefix: 'Task due', timePrefix: 'Due' },
    overdue: { notificationKind: 'task_overdue', subjectPrefix: 'Task overdue', timePrefix: 'Overdue since' },
    before_meeting: { notificationKind: 'meeting_reminder', subjectPrefix: 'Meeting reminder', timePrefix: 'Starts' },
};

function describeTime({ kind, target_at, timezone }) {
    return `${WORDING_BY_KIND[kind].timePrefix} ${formatZonedTime(target_at, timezone)}`;
}

function listLocationLines({ location }) {
    return location ? [`Location: ${location}`] : [];
}

/** Returns the in-app notification of `reminder`, which is also the content of its push. */
export function buildReminderNotification(reminder) {
    const { member_id, target_type, target_id, title, location } = reminder;
    const body = [describeTime(reminder), location && parseLocation(location, null).displayText]
        .filter(Boolean)
        .join(' · ');
    return { member_id, kind: WORDING_BY_KIND[reminder.kind].notificationKind, target_type, target_id, title, body };
}

export function buildReminderEmail(reminder) {
    const timeText = describeTime(reminder);
    return {
        to: { name: reminder.display_name, address: reminder.email },
        subject: `${WORDING_BY_KIND[reminder.kind].subjectPrefix}: ${reminder.title}`,
        text: [
            reminder.title,
            '',
            timeText.endsWith(reminder.timezone) ? timeText : `${timeText} (${reminder.timezone})`,
            ...listLocationLines(reminder),
            '',
            'You can change your reminders in the Crewdue app, under Settings.',
        ].join('\n'),
    };
}

/** The time comes first, because a gateway may truncate the text. */
export function buildReminderSms(reminder) {
    return {
        to: reminder.phone,
        text: [`${describeTime(reminder)}: ${reminder.title}`, ...listLocationLines(reminder)].join('\n'),
    };
}
