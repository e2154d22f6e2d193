import { sql } from '../database/sql.js';

export const MEMBER_COLUMNS = sql`
    members.id, members.org_id, members.username, members.display_name, members.email, members.phone,
    members.is_admin, members.active`;

const MIRRORED_COLUMNS = sql`id, crm_id, username, display_name, email, phone, is_admin, active`;

export async function listMembers(database, organisationId) {
    const { rows } = await database.query(sql`
        SELECT id, username, display_name, is_admin, active
        FROM members
        WHERE org_id = ${organisationId}
        ORDER BY lower(display_name), id`);
    return rows;
}

export async function findMemberByCrmId(database, organisationId, crmId) {
    const { rows } = await database.query(sql`
        SELECT ${MEMBER_COLUMNS} FROM members WHERE org_id = ${organisationId} AND crm_id = ${crmId}`);
    return rows[0] ?? null;
}

/** Returns whether `username` can be a CRM account: it is an active mirrored member's, or no sync has succeeded yet. */
export async function isUsernamePossible(database, username) {
    const { rowCount } = await database.query(sql`
        SELECT FROM organisations
        WHERE is_primary AND (
            accounts_synced_at IS NULL
            OR EXISTS (
                SELECT FROM members
                WHERE org_id = organisations.id AND username = ${username} AND active AND crm_id IS NOT NULL
            )
        )`);
    return rowCount > 0;
}

export async function listMirroredColumns(database, organisationId) {
    const { rows } = await database.query(sql`
        SELECT ${MIRRORED_COLUMNS} FROM members WHERE org_id = ${organisationId} ORDER BY id`);
    return rows;
}

export async function upsertMembers(transaction, organisationId, members) {
    if (members.length === 0) {
        return;
    }
    const memberRows = sql`json_populate_recordset(NULL::members, ${JSON.stringify(members)})`;
    // The unique index is checked row by row, so a username that moves to another member is released first.
    await transaction.query(sql`UPDATE members SET username = id WHERE id IN (SELECT id FROM ${memberRows})`);
    await transaction.query(sql`
        INSERT INTO members (org_id, ${MIRRORED_COLUMNS})
        SELECT ${organisationId}, ${MIRRORED_COLUMNS} FROM ${memberRows}
        ON CONFLICT (id) DO UPDATE
        SET username = excluded.username, display_name = excluded.display_name, email = excluded.email,
            phone = excluded.phone, is_admin = excluded.is_admin, active = excluded.active`);
}
