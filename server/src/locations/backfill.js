import { sql } from '../database/sql.js';
import { deriveLocationColumns } from './columns.js';

// Bounds the duration of one run, which delays a shutdown.
const MAX_BACKFILL_ROW_COUNT = 5000;

/** Fills the derived location columns of meetings that were imported by SQL, latest start first. */
export async function backfillLocationColumns({ pool }) {
    const { rows } = await pool.query(sql`
        SELECT id, location FROM meetings
        WHERE suggestion_hash IS NULL AND btrim(location) <> ''
        ORDER BY start_at DESC
        LIMIT ${MAX_BACKFILL_ROW_COUNT}`);
    // One row per transaction takes its locks in the order of an API write, so the two cannot deadlock.
    for (const { id, location } of rows) {
        const derived = deriveLocationColumns(location);
        await pool.query(sql`
            UPDATE meetings
            SET physical_location = ${derived.physical_location}, conflict_hash = ${derived.conflict_hash},
                suggestion_hash = ${derived.suggestion_hash}
            WHERE id = ${id} AND location = ${location}`);
    }
}
