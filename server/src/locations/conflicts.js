import { sql } from '../database/sql.js';
import { buildOverlapCondition, selectVisibleMeetings } from '../meetings/queries.js';
import { deriveLocationColumns } from './columns.js';

/** Lists every booking of the query's physical location in its range, and names those that `actor` can open. */
export async function listLocationConflicts(database, actor, query) {
    const { conflict_hash: conflictHash } = deriveLocationColumns(query.location);
    if (conflictHash === null) {
        return [];
    }
    const { rows } = await database.query(sql`
        SELECT meetings.start_at, meetings.end_at, visible.id AS meeting_id, visible.title
        FROM meetings
        LEFT JOIN (${selectVisibleMeetings(actor)}) AS visible ON visible.id = meetings.id
        WHERE meetings.org_id = ${actor.org_id} AND conflict_hash = ${conflictHash}
            AND NOT deleted AND meetings.state IN ('scheduled', 'held')
            AND ${buildOverlapCondition(query.start_at, query.end_at)}
            AND meetings.id IS DISTINCT FROM ${query.exclude_meeting_id}
        ORDER BY meetings.start_at, meetings.end_at, meetings.id`);
    return rows;
}
