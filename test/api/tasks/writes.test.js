import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { assertWritesNothing } from '../../support/databaseFingerprint.js';
import { insertMember } from '../../support/memberFixtures.js';
import { assertError, assertFieldErrors } from '../../support/responseAssertions.js';
import { buildTaskBody, insertProject, insertTask, requestTaskEdit } from '../../support/taskFixtures.js';
import { NOW, startTaskTestServer } from './taskTestServer.js';

const { testServer, members, createAssignedTask, readTask } = await startTaskTestServer();
const { creator, assignee, admin, inactiveMember, foreignAdmin } = members;
const { pool, callApi } = testServer;
const project = await insertProject(testServer, { name: 'Warehouse' });
const foreignProject = await insertProject(testServer, { name: 'Warehouse', org_id: foreignAdmin.org_id });

const SCHEDULE = { start_at: '2030-07-01T08:00:00.000Z', due_at: '2030-07-02T08:00:00.000Z' };

function requestCreate(fields) {
    return callApi(creator, 'POST', '/tasks', { body: buildTaskBody(assignee, fields) });
}

async function listStoredAssigneeIds(task) {
    const { rows } = await pool.query('SELECT member_id FROM task_assignees WHERE task_id = $1 ORDER BY 1', [task.id]);
    return rows.map((row) => row.member_id);
}

describe('POST /tasks', () => {
    it('stores the normalised fields, their defaults and a created event', async () => {
        const id = randomUUID();
        const task = await createAssignedTask({
            id: id.toUpperCase(),
            title: '  Order pallets\n',
            description: ' ',
            assignee_ids: [assignee.id, assignee.id],
            due_at: '2001-07-01T10:00:00+02:00',
        });

        const expectedTask = {
            id,
            project_id: null,
            title: 'Order pallets',
            description: null,
            creator_id: creator.id,
            assignee_ids: [assignee.id],
            start_at: null,
            due_at: '2001-07-01T08:00:00.000Z',
            priority: 'normal',
            state: 'todo',
            completed_at: null,
            updated_at: NOW,
        };
        const { events, ...storedTask } = await readTask(task);
        assert.deepEqual(task, expectedTask);
        assert.deepEqual(storedTask, expectedTask);
        assert.deepEqual(events, [
            {
                id: events[0].id,
                task_id: id,
                actor_id: creator.id,
                kind: 'created',
                from_state: null,
                to_state: null,
                text: null,
                at: NOW,
            },
        ]);
        assert.deepEqual(await listStoredAssigneeIds(task), [assignee.id]);
    });

    it('keeps 120 emoji, wildcards, quotes and HTML as they are', async () => {
        for (const text of ['😀'.repeat(120), 'ﷺ'.repeat(120), `100% _done_ 'a' "b" \\ <b>{c}</b> $1`]) {
            const task = await readTask(await createAssignedTask({ title: text, description: text }));
            assert.deepEqual([task.title, task.description], [text, text]);
        }
    });

    it('accepts 100 assignees', async () => {
        const assignees = await Promise.all(Array.from({ length: 100 }, () => insertMember(testServer)));
        const assigneeIds = assignees.map(({ id }) => id);
        const task = await createAssignedTask({ assignee_ids: [...assigneeIds, assigneeIds[0]] });
        assert.deepEqual((await readTask(task)).assignee_ids, assigneeIds.sort());
    });

    it('refuses the id of an existing or deleted task', async () => {
        for (const deleted of [false, true]) {
            const { id } = await insertTask(testServer, { creator_id: assignee.id, deleted });
            assertError(await assertWritesNothing(pool, () => requestCreate({ id })), 409, 'already_exists');
        }
    });

    it('names every missing field', async () => {
        const response = await callApi(creator, 'POST', '/tasks', { body: {} });
        assertFieldErrors(response, { title: 'required', assignee_ids: 'required', due_at: 'required' });
    });
});

describe('invalid fields of a create or an edit write nothing', () => {
    const cases = [
        ['a blank title', { title: ' \n' }, 'required'],
        ['a null title', { title: null }, 'required'],
        ['a title of 121 emoji', { title: '😀'.repeat(121) }, 'too_long'],
        ['U+0000', { title: 'a\u0000b' }, 'invalid_characters'],
        ['a lone surrogate', { description: 'a\udc00' }, 'invalid_characters'],
        ['a long description', { description: 'a'.repeat(2001) }, 'too_long'],
        ['30 February', { due_at: '2031-02-30T10:00:00Z' }, 'invalid_timestamp'],
        ['a timestamp without an offset', { start_at: '2030-02-01T10:00:00' }, 'invalid_timestamp'],
        ['the year 2101', { due_at: '2101-01-01T00:00:00Z' }, 'out_of_range'],
        ['a null due time', { due_at: null }, 'required'],
        ['due before start', { due_at: '2030-06-30T08:00:00Z' }, 'due_not_after_start'],
        ['due equal to start', { due_at: '2030-07-01T10:00:00+02:00', project_name: 'New' }, 'due_not_after_start'],
        ['an unknown priority', { priority: 'critical' }, 'invalid'],
        ['no assignee', { assignee_ids: [] }, 'required'],
        ['101 assignees', { assignee_ids: Array.from({ length: 101 }, () => randomUUID()) }, 'too_many'],
        ['a malformed assignee id', { assignee_ids: ['1'] }, 'invalid_id'],
        ['an unknown assignee', { assignee_ids: [randomUUID()], project_name: 'New' }, 'member_unavailable'],
        ['an inactive assignee', { assignee_ids: [admin.id, inactiveMember.id] }, 'member_unavailable'],
        ["another organisation's member", { assignee_ids: [foreignAdmin.id] }, 'member_unavailable'],
        ['an unknown project', { project_id: randomUUID() }, 'project_not_found'],
        ["another organisation's project", { project_id: foreignProject.id }, 'project_not_found'],
        ['a long project name', { project_name: 'a'.repeat(61) }, 'too_long'],
        ['a project name and id', { project_name: 'New', project_id: project.id }, 'mutually_exclusive'],
        ['a field that cannot be set', { state: 'done' }, 'unknown_field'],
    ];
    for (const [name, fields, expectedCode] of cases) {
        it(`${name} is ${expectedCode}`, async () => {
            const expectedFieldErrors = { [Object.keys(fields)[0]]: expectedCode };
            const task = await createAssignedTask(SCHEDULE);
            await assertWritesNothing(pool, async () => {
                assertFieldErrors(await requestCreate({ ...SCHEDULE, ...fields }), expectedFieldErrors);
                assertFieldErrors(await requestTaskEdit(testServer, creator, task, fields), expectedFieldErrors);
            });
        });
    }
});

describe('PATCH /tasks/:id', () => {
    it('changes only the named fields and records what changed', async () => {
        const task = await createAssignedTask({ ...SCHEDULE, description: 'Bay 2', project_id: project.id });
        const fields = { description: null, start_at: null, priority: 'urgent', assignee_ids: [admin.id] };

        const { body } = await requestTaskEdit(testServer, creator, task, { ...fields, title: task.title });

        const { events, ...storedTask } = await readTask(task);
        assert.deepEqual(body, { ...task, ...fields, updated_at: '2030-06-12T12:00:00.001Z' });
        assert.deepEqual(storedTask, body);
        assert.deepEqual(events.at(-1).changes, {
            description: { from: 'Bay 2', to: null },
            assignee_ids: { from: [assignee.id], to: [admin.id] },
            start_at: { from: SCHEDULE.start_at, to: null },
            priority: { from: 'normal', to: 'urgent' },
        });
        assert.deepEqual(await listStoredAssigneeIds(task), [admin.id]);
    });

    it('writes nothing when no value changes', async () => {
        const task = await createAssignedTask({ assignee_ids: [assignee.id, admin.id], project_id: project.id });
        const fields = {
            title: ` ${task.title} `,
            description: '',
            assignee_ids: task.assignee_ids.toReversed(),
            project_name: 'WAREHOUSE',
        };
        const response = await assertWritesNothing(pool, () => requestTaskEdit(testServer, creator, task, fields));
        assert.deepEqual([response.status, response.body], [200, task]);
    });

    it('keeps an assignee who has become inactive', async () => {
        const task = await insertTask(testServer, { creator_id: creator.id, assignee_ids: [inactiveMember.id] });
        const assigneeIds = [inactiveMember.id, assignee.id].sort();
        const { body } = await requestTaskEdit(testServer, creator, task, { assignee_ids: assigneeIds });
        assert.deepEqual(body.assignee_ids, assigneeIds);
        assert.deepEqual(await listStoredAssigneeIds(task), assigneeIds);
    });

    it('advances updated_at when the clock has gone back', async () => {
        const task = await createAssignedTask();
        testServer.clock.advanceTime(-60_000);
        const { body } = await requestTaskEdit(testServer, creator, task, { title: 'Renamed' });
        assert.equal(body.updated_at, '2030-06-12T12:00:00.001Z');
    });

    it('answers an older or newer updated_at with the current task', async () => {
        const task = await createAssignedTask();
        for (const updatedAt of ['2030-06-12T11:59:59.999Z', '2030-06-12T12:00:00.001Z']) {
            const response = await requestTaskEdit(testServer, creator, task, { updated_at: updatedAt, title: 'New' });
            assertError(response, 409, 'conflict');
            assert.deepEqual(response.body.current_item, task);
        }
    });

    it('lets exactly one of 20 simultaneous edits win', async () => {
        const task = await createAssignedTask();

        const responses = await Promise.all(
            Array.from({ length: 20 }, (_, index) =>
                requestTaskEdit(testServer, creator, task, { title: `Edit ${index}`, assignee_ids: [admin.id] }),
            ),
        );

        const [success, ...conflicts] = responses.sort((left, right) => left.status - right.status);
        const { events, ...storedTask } = await readTask(task);
        assert.deepEqual([success.status, success.body], [200, storedTask]);
        for (const conflict of conflicts) {
            assert.deepEqual([conflict.status, conflict.body.current_item], [409, storedTask]);
        }
        assert.deepEqual(
            events.map(({ kind }) => kind),
            ['created', 'edited'],
        );
    });
});

describe('DELETE /tasks/:id', () => {
    it('keeps the row, marked as deleted', async () => {
        const task = await createAssignedTask();
        const response = await callApi(creator, 'DELETE', `/tasks/${task.id}`);
        const { rows } = await pool.query('SELECT deleted FROM tasks WHERE id = $1', [task.id]);
        assert.deepEqual([response.status, response.body, rows], [204, null, [{ deleted: true }]]);
    });
});
