import { timestampSchema, uuidSchema } from '@crewdue/domain/validation/fields';
import { z } from 'zod';
import { joinSql, sql, withCustomPlan } from '../database/sql.js';
import { NotFoundError } from '../errors.js';
import { buildPage, decodeCursor } from '../paging/keyset.js';

const MEETING_COLUMNS = sql`
    id, organiser_id, title, start_at, end_at, location, previous_location, notes, state, previous_start_at,
    (
        SELECT coalesce(json_agg(attendee ORDER BY member_id), '[]')
        FROM (SELECT member_id, response FROM meeting_attendees WHERE meeting_id = meetings.id) AS attendee
    ) AS attendees,
    updated_at`;

const sortKeySchema = z.tuple([timestampSchema, uuidSchema]);

/** Returns the condition that `actor` can open a row of `meetings`. Its equivalent is `canOpenMeeting`. */
export function buildMeetingVisibilityCondition(actor) {
    return sql`
        meetings.org_id = ${actor.org_id} AND NOT meetings.deleted
        AND EXISTS (SELECT FROM meeting_participants WHERE meeting_id = meetings.id AND member_id = ${actor.id})`;
}

/** Returns the condition that a row of `meetings` overlaps the half-open range. Either bound may be undefined. */
export function buildOverlapCondition(from = '-infinity', to = 'infinity') {
    // meetings_duration_check implies the lower bound on start_at, which makes this a range scan of its index.
    return sql`
        meetings.start_at < ${to} AND meetings.end_at > ${from}
        AND meetings.start_at > ${from}::timestamptz - interval '24 hours'`;
}

export async function listMeetings(database, actor, query) {
    const conditions = [
        buildMeetingVisibilityCondition(actor),
        buildOverlapCondition(query.overlap_from, query.overlap_to),
    ];
    const sortKey = decodeCursor(query.cursor, sortKeySchema);
    if (sortKey) {
        conditions.push(sql`(start_at, id) > (${sortKey[0]}, ${sortKey[1]})`);
    }
    const statement = sql`
        SELECT ${MEETING_COLUMNS} FROM meetings
        WHERE ${joinSql(conditions, ' AND ')}
        ORDER BY start_at, id
        LIMIT ${query.limit + 1}`;
    const { rows } = await database.query(withCustomPlan(statement));
    return buildPage(rows, query.limit, (meeting) => [meeting.start_at, meeting.id]);
}

export async function getVisibleMeeting(database, actor, meetingId) {
    const { rows } = await database.query(sql`
        SELECT ${MEETING_COLUMNS} FROM meetings WHERE id = ${meetingId} AND ${buildMeetingVisibilityCondition(actor)}`);
    if (rows.length === 0) {
        throw new NotFoundError(`Meeting ${meetingId} does not exist or is not visible to member ${actor.id}`);
    }
    return rows[0];
}

export function lockVisibleMeeting({ transaction, actor }, meetingId) {
    // A statement that waits for the lock keeps its snapshot, so the attendees are read by a second one.
    transaction.enqueue(sql`SELECT FROM meetings WHERE id = ${meetingId} AND org_id = ${actor.org_id} FOR UPDATE`);
    return getVisibleMeeting(transaction, actor, meetingId);
}
