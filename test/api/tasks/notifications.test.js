import assert from 'node:assert/strict';
import { it } from 'node:test';
import { savePreferences } from '../../support/notificationFixtures.js';
import { insertTask, requestComment, requestStateChange, requestTaskEdit } from '../../support/taskFixtures.js';
import { startTaskTestServer } from './taskTestServer.js';

const { testServer, members, createAssignedTask } = await startTaskTestServer();
const { creator, assignee, admin, unrelatedMember, inactiveMember } = members;

/** Returns `[role, kind, body]` for each notification about `task`, ordered by role. */
async function listNotifications(task) {
    const { rows } = await testServer.pool.query(
        "SELECT member_id, kind, title, body FROM notifications WHERE target_type = 'task' AND target_id = $1",
        [task.id],
    );
    rows.forEach((row) => assert.equal(row.title, task.title));
    const findRole = (memberId) => Object.keys(members).find((role) => members[role].id === memberId);
    return rows.map((row) => [findRole(row.member_id), row.kind, row.body]).sort();
}

/** The assignees include `admin`, who acts in these tests, and an inactive member: neither is ever notified. */
function insertSharedTask(state = 'todo') {
    const assigneeIds = [assignee.id, admin.id, inactiveMember.id];
    return insertTask(testServer, { creator_id: creator.id, assignee_ids: assigneeIds, state });
}

it('notifies the assignees of a new task, except its creator', async () => {
    const task = await createAssignedTask({ assignee_ids: [creator.id, assignee.id] });
    assert.deepEqual(await listNotifications(task), [['assignee', 'task_assigned', 'Ana Ruiz assigned you this task']]);
});

const STATE_CASES = [
    ['todo', 'done', [['creator', 'task_completed', 'Chen Wei completed this task']]],
    ['in_progress', 'cancelled', [['assignee', 'task_changed', 'Chen Wei cancelled this task']]],
    ['done', 'in_progress', [['assignee', 'task_changed', 'Chen Wei reopened this task']]],
    ['cancelled', 'todo', [['assignee', 'task_changed', 'Chen Wei reopened this task']]],
    ['todo', 'in_progress', []],
    ['in_progress', 'todo', []],
];
for (const [fromState, toState, expectedNotifications] of STATE_CASES) {
    it(`notifies ${expectedNotifications[0]?.[0] ?? 'nobody'} of ${fromState} to ${toState}`, async () => {
        const task = await insertSharedTask(fromState);
        assert.equal((await requestStateChange(testServer, admin, task, toState)).status, 201);
        assert.deepEqual(await listNotifications(task), expectedNotifications);
    });
}

it('does not notify a creator who completes the task', async () => {
    const task = await insertSharedTask();
    assert.equal((await requestStateChange(testServer, creator, task, 'done')).status, 201);
    assert.deepEqual(await listNotifications(task), []);
});

it("notifies added, removed and remaining assignees once each, in the recipient's timezone", async () => {
    await savePreferences(testServer, assignee, { timezone: 'America/New_York' });
    const task = await insertSharedTask();
    const fields = { title: 'Renamed', assignee_ids: [assignee.id, unrelatedMember.id], due_at: '2030-07-01T16:30Z' };

    const { body: editedTask } = await requestTaskEdit(testServer, creator, task, fields);

    const [removal, dueChange, assignment, ...others] = await listNotifications(editedTask);
    assert.deepEqual(removal, ['admin', 'task_changed', 'Ana Ruiz removed you from this task']);
    assert.match(
        dueChange.join(' | '),
        /^assignee \| task_changed \| Ana Ruiz moved the due time to Mon 1 Jul 2030, 12:30/,
    );
    assert.deepEqual(assignment, ['unrelatedMember', 'task_assigned', 'Ana Ruiz assigned you this task']);
    assert.deepEqual(others, []);
});

it('notifies nobody of other edits', async () => {
    const task = await insertSharedTask();
    assert.equal((await requestTaskEdit(testServer, admin, task, { priority: 'high' })).status, 200);
    assert.deepEqual(await listNotifications(task), []);
});

it('notifies the creator and the assignees of a comment', async () => {
    const task = await insertSharedTask();
    await requestComment(testServer, admin, task, 'Door 3 <sticks>');
    assert.deepEqual(await listNotifications(task), [
        ['assignee', 'task_commented', 'Chen Wei commented: Door 3 <sticks>'],
        ['creator', 'task_commented', 'Chen Wei commented: Door 3 <sticks>'],
    ]);
});

it('notifies the assignees of a deletion', async () => {
    const task = await insertSharedTask();
    await testServer.callApi(admin, 'DELETE', `/tasks/${task.id}`);
    assert.deepEqual(await listNotifications(task), [['assignee', 'task_changed', 'Chen Wei deleted this task']]);
});
