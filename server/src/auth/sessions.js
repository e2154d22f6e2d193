import { hash, randomBytes } from 'node:crypto';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sql } from '../database/sql.js';
import { MEMBER_COLUMNS } from '../members/repository.js';

const IDLE_TIMEOUT_MS = 30 * millisecondsInDay;

// last_used_at is written at most this often, so that authenticating a request is normally one read.
const LAST_USED_RESOLUTION_MS = 5 * millisecondsInMinute;

function hashToken(token) {
    return hash('sha256', token, 'buffer');
}

/** Inserts a session for `memberId` and returns its bearer token, of which only the hash is stored. */
export async function createSession(database, memberId, now) {
    const token = randomBytes(32).toString('base64url');
    await database.query(sql`
        INSERT INTO sessions (token_hash, member_id, created_at, last_used_at)
        VALUES (${hashToken(token)}, ${memberId}, ${now}, ${now})`);
    return token;
}

/** Returns `{ sessionId, actor }` and records the use; null if `token` is unknown, expired or an inactive member's. */
export async function resumeSession(database, token, now) {
    const { rows } = await database.query(sql`
        SELECT sessions.id AS session_id, sessions.last_used_at, ${MEMBER_COLUMNS},
            organisations.name, organisations.timezone, organisations.week_start_day, organisations.phone_region
        FROM sessions
        JOIN members ON members.id = sessions.member_id
        JOIN organisations ON organisations.id = members.org_id
        WHERE sessions.token_hash = ${hashToken(token)} AND members.active`);
    if (rows.length === 0) {
        return null;
    }

    const { session_id: sessionId, last_used_at, name, timezone, week_start_day, phone_region, ...actor } = rows[0];
    const idleMs = now.getTime() - Date.parse(last_used_at);
    if (idleMs >= IDLE_TIMEOUT_MS) {
        return null;
    }
    if (idleMs >= LAST_USED_RESOLUTION_MS) {
        await database.query(sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`);
    }
    actor.organisation = { id: actor.org_id, name, timezone, week_start_day, phone_region };
    return { sessionId, actor };
}

/** Deletes a session and, by cascade, the device that it registered. */
export async function deleteSession(database, sessionId) {
    await database.query(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteExpiredSessions(database, now) {
    await database.query(sql`DELETE FROM sessions WHERE last_used_at <= ${new Date(now - IDLE_TIMEOUT_MS)}`);
}
