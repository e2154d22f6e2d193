import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { buildMeetingBody, buildTimeRange, createMeeting } from '../support/meetingFixtures.js';
import { buildTaskBody, createTask } from '../support/taskFixtures.js';
import { waitUntil } from '../support/waitUntil.js';
import { failStorage } from './support/memoryStorage.js';
import { listToastMessages, signInMember, startScenario } from './support/scenario.js';
import { createTestDevice } from './support/testDevice.js';

function listComments({ events }) {
    return events.flatMap(({ text }) => text ?? []);
}

test('every kind of write shows at once as pending, survives a restart and is then applied', async (context) => {
    const { server, member, colleague, task, device, readServerTask } = await startScenario(context);
    const invitation = await createMeeting(server, colleague, { title: 'Review', attendee_ids: [member.id] });
    const ownMeeting = await createMeeting(server, member);
    await device.loadList('meeting');
    await device.scope.flushCache();
    device.setNetwork(false);

    const taskId = await device.actions.enqueueTaskCreate(buildTaskBody(member, { title: ' Fit doors ' }));
    await device.actions.enqueueTaskEdit(device.readTask(taskId), { title: 'Fit the doors' });
    await device.actions.enqueueTaskStateChange(device.readTask(taskId), 'in_progress');
    await device.actions.enqueueTaskEdit(device.readTask(taskId), { priority: 'high' });
    await device.actions.enqueueTaskComment(device.readTask(taskId), 'Hinges arrived');
    await device.actions.enqueueTaskStateChange(device.readTask(taskId), 'done');
    await device.actions.enqueueTaskDelete(task);
    const meetingId = await device.actions.enqueueMeetingCreate(buildMeetingBody(buildTimeRange(15)));
    await device.actions.enqueueMeetingEdit(device.readDetail('meeting', meetingId).item, { location: 'Room 4' });
    await device.actions.enqueueMeetingResponse(invitation, 'accepted');
    await device.actions.enqueueMeetingDelete(ownMeeting);

    const expectedEventKinds = ['created', 'edited', 'state_changed', 'edited', 'comment', 'state_changed'];
    function assertScreens(isPending) {
        const [tasks, meetings] = [device.readList('task'), device.readList('meeting')];
        assert.deepEqual(
            tasks.map(({ title, state, priority }) => [title, state, priority]),
            [['Fit the doors', 'done', 'high']],
        );
        assert.deepEqual(
            meetings.map(({ location, attendees }) => location ?? attendees[0].response),
            ['accepted', 'Room 4'],
        );
        assert.ok([...tasks, ...meetings].every((item) => Boolean(item.is_pending) === isPending));
        assert.deepEqual(
            device.readDetail('task', taskId).events.map(({ kind }) => kind),
            expectedEventKinds,
        );
    }
    assertScreens(true);
    await device.restartApp();
    assertScreens(true);
    await device.replayQueue();
    assertScreens(false);

    assert.deepEqual(listToastMessages(), []);
    assert.deepEqual(
        readServerTask(taskId).events.map(({ kind }) => kind),
        expectedEventKinds,
    );
    assert.deepEqual(device.readList('task'), server.callApi(member, 'GET', '/tasks').body.items);
    assert.deepEqual(device.readList('meeting'), server.callApi(member, 'GET', '/meetings').body.items);
});

test('the queue takes 100 writes and refuses the 101st, also when all arrive at once', async (context) => {
    const { task, device, readServerTask } = await startScenario(context);
    device.setNetwork(false);
    const texts = Array.from({ length: 101 }, (_, index) => `Comment ${index}`);

    const results = await Promise.allSettled(texts.map((text) => device.actions.enqueueTaskComment(task, text)));
    assert.deepEqual(
        results.map(({ reason }) => reason?.code),
        [...Array(100), 'queue_full'],
    );

    await device.replayQueue();
    assert.deepEqual(listComments(readServerTask()), texts.slice(0, 100));
});

test('an invalid write and an edit without changes are not queued', async (context) => {
    const { task, device } = await startScenario(context);
    device.setNetwork(false);
    await assert.rejects(device.actions.enqueueTaskEdit(task, { title: ' ' }), {
        code: 'validation_failed',
        fieldErrors: { title: 'required' },
    });
    await device.actions.enqueueTaskEdit(task, {});
    assert.deepEqual(device.queue.writes, []);
});

test('a write that cannot be stored is refused, and neither shown nor sent', async (context) => {
    const { task, device, readServerTask } = await startScenario(context);
    device.beforeStorageOperation = failStorage('setItem');

    await assert.rejects(device.actions.enqueueTaskStateChange(task, 'done'), { code: 'storage_failed' });
    await device.replayQueue();
    assert.deepEqual([device.readTask(task.id).state, readServerTask().state], ['todo', 'todo']);
});

test('a refused write that storage reads back all the same, as on iOS, is not applied beside its retry', async (context) => {
    const { task, device, readServerTask } = await startScenario(context);
    const { entries } = device;
    const setEntry = context.mock.method(entries, 'set', (key, text) => {
        Map.prototype.set.call(entries, key, text);
        throw new Error('Failed to write value.');
    });
    await assert.rejects(device.actions.enqueueTaskComment(task, 'On it'), { code: 'storage_failed' });

    setEntry.mock.restore();
    await device.actions.enqueueTaskComment(task, 'On it');
    await device.replayQueue();
    assert.deepEqual(listComments(readServerTask()), ['On it']);
});

test('a cache that cannot be stored or read costs no write', async (context) => {
    const { task, device, readServerTask } = await startScenario(context);
    device.setNetwork(false);
    device.beforeStorageOperation = failStorage('setItem', '/cache/');
    await device.actions.enqueueTaskStateChange(task, 'done');
    [...device.entries.keys()]
        .filter((key) => key.includes('/cache/'))
        .forEach((key) => device.entries.set(key, '{"ver'));

    await device.restartApp();
    await device.replayQueue();
    assert.deepEqual([readServerTask().state, device.queue.writes], ['done', []]);
});

test('a queue that could not be read at start is not overwritten by the next write', async (context) => {
    const { task, device } = await startScenario(context);
    device.setNetwork(false);
    await device.actions.enqueueTaskComment(task, 'First');
    device.beforeStorageOperation = failStorage('getItem', '/queue');
    await device.restartApp();
    await assert.rejects(device.actions.enqueueTaskComment(task, 'Refused'), { code: 'storage_failed' });

    device.beforeStorageOperation = () => {};
    await device.actions.enqueueTaskComment(task, 'Second');
    assert.deepEqual(
        device.queue.writes.map(({ body }) => body.text),
        ['First', 'Second'],
    );
});

test('a queue that could not be read at start is reported, and sent at the next refresh', async (context) => {
    const { task, device, readServerTask } = await startScenario(context);
    device.setNetwork(false);
    await device.actions.enqueueTaskStateChange(task, 'done');
    device.beforeStorageOperation = failStorage('getItem', '/queue');
    await device.restartApp();
    assert.deepEqual(listToastMessages(), ['Changes that were waiting on this phone could not be read']);

    device.beforeStorageOperation = () => {};
    device.setNetwork(true);
    await waitUntil(() => readServerTask().state === 'done');
});

test('two app instances on one storage, such as browser tabs, keep each other’s writes', async (context) => {
    const { server, task, device, readServerTask } = await startScenario(context);
    const otherTab = Object.assign(createTestDevice({ adapter: server.axiosAdapter }), { entries: device.entries });
    context.after(otherTab.killApp);
    await otherTab.restartApp();
    const tabs = [device, otherTab];
    tabs.forEach((tab) => tab.setNetwork(false));
    const texts = ['First', 'Second', 'Third', 'Fourth'];
    for (const [index, text] of texts.entries()) {
        await tabs[index % 2].actions.enqueueTaskComment(task, text);
    }

    await device.restartApp();
    await Promise.all(tabs.map((tab) => tab.replayQueue()));
    assert.deepEqual([listComments(readServerTask()), listToastMessages()], [texts, []]);
});

test('each truncated queue or queue of an unknown version is set aside and reported', async (context) => {
    const { member, task, device, readServerTask } = await startScenario(context);
    const queueTexts = ['{"version":2,"writes":[],"rejectedWrites":[],"versionLinks":[]}', '{"version":1,"wri'];
    for (const queueText of queueTexts) {
        device.entries.set(`crewdue/${member.id}/queue`, queueText);
        await device.restartApp();
    }
    await device.actions.enqueueTaskStateChange(task, 'done');
    await device.replayQueue();

    assert.deepEqual(listToastMessages(), ['Changes that were waiting on this phone could not be read']);
    assert.deepEqual(
        [...device.entries].flatMap(([key, text]) => (key.includes('/unreadableQueue/') ? text : [])),
        queueTexts,
    );
    assert.equal(readServerTask().state, 'done');
});

test('a version 1 queue opens whole and is applied', async (context) => {
    const { server, colleague, device } = await startScenario(context);
    const queueText = await readFile(new URL('./fixtures/queue.v1.json', import.meta.url), 'utf8');
    const { writes, rejectedWrites, versionLinks } = JSON.parse(queueText);
    const member = server.addMember({ id: '00000000-0000-4000-8000-00000000000a', username: 'cleo' });
    await createTask(server, member, { id: '00000000-0000-4000-8000-0000000000b2' });
    await createMeeting(server, colleague, { id: '00000000-0000-4000-8000-0000000000c2', attendee_ids: [member.id] });
    await createMeeting(server, member, { id: '00000000-0000-4000-8000-0000000000c3' });
    await device.dataLayer.signOut();
    await signInMember(device, member);
    device.setNetwork(false);
    device.entries.set(`crewdue/${member.id}/queue`, queueText);

    await device.restartApp();
    const { isLoaded, lastFailure, ...restoredQueue } = device.queue;
    assert.deepEqual(restoredQueue, { writes, rejectedWrites, versionLinks });
    assert.equal(device.readList('task')[0].project_name, 'Riverside');

    await device.replayQueue();
    const [tasks, meetings] = ['/tasks', '/meetings'].map((path) => server.callApi(member, 'GET', path).body.items);
    assert.deepEqual([device.queue.writes, listToastMessages()], [[], []]);
    assert.deepEqual(
        tasks.map(({ title, state }) => [title, state]),
        [['Fit the doors 🚪', 'done']],
    );
    assert.deepEqual(
        meetings.map(({ location, attendees }) => location ?? attendees[0].response),
        ['declined', 'Room 7'],
    );
});
