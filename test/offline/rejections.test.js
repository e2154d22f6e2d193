import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeRange, createMeeting, sendMeetingPatch } from '../support/meetingFixtures.js';
import { buildTaskBody, createTask, requestTaskEdit } from '../support/taskFixtures.js';
import { buildRefusal, listToastMessages, listToasts, startScenario } from './support/scenario.js';

test('an editor opened before the member’s earlier writes landed does not conflict with them', async (context) => {
    const { member, device, readServerTask } = await startScenario(context);
    device.setNetwork(false);
    const taskId = await device.actions.enqueueTaskCreate(buildTaskBody(member));
    await device.actions.enqueueTaskStateChange(device.readTask(taskId), 'in_progress');
    const taskAsOpened = device.readTask(taskId);
    await device.replayQueue();

    await device.actions.enqueueTaskEdit(taskAsOpened, { title: 'Edited late' });
    await device.replayQueue();
    assert.deepEqual([readServerTask(taskId).title, listToastMessages()], ['Edited late', []]);
});

test('an edit never overwrites a colleague’s, even behind an own write that succeeds', async (context) => {
    const { server, colleague, task, device, readServerTask } = await startScenario(context);
    device.setNetwork(false);
    await device.actions.enqueueTaskStateChange(task, 'in_progress');
    await device.actions.enqueueTaskEdit(device.readTask(task.id), { description: 'Matt white' });
    await device.actions.enqueueTaskStateChange(device.readTask(task.id), 'done');
    requestTaskEdit(server, colleague, task, { description: 'Gloss grey' });

    await device.replayQueue();
    for (const { description, state } of [readServerTask(), device.readTask(task.id)]) {
        assert.deepEqual([description, state], ['Gloss grey', 'done']);
    }
    const [toast] = listToasts();
    assert.deepEqual(listToastMessages(), ['Edit to “Order tiles” was not saved. This item changed; reloaded']);
    assert.equal(toast.actionLabel, 'Edit again');

    await toast.onAction();
    assert.deepEqual(device.editAgainRequests, [
        { targetType: 'task', targetId: task.id, draft: { description: 'Matt white' } },
    ]);
    assert.deepEqual([device.queue.rejectedWrites, listToasts()], [[], []]);
});

test('a rejected create takes its dependants with it under one toast, and the rest continue', async (context) => {
    const { server, colleague, task, device } = await startScenario(context);
    device.setNetwork(false);
    const fields = buildTaskBody(colleague, { title: 'Fit doors', project_name: 'Riverside' });
    const taskId = await device.actions.enqueueTaskCreate(fields);
    await device.actions.enqueueTaskEdit(device.readTask(taskId), { description: 'Oak', project_id: null });
    await device.actions.enqueueTaskStateChange(task, 'done');
    await device.actions.enqueueTaskComment(device.readTask(taskId), 'Hinges are in the van');
    server.database.members.get(colleague.id).active = false;

    await device.replayQueue();
    assert.deepEqual(listToastMessages(), [
        'New task “Fit doors” and 2 changes to it were not saved. An assignee is no longer active',
    ]);
    assert.deepEqual(device.readList('task'), [server.database.tasks.get(task.id)]);
    assert.equal(device.readTask(task.id).state, 'done');

    await device.restartApp();
    const [rejectedCreate, rejectedComment] = device.queue.rejectedWrites;
    await device.scope.editAgain(rejectedCreate);
    const expectedDraft = buildTaskBody(colleague, { title: 'Fit doors', description: 'Oak', project_id: null });
    assert.deepEqual(device.editAgainRequests, [{ targetType: 'task', draft: expectedDraft }]);
    assert.equal(rejectedComment.body.text, 'Hinges are in the van');
});

test('a write to a deleted task removes the task, and its text opens as a new task', async (context) => {
    const { server, colleague, task, device } = await startScenario(context);
    server.callApi(colleague, 'DELETE', `/tasks/${task.id}`);
    await device.actions.enqueueTaskComment(task, 'Ordered 40 boxes');
    await device.replayQueue();

    assert.deepEqual(listToastMessages(), ['Comment on “Order tiles” was not saved. This item was removed']);
    assert.deepEqual([device.readList('task'), device.readDetail('task', task.id).isRemoved], [[], true]);
    await listToasts()[0].onAction();
    assert.deepEqual(device.editAgainRequests, [
        { targetType: 'task', draft: { title: 'Order tiles', description: 'Ordered 40 boxes' } },
    ]);
});

test('a rejected delete brings the task back', async (context) => {
    const { server, member, colleague, device } = await startScenario(context);
    const task = await createTask(server, colleague, { title: 'Fit doors', assignee_ids: [member.id] });
    await device.loadList('task');
    await device.actions.enqueueTaskDelete(task);
    assert.equal(device.readTask(task.id), null);

    await device.replayQueue();
    assert.deepEqual(listToastMessages(), [
        'Deletion of “Fit doors” was not saved. You do not have permission to do this',
    ]);
    assert.deepEqual(device.readTask(task.id), task);
});

test('a reply to a meeting that has since moved is rejected, and the new time is shown', async (context) => {
    const { server, member, colleague, device } = await startScenario(context);
    const meeting = await createMeeting(server, colleague, { attendee_ids: [member.id] });
    await device.loadList('meeting');
    const { body: movedMeeting } = sendMeetingPatch(server, colleague, meeting, buildTimeRange(14));
    await device.actions.enqueueMeetingResponse(meeting, 'accepted');
    await device.replayQueue();

    assert.deepEqual(listToastMessages(), ['Reply to “Planning” was not saved. This item changed; reloaded']);
    assert.deepEqual(device.readList('meeting'), [movedMeeting]);
});

for (const [status, code, expectedReason] of [
    [400, 'invalid_transition', 'Its current state does not allow this change'],
    [403, 'forbidden', 'You do not have permission to do this'],
    [413, 'payload_too_large', 'It is too large to send'],
    [422, 'idempotency_key_reused', 'Something went wrong. Try again.'],
]) {
    test(`a ${status} drops a state change, with a toast that has no "Edit again"`, async (context) => {
        const { server, task, device } = await startScenario(context);
        server.setSwitches({ refusal: buildRefusal(status, code) });
        await device.actions.enqueueTaskStateChange(task, 'done');
        await device.replayQueue();

        assert.deepEqual(listToastMessages(), [`State change of “Order tiles” was not saved. ${expectedReason}`]);
        assert.equal(listToasts()[0].actionLabel, undefined);
        assert.deepEqual([device.readList('task'), device.queue.writes, device.queue.rejectedWrites], [[task], [], []]);
    });
}
