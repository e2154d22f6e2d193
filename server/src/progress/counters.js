import { sql } from '../database/sql.js';
import { IS_TASK_OPEN } from '../tasks/filter.js';

const BATCH_SIZE = 500;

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
                SELECT id FROM tasks WHERE NOT deleted AND ${IS_TASK_OPEN} AND (due_at < counted_at) IS FALSE AND due_at < ${now}
                LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
            ))`));
    } while (rowCount === BATCH_SIZE);
}
