import { sql } from '../database/sql.js';

export const MEMBER_COLUMNS = sql`
    members.id, members.org_id, members.username, members.display_name, members.email, members.phone,
    members.is_admin, members.active`;

export async function listMembers(database, organisationId) {
    const { rows } = await database.query(sql`
        SELECT id, username, display_name, is_admin, active
        FROM members
        WHERE org_id = ${organisationId}
        ORDER BY lower(display_name), id`);
    return rows;
}
