import { sql } from '../database/sql.js';

export async function upsertPrimaryOrganisation(database, { name, timezone, week_start_day, phone_region }) {
    await database.query(sql`
        INSERT INTO organisations (name, timezone, week_start_day, phone_region, is_primary)
        VALUES (${name}, ${timezone}, ${week_start_day}, ${phone_region}, true)
        ON CONFLICT (is_primary) WHERE is_primary DO UPDATE
        SET name = excluded.name, timezone = excluded.timezone, week_start_day = excluded.week_start_day,
            phone_region = excluded.phone_region`);
}

export async function getPrimaryOrganisation(database) {
    const { rows } = await database.query(sql`
        SELECT id, name, timezone, week_start_day, phone_region FROM organisations WHERE is_primary`);
    return rows[0];
}

export async function markAccountsSynced(database, organisationId, now) {
    await database.query(sql`UPDATE organisations SET accounts_synced_at = ${now} WHERE id = ${organisationId}`);
}
