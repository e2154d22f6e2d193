import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { progressSchema } from '@crewdue/domain/progress/schemas';
import { projectSchema } from '@crewdue/domain/projects/schemas';
import { taskDetailSchema, taskEventResultSchema, taskSchema } from '@crewdue/domain/tasks/responses';
import { buildListSchema, buildPageSchema } from '@crewdue/domain/validation/responses';
import {
    buildTaskBody,
    createTask,
    requestComment,
    requestStateChange,
    requestTaskEdit,
} from '../support/taskFixtures.js';
import { expectBody, expectError } from './contractAssertions.js';

export const TASK_CASES = {
    async 'tasks are listed in order, filtered and paged'({ server, callApi, member }) {
        const listTasks = async (query) =>
            expectBody(await callApi(member, 'GET', '/tasks', { query }), 200, buildPageSchema(taskSchema));
        const listTitles = ({ items }) => items.map(({ title }) => title);
        await requestStateChange(server, member, await createTask(server, member, { title: 'Closed' }), 'done');
        await createTask(server, member, { title: 'Café' });
        await createTask(server, member, { title: 'Urgent', priority: 'urgent' });

        const firstPage = await listTasks({ limit: '2' });
        const secondPage = await listTasks({ limit: '2', cursor: firstPage.next_cursor });
        assert.deepEqual([firstPage, secondPage].map(listTitles), [['Urgent', 'Café'], ['Closed']]);
        assert.equal(secondPage.next_cursor, null);
        assert.deepEqual(listTitles(await listTasks({ search: 'CAFE', state: ['todo', 'done'] })), ['Café']);
        expectError(await callApi(member, 'GET', '/tasks', { query: { scope: 'all' } }), 403, 'forbidden');
    },

    async 'a create is validated and finds its project by name'({ server, callApi, member }) {
        const postTask = (fields) => callApi(member, 'POST', '/tasks', { body: buildTaskBody(member, fields) });
        const task = expectBody(await postTask({ project_name: 'New  office' }), 201, taskSchema);
        assert.equal((await createTask(server, member, { project_name: 'new OFFICE' })).project_id, task.project_id);
        const { items } = expectBody(await callApi(member, 'GET', '/projects'), 200, buildListSchema(projectSchema));
        assert.equal(items.find(({ id }) => id === task.project_id).name, 'New office');

        const duplicate = await postTask({ id: task.id });
        assert.deepEqual([duplicate.status, duplicate.body.code], [409, 'already_exists']);
        expectError(await postTask({ title: ' ' }), 400, 'validation_failed', { field_errors: { title: 'required' } });
        expectError(await postTask({ assignee_ids: [randomUUID()] }), 400, 'validation_failed', {
            field_errors: { assignee_ids: 'member_unavailable' },
        });
    },

    async 'an edit needs the current updated_at, even if it changes nothing'({ server, member }) {
        const task = await createTask(server, member);
        const editedTask = expectBody(await requestTaskEdit(server, member, task, { title: 'New' }), 200, taskSchema);
        assert.ok(editedTask.updated_at > task.updated_at);

        expectError(await requestTaskEdit(server, member, task, { title: 'New' }), 409, 'conflict', {
            current_item: editedTask,
        });
        assert.deepEqual((await requestTaskEdit(server, member, editedTask, { title: 'New' })).body, editedTask);
        expectError(
            await requestTaskEdit(server, member, editedTask, { start_at: task.due_at }),
            400,
            'validation_failed',
            { field_errors: { due_at: 'due_not_after_start' } },
        );
    },

    async 'events report the version that they replaced'({ server, callApi, member }) {
        const task = await createTask(server, member);
        const comment = expectBody(await requestComment(server, member, task, 'On it'), 201, taskEventResultSchema);
        assert.deepEqual([comment.task, comment.previous_updated_at], [task, task.updated_at]);

        const change = expectBody(await requestStateChange(server, member, task, 'done'), 201, taskEventResultSchema);
        assert.equal(change.previous_updated_at, task.updated_at);
        const repeat = expectBody(await requestStateChange(server, member, task, 'done'), 200, taskEventResultSchema);
        assert.deepEqual(repeat, { event: null, task: change.task, previous_updated_at: change.task.updated_at });
        expectError(await requestStateChange(server, member, task, 'cancelled'), 409, 'conflict', {
            current_item: change.task,
        });
        expectError(await requestStateChange(server, member, change.task, 'cancelled'), 400, 'invalid_transition');

        const { events } = expectBody(await callApi(member, 'GET', `/tasks/${task.id}`), 200, taskDetailSchema);
        assert.deepEqual(
            events.map(({ kind }) => kind),
            ['created', 'comment', 'state_changed'],
        );
    },

    async 'only the creator deletes a task, and only its members see it'({
        server,
        callApi,
        addMember,
        member,
        colleague,
    }) {
        const task = await createTask(server, member, { assignee_ids: [colleague.id] });
        const path = `/tasks/${task.id}`;
        expectError(await callApi(await addMember(), 'GET', path), 404, 'not_found');
        expectError(await callApi(colleague, 'DELETE', path), 403, 'forbidden');
        expectError(await requestTaskEdit(server, colleague, task, { title: 'New' }), 403, 'forbidden');
        expectBody(await callApi(member, 'DELETE', path), 204);
        expectError(await requestComment(server, colleague, task, 'Too late'), 404, 'not_found');
    },

    async 'a repeated Idempotency-Key gets the first response and writes nothing'({ server, callApi, member }) {
        const task = await createTask(server, member);
        const path = `/tasks/${task.id}`;
        const headers = { 'idempotency-key': randomUUID() };
        const patchTitle = (title) =>
            callApi(member, 'PATCH', path, { headers, body: { title, updated_at: task.updated_at } });

        assert.equal((await patchTitle('')).status, 400);
        const editedTask = expectBody(await patchTitle('First'), 200, taskSchema);
        await requestTaskEdit(server, member, editedTask, { title: 'Second' });
        assert.deepEqual(expectBody(await patchTitle('First'), 200, taskSchema), editedTask);
        expectError(await patchTitle('Third'), 422, 'idempotency_key_reused');
        const { title, events } = (await callApi(member, 'GET', path)).body;
        assert.deepEqual([title, events.length], ['Second', 3]);
    },

    async 'progress counts the visible tasks'({ server, callApi, member }) {
        for (const state of ['done', 'done', 'cancelled']) {
            await requestStateChange(server, member, await createTask(server, member), state);
        }
        await createTask(server, member, { due_at: '2001-01-01T00:00:00Z' });

        const progress = expectBody(await callApi(member, 'GET', '/progress'), 200, progressSchema);
        const stateCounts = { todo_count: 1, in_progress_count: 0, done_count: 2, cancelled_count: 1 };
        const expectedCounts = { ...stateCounts, overdue_count: 1, on_time_count: 2, percent_done: 67 };
        assert.deepEqual(progress.total, expectedCounts);
        assert.deepEqual(progress.by_project, [{ project_id: null, name: null, ...expectedCounts }]);
        assert.deepEqual(progress.by_member, [
            { member_id: member.id, display_name: member.display_name, ...expectedCounts },
        ]);
        assert.equal(
            progress.by_week.reduce((sum, week) => sum + week.done_count, 0),
            2,
        );
        assert.deepEqual(
            progress.overdue_by_age.map((row) => row.overdue_count),
            [0, 0, 1],
        );
    },
};
