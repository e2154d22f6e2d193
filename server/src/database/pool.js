import { Socket } from 'node:net';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;

// JIT compilation costs more than any of these short statements gains from it.
const SESSION_SETTINGS = `
    SET jit = off;
    SET TimeZone = 'UTC';
    SET DateStyle = 'ISO';
    SET statement_timeout = ${STATEMENT_TIMEOUT_MS};
    SET idle_in_transaction_session_timeout = '60s'`;

/** pg corks its socket around each statement. Deferring the uncork sends one tick's statements in one write. */
class BatchingSocket extends Socket {
    uncork() {
        process.nextTick(() => super.uncork());
    }
}

/** Converts `2027-01-08 09:30:00.12+00` to `2027-01-08T09:30:00.120Z`. */
function parseTimestamp(text) {
    const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
types.setTypeParser(pg.types.builtins.INT8, Number);

// An `error` event without a listener would end the process. The affected queries reject with the same error.
export function ignoreConnectionError() {}

/** Creates a pool of pipelined connections that returns timestamptz as ISO strings and int8 as numbers. */
export function createPool(databaseUrl, poolOptions) {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        fallback_application_name: 'crewdue',
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        // Detects a peer that stopped answering, which statement_timeout cannot.
        query_timeout: STATEMENT_TIMEOUT_MS + 2_000,
        // Longer than the default 10 s: closing a connection discards its prepared statements.
        idleTimeoutMillis: 300_000,
        keepAlive: true,
        keepAliveInitialDelayMillis: 30_000,
        pipeline: true,
        stream: () => new BatchingSocket(),
        types,
        onConnect: (client) => client.query(SESSION_SETTINGS),
        ...poolOptions,
    });
    pool.on('error', ignoreConnectionError);
    pool.on('connect', (client) => client.on('error', ignoreConnectionError));
    return pool;
}
