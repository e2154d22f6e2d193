import { randomUUID } from 'node:crypto';
import { createSession } from '@crewdue/server/auth/sessions';
import pg from 'pg';

async function insertRow(pool, table, fields) {
    const columns = Object.keys(fields).map(pg.escapeIdentifier);
    const parameters = columns.map((_, index) => `$${index + 1}`);
    const { rows } = await pool.query(
        `INSERT INTO ${table} (${columns}) VALUES (${parameters}) RETURNING *`,
        Object.values(fields),
    );
    return rows[0];
}

/** Inserts an organisation besides the configured one. */
export function insertOrganisation({ pool }, fields = {}) {
    return insertRow(pool, 'organisations', { name: 'Other organisation', timezone: 'UTC', ...fields });
}

/** Inserts a member, by default into the configured organisation, and returns the row with a session `token`. */
export async function insertMember({ pool, organisation }, fields = {}) {
    const username = fields.username ?? `member-${randomUUID().slice(0, 8)}`;
    const member = await insertRow(pool, 'members', {
        org_id: organisation.id,
        username,
        display_name: username,
        ...fields,
    });
    // The session is last used in the far future, so that it stays valid wherever a test sets the clock.
    return { ...member, token: await createSession(pool, member.id, new Date('2200-01-01T00:00:00Z')) };
}

export function insertMembers(testServer, memberCount, fields) {
    return Promise.all(Array.from({ length: memberCount }, () => insertMember(testServer, fields)));
}

/** Inserts two members with fixed names. */
export async function insertColleagues(testServer) {
    return {
        ana: await insertMember(testServer, { username: 'ana', display_name: 'Ana Ruiz' }),
        ben: await insertMember(testServer, { username: 'ben', display_name: 'Ben Müller' }),
    };
}

export async function deactivateMember({ pool }, member) {
    await pool.query('UPDATE members SET active = false WHERE id = $1', [member.id]);
}
