import { sql } from './sql.js';

const BEGIN = sql`BEGIN`;
const COMMIT = sql`COMMIT`;
const ROLLBACK = sql`ROLLBACK`;

/**
 * Runs `work(transaction)` in one transaction and returns its result after the commit.
 *
 * `transaction.query` is pg's. `transaction.enqueueStatement(statement)` sends a statement without waiting for its
 * result; if it fails, the transaction rolls back and that error is thrown. Connections are pipelined, so BEGIN shares
 * a round trip with the first statement, and trailing enqueued statements share one with COMMIT.
 */
export async function withTransaction(pool, work) {
    const client = await pool.connect();
    let isOpen = true;
    let enqueuedStatementError;

    function query(...queryArguments) {
        // One branch of a Promise.all can outlive a failed one, and must not write after the rollback.
        if (!isOpen) {
            throw new Error('The transaction has already ended');
        }
        return client.query(...queryArguments);
    }

    function enqueueStatement(statement) {
        query(statement, (error) => {
            enqueuedStatementError ??= error;
        });
    }

    function endTransaction(statement) {
        isOpen = false;
        return client.query(statement);
    }

    let mustDiscardClient = false;
    try {
        enqueueStatement(BEGIN);
        const result = await work({ query, enqueueStatement });
        // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK instead of an error.
        if (enqueuedStatementError || (await endTransaction(COMMIT)).command !== 'COMMIT') {
            throw new Error('The transaction was rolled back because one of its statements failed');
        }
        return result;
    } catch (error) {
        const firstError = enqueuedStatementError ?? error;
        // When pg cannot serialise a parameter, it closes the prepared statement but keeps using its name.
        mustDiscardClient = firstError instanceof TypeError;
        await endTransaction(ROLLBACK).catch(() => {
            mustDiscardClient = true;
        });
        throw firstError;
    } finally {
        client.release(mustDiscardClient);
    }
}

/** Returns the statement that serialises transactions by `lockName`, across all instances. */
export function buildAdvisoryLock(lockName) {
    return sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`;
}
