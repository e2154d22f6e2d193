import { sql } from '../database/sql.js';
import { IS_TASK_OPEN } from '../tasks/filter.js';

const BATCH_SIZE = 500;

export const COUNT_SUMS = sql`
    sum(todo_count)::integer AS todo_count, sum(in_progress_count)::integer AS in_progress_count,
    sum(done_count)::integer AS done_count, sum(cancelled_count)::integer AS cancelled_count,
    sum(overdue_count)::integer AS overdue_count, sum(on_time_count)::integer AS on_time_count`;

/**
 * Adds the tasks that have become overdue to `progress_counters`, so that reads have fewer tasks to correct for.
 * Figures are exact whether or not it runs.
 */
export async function recountOverdueTasks({ pool, clock }) {
    const now = clock.now();
    let rowCount;
    do {
        ({ rowCount } = await pool.query(sql`
            UPDATE tasks SET counted_at = ${now}
            WHERE id = ANY (ARRAY(
                SELECT id FROM tasks
                WHERE NOT deleted AND ${IS_TASK_OPEN} AND (due_at < counted_at) IS FALSE AND due_at < ${now}
                LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
            ))`));
    } while (rowCount === BATCH_SIZE);
}

/** Replaces the rows of each group in `progress_counters` with their sum. Figures are exact whether or not it runs. */
export async function compactProgressCounters({ pool }) {
    await pool.query(sql`
        WITH deleted_rows AS (DELETE FROM progress_counters RETURNING *)
        INSERT INTO progress_counters
        SELECT org_id, is_project, group_id, ${COUNT_SUMS} FROM deleted_rows GROUP BY org_id, is_project, group_id`);
}
