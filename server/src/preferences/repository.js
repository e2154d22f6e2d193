import { DEFAULT_PREFERENCES } from '@crewdue/domain/preferences/rules';
import { sql } from '../database/sql.js';

/**
 * A subquery of the active members as recipients: their addresses, their preferences with the defaults applied, and
 * `channels`, the delivery channels that they have both turned on and an address for.
 */
export const RECIPIENTS = sql`(
    SELECT members.id, members.display_name, members.email, members.phone,
        coalesce(preferences.lead_minutes, ${DEFAULT_PREFERENCES.lead_minutes}) AS lead_minutes,
        coalesce(preferences.timezone, (SELECT timezone FROM organisations WHERE id = members.org_id)) AS timezone,
        array_remove(ARRAY[
            CASE WHEN coalesce(preferences.push, ${DEFAULT_PREFERENCES.push})
                AND EXISTS (SELECT FROM devices WHERE devices.member_id = members.id) THEN 'push' END,
            CASE WHEN coalesce(preferences.email, ${DEFAULT_PREFERENCES.email})
                AND members.email IS NOT NULL THEN 'email' END,
            CASE WHEN coalesce(preferences.sms, ${DEFAULT_PREFERENCES.sms})
                AND members.phone IS NOT NULL THEN 'sms' END
        ], NULL) AS channels
    FROM members
    LEFT JOIN preferences ON preferences.member_id = members.id
    WHERE members.active
)`;

export async function findPreferences(database, memberId) {
    const { rows } = await database.query(sql`
        SELECT push, email, sms, lead_minutes, timezone FROM preferences WHERE member_id = ${memberId}`);
    return rows[0] ?? DEFAULT_PREFERENCES;
}

/** Stores and returns the preferences. An undefined `timezone` keeps the stored one. */
export async function upsertPreferences(database, memberId, { push, email, sms, lead_minutes, timezone }) {
    const { rows } = await database.query(sql`
        INSERT INTO preferences (member_id, push, email, sms, lead_minutes, timezone)
        VALUES (${memberId}, ${push}, ${email}, ${sms}, ${lead_minutes}, ${timezone})
        ON CONFLICT (member_id) DO UPDATE SET
            push = excluded.push,
            email = excluded.email,
            sms = excluded.sms,
            lead_minutes = excluded.lead_minutes,
            timezone = CASE WHEN ${timezone === undefined} THEN preferences.timezone ELSE excluded.timezone END
        RETURNING push, email, sms, lead_minutes, timezone`);
    return rows[0];
}

/** Resolves to a Map from the id of each active member among `memberIds` to that member's timezone. */
export async function findRecipientTimezones(database, memberIds) {
    const { rows } = await database.query(sql`
        SELECT id, timezone FROM ${RECIPIENTS} AS recipients WHERE id = ANY(${memberIds})`);
    return new Map(rows.map(({ id, timezone }) => [id, timezone]));
}
