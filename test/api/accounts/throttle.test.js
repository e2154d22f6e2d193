import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { pruneSessionsAndAttempts } from '@crewdue/server/auth/service';
import { reserveAttempt } from '@crewdue/server/auth/throttle';
import { buildServer } from '@crewdue/server/buildServer';
import { createPool } from '@crewdue/server/database/pool';
import { syncAccounts } from '@crewdue/server/members/accountSync';
import { buildCrmUser } from '../../support/loopbackCrm.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createCrmTestServer } from './crmTestServer.js';

const testServer = await createCrmTestServer();
const { crm, clock, config, callApi, signIn } = testServer;
const users = Array.from({ length: 50 }, (_, index) => buildCrmUser(`user${index}`));
const WRONG_PASSWORD = { password: 'wrong' };

beforeEach(() => testServer.resetAccounts(users));
after(testServer.close);

function buildAddress(index) {
    return `198.51.100.${index}`;
}

/** Starts `count` requests at once, and returns how many got each status. */
async function countStatuses(count, sendRequest) {
    const counts = {};
    for (const { status } of await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)))) {
        counts[status] = (counts[status] ?? 0) + 1;
    }
    return counts;
}

/** Starts a second instance on the same database, and returns a function that sends it a wrong password. */
function startSecondInstance(context, configOverrides) {
    const pool = createPool(config.databaseUrl, { max: 3 });
    const server = buildServer({ ...testServer, pool, config: { ...config, ...configOverrides } });
    context.after(() => server.close().then(() => pool.end()));
    return async ({ userName: username }, { address, password }) => {
        const response = await server
            .inject()
            .post('/auth/sign-in')
            .headers({ 'x-forwarded-for': address })
            .body({ username, password });
        return { status: response.statusCode };
    };
}

test('a username gets 5 failures a minute, also from simultaneous requests and many addresses', async () => {
    const counts = await countStatuses(20, (index) =>
        signIn(users[0], { ...WRONG_PASSWORD, username: index % 2 ? 'user0' : ' USER0', address: buildAddress(index) }),
    );
    assert.deepEqual(counts, { 401: 5, 429: 15 });
    assert.equal(crm.requests.length, 5);

    clock.advanceTime(45_000);
    const { status, body, headers } = await signIn(users[0]);
    assert.deepEqual([status, body.code, headers['retry-after']], [429, 'rate_limited', '15']);
    assert.equal((await signIn(users[1])).status, 200);

    clock.advanceTime(15_000);
    assert.equal((await signIn(users[0])).status, 200);
});

test('an address or an IPv6 /64 gets 5 failures a minute, unknown usernames included', async () => {
    const counts = await countStatuses(8, (index) =>
        signIn(buildCrmUser(`unknown${index}`), { address: `2001:db8::${index + 1}` }),
    );

    assert.deepEqual(counts, { 401: 5, 429: 3 });
    assert.equal((await signIn(users[0], { address: '2001:db8::99' })).status, 429);
    assert.equal((await signIn(users[0], { address: '2001:db8:1::1' })).status, 200);
});

test('Retry-After is that of the exhausted limit that is released last', async () => {
    await countStatuses(5, (index) => signIn(users[0], { ...WRONG_PASSWORD, address: buildAddress(index) }));
    clock.advanceTime(40_000);
    await countStatuses(5, (index) => signIn(buildCrmUser(`unknown${index}`)));

    assert.equal((await signIn(users[0])).headers['retry-after'], '60');
});

test('a success does not clear earlier failures', async () => {
    await countStatuses(4, () => signIn(users[0], WRONG_PASSWORD));
    assert.equal((await signIn(users[0])).status, 200);

    assert.deepEqual(await countStatuses(2, () => signIn(users[0], WRONG_PASSWORD)), { 401: 1, 429: 1 });
});

test('X-Forwarded-For is ignored without TRUST_PROXY', async (context) => {
    const signInDirectly = startSecondInstance(context, { trustProxy: false });

    const counts = await countStatuses(8, (index) =>
        signInDirectly(users[index], { ...WRONG_PASSWORD, address: buildAddress(index) }),
    );

    assert.deepEqual(counts, { 401: 5, 429: 3 });
});

test('two instances pass the CRM at most 10 failures in any 61 s, so it never locks the server out', async (context) => {
    const signInFunctions = [signIn, startSecondInstance(context)];
    const sendWrongPassword = (index) =>
        signInFunctions[index % 2](users[index], { ...WRONG_PASSWORD, address: buildAddress(index) });
    const { body: session } = await signIn(users[49]);

    assert.deepEqual(await countStatuses(4, sendWrongPassword), { 401: 4 });
    clock.advanceTime(30_000);
    assert.deepEqual(await countStatuses(30, sendWrongPassword), { 401: 6, 429: 24 });
    clock.advanceTime(30_999);
    assert.deepEqual(await countStatuses(30, sendWrongPassword), { 429: 30 });
    clock.advanceTime(1);
    assert.deepEqual(await countStatuses(30, sendWrongPassword), { 401: 4, 429: 26 });

    assert.equal((await signIn(buildCrmUser('unknown'))).status, 429);
    assert.equal((await callApi(session, 'GET', '/me')).status, 200);
    assert.equal((await syncAccounts(testServer)).accountCount, 50);

    // One failure that bypasses the throttle proves that the loopback CRM does lock out.
    await testServer.accountDirectory.verifyCredentials({ username: 'user0', ...WRONG_PASSWORD }, context.signal);
    await assert.rejects(syncAccounts(testServer), /status 403/);
});

test("unknown usernames use none of the CRM's limit", async () => {
    const counts = await countStatuses(20, (index) =>
        signIn(buildCrmUser(`unknown${index}`), { address: buildAddress(index) }),
    );

    assert.deepEqual(counts, { 401: 20 });
    assert.equal((await signIn(users[0])).status, 200);
});

test('50 colleagues behind one address sign in together, 5 in flight at a time', async () => {
    let inFlightCount = 0;
    let maxInFlightCount = 0;
    crm.intercept = async () => {
        inFlightCount += 1;
        maxInFlightCount = Math.max(maxInFlightCount, inFlightCount);
        await waitUntil(() => crm.requests.length >= 5);
        inFlightCount -= 1;
    };

    assert.deepEqual(await countStatuses(50, (index) => signIn(users[index])), { 200: 50 });
    assert.equal(maxInFlightCount, 5);
});

test('the quota of a crashed instance is released, and expired attempts are pruned', async () => {
    for (let index = 0; index < 5; index += 1) {
        await reserveAttempt(testServer, { username: 'user0', clientAddress: buildAddress(index) });
    }
    clock.advanceTime(16_000);
    assert.equal((await signIn(users[0])).status, 200);

    await signIn(users[1], WRONG_PASSWORD);
    clock.advanceTime(45_000);
    await pruneSessionsAndAttempts(testServer);

    const { rows } = await testServer.pool.query('SELECT status FROM sign_in_attempts');
    assert.deepEqual(rows, [{ status: 'rejected_by_crm' }]);
});

test('a CRM that never answers gives every sign-in 503, and is passed at most 10 of them', async () => {
    crm.intercept = () => new Promise(() => {});

    const counts = await countStatuses(14, (index) => signIn(users[index], { address: buildAddress(index % 2) }));

    assert.deepEqual(counts, { 503: 14 });
    assert.equal((await signIn(users[20])).body.code, 'directory_unavailable');
    assert.equal(crm.requests.length, 10);

    crm.intercept = null;
    clock.advanceTime(61_000);
    assert.equal((await signIn(users[0])).status, 200);
});
