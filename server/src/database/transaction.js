import { sql } from './sql.js';

const BEGIN = sql`BEGIN`;
const COMMIT = sql`COMMIT`;
const ROLLBACK = sql`ROLLBACK`;

/**
 * Runs `work(transaction)` in one transaction and returns its result after the commit.
 *
 * `transaction.query` is pg's. `transaction.enqueue(statement)` sends a statement without waiting for its result; if
 * it fails, the transaction rolls back and that error is thrown. Connections are pipelined, so BEGIN shares a round
 * trip with the first statement, and trailing enqueued statements share one with COMMIT.
 */
export async function withTransaction(pool, work) {
    const client = await pool.connect();
    let enqueuedStatementError;
    const transaction = {
        query: (statement, values) => client.query(statement, values),
        enqueue(statement) {
            client.query(statement, (error) => {
                enqueuedStatementError ??= error;
            });
        },
    };

    let rollbackError;
    try {
        transaction.enqueue(BEGIN);
        const result = await work(transaction);
        // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK instead of an error.
        if (enqueuedStatementError || (await client.query(COMMIT)).command !== 'COMMIT') {
            throw new Error('The transaction was rolled back because one of its statements failed');
        }
        return result;
    } catch (error) {
        const firstError = enqueuedStatementError ?? error;
        await client.query(ROLLBACK).catch((queryError) => {
            rollbackError = queryError;
        });
        throw firstError;
    } finally {
        client.release(rollbackError);
    }
}

/** Returns the statement that serialises transactions by `lockName`, across all instances. */
export function buildAdvisoryLock(lockName) {
    return sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`;
}
