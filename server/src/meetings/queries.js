import { timestampSchema, uuidSchema } from '@crewdue/domain/validation/fields';
import { z } from 'zod';
import { sql } from '../database/sql.js';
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

export function selectVisibleMeetings(actor) {
    return sql`SELECT * FROM visible_meetings WHERE viewer_id = ${actor.id} AND org_id = ${actor.org_id}`;
}

/** Returns the condition that a row of `meetings` overlaps the half-open range. Either bound may be undefined. */
export function buildOverlapCondition(from = '-infinity', to = 'infinity') {
    // meetings_duration_check implies the lower bound on start_at, which makes this a range scan of its index.
    return sql`
        meetings.start_at < ${to} AND meetings.end_at > ${from}
        AND meetings.start_at > ${from}::timestamptz - interval '24 hours'`;
}

export async function listMeetings(database, actor, query) {
    const sortKey = decodeCursor(query.cursor, sortKeySchema);
    const { rows } = await database.query(sql`
        SELECT ${MEETING_COLUMNS} FROM (${selectVisibleMeetings(actor)}) AS meetings
        WHERE ${buildOverlapCondition(query.overlap_from, query.overlap_to)}
            ${sortKey ? sql`AND (start_at, id) > (${sortKey[0]}, ${sortKey[1]})` : sql``}
        ORDER BY start_at, id
        LIMIT ${query.limit + 1}`);
    return buildPage(rows, query.limit, (meeting) => [meeting.start_at, meeting.id]);
}

export async function getVisibleMeeting(database, actor, meetingId) {
    const { rows } = await database.query(sql`
        SELECT ${MEETING_COLUMNS} FROM (${selectVisibleMeetings(actor)}) AS meetings WHERE id = ${meetingId}`);
    if (rows.length === 0) {
        throw new NotFoundError(`Meeting ${meetingId} does not exist or is not visible to member ${actor.id}`);
    }
    return rows[0];
}

export function lockVisibleMeeting({ transaction, actor }, meetingId) {
    // A statement that waits for the lock keeps its snapshot, so the attendees are read by a second one.
    transaction.enqueueStatement(
        sql`SELECT FROM meetings WHERE id = ${meetingId} AND org_id = ${actor.org_id} FOR UPDATE`,
    );
    return getVisibleMeeting(transaction, actor, meetingId);
}
