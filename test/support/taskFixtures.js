import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildTask } from '@crewdue/domain/tasks/writes';

const DEFAULT_TASK_FIELDS = { title: 'Check the fire doors', due_at: '2100-01-01T00:00:00.000Z' };

/** Returns a valid `POST /tasks` body, by default for a task that `assignee` has and that is never overdue. */
export function buildTaskBody(assignee, fields = {}) {
    return { ...DEFAULT_TASK_FIELDS, assignee_ids: [assignee.id], ...fields };
}

/** Creates a task through the API, with its event and notifications, and returns it. */
export async function createTask(testServer, creator, fields = {}) {
    const response = await testServer.callApi(creator, 'POST', '/tasks', { body: buildTaskBody(creator, fields) });
    assert.equal(response.status, 201, JSON.stringify(response.body));
    return response.body;
}

/** Requests a change from `task.state` to `toState`, and returns the response. */
export function requestStateChange(testServer, member, task, toState, fields = {}) {
    const body = { kind: 'state_changed', from_state: task.state, to_state: toState, ...fields };
    return testServer.callApi(member, 'POST', `/tasks/${task.id}/events`, { body });
}

/** Requests an edit from `task.updated_at`, and returns the response. */
export function requestTaskEdit(testServer, member, task, fields) {
    const body = { updated_at: task.updated_at, ...fields };
    return testServer.callApi(member, 'PATCH', `/tasks/${task.id}`, { body });
}

export function requestComment(testServer, member, task, text) {
    return testServer.callApi(member, 'POST', `/tasks/${task.id}/events`, { body: { kind: 'comment', text } });
}

export async function insertProject({ pool, organisation }, { name, archived = false, org_id = organisation.id }) {
    const { rows } = await pool.query(
        'INSERT INTO projects (org_id, name, archived) VALUES ($1, $2, $3) RETURNING id, name, archived',
        [org_id, name, archived],
    );
    return rows[0];
}

/**
 * Imports tasks by SQL, in any state and without events or notifications, and returns them in the API's shape. Each
 * entry of `fieldsList` needs a `creator_id`, and may also have `org_id` and `deleted`.
 */
export async function insertTasks({ pool, organisation, clock }, fieldsList) {
    const tasks = fieldsList.map(({ org_id, deleted, ...fields }) => {
        const task = buildTask(
            { id: randomUUID(), ...buildTaskBody({ id: fields.creator_id }, fields) },
            { creatorId: fields.creator_id, now: clock.now() },
        );
        const completedAt = fields.state === 'done' ? task.updated_at : null;
        return { ...task, completed_at: completedAt, ...fields, assignee_ids: task.assignee_ids };
    });
    const rows = tasks.map((task, index) => ({
        org_id: organisation.id,
        deleted: false,
        ...fieldsList[index],
        ...task,
    }));
    const columns = `id, org_id, project_id, title, description, creator_id, start_at, due_at, priority, state,
        completed_at, updated_at, deleted`;
    const source = 'json_populate_recordset(NULL::tasks, $1)';
    const parameters = [JSON.stringify(rows)];
    await pool.query(`INSERT INTO tasks (${columns}) SELECT ${columns} FROM ${source}`, parameters);
    await pool.query(`INSERT INTO task_assignees SELECT id, unnest(assignee_ids) FROM ${source}`, parameters);
    return tasks;
}

export async function insertTask(testServer, fields) {
    const [task] = await insertTasks(testServer, [fields]);
    return task;
}
