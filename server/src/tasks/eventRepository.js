import { sql } from '../database/sql.js';

/** The events of the outer query's `tasks` row, oldest first, as a JSON array of the values that `parseEvent` takes. */
export const EVENT_LIST_JSON = sql`
    array_to_json(ARRAY(
        SELECT event
        FROM task_events, LATERAL (
            SELECT id, task_id, actor_id, kind, from_state, to_state, text, changes,
                to_char(at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS at
        ) AS event
        WHERE task_events.task_id = tasks.id
        ORDER BY task_events.at, sequence_number
    ))`;

/** Returns the event in the API's shape. An `edited` event that was imported has no recorded changes. */
export function parseEvent({ changes, ...event }) {
    return event.kind === 'edited' ? { ...event, changes: changes ?? {} } : event;
}

export function buildEventInsert(event) {
    return sql`
        INSERT INTO task_events (id, task_id, actor_id, kind, from_state, to_state, text, at, changes)
        VALUES (
            ${event.id}, ${event.task_id}, ${event.actor_id}, ${event.kind}, ${event.from_state}, ${event.to_state},
            ${event.text}, ${event.at}, ${event.changes}
        )`;
}

/** Returns when the task was created or last changed its state, or null if it was imported without events. */
export async function findLastTransitionTime(database, taskId) {
    const { rows } = await database.query(sql`
        SELECT max(at) AS at FROM task_events WHERE task_id = ${taskId} AND kind IN ('created', 'state_changed')`);
    return rows[0].at;
}

export async function countComments(database, taskId) {
    const { rows } = await database.query(sql`
        SELECT count(*) AS comment_count FROM task_events WHERE task_id = ${taskId} AND kind = 'comment'`);
    return rows[0].comment_count;
}
