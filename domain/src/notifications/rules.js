export const NOTIFICATION_KINDS = [
    'task_assigned',
    'task_changed',
    'task_commented',
    'task_completed',
    'task_reminder',
    'task_overdue',
    'meeting_invite',
    'meeting_changed',
    'meeting_reminder',
];

/** A failed send is retried twice. */
export const MAX_DELIVERY_ATTEMPTS = 3;

export const TARGET_TYPES = ['task', 'meeting'];
