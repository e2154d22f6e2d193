import { sql } from '../database/sql.js';
import { selectVisibleMeetings } from '../meetings/queries.js';

const MAX_SUGGESTION_COUNT = 200;

// Keeps the cost independent of the length of a member's history, whose oldest meetings weigh almost nothing.
const MAX_SOURCE_MEETING_COUNT = 500;

/** The weight of one use: 1 for a meeting that has not started, 1/4 after a week, 1/25 after four weeks. */
function buildRecencyWeight(now) {
    return sql`power(1 + greatest(0, ${now.getTime() / 1000} - date_part('epoch', start_at)) / 604800, -2)`;
}

/**
 * Lists the locations of the meetings that `actor` can open, and the shared physical locations, in their most common
 * spelling. Of any other meeting only `physical_location` is read, which holds no link, number, ID or passcode.
 */
export async function listLocationSuggestions(database, actor, now) {
    const { rows } = await database.query(sql`
        WITH own AS (
            SELECT suggestion_hash AS hash, mode() WITHIN GROUP (ORDER BY location COLLATE "C") AS location,
                sum(${buildRecencyWeight(now)}) AS score, max(updated_at) AS updated_at
            FROM (
                SELECT * FROM (${selectVisibleMeetings(actor)}) AS meetings
                WHERE suggestion_hash IS NOT NULL
                ORDER BY start_at DESC
                LIMIT ${MAX_SOURCE_MEETING_COUNT}
            ) AS latest_meetings
            GROUP BY suggestion_hash
        ), shared AS (
            -- For an entirely physical location, conflict_hash equals suggestion_hash. A location that only
            -- colleagues use scores a tenth of one own use.
            SELECT conflict_hash AS hash, latest_uses.*
            FROM physical_locations, LATERAL (
                SELECT mode() WITHIN GROUP (ORDER BY physical_location COLLATE "C") AS location,
                    max(${buildRecencyWeight(now)}) / 10 AS score
                FROM (
                    SELECT physical_location, start_at FROM meetings
                    WHERE org_id = physical_locations.org_id AND conflict_hash = physical_locations.conflict_hash
                        AND NOT deleted
                    ORDER BY start_at DESC
                    LIMIT 3
                ) AS uses
            ) AS latest_uses
            WHERE org_id = ${actor.org_id} AND is_shared
        ), ranked AS (
            SELECT coalesce(own.location, shared.location) AS location, shared.hash IS NOT NULL AS is_shared,
                row_number() OVER (
                    ORDER BY coalesce(own.score, shared.score) DESC, own.updated_at DESC NULLS LAST,
                        shared.location, hash
                ) AS rank
            FROM own FULL JOIN shared USING (hash)
        )
        -- Shared and other locations fill the limit alternately, so one-off links cannot displace the rooms.
        SELECT location, is_shared
        FROM (
            SELECT * FROM ranked
            ORDER BY row_number() OVER (PARTITION BY is_shared ORDER BY rank), rank
            LIMIT ${MAX_SUGGESTION_COUNT}
        ) AS selected
        ORDER BY rank`);
    return rows;
}
