import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pruneSessionsAndAttempts } from '@crewdue/server/auth/service';
import { millisecondsInDay } from 'date-fns/constants';
import { insertMember, insertOrganisation } from '../../support/memberFixtures.js';
import { createTestServer } from '../../support/testServer.js';

const CREDENTIALS = { username: 'ana', password: 'secret' };

const testServer = await createTestServer({
    env: { ORGANISATION_TIMEZONE: 'Europe/Madrid', WEEK_START_DAY: 'sunday', DEFAULT_PHONE_REGION: 'ES' },
    accounts: [{ crm_id: '1', ...CREDENTIALS }],
    now: '2030-01-01T00:00:00Z',
    smsSender: null,
});
const { pool, clock, callApi } = testServer;
after(testServer.close);

async function signIn() {
    return (await callApi(null, 'POST', '/auth/sign-in', { body: CREDENTIALS })).body;
}

async function getProfileStatus(session) {
    return (await callApi(session, 'GET', '/me')).status;
}

test('GET /me returns the member, the configured organisation and the configured channels', async () => {
    const session = await signIn();

    assert.deepEqual((await callApi(session, 'GET', '/me')).body, {
        member: session.member,
        organisation: {
            id: testServer.organisation.id,
            name: 'Test organisation',
            timezone: 'Europe/Madrid',
            week_start_day: 'sunday',
            phone_region: 'ES',
        },
        configured_channels: { push: true, email: true, sms: false },
    });
});

test("GET /members lists only the caller's organisation, inactive members included, without contact details", async () => {
    const { id: org_id } = await insertOrganisation(testServer);
    const caller = await insertMember(testServer, {
        org_id,
        username: 'zoe',
        display_name: 'Zoe',
        email: 'z@example.com',
    });
    const inactiveMember = await insertMember(testServer, { org_id, username: 'ben', active: false });

    assert.deepEqual((await callApi(caller, 'GET', '/members')).body.items, [
        { id: inactiveMember.id, username: 'ben', display_name: 'ben', is_admin: false, active: false },
        { id: caller.id, username: 'zoe', display_name: 'Zoe', is_admin: false, active: true },
    ]);
});

test("sign-out ends only its own session and removes only that session's device", async () => {
    const sessions = { phone: await signIn(), tablet: await signIn() };
    for (const [pushToken, session] of Object.entries(sessions)) {
        await callApi(session, 'PUT', '/devices', { body: { push_token: pushToken, platform: 'android' } });
    }

    assert.equal((await callApi(sessions.phone, 'POST', '/auth/sign-out')).status, 204);

    assert.equal(await getProfileStatus(sessions.phone), 401);
    assert.equal(await getProfileStatus(sessions.tablet), 200);
    assert.deepEqual((await pool.query('SELECT push_token FROM devices')).rows, [{ push_token: 'tablet' }]);
});

test('a token expires after 30 days without use, and is then pruned', async () => {
    const [usedSession, idleSession] = [await signIn(), await signIn()];

    clock.advanceTime(30 * millisecondsInDay - 1);
    assert.equal(await getProfileStatus(usedSession), 200);
    clock.advanceTime(1);
    assert.equal(await getProfileStatus(idleSession), 401);

    await pruneSessionsAndAttempts(testServer);
    assert.equal((await pool.query('SELECT FROM sessions WHERE member_id = $1', [usedSession.member.id])).rowCount, 1);
    clock.advanceTime(29 * millisecondsInDay);
    assert.equal(await getProfileStatus(usedSession), 200);
});

test('requests in quick succession write no session row', async () => {
    const session = await signIn();
    const listRowVersions = async () => (await pool.query('SELECT xmin FROM sessions ORDER BY id')).rows;
    const expectedVersions = await listRowVersions();

    clock.advanceTime(60_000);
    assert.equal(await getProfileStatus(session), 200);

    assert.deepEqual(await listRowVersions(), expectedVersions);
});

test('only a well-formed Authorization header with the token of an active member authenticates', async () => {
    const { token } = await signIn();
    const inactiveMember = await insertMember(testServer, { active: false });
    const cases = [
        [`bearer ${token}`, 200],
        [token, 401],
        ['Bearer', 401],
        [`Basic ${token}`, 401],
        [`Bearer ${token}x`, 401],
        [`Bearer ${inactiveMember.token}`, 401],
    ];

    for (const [authorization, expectedStatus] of cases) {
        assert.equal((await callApi(null, 'GET', '/me', { headers: { authorization } })).status, expectedStatus);
    }

    await pool.query('UPDATE members SET active = true WHERE id = $1', [inactiveMember.id]);
    assert.equal(await getProfileStatus(inactiveMember), 401);
});
