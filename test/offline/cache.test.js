import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getProgress } from '@crewdue/app/src/api/progress.js';
import { MEMBERS_QUERY, PROJECTS_QUERY } from '@crewdue/app/src/stores/cache/referenceQueries.js';
import { overlayTaskCounts } from '@crewdue/app/src/stores/writes/pendingCounts.js';
import { buildMeetingBody, createMeeting } from '../support/meetingFixtures.js';
import { buildTaskBody, createTask, requestTaskEdit } from '../support/taskFixtures.js';
import { holdNextResponse, startScenario } from './support/scenario.js';

function createTasks({ server, member }, taskCount, fields) {
    return Promise.all(Array.from({ length: taskCount }, () => createTask(server, member, fields)));
}

function listTitles(items) {
    return items.map(({ title }) => title);
}

test('a filter or search that was never loaded shows the cached and the pending matches in order', async (context) => {
    const { server, member, task, device } = await startScenario(context);
    const openedTask = await createTask(server, member, { title: 'Café order', priority: 'urgent' });
    await device.loadDetail('task', openedTask.id);
    device.setNetwork(false);
    await device.actions.enqueueTaskCreate(buildTaskBody(member, { title: 'Reorder grout', priority: 'high' }));
    await device.actions.enqueueTaskStateChange(task, 'done');

    assert.deepEqual(listTitles(device.readList('task', { search: 'ORDER' })), [
        'Café order',
        'Reorder grout',
        'Order tiles',
    ]);
    assert.deepEqual(listTitles(device.readList('task', { search: 'cafe' })), ['Café order']);
    assert.deepEqual(listTitles(device.readList('task', { state: ['done'] })), ['Order tiles']);
});

test('task counts include a write while it is queued, once acknowledged, and only once after a reload', async (context) => {
    const { server, member, colleague, task, device } = await startScenario(context);
    const [overdueTask, reassignedTask] = await createTasks({ server, member }, 2, { due_at: '2001-01-01T00:00:00Z' });
    const filter = { scope: 'assigned' };
    const loadProgress = () => getProgress(device.scope.apiClient, filter);
    const readCounts = (progress, fetchedAt) =>
        overlayTaskCounts(device.scope, filter, progress, fetchedAt.toISOString(), device.queue.writes);
    const oldProgress = await loadProgress();
    await device.loadList('task');
    device.setNetwork(false);
    await device.actions.enqueueTaskStateChange(overdueTask, 'done');
    await device.actions.enqueueTaskEdit(reassignedTask, { assignee_ids: [colleague.id] });
    await device.actions.enqueueTaskDelete(task);
    const taskId = await device.actions.enqueueTaskCreate(buildTaskBody(member));
    await device.actions.enqueueTaskStateChange(device.readTask(taskId), 'in_progress');

    const expectedCounts = {
        todo_count: 0,
        in_progress_count: 1,
        done_count: 1,
        cancelled_count: 0,
        overdue_count: 0,
        on_time_count: 0,
        percent_done: 50,
    };
    assert.deepEqual(readCounts(oldProgress, new Date(0)), expectedCounts);
    await device.replayQueue();
    assert.deepEqual(readCounts(oldProgress, new Date(0)), expectedCounts);
    assert.deepEqual(readCounts(await loadProgress(), new Date()), expectedCounts);
});

test('an acknowledged write stays on screen when an older list response arrives, and after a restart', async (context) => {
    const { task, device } = await startScenario(context);
    await device.loadList('task', { state: ['done'] });
    const heldResponse = holdNextResponse(device);
    const slowRefresh = device.loadList('task');
    const releaseResponse = await heldResponse;
    await device.actions.enqueueTaskStateChange(task, 'done');
    const displayedStates = new Set();
    const recordState = () => displayedStates.add(device.readList('task')[0].state);
    const subscriptions = [device.scope.queueStore, device.scope.queryClient.getQueryCache()].map((source) =>
        source.subscribe(recordState),
    );

    await device.replayQueue();
    releaseResponse();
    await slowRefresh;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await device.restartApp();
    recordState();
    assert.deepEqual([...displayedStates], ['done']);
    assert.deepEqual(listTitles(device.readList('task', { state: ['done'] })), ['Order tiles']);
});

test('the first load of a list completes during a replay, and includes the writes that overtook it', async (context) => {
    const { member, task, device } = await startScenario(context);
    const heldResponse = holdNextResponse(device);
    const firstLoad = device.loadList('task', { scope: 'own' });
    const releaseResponse = await heldResponse;
    device.setNetwork(false);
    device.interceptRequest = async (config, sendRequest) => {
        if (config.url === '/meetings') {
            releaseResponse();
            await firstLoad;
        }
        return sendRequest(config);
    };
    await device.actions.enqueueTaskCreate(buildTaskBody(member, { title: 'Fit doors' }));
    await device.actions.enqueueTaskDelete(task);
    await device.actions.enqueueMeetingCreate(buildMeetingBody());

    await device.replayQueue();
    assert.deepEqual(listTitles((await firstLoad).pages[0].items), ['Fit doors']);
});

test('a slow list response does not replace a newer copy of a task', async (context) => {
    const { server, colleague, task, device } = await startScenario(context);
    const heldResponse = holdNextResponse(device);
    const slowRefresh = device.loadList('task');
    const releaseResponse = await heldResponse;
    requestTaskEdit(server, colleague, task, { title: 'Order grout' });
    await device.loadDetail('task', task.id);

    releaseResponse();
    await slowRefresh;
    assert.deepEqual(listTitles(device.readList('task')), ['Order grout']);
});

test('a refresh between a dropped response and its retry shows a comment once and keeps newer edits', async (context) => {
    const { server, colleague, task, device } = await startScenario(context);
    const listEventKinds = () => device.readDetail('task', task.id).events.map(({ kind }) => kind);
    server.setSwitches({ dropsWriteResponses: true });
    await device.actions.enqueueTaskComment(task, 'On it');
    await device.replayQueue();
    requestTaskEdit(server, colleague, task, { title: 'Order grout' });
    await device.loadDetail('task', task.id);
    assert.deepEqual(listEventKinds(), ['created', 'comment', 'edited']);

    server.setSwitches({});
    await device.replayQueue();
    assert.deepEqual(listEventKinds(), ['created', 'comment', 'edited']);
    assert.deepEqual(listTitles(device.readList('task')), ['Order grout']);
});

test('a project that a write created by name is known before the projects reload', async (context) => {
    const { server, member, task, device } = await startScenario(context);
    await device.loadQuery(PROJECTS_QUERY);
    await device.actions.enqueueTaskEdit(task, { project_name: 'Riverside' });
    await device.replayQueue();
    assert.deepEqual(
        device.scope.queryClient.getQueryData(PROJECTS_QUERY.queryKey),
        server.callApi(member, 'GET', '/projects').body.items,
    );
});

test('a captive portal’s answers leave the cache as it was', async (context) => {
    const { server, task, device } = await startScenario(context);
    const members = await device.loadQuery(MEMBERS_QUERY);
    for (const body of ['<html>Wi-Fi</html>', { captive: true }]) {
        server.setSwitches({ refusal: { status: 200, body } });
        await assert.rejects(device.loadList('task'), { code: 'unreachable' });
        await assert.rejects(device.loadDetail('task', task.id), { code: 'unreachable' });
        await assert.rejects(device.loadQuery({ ...MEMBERS_QUERY, staleTime: 0 }), { code: 'unreachable' });
    }
    assert.deepEqual(device.readList('task'), [task]);
    assert.deepEqual(device.scope.queryClient.getQueryData(MEMBERS_QUERY.queryKey), members);
});

test('the stored cache stays under 2 MB, and browsing details evicts no other kind of data', async (context) => {
    const scenario = await startScenario(context);
    const { server, member, device } = scenario;
    const meeting = await createMeeting(server, member);
    await device.loadQuery(MEMBERS_QUERY);
    await device.loadList('meeting', {}, { loadAll: true });
    const tasks = await createTasks(scenario, 320, { description: '😀'.repeat(2000) });

    for (const [index, task] of tasks.entries()) {
        await device.loadDetail('task', task.id);
        if (index % 40 === 39) {
            await device.scope.flushCache();
            const byteCount = Buffer.byteLength([...device.entries].flat().join(''));
            assert.ok(byteCount < 2_000_000, `${byteCount} bytes are stored after ${index + 1} details`);
        }
    }
    await device.restartApp();
    assert.equal(device.scope.queryClient.getQueryData(MEMBERS_QUERY.queryKey).length, 2);
    assert.deepEqual(device.readList('meeting', {}, { loadAll: true }), [meeting]);
    assert.deepEqual(device.readList('task'), [scenario.task]);
    assert.deepEqual(
        [tasks[0], tasks.at(-1)].map(({ id }) => device.readDetail('task', id).isHistoryLoaded),
        [false, true],
    );
});

test('in a list of 1,000 tasks a write and a refresh change the identity of one, and store only the first pages', async (context) => {
    const scenario = await startScenario(context);
    const { device } = scenario;
    await createTasks(scenario, 999);
    const { pages } = await device.loadList('task', {}, { pageCount: Infinity });
    const originalTasks = new Set(device.readList('task'));
    const [firstTask] = originalTasks;
    const listChangedIds = () => device.readList('task').flatMap((task) => (originalTasks.has(task) ? [] : task.id));
    assert.deepEqual([originalTasks.size, pages.length], [1000, 6]);

    await device.actions.enqueueTaskStateChange(firstTask, 'done');
    assert.deepEqual(listChangedIds(), [firstTask.id]);
    await device.replayQueue();
    const tasksBeforeRefresh = device.readList('task');
    await device.loadList('task');
    assert.deepEqual(listChangedIds(), [firstTask.id]);
    assert.deepEqual(device.readList('task'), tasksBeforeRefresh);

    await device.scope.flushCache();
    await device.restartApp();
    assert.deepEqual(device.readList('task'), tasksBeforeRefresh.slice(0, 650));
});
