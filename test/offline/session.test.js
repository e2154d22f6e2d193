import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { selectCalendarDay, useCalendarStore } from '@crewdue/app/src/stores/calendarStore.js';
import { waitUntil } from '../support/waitUntil.js';
import { failStorage } from './support/memoryStorage.js';
import { buildRefusal, holdNextResponse, listToastMessages, signInMember, startScenario } from './support/scenario.js';
import { CREDENTIALS_KEY } from './support/testDevice.js';

test('a member starts the app offline with their profile and cached list', async (context) => {
    const { member, task, device } = await startScenario(context);
    device.setNetwork(false);
    await device.restartApp();

    assert.deepEqual([device.session.status, device.session.profile.member.id], ['signedIn', member.id]);
    assert.deepEqual(device.readList('task'), [task]);
    await assert.rejects(device.loadList('task'), { code: 'unreachable' });
    assert.deepEqual(device.readList('task'), [task]);
});

test('a changed profile is picked up and stored', async (context) => {
    const { server, member, device } = await startScenario(context);
    server.database.members.get(member.id).is_admin = true;
    await device.dataLayer.refreshSession();
    server.setSwitches({ refusal: { status: 200, body: { captive: true } } });
    await device.dataLayer.refreshSession();
    await device.restartApp();
    assert.equal(device.session.profile.member.is_admin, true);
});

test('a 401 clears the cache, and keeps the queue for that member alone', async (context) => {
    const { server, member, colleague, task, device } = await startScenario(context);
    server.database.sessions.clear();
    await device.actions.enqueueTaskStateChange(task, 'done');
    await waitUntil(() => listToastMessages().includes('You were signed out. Sign in again to continue.'));
    assert.equal(device.session.status, 'signedOut');
    assert.deepEqual([...device.entries.keys()], [`crewdue/${member.id}/queue`]);

    await signInMember(device, colleague);
    await device.replayQueue();
    assert.deepEqual([device.queue.writes, device.readList('task')], [[], []]);
    assert.equal(server.database.tasks.get(task.id).state, 'todo');

    await device.dataLayer.signOut();
    await signInMember(device, member);
    await waitUntil(() => server.database.tasks.get(task.id).state === 'done');
    assert.equal(server.database.taskEvents.at(-1).actor_id, member.id);
});

test('a failed sign-in names its cause and is not reported as a sign-out', async (context) => {
    const { server, member, device } = await startScenario(context);
    await device.dataLayer.signOut();

    await assert.rejects(signInMember(device, { ...member, password: 'wrong' }), { code: 'invalid_credentials' });
    server.setSwitches({ refusal: { status: 401, body: '<html>Proxy login</html>' } });
    await assert.rejects(signInMember(device, member), { code: 'unreachable' });
    server.setSwitches({});
    device.beforeStorageOperation = () => Promise.reject(new Error('The keychain is locked'));
    await assert.rejects(signInMember(device, member), { code: 'storage_failed' });
    assert.deepEqual([device.session.status, listToastMessages()], ['signedOut', []]);
});

test('signing out offline clears everything, and ends the server session once a connection returns', async (context) => {
    const { server, task, device, readServerTask } = await startScenario(context);
    const { token } = JSON.parse(device.entries.get(CREDENTIALS_KEY)).session;
    device.setNetwork(false);
    await device.actions.enqueueTaskStateChange(task, 'done');
    await device.scope.settingsStore.setState({ progressFilter: { scope: 'created' } });
    selectCalendarDay(new Date('2030-03-04T00:00:00Z'));

    await device.dataLayer.signOut();
    assert.equal(useCalendarStore.getState().selectedDay, null);
    await device.restartApp();
    assert.deepEqual([device.session.status, [...device.entries.keys()]], ['signedOut', [CREDENTIALS_KEY]]);
    assert.equal(server.database.sessions.has(token), true);

    device.setNetwork(true);
    await waitUntil(() => device.entries.size === 0);
    assert.deepEqual([server.database.sessions.has(token), readServerTask().state], [false, 'todo']);
});

test('a member who signs out while storage is full is still signed out after a restart', async (context) => {
    const { device } = await startScenario(context);
    device.setNetwork(false);
    device.beforeStorageOperation = failStorage('setItem');
    await device.dataLayer.signOut();
    await device.restartApp();
    assert.deepEqual([device.session.status, device.entries.size], ['signedOut', 0]);
});

const LATE_REQUESTS = {
    list: ({ device }) => device.loadList('task').catch(() => {}),
    write: ({ device, task }) => device.actions.enqueueTaskComment(task, 'On it'),
    rejection: ({ device, task }) => device.actions.enqueueTaskEdit(task, { start_at: task.due_at }),
    profile: ({ device, server, member }) => {
        server.database.members.get(member.id).display_name = 'Ana Ruiz';
        return device.dataLayer.refreshSession();
    },
};

for (const [requestName, startRequest] of Object.entries(LATE_REQUESTS)) {
    test(`a ${requestName} response that arrives after sign-out changes nothing`, async (context) => {
        const scenario = await startScenario(context);
        const { device } = scenario;
        const { queryClient } = device.scope;
        const heldResponse = holdNextResponse(device);
        startRequest(scenario);
        const releaseResponse = await heldResponse;
        await device.dataLayer.signOut();

        releaseResponse();
        await yieldToEventLoop();
        assert.deepEqual([device.session.profile, device.entries.size, listToastMessages()], [null, 0, []]);
        assert.deepEqual(queryClient.getQueryCache().getAll(), []);
    });
}

test('a late 401 of an earlier session does not end the current one', async (context) => {
    const { server, member, device } = await startScenario(context);
    const heldResponse = holdNextResponse(device);
    server.setSwitches({ refusal: buildRefusal(401, 'unauthenticated') });
    const refresh = device.dataLayer.refreshSession();
    const releaseResponse = await heldResponse;
    server.setSwitches({});
    await device.dataLayer.signOut();
    await signInMember(device, member);

    releaseResponse();
    await refresh;
    await yieldToEventLoop();
    assert.equal(device.session.status, 'signedIn');
});
