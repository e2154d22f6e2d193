import { randomUUID } from 'node:crypto';
import { enqueueDueReminders } from '@crewdue/server/reminders/scan';
import { drainDeliveryQueues } from '../../support/deliveryJobs.js';
import { createMeeting } from '../../support/meetingFixtures.js';
import { insertMember } from '../../support/memberFixtures.js';
import { insertTask } from '../../support/taskFixtures.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the ISO timestamp `offsetMs` after the server's clock. */
export function buildRelativeTimestamp({ clock }, offsetMs) {
    return new Date(clock.now().getTime() + offsetMs).toISOString();
}

/** Inserts a member who has an email address of their own. */
export function insertRecipient(testServer, fields) {
    return insertMember(testServer, { email: `${randomUUID()}@example.test`, ...fields });
}

/** Inserts a task of `member` that is due in `offsetMs`. */
export function insertTaskDueIn(testServer, member, offsetMs, fields) {
    return insertTask(testServer, {
        creator_id: member.id,
        title: 'Pump',
        due_at: buildRelativeTimestamp(testServer, offsetMs),
        ...fields,
    });
}

/** Creates a meeting that starts in `offsetMs`. */
export function createMeetingStartingIn(testServer, organiser, offsetMs, fields) {
    return createMeeting(testServer, organiser, {
        title: 'Handover',
        start_at: buildRelativeTimestamp(testServer, offsetMs),
        end_at: buildRelativeTimestamp(testServer, offsetMs + HOUR_MS),
        ...fields,
    });
}

export async function runReminderCycle(testServer) {
    await enqueueDueReminders(testServer.server);
    await drainDeliveryQueues(testServer);
}

/** Returns the reminder logs of `member` as sorted "kind channel status attempt_count" strings. */
export async function listReminderLogs({ pool }, member) {
    const { rows } = await pool.query(
        `SELECT concat_ws(' ', kind, channel, status, attempt_count) AS summary FROM reminder_logs WHERE member_id = $1`,
        [member.id],
    );
    return rows.map(({ summary }) => summary).sort();
}

/** Returns the titles of the in-app reminders of `member`, oldest first. */
export async function listReminderTitles({ pool }, member) {
    const { rows } = await pool.query(
        `SELECT title FROM notifications
        WHERE member_id = $1 AND kind IN ('task_reminder', 'task_overdue', 'meeting_reminder')
        ORDER BY sequence_number`,
        [member.id],
    );
    return rows.map(({ title }) => title);
}
