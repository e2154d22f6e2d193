import { hash } from 'node:crypto';
import { sql } from '../database/sql.js';

function hashUsername(username) {
    return hash('sha256', username, 'buffer');
}

/** Lists the attempts after `since` that share a limit with one by `username` from `clientAddress`, newest first. */
export async function listRelatedAttempts(database, { username, clientAddress }, since) {
    const { rows } = await database.query(sql`
        SELECT * FROM (
            SELECT status, updated_at, username_hash = ${hashUsername(username)} AS has_same_username,
                client_address = ${clientAddress} AS has_same_address
            FROM sign_in_attempts
            WHERE updated_at > ${since}
        ) AS attempts
        WHERE has_same_username OR has_same_address OR status <> 'rejected_locally'
        ORDER BY updated_at DESC`);
    return rows;
}

export async function insertAttempt(database, { username, clientAddress }, now) {
    const { rows } = await database.query(sql`
        INSERT INTO sign_in_attempts (username_hash, client_address, status, updated_at)
        VALUES (${hashUsername(username)}, ${clientAddress}, 'in_flight', ${now})
        RETURNING id`);
    return rows[0].id;
}

export async function markAttemptFailed(database, attemptId, status, now) {
    await database.query(
        sql`UPDATE sign_in_attempts SET status = ${status}, updated_at = ${now} WHERE id = ${attemptId}`,
    );
}

export async function deleteAttempt(database, attemptId) {
    await database.query(sql`DELETE FROM sign_in_attempts WHERE id = ${attemptId}`);
}

export async function deleteAttemptsUntil(database, cutoff) {
    await database.query(sql`DELETE FROM sign_in_attempts WHERE updated_at <= ${cutoff}`);
}
