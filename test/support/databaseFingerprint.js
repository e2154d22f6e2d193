import assert from 'node:assert/strict';

/**
 * Returns `{ table: fingerprint }` for the application's tables and the job queue. A fingerprint changes whenever a
 * row is inserted, deleted or updated, also to the same values.
 */
export async function readDatabaseFingerprint(pool, ignoredTables = []) {
    const { rows: tables } = await pool.query(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)",
        [ignoredTables],
    );
    const columns = [...tables.map(({ tablename }) => tablename), 'pgboss.job'].map(
        (table) => `(SELECT concat(count(*), ':', sum(xmin::text::bigint)) FROM ${table}) AS "${table}"`,
    );
    const { rows } = await pool.query(`SELECT ${columns.join(', ')}`);
    return rows[0];
}

/** Runs `action`, asserts that it committed no write, and returns its result. */
export async function assertWritesNothing(pool, action) {
    const expectedFingerprint = await readDatabaseFingerprint(pool);
    const result = await action();
    assert.deepEqual(await readDatabaseFingerprint(pool), expectedFingerprint);
    return result;
}
