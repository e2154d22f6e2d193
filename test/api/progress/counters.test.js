import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { compactProgressCounters, recountOverdueTasks } from '@crewdue/server/progress/counters';
import { insertMember } from '../../support/memberFixtures.js';
import {
    createTask,
    insertProject,
    insertTasks,
    requestStateChange,
    requestTaskEdit,
} from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';

const NOW = '2090-06-01T12:00:00.000Z';
const PAST_DUE_AT = '2090-05-01T12:00:00.000Z';

const testServer = await createTestServer();
after(() => testServer.close());
const { pool, clock } = testServer;
const admin = await insertMember(testServer, { is_admin: true });
const colleague = await insertMember(testServer);
const project = await insertProject(testServer, { name: 'Fit-out' });

beforeEach(async () => {
    clock.setTime(NOW);
    await pool.query('DELETE FROM tasks');
});

/** Asserts that the counters agree with a scan of the tasks, which a due range forces, and returns the total. */
async function readVerifiedTotal() {
    const counted = await testServer.callApi(admin, 'GET', '/progress');
    const scanned = await testServer.callApi(admin, 'GET', '/progress?due_from=2000-01-01T00:00:00Z');
    assert.deepEqual(counted.body, scanned.body);
    return counted.body.total;
}

function insertOverdueTasks(length) {
    const fields = { creator_id: admin.id, project_id: project.id, due_at: PAST_DUE_AT };
    return insertTasks(testServer, Array(length).fill(fields));
}

const SQL_CHANGES = [
    ["UPDATE tasks SET state = 'done', completed_at = due_at", 0],
    ["UPDATE tasks SET due_at = due_at + interval '1 year'", 0],
    ['UPDATE tasks SET project_id = NULL', 3],
    ['UPDATE tasks SET deleted = true', 0],
    ['INSERT INTO task_assignees SELECT tasks.id, members.id FROM tasks, members ON CONFLICT DO NOTHING', 3],
    ['UPDATE task_assignees SET member_id = (SELECT id FROM members WHERE NOT is_admin)', 3],
    ['DELETE FROM task_assignees', 3],
    ['DELETE FROM tasks WHERE id = (SELECT id FROM tasks LIMIT 1)', 2],
    ['TRUNCATE tasks CASCADE', 0],
];

for (const [statement, expectedOverdueCount] of SQL_CHANGES) {
    test(`counters stay exact after ${statement}`, async () => {
        await insertOverdueTasks(3);
        await recountOverdueTasks(testServer);

        await pool.query(statement);

        assert.equal((await readVerifiedTotal()).overdue_count, expectedOverdueCount);
    });
}

test('counters stay exact under concurrent creates, edits, state changes, deletes and compactions', async () => {
    async function runTaskLifecycle(_, index) {
        const [assignee, nextAssignee] = index % 2 === 0 ? [admin, colleague] : [colleague, admin];
        const task = await createTask(testServer, admin, { assignee_ids: [assignee.id] });
        await requestTaskEdit(testServer, admin, task, { assignee_ids: [nextAssignee.id], project_id: project.id });
        await requestStateChange(testServer, admin, task, 'done');
        if (index % 4 === 0) {
            await testServer.callApi(admin, 'DELETE', `/tasks/${task.id}`);
            await compactProgressCounters(testServer);
        }
    }

    await Promise.all(Array.from({ length: 60 }, runTaskLifecycle));

    const total = await readVerifiedTotal();
    assert.deepEqual([total.todo_count, total.done_count], [0, 45]);
});

test('a write does not wait for an open transaction that changed the same counters', async (context) => {
    const [firstTask, secondTask] = await insertOverdueTasks(2);
    const client = await pool.connect();
    context.after(() => client.release(true));
    await client.query('BEGIN');
    await client.query("UPDATE tasks SET state = 'cancelled' WHERE id = $1", [firstTask.id]);

    const response = await requestStateChange(testServer, admin, secondTask, 'cancelled');
    await recountOverdueTasks(testServer);
    await compactProgressCounters(testServer);

    assert.equal(response.status, 201);
    assert.equal((await readVerifiedTotal()).cancelled_count, 1);
    await client.query('COMMIT');
    assert.equal((await readVerifiedTotal()).cancelled_count, 2);
});

test('compactProgressCounters leaves one row for each group', async () => {
    const [task] = await insertOverdueTasks(3);
    await requestStateChange(testServer, admin, task, 'done');

    await compactProgressCounters(testServer);

    const { rows } = await pool.query(
        'SELECT todo_count, done_count FROM progress_counters WHERE group_id = ANY ($1)',
        [[project.id, admin.id]],
    );
    assert.deepEqual(rows, Array(2).fill({ todo_count: 2, done_count: 1 }));
});

test('recountOverdueTasks moves every overdue task into the counters, and changes no figure or task', async () => {
    const [task] = await insertOverdueTasks(501);
    assert.equal((await readVerifiedTotal()).overdue_count, 501);

    await recountOverdueTasks(testServer);

    const { rows } = await pool.query(
        'SELECT sum(overdue_count) AS overdue_count FROM progress_counters WHERE is_project',
    );
    assert.equal(rows[0].overdue_count, 501);
    assert.equal((await readVerifiedTotal()).overdue_count, 501);
    assert.equal((await testServer.callApi(admin, 'GET', `/tasks/${task.id}`)).body.updated_at, task.updated_at);
    // The clock of another instance can be behind the one that recounted.
    clock.setTime(PAST_DUE_AT);
    assert.equal((await readVerifiedTotal()).overdue_count, 0);
});
