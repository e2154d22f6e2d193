import { MAX_DELIVERY_ATTEMPTS } from '@crewdue/domain/notifications/rules';
import { sql, withCustomPlan } from '../database/sql.js';
import { buildJobInsert, REMINDER_QUEUES_BY_CHANNEL } from '../jobs/jobQueue.js';
import { selectReminderCandidates } from './candidates.js';

// attempt_count limits the sends. pg-boss's limit is higher, so that a crash or a database outage costs no attempt.
const JOB_RETRY_LIMIT = 10;

// Keeps each statement far below the statement timeout, however many reminders are due at once.
const CLAIM_BATCH_SIZE = 5000;

/**
 * Logs one batch of the reminders that have come due at `now`, enqueues their deliveries on `configuredChannels`, and
 * resolves to those reminders. Only the scan that inserts a reminder's 'in_app' row does so: concurrent scans send it
 * once, and a channel that is turned on later gets no backlog.
 */
export async function claimDueReminders(database, now, configuredChannels) {
    // The priority orders a queue round-robin by member, so one member's backlog precedes no other member's reminder.
    const jobRows = sql`
        SELECT ${JSON.stringify(REMINDER_QUEUES_BY_CHANNEL)}::jsonb ->> channel,
            jsonb_build_object('reminder_log_id', id),
            -row_number() OVER (PARTITION BY member_id, channel) AS priority
        FROM deliveries`;
    const statement = sql`
        WITH due AS (
            SELECT * FROM ${selectReminderCandidates(now)} AS candidates
            WHERE target_at - make_interval(mins => lead_minutes) <= ${now} AND NOT EXISTS (
                SELECT FROM reminder_logs
                WHERE (target_id, member_id, kind, target_at, channel) =
                    (candidates.target_id, candidates.member_id, candidates.kind, candidates.target_at, 'in_app')
            )
            LIMIT ${CLAIM_BATCH_SIZE}
        ), claims AS (
            INSERT INTO reminder_logs
                (target_type, target_id, target_at, member_id, kind, channel, status, attempt_count, sent_at)
            SELECT target_type, target_id, target_at, member_id, kind, 'in_app', 'sent', 1, ${now} FROM due
            -- A fixed order prevents a deadlock between concurrent scans.
            ORDER BY target_id, member_id
            ON CONFLICT DO NOTHING
            RETURNING target_type, target_id, member_id
        ), claimed AS (
            SELECT * FROM due JOIN claims USING (target_type, target_id, member_id)
        ), deliveries AS (
            INSERT INTO reminder_logs (target_type, target_id, target_at, member_id, kind, channel)
            SELECT target_type, target_id, target_at, member_id, kind, channel
            FROM claimed, unnest(channels) AS channel
            WHERE channel = ANY(${configuredChannels})
            RETURNING id, member_id, channel
        ), jobs AS (${buildJobInsert(jobRows, { retryLimit: JOB_RETRY_LIMIT })})
        SELECT target_type, target_id, target_at, title, location, kind, member_id, timezone
        FROM claimed
        ORDER BY target_at`;
    const { rows } = await database.query(withCustomPlan(statement));
    return rows;
}

export async function findPendingReminderLog(database, reminderLogId) {
    const { rows } = await database.query(sql`
        SELECT id, target_type, target_id, target_at, member_id, kind, channel FROM reminder_logs
        WHERE id = ${reminderLogId} AND status = 'pending'`);
    return rows[0];
}

/** Resolves to the current data of the reminder of `log`, unless it or its channel is no longer valid at `now`. */
export async function findValidReminder(database, log, now) {
    const { rows } = await database.query(sql`
        SELECT * FROM ${selectReminderCandidates(now)} AS candidates
        WHERE target_type = ${log.target_type} AND target_id = ${log.target_id} AND target_at = ${log.target_at}
            AND member_id = ${log.member_id} AND kind = ${log.kind} AND ${log.channel} = ANY(channels)`);
    return rows[0];
}

export async function markReminderSent(database, reminderLogId, now) {
    await database.query(sql`
        UPDATE reminder_logs SET status = 'sent', sent_at = ${now}, attempt_count = attempt_count + 1
        WHERE id = ${reminderLogId}`);
}

export async function markReminderSkipped(database, reminderLogId) {
    await database.query(sql`UPDATE reminder_logs SET status = 'skipped' WHERE id = ${reminderLogId}`);
}

/** Counts a failed attempt, marks the log as failed if it was the last one, and resolves to the log's status. */
export async function recordFailedAttempt(database, reminderLogId) {
    const { rows } = await database.query(sql`
        UPDATE reminder_logs SET
            attempt_count = attempt_count + 1,
            status = CASE WHEN attempt_count + 1 < ${MAX_DELIVERY_ATTEMPTS} THEN 'pending' ELSE 'failed' END
        WHERE id = ${reminderLogId}
        RETURNING status`);
    return rows[0].status;
}
