import { createSession } from '@crewdue/server/auth/sessions';
import { buildServer } from '@crewdue/server/buildServer';
import { syncAccounts } from '@crewdue/server/members/accountSync';
import { startOfDay, subDays } from 'date-fns';

import { createFakeAccountDirectory } from '../fakes/accountDirectory.js';
import { DEMO_ACCOUNTS, FORMER_ACCOUNT } from './accounts.js';
import { seedDemoMeetings } from './meetings.js';
import { seedDemoTasks } from './tasks.js';

/**
 * True for an empty database and after an interrupted seeding, whose last step deactivates the former member. False
 * if any member is not a demo account, so that real data is never replaced.
 */
export async function isSeedingRequired(pool) {
    const crmIds = [...DEMO_ACCOUNTS, FORMER_ACCOUNT].map((account) => account.crm_id);
    const { rows: members } = await pool.query('SELECT crm_id, active FROM members');
    return members.every((member) => member.active && crmIds.includes(member.crm_id));
}

/** Returns every member, with a session `token`, by username. */
async function signInMembers(pool, now) {
    const members = {};
    for (const member of (await pool.query('SELECT * FROM members')).rows) {
        members[member.username] = { ...member, token: await createSession(pool, member.id, now) };
    }
    return members;
}

/**
 * Replaces the data with the demo organisation, dated relative to `now`. It calls the real API with the clock set back,
 * so history and notifications are exactly what the server would have written.
 */
export async function seedDemoOrganisation({ pool, config, now }) {
    let clockTime = now;
    const accountDirectory = createFakeAccountDirectory([...DEMO_ACCOUNTS, FORMER_ACCOUNT]);
    const server = buildServer({
        pool,
        config: { ...config, rateLimitPerMinute: Number.MAX_SAFE_INTEGER },
        accountDirectory,
        pushSender: null,
        emailSender: null,
        smsSender: null,
        clock: { now: () => clockTime },
    });

    async function sendRequest(member, method, url, body, time) {
        clockTime = time;
        const response = await server.inject({
            method,
            url,
            body,
            headers: { authorization: `Bearer ${member.token}` },
        });
        if (response.statusCode >= 300) {
            throw new Error(`${method} ${url} as ${member.username} answered ${response.statusCode}: ${response.body}`);
        }
        return response.body ? response.json() : null;
    }

    await pool.query('TRUNCATE members, projects CASCADE');
    await syncAccounts(server);
    const members = await signInMembers(pool, now);
    await seedDemoTasks({ members, now, sendRequest });
    await seedDemoMeetings({ members, now, sendRequest });
    for (const member of Object.values(members)) {
        await sendRequest(
            member,
            'POST',
            '/notifications/read-all',
            { latest_created_at: startOfDay(subDays(now, 1)) },
            now,
        );
        await sendRequest(member, 'POST', '/auth/sign-out', undefined, now);
    }
    accountDirectory.accounts = DEMO_ACCOUNTS;
    await syncAccounts(server);
    await server.close();
}
