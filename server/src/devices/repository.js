import { sql } from '../database/sql.js';

/** Makes `push_token` the one device of `session_id`, and takes the token from any other session that had it. */
export async function upsertDevice(database, { member_id, session_id, push_token, platform, updated_at }) {
    await database.query(sql`
        WITH replaced AS (DELETE FROM devices WHERE session_id = ${session_id} AND push_token <> ${push_token})
        INSERT INTO devices (member_id, session_id, push_token, platform, updated_at)
        SELECT ${member_id}, id, ${push_token}, ${platform}, ${updated_at}
        -- Inserts nothing if a concurrent sign-out has deleted the session.
        FROM (SELECT id FROM sessions WHERE id = ${session_id} FOR KEY SHARE) AS session
        ON CONFLICT (push_token) DO UPDATE SET
            member_id = excluded.member_id,
            session_id = excluded.session_id,
            platform = excluded.platform,
            updated_at = excluded.updated_at`);
}

export async function listDevices(database, memberId) {
    const { rows } = await database.query(sql`
        SELECT id, push_token, platform FROM devices WHERE member_id = ${memberId}`);
    return rows;
}

export async function deleteDevice(database, deviceId) {
    await database.query(sql`DELETE FROM devices WHERE id = ${deviceId}`);
}
