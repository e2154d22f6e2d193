import pg from 'pg';
import { waitUntil } from './waitUntil.js';

/** Locks `table` against writes until `release()`, which keeps a request that writes to it in flight. */
export async function lockTable(databaseUrl, table) {
    const client = await new pg.Client(databaseUrl).connect();
    await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
    const waiterQuery = `
        SELECT pid FROM pg_locks
        WHERE relation = '${table}'::regclass AND NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
    return {
        waitForBlockedStatement: () => waitUntil(async () => (await client.query(waiterQuery)).rows[0]),
        release: () => client.end(),
    };
}
