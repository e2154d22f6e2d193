import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createBoss } from '@crewdue/server/jobs/jobQueue';
import { enqueueDueReminders } from '@crewdue/server/reminders/scan';
import { startDatabaseProxy } from '../../support/databaseProxy.js';
import { drainDeliveryQueues } from '../../support/deliveryJobs.js';
import { startLoopbackCrm } from '../../support/loopbackCrm.js';
import { startLoopbackSmtp } from '../../support/loopbackSmtp.js';
import { listEmails } from '../../support/notificationFixtures.js';
import { buildProductionEnv, runScript, startServerProcess } from '../../support/serverProcess.js';
import { lockTable } from '../../support/tableLock.js';
import { insertTasks } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { buildRelativeTimestamp, insertRecipient, listReminderTitles, MINUTE_MS } from './fixtures.js';

// More titles than a worker's concurrency limit, so some jobs are active while others wait.
const TITLES = Array.from({ length: 30 }, (_, index) => `Task ${index}`).sort();

const testServer = await createTestServer();
const crm = await startLoopbackCrm();
after(() => Promise.all([testServer.close(), crm.close()]));
const { pool } = testServer;
const boss = createBoss(pool);

async function createDeployment(context, smtpOptions) {
    const smtp = await startLoopbackSmtp(smtpOptions);
    context.after(smtp.close);
    const env = {
        ...buildProductionEnv(testServer.config.databaseUrl, crm),
        SMTP_URL: smtp.url,
        EMAIL_FROM: 'reminders@example.test',
    };
    async function startInstance(envOverrides) {
        const instance = await startServerProcess({ ...env, ...envOverrides });
        context.after(instance.stopServer);
        return instance;
    }
    return { smtp, env, startInstance };
}

async function insertDueTasks() {
    const member = await insertRecipient(testServer);
    const due_at = buildRelativeTimestamp(testServer, 20 * MINUTE_MS);
    await insertTasks(
        testServer,
        TITLES.map((title) => ({ creator_id: member.id, title, due_at })),
    );
    return member;
}

async function assertEachReminderSentOnce(smtp, member) {
    await waitUntil(async () => {
        const { rowCount } = await pool.query(`SELECT FROM reminder_logs WHERE status <> 'sent'`);
        return smtp.messages.length >= TITLES.length && rowCount === 0;
    });
    assert.deepEqual(smtp.messages.map(({ raw }) => /^Subject: Task due: (.*)/m.exec(raw)[1]).sort(), TITLES);
    assert.deepEqual((await listReminderTitles(testServer, member)).sort(), TITLES);
}

test('simultaneous scans and two delivering servers send each reminder once', async (context) => {
    const { smtp, startInstance } = await createDeployment(context);
    await Promise.all([startInstance(), startInstance()]);
    const member = await insertDueTasks();
    await Promise.all([1, 2, 3, 4].map(() => enqueueDueReminders(testServer.server)));
    await assertEachReminderSentOnce(smtp, member);
});

test('enqueue-reminders sends nothing itself, and leaves the messages to a server', async (context) => {
    const { smtp, env } = await createDeployment(context);
    const member = await insertDueTasks();
    const result = await runScript('server/src/commands/enqueueReminders.js', env);
    assert.deepEqual(result, { exitCode: 0, output: 'Reminders enqueued: 30\n' });
    assert.deepEqual(smtp.messages, []);

    await drainDeliveryQueues(testServer);
    assert.equal(listEmails(testServer, member).length, 30);
});

test('a server that is killed between its scheduled scan and the send loses no reminder', async (context) => {
    let isSmtpBlocked = true;
    let connectionCount = 0;
    const { smtp, startInstance } = await createDeployment(context, {
        onConnect(session, callback) {
            connectionCount += 1;
            if (!isSmtpBlocked) {
                callback();
            }
        },
    });
    const instance = await startInstance();
    const member = await insertDueTasks();
    const schedule = (await boss.getSchedules()).find(({ name }) => name === 'reminder-scan');
    assert.equal(schedule.cron, '*/5 * * * *');
    await boss.send(schedule.name);
    await waitUntil(() => connectionCount > 0);
    instance.child.kill('SIGKILL');
    await instance.exitCode;
    isSmtpBlocked = false;

    // Equivalent to waiting for the job timeout, pg-boss's next maintenance and the retry delay.
    await pool.query(`UPDATE pgboss.job SET started_on = started_on - interval '1 minute'`);
    await boss.expire();
    await pool.query(`UPDATE pgboss.job SET start_after = start_after - interval '5 minutes'`);
    await startInstance();
    await assertEachReminderSentOnce(smtp, member);
});

test('a database outage during a scan loses no reminder and, unlike other rejections, ends no server', async (context) => {
    const { smtp, env, startInstance } = await createDeployment(context);
    const proxy = await startDatabaseProxy(env.DATABASE_URL);
    // SIGUSR2 causes an unhandled rejection with a system error that does not come from pg-boss.
    const faultModule = `process.on('SIGUSR2', async () => (await import('node:fs/promises')).readFile('missing-file'))`;
    const instance = await startInstance({
        DATABASE_URL: proxy.databaseUrl,
        NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(faultModule)}`,
    });
    context.after(() => proxy.stopProxy());
    const lock = await lockTable(env.DATABASE_URL, 'reminder_logs');
    const member = await insertDueTasks();
    await boss.send('reminder-scan');
    await lock.waitForBlockedStatement();
    proxy.stopProxy();
    await waitUntil(() => instance.output.includes('Job result was not stored'));
    await lock.release();
    assert.equal((await instance.callApi(null, 'GET', '/health')).status, 503);

    await proxy.restartProxy();
    await boss.send('reminder-scan');
    await assertEachReminderSentOnce(smtp, member);

    instance.child.kill('SIGUSR2');
    await waitUntil(() => instance.child.exitCode === 1 && instance.output.includes('missing-file'));
});
