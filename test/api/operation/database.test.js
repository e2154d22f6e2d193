import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildServer } from '@crewdue/server/buildServer';
import { isDatabaseUnavailable } from '@crewdue/server/database/availability';
import { openDatabase } from '@crewdue/server/database/openDatabase';
import { createPool } from '@crewdue/server/database/pool';
import { sql } from '@crewdue/server/database/sql';
import { withTransaction } from '@crewdue/server/database/transaction';
import { startDatabaseProxy } from '../../support/databaseProxy.js';
import { insertMember } from '../../support/memberFixtures.js';
import { lockTable } from '../../support/tableLock.js';
import { buildTaskBody } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const testServer = await createTestServer({ env: { LOG_LEVEL: 'silent' } });
const { config } = testServer;
const proxy = await startDatabaseProxy(config.databaseUrl);
const pool = createPool(proxy.databaseUrl, { max: 3, options: '-c TimeZone=Asia/Kathmandu -c DateStyle=German' });
const server = buildServer({ ...testServer, pool });
await pool.query('CREATE TABLE numbers (value integer PRIMARY KEY)');

after(async () => {
    await server.close();
    await pool.end();
    proxy.stopProxy();
    await testServer.close();
});

function buildInsert(value) {
    return sql`INSERT INTO numbers VALUES (${value})`;
}

async function deleteNumbers() {
    return (await pool.query('DELETE FROM numbers RETURNING value')).rows.map((row) => row.value);
}

/** Sends a request to the server behind the proxy, and returns its status and error code. */
async function sendRequest(member, method, url, body) {
    const response = await server.inject({ method, url, body, headers: { authorization: `Bearer ${member.token}` } });
    return response.statusCode < 400 ? response.statusCode : `${response.statusCode} ${response.json().code}`;
}

test("timestamps arrive as UTC with milliseconds, whatever the database's timezone and date style", async () => {
    for (const timestamp of ['2027-01-08T09:30:00.000Z', '2027-07-01T23:59:59.120Z', '0999-12-31T00:00:10.007Z']) {
        const { rows } = await pool.query(sql`SELECT ${timestamp}::timestamptz AS timestamp, count(*)`);
        assert.deepEqual(rows, [{ timestamp, count: 1 }]);
    }
});

test('a transaction with reads and then enqueued writes takes two round trips', async () => {
    proxy.sentChunkCount = 0;

    const result = await withTransaction(pool, async (transaction) => {
        await Promise.all([transaction.query(sql`SELECT 1`), transaction.query(sql`SELECT 2`)]);
        transaction.enqueueStatement(buildInsert(1));
        transaction.enqueueStatement(buildInsert(2));
        return 'result';
    });

    assert.deepEqual([result, proxy.sentChunkCount], ['result', 2]);
    assert.deepEqual(await deleteNumbers(), [1, 2]);
});

const TRANSACTION_FAULTS = [
    ['a thrown error', /thrown/, () => Promise.reject(new Error('thrown'))],
    [
        'a failed last enqueued statement',
        { code: '23505' },
        (transaction) => transaction.enqueueStatement(buildInsert(1)),
    ],
    [
        'a failed enqueued statement before a query',
        { code: '23505' },
        (transaction) => {
            transaction.enqueueStatement(buildInsert(1));
            return transaction.query(sql`SELECT 3`);
        },
    ],
    [
        'a parameter that cannot be serialised',
        /BigInt/,
        (transaction) => transaction.enqueueStatement(buildInsert({ value: 1n })),
    ],
    ['a caught statement error', /rolled back/, (transaction) => transaction.query(buildInsert(1)).catch(() => {})],
];

for (const [name, expectedError, injectFault] of TRANSACTION_FAULTS) {
    test(`${name} rolls the transaction back and leaves the pool usable`, async () => {
        const result = withTransaction(pool, (transaction) => {
            transaction.enqueueStatement(buildInsert(1));
            return injectFault(transaction);
        });

        await assert.rejects(result, expectedError);
        await pool.query(buildInsert(2));
        assert.deepEqual(await deleteNumbers(), [2]);
    });
}

test('a transaction refuses statements once it has ended', async () => {
    const transaction = await withTransaction(pool, (openTransaction) => openTransaction);

    assert.throws(() => transaction.enqueueStatement(buildInsert(1)), /already ended/);
});

test('statements have a timeout, which counts as unavailability, unlike a faulty statement', async () => {
    const { rows } = await pool.query(
        "SELECT current_setting('statement_timeout') AS timeout, current_setting('jit') AS jit",
    );
    assert.deepEqual(rows, [{ timeout: '10s', jit: 'off' }]);

    await assert.rejects(pool.query('SET LOCAL statement_timeout = 1; SELECT pg_sleep(5)'), isDatabaseUnavailable);
    await assert.rejects(pool.query('SELECT 1 / 0'), (error) => !isDatabaseUnavailable(error));
});

test('requests get 503 while connections are dropped and refused, and the server recovers by itself', async () => {
    const member = await insertMember(testServer);
    const lock = await lockTable(config.databaseUrl, 'tasks');
    const interruptedWrite = sendRequest(member, 'POST', '/tasks', buildTaskBody(member));
    await lock.waitForBlockedStatement();
    assert.equal(await sendRequest(member, 'GET', '/health'), 204);

    proxy.stopProxy();

    assert.equal(await interruptedWrite, '503 database_unavailable');
    assert.equal(await sendRequest(member, 'GET', '/health'), '503 database_unavailable');
    assert.equal(await sendRequest(member, 'GET', '/tasks'), '503 database_unavailable');
    assert.equal(
        await sendRequest(member, 'POST', '/auth/sign-in', { username: 'a', password: 'b' }),
        '503 database_unavailable',
    );

    await lock.release();
    await proxy.restartProxy();
    assert.equal(await sendRequest(member, 'POST', '/tasks', buildTaskBody(member)), 201);
    await waitUntil(() => pool.idleCount === pool.totalCount);
});

test('a write whose connection PostgreSQL terminates gets 503 and writes nothing', async () => {
    const member = await insertMember(testServer);
    const lock = await lockTable(config.databaseUrl, 'tasks');
    const interruptedWrite = sendRequest(member, 'POST', '/tasks', buildTaskBody(member));
    const { pid } = await lock.waitForBlockedStatement();

    await testServer.pool.query('SELECT pg_terminate_backend($1)', [pid]);

    assert.equal(await interruptedWrite, '503 database_unavailable');
    await lock.release();
    assert.equal((await pool.query('SELECT FROM tasks WHERE creator_id = $1', [member.id])).rowCount, 0);
});

test('a restart updates the one organisation from the configuration', async () => {
    const organisation = { name: 'Renamed', timezone: 'Asia/Tokyo', week_start_day: 'sunday', phone_region: 'JP' };

    await (await openDatabase({ ...config, organisation })).end();

    const { rows } = await pool.query('SELECT id, name, timezone, week_start_day, phone_region FROM organisations');
    assert.deepEqual(rows, [{ id: testServer.organisation.id, ...organisation }]);
});
