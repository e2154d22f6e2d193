import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { selectIsOnline } from '@crewdue/app/src/stores/connection.js';
import { buildTaskBody } from '../support/taskFixtures.js';
import { buildRefusal, holdNextResponse, listToastMessages, startScenario } from './support/scenario.js';

const PORTAL_PAGE = '<html><body>Accept the terms to use this Wi-Fi</body></html>';

const RETRYABLE_FAILURES = {
    'a network error': { isUnreachable: true },
    'a committed write whose response is dropped': { dropsWriteResponses: true },
    'a 408': { refusal: buildRefusal(408, 'request_timeout') },
    'a 429': { refusal: buildRefusal(429, 'rate_limited') },
    'a 500': { refusal: buildRefusal(500, 'internal_error') },
    'a 503': { refusal: buildRefusal(503, 'database_unavailable') },
    'foreign JSON with status 200': { refusal: { status: 200, body: { id: 'portal', captive: true } } },
    'a foreign 204 without a body': { refusal: { status: 204 } },
    'a gateway’s JSON with status 401': { refusal: { status: 401, body: { code: 'unauthorized', message: 'Log in' } } },
    'a gateway’s JSON with status 403': { refusal: { status: 403, body: { code: 'forbidden', message: 'Blocked' } } },
    ...Object.fromEntries(
        [200, 204, 302, 400, 401, 403, 404, 409, 502, 511].map((status) => [
            `HTML with status ${status}`,
            { refusal: { status, body: PORTAL_PAGE } },
        ]),
    ),
};

for (const [failureName, switches] of Object.entries(RETRYABLE_FAILURES)) {
    test(`after ${failureName} each write is kept, and later applied once`, async (context) => {
        const { server, task, device } = await startScenario(context, { overHttp: true });
        for (const enqueueWrite of [device.actions.enqueueTaskComment, device.actions.enqueueTaskDelete]) {
            server.setSwitches(switches);
            await enqueueWrite(task, 'On it');
            await device.replayQueue();
            assert.equal(device.queue.writes.length, 1);

            server.setSwitches({});
            await device.replayQueue();
            assert.deepEqual([device.queue.writes, listToastMessages()], [[], []]);
        }
        assert.deepEqual(
            server.database.taskEvents.map(({ kind }) => kind),
            ['created', 'comment'],
        );
        assert.equal(server.database.tasks.get(task.id), null);
    });
}

test('a write that times out on a slow server is kept, and applied once', async (context) => {
    const { server, task, device, readServerTask } = await startScenario(context, { overHttp: true });
    const { interceptRequest } = device;
    device.interceptRequest = (config, sendRequest) => sendRequest({ ...config, timeout: 20 });
    server.setSwitches({ delayMs: 60_000 });
    await device.actions.enqueueTaskComment(task, 'On it');
    await device.replayQueue();
    assert.deepEqual([device.queue.writes.length, device.queue.lastFailure.code], [1, 'unreachable']);
    assert.equal(selectIsOnline(device.dataLayer.connectionStore.getState()), false);

    device.interceptRequest = interceptRequest;
    server.setSwitches({});
    await device.replayQueue();
    assert.equal(readServerTask().events.length, 2);
    assert.equal(selectIsOnline(device.dataLayer.connectionStore.getState()), true);
});

/** Queues one write under `switches` with mocked timers, and records the second at which each attempt is made. */
async function startTimedReplay(context, switches) {
    const scenario = await startScenario(context);
    const { server, task, device } = scenario;
    const attemptSeconds = [];
    let elapsedSeconds = 0;
    context.mock.timers.enable({ apis: ['setTimeout'] });
    device.interceptRequest = (config, sendRequest) => {
        attemptSeconds.push(...(config.method === 'get' ? [] : [elapsedSeconds]));
        return sendRequest(config);
    };

    async function advanceTime(secondCount) {
        await yieldToEventLoop();
        for (let step = 0; step < secondCount; step++) {
            elapsedSeconds++;
            context.mock.timers.tick(1000);
            await yieldToEventLoop();
        }
    }

    server.setSwitches(switches);
    await device.actions.enqueueTaskStateChange(task, 'done');
    return { ...scenario, attemptSeconds, advanceTime };
}

test('retries back off to 30 s and have no limit', async (context) => {
    const { device, attemptSeconds, advanceTime } = await startTimedReplay(context, RETRYABLE_FAILURES['a 500']);
    await advanceTime(3600);
    assert.deepEqual(attemptSeconds.slice(0, 8), [0, 1, 3, 7, 15, 31, 61, 91]);
    assert.deepEqual([attemptSeconds.at(-1), device.queue.writes.length], [3571, 1]);
});

test('Retry-After outlasts a refresh, a reconnection and a new write', async (context) => {
    const refusal = buildRefusal(429, 'rate_limited', { 'retry-after': '45' });
    const { server, task, device, attemptSeconds, advanceTime } = await startTimedReplay(context, { refusal });
    await advanceTime(10);
    server.setSwitches({});
    device.setNetwork(false);
    device.setNetwork(true);
    await device.dataLayer.refreshAll();
    await device.actions.enqueueTaskComment(task, 'Finished');

    await advanceTime(60);
    assert.deepEqual(attemptSeconds, [0, 45, 45]);
});

test('replay resumes within 10 s of leaving a captive portal, despite its Retry-After', async (context) => {
    const refusal = { status: 503, headers: { 'retry-after': '3600' }, body: PORTAL_PAGE };
    const { server, readServerTask, advanceTime } = await startTimedReplay(context, { refusal });
    await advanceTime(92);
    server.setSwitches({});
    await advanceTime(10);
    assert.equal(readServerTask().state, 'done');
});

test('the next write is not sent until the previous one is answered', async (context) => {
    const { task, device, readServerTask } = await startScenario(context);
    const heldResponse = holdNextResponse(device);
    await device.actions.enqueueTaskComment(task, 'First');
    const releaseResponse = await heldResponse;
    await device.actions.enqueueTaskComment(task, 'Second');
    const replay = device.replayQueue();
    await yieldToEventLoop();
    assert.equal(readServerTask().events.at(-1).text, 'First');

    releaseResponse();
    await replay;
    assert.deepEqual(
        readServerTask().events.map(({ text }) => text),
        [null, 'First', 'Second'],
    );
});

test('discarding a stuck create drops its dependants and releases the other writes', async (context) => {
    const { server, member, task, device, readServerTask } = await startScenario(context);
    server.setSwitches(RETRYABLE_FAILURES['a 500']);
    const taskId = await device.actions.enqueueTaskCreate(buildTaskBody(member));
    await device.actions.enqueueTaskStateChange(task, 'done');
    await device.actions.enqueueTaskComment(device.readTask(taskId), 'Depends on the create');
    await device.replayQueue();

    server.setSwitches({});
    await device.scope.discardQueuedWrite(device.queue.writes[0]);
    await device.scope.replayer.startReplay();
    assert.deepEqual([readServerTask().state, readServerTask(taskId).code], ['done', 'not_found']);
    assert.deepEqual([device.queue.writes, listToastMessages()], [[], []]);
});
