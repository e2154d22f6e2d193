import { subHours } from 'date-fns/subHours';
import { sql } from '../database/sql.js';

const RETENTION_HOURS = 30 * 24;

/** The statement fails, as `isDuplicateKeyError` recognises, once another transaction has committed the same key. */
export function buildRecordInsert({ memberId, key, requestHash }, { statusCode, body }, now) {
    return sql`
        INSERT INTO idempotency_records
            (member_id, idempotency_key, request_hash, status_code, response_body, created_at)
        VALUES (${memberId}, ${key}, ${requestHash}, ${statusCode}, ${JSON.stringify(body)}, ${now})`;
}

export function isDuplicateKeyError(error) {
    return error.constraint === 'idempotency_records_pkey';
}

export async function findRecord(database, { memberId, key }) {
    const { rows } = await database.query(sql`
        SELECT request_hash, status_code, response_body
        FROM idempotency_records
        WHERE member_id = ${memberId} AND idempotency_key = ${key}`);
    return rows[0] ?? null;
}

export async function pruneIdempotencyRecords({ pool, clock }) {
    const cutoff = subHours(clock.now(), RETENTION_HOURS);
    await pool.query(sql`DELETE FROM idempotency_records WHERE created_at < ${cutoff}`);
}
