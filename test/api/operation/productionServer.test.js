import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '@crewdue/dev/database.js';
import { createPool } from '@crewdue/server/database/pool';
import { buildCrmUser, startLoopbackCrm } from '../../support/loopbackCrm.js';
import { buildProductionEnv, REPOSITORY_DIRECTORY, startServerProcess } from '../../support/serverProcess.js';
import { lockTable } from '../../support/tableLock.js';
import { buildTaskBody, createTask, requestStateChange } from '../../support/taskFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const pool = createPool(databaseUrl, { max: 1 });
const crm = await startLoopbackCrm({ users: [buildCrmUser('ana'), buildCrmUser('ben')] });
const installDirectory = await mkdtemp(join(tmpdir(), 'crewdue-production-'));
const startups = [];

after(async () => {
    await Promise.allSettled(startups.map(async (startup) => (await startup).stopServer()));
    await Promise.all([crm.close(), pool.end(), rm(installDirectory, { recursive: true })]);
    await dropDatabase();
});

/** Installs the server as docs/operating.md describes. */
async function installServer() {
    for (const name of ['package.json', 'package-lock.json', '.npmrc', 'server', 'domain']) {
        await cp(join(REPOSITORY_DIRECTORY, name), join(installDirectory, name), { recursive: true });
    }
    const options = ['--omit=dev', '--workspace=server', '--prefer-offline', '--no-audit', '--no-update-notifier'];
    await promisify(execFile)('npm', ['ci', `--prefix=${installDirectory}`, ...options], { cwd: installDirectory });
}

function startInstance() {
    startups.push(
        startServerProcess({ ...buildProductionEnv(databaseUrl, crm), LOG_LEVEL: 'debug' }, installDirectory),
    );
    return startups.at(-1);
}

async function signIn(instance, { userName: username, password }) {
    const { status, body } = await instance.callApi(null, 'POST', '/auth/sign-in', { body: { username, password } });
    return { status, ...body.member, token: body.token };
}

test('the production server, from a production-only install outside the checkout', async (context) => {
    await installServer();
    assert.deepEqual(await readdir(join(installDirectory, 'node_modules/@crewdue')), ['domain', 'server']);
    const [firstInstance, secondInstance] = await Promise.all([startInstance(), startInstance()]);
    const [creator, assignee] = [await signIn(firstInstance, crm.users[0]), await signIn(firstInstance, crm.users[1])];

    await context.test('two instances that started at once on an empty database share tokens and tasks', async () => {
        const task = await createTask(firstInstance, creator, { assignee_ids: [assignee.id] });
        await requestStateChange(secondInstance, assignee, task, 'done');

        assert.equal((await firstInstance.callApi(creator, 'GET', `/tasks/${task.id}`)).body.state, 'done');
        assert.doesNotMatch(firstInstance.output + secondInstance.output, /"level":[456]0|Warning/);
    });

    await context.test("the only members are the CRM's, and a sync is scheduled every minute", async () => {
        const listUsernames = async () =>
            (await firstInstance.callApi(creator, 'GET', '/members')).body.items.map((member) => member.username);
        assert.deepEqual(await listUsernames(), ['ana', 'ben']);
        crm.users.push(buildCrmUser('cleo'));

        // Enqueues the occurrence that the schedule would enqueue at the next minute.
        const { rowCount } = await pool.query(`
            WITH schedule AS (SELECT name FROM pgboss.schedule WHERE name = 'sync-accounts' AND cron = '* * * * *'),
            job AS (INSERT INTO pgboss.job (name) TABLE schedule ON CONFLICT DO NOTHING)
            TABLE schedule`);

        assert.equal(rowCount, 1);
        await waitUntil(async () => (await listUsernames()).includes('cleo'));
    });

    await context.test('the log holds no password, token, key, query string or task text', async () => {
        await pool.query("ALTER TABLE tasks ADD CONSTRAINT injected_fault CHECK (title <> 'confidential fault')");
        await signIn(firstInstance, { userName: 'confidential', password: 'confidential' });
        await createTask(firstInstance, creator, { title: 'confidential', description: 'confidential' });
        await firstInstance.callApi(creator, 'GET', '/tasks', { query: { search: 'confidential' } });
        await firstInstance.callApi(creator, 'GET', '/confidential', { query: { search: 'confidential' } });
        await firstInstance.callApi(creator, 'GET', '/%zz', { query: { search: 'confidential' } });
        await firstInstance.callApi(creator, 'POST', '/tasks', { body: { confidential: 'confidential' } });
        await firstInstance.callApi(creator, 'POST', '/tasks', {
            body: buildTaskBody(creator, { title: 'confidential fault' }),
        });

        await waitUntil(() => firstInstance.output.includes('"route":"/tasks","statusCode":500'));
        assert.match(firstInstance.output, /injected_fault/);
        for (const secret of ['confidential', 'search=', crm.users[0].password, creator.token, crm.apiKey]) {
            assert.ok(!firstInstance.output.includes(secret), `The log contains "${secret}"`);
        }
    });

    await context.test(
        'SIGTERM stops accepting connections, finishes the request in flight and exits with 0',
        async () => {
            const lock = await lockTable(databaseUrl, 'tasks');
            const pendingTask = createTask(firstInstance, creator);
            await lock.waitForBlockedStatement();

            const exitCode = firstInstance.stopServer();
            await waitUntil(() =>
                firstInstance.callApi(null, 'GET', '/health').then(
                    () => false,
                    () => true,
                ),
            );
            await lock.release();

            const task = await pendingTask;
            assert.equal(await exitCode, 0);
            assert.equal((await secondInstance.callApi(creator, 'GET', `/tasks/${task.id}`)).status, 200);
        },
    );

    await context.test(
        'with the CRM down, the server starts, logs the cause and serves signed-in members',
        async () => {
            await crm.close();

            const instance = await startInstance();

            assert.match(instance.output, /CRM_URL did not answer.*ECONNREFUSED.*Account sync failed/);
            assert.equal((await instance.callApi(creator, 'GET', '/tasks')).status, 200);
            assert.equal((await signIn(instance, crm.users[0])).status, 503);
        },
    );
});
