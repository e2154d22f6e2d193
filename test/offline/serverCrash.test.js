import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase } from '@crewdue/dev/database.js';
import { AxiosError } from 'axios';
import pg from 'pg';
import { buildCrmUser, startLoopbackCrm } from '../support/loopbackCrm.js';
import { buildProductionEnv, startServerProcess } from '../support/serverProcess.js';
import { lockTable } from '../support/tableLock.js';
import { buildTaskBody } from '../support/taskFixtures.js';
import { listToastMessages } from './support/scenario.js';
import { createTestDevice } from './support/testDevice.js';

const TASK_COUNT = 20;

// Each of a task's five writes adds one event, and one notification for its assignee.
const SORTED_EVENT_KINDS = ['comment', 'created', 'edited', 'state_changed', 'state_changed'];

async function enqueueTaskHistory({ actions, readTask }, assignee, title) {
    const taskId = await actions.enqueueTaskCreate(buildTaskBody(assignee, { title }));
    await actions.enqueueTaskEdit(readTask(taskId), { due_at: '2099-01-01T00:00:00.000Z' });
    await actions.enqueueTaskStateChange(readTask(taskId), 'cancelled');
    await actions.enqueueTaskComment(readTask(taskId), 'Cancelled by mistake');
    await actions.enqueueTaskStateChange(readTask(taskId), 'todo');
    return taskId;
}

test('replaying 100 writes while the real server is killed and restarted loses and duplicates nothing', async (context) => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    const crm = await startLoopbackCrm({ users: [buildCrmUser('ana'), buildCrmUser('ben')] });
    const client = new pg.Client(databaseUrl);
    const device = createTestDevice({});
    const env = buildProductionEnv(databaseUrl, crm);
    let server = null;

    function killServer() {
        server?.child.kill('SIGKILL');
        return server?.exitCode;
    }

    context.after(async () => {
        await Promise.all([device.killApp(), killServer(), crm.close(), client.end()]);
        await dropDatabase();
    });

    /** The notification insert waits for a lock, so the process dies inside the write's transaction. */
    async function killDuringTransaction(sendRequest) {
        const lock = await lockTable(databaseUrl, 'notifications');
        const request = Promise.allSettled([sendRequest()]);
        await lock.waitForBlockedStatement();
        await killServer();
        await Promise.all([lock.release(), request]);
    }

    async function killBeforeResponseArrives(sendRequest) {
        await sendRequest();
        await killServer();
    }

    // Both writes are comments, which only the idempotency key keeps from being applied twice.
    const crashesByQueueLength = new Map([
        [67, killDuringTransaction],
        [32, killBeforeResponseArrives],
    ]);
    device.interceptRequest = async (config, sendRequest) => {
        // Each start takes a new port, and another test may already own the port of a killed server.
        if (server.child.killed) {
            throw new AxiosError('connect ECONNREFUSED');
        }
        const sendToServer = () => sendRequest({ ...config, baseURL: server.url });
        const queueLength = config.headers.has('Idempotency-Key') && device.queue.writes.length;
        const crashServer = crashesByQueueLength.get(queueLength);
        if (!crashServer) {
            return sendToServer();
        }
        await crashServer(sendToServer);
        crashesByQueueLength.delete(queueLength);
        throw new AxiosError('socket hang up');
    };

    await client.connect();
    server = await startServerProcess(env);
    await device.restartApp();
    await device.dataLayer.signIn({ username: 'ana', password: crm.users[0].password });
    const [assignee] = (await client.query("SELECT id FROM members WHERE username = 'ben'")).rows;
    device.setNetwork(false);
    const taskIds = [];
    for (let index = 0; index < TASK_COUNT; index++) {
        taskIds.push(await enqueueTaskHistory(device, assignee, `Task ${index}`));
    }
    assert.equal(device.queue.writes.length, 100);

    for (const expectedQueueLength of [...crashesByQueueLength.keys()]) {
        await device.replayQueue();
        assert.deepEqual([device.queue.writes.length, server.child.signalCode], [expectedQueueLength, 'SIGKILL']);
        server = await startServerProcess(env);
    }
    await device.replayQueue();

    assert.deepEqual([device.queue.writes, listToastMessages()], [[], []]);
    for (const taskId of taskIds) {
        const displayedTask = device.readTask(taskId);
        const { item, events } = await device.loadDetail('task', taskId);
        assert.deepEqual(item, displayedTask);
        assert.deepEqual(events.map(({ kind }) => kind).sort(), SORTED_EVENT_KINDS);
    }
    const { rows } = await client.query('SELECT kind::text, count(*)::int FROM notifications GROUP BY 1 ORDER BY 1');
    assert.deepEqual(rows, [
        { kind: 'task_assigned', count: 20 },
        { kind: 'task_changed', count: 60 },
        { kind: 'task_commented', count: 20 },
    ]);
});
