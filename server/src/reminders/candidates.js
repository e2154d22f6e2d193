import { LEAD_MINUTES_OPTIONS } from '@crewdue/domain/preferences/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { sql } from '../database/sql.js';
import { RECIPIENTS } from '../preferences/repository.js';
import { IS_TASK_OPEN } from '../tasks/filter.js';

const OVERDUE_DELAY_HOURS = 1;

// An import of old tasks must not send a reminder for each of them.
const MAX_OVERDUE_HOURS = 7 * 24;

function selectTaskReminders(now, latestTargetAt) {
    return sql`
        SELECT 'task' AS target_type, id AS target_id, due_at AS target_at, title, NULL AS location,
            CASE WHEN due_at > ${now} THEN 'before_due' ELSE 'overdue' END AS kind, member_id, is_in_app_only
        FROM tasks, LATERAL (
            SELECT unnest(assignee_ids) AS member_id, false AS is_in_app_only
            UNION ALL
            SELECT creator_id, true WHERE due_at <= ${now} AND creator_id <> ALL(assignee_ids)
        ) AS task_members
        WHERE NOT deleted AND ${IS_TASK_OPEN} AND (
            (due_at > ${now} AND due_at <= ${latestTargetAt})
            OR due_at BETWEEN ${subHours(now, MAX_OVERDUE_HOURS)} AND ${subHours(now, OVERDUE_DELAY_HOURS)}
        )`;
}

function selectMeetingReminders(now, latestTargetAt) {
    return sql`
        SELECT 'meeting', id, start_at, title, location, 'before_meeting', member_id, false
        FROM meetings, LATERAL (
            SELECT member_id FROM meeting_attendees WHERE meeting_id = meetings.id AND response <> 'declined'
            UNION
            SELECT organiser_id
        ) AS meeting_members
        WHERE NOT deleted AND state = 'scheduled' AND start_at > ${now} AND start_at <= ${latestTargetAt}`;
}

/**
 * Returns a subquery of the reminders that are valid at `now`, whatever their member's lead time, each with its
 * recipient's columns. The scan and the check before each attempt share it, so they cannot disagree.
 */
export function selectReminderCandidates(now) {
    const latestTargetAt = addMinutes(now, Math.max(...LEAD_MINUTES_OPTIONS));
    return sql`(
        SELECT target_type, target_id, target_at, title, location, kind, member_id,
            display_name, email, phone, lead_minutes, timezone,
            CASE WHEN is_in_app_only THEN '{}' ELSE channels END AS channels
        FROM (
            ${selectTaskReminders(now, latestTargetAt)} UNION ALL ${selectMeetingReminders(now, latestTargetAt)}
        ) AS reminders
        JOIN ${RECIPIENTS} AS recipients ON recipients.id = member_id
    )`;
}
