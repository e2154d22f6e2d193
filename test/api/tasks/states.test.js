import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertWritesNothing } from '../../support/databaseFingerprint.js';
import { assertError, assertFieldErrors } from '../../support/responseAssertions.js';
import { insertTask, requestComment, requestStateChange, requestTaskEdit } from '../../support/taskFixtures.js';
import { NOW, startTaskTestServer } from './taskTestServer.js';

const { testServer, members, createAssignedTask, readTask } = await startTaskTestServer();
const { creator, assignee } = members;
const { pool } = testServer;

function insertTaskInState(state) {
    return insertTask(testServer, {
        creator_id: creator.id,
        assignee_ids: [assignee.id],
        state,
        updated_at: '2030-06-01T00:00:00.000Z',
    });
}

function changeState(task, toState, fields) {
    return requestStateChange(testServer, assignee, task, toState, fields);
}

const OUTCOME_ASSERTIONS = {
    async applied(task, toState, fields) {
        const { status, body } = await changeState(task, toState, fields);
        const expectedTask = {
            ...task,
            state: toState,
            completed_at: toState === 'done' ? NOW : null,
            updated_at: NOW,
        };
        const expectedEvent = {
            id: body.event?.id,
            task_id: task.id,
            actor_id: assignee.id,
            kind: 'state_changed',
            from_state: task.state,
            to_state: toState,
            text: null,
            at: NOW,
        };
        assert.equal(status, 201);
        assert.deepEqual(body, { event: expectedEvent, task: expectedTask, previous_updated_at: task.updated_at });
        assert.deepEqual(await readTask(task), { ...expectedTask, events: [expectedEvent] });
    },
    async unchanged(task, toState, fields) {
        const { status, body } = await assertWritesNothing(pool, () => changeState(task, toState, fields));
        assert.deepEqual([status, body], [200, { event: null, task, previous_updated_at: task.updated_at }]);
    },
    async invalid(task, toState, fields) {
        assertError(
            await assertWritesNothing(pool, () => changeState(task, toState, fields)),
            400,
            'invalid_transition',
        );
    },
    async conflict(task, toState, fields) {
        const response = await assertWritesNothing(pool, () => changeState(task, toState, fields));
        assertError(response, 409, 'conflict');
        assert.deepEqual(response.body.current_item, task);
    },
};

describe('the 16 state pairs', () => {
    const expectedOutcomes = {
        todo: { todo: 'unchanged', in_progress: 'applied', done: 'applied', cancelled: 'applied' },
        in_progress: { todo: 'applied', in_progress: 'unchanged', done: 'applied', cancelled: 'applied' },
        done: { todo: 'invalid', in_progress: 'applied', done: 'unchanged', cancelled: 'invalid' },
        cancelled: { todo: 'applied', in_progress: 'invalid', done: 'invalid', cancelled: 'unchanged' },
    };
    for (const [state, outcomes] of Object.entries(expectedOutcomes)) {
        for (const [toState, outcome] of Object.entries(outcomes)) {
            it(`${state} to ${toState}: ${outcome}`, async () => {
                await OUTCOME_ASSERTIONS[outcome](await insertTaskInState(state), toState);
            });
        }
    }
});

describe('a stale from_state', () => {
    const cases = [
        ['in_progress', 'todo', 'done', 'applied'],
        ['todo', 'done', 'cancelled', 'applied'],
        ['done', 'todo', 'done', 'unchanged'],
        ['done', 'todo', 'in_progress', 'conflict'],
        ['cancelled', 'in_progress', 'done', 'conflict'],
    ];
    for (const [state, fromState, toState, outcome] of cases) {
        it(`${fromState} to ${toState} on a task that is ${state}: ${outcome}`, async () => {
            await OUTCOME_ASSERTIONS[outcome](await insertTaskInState(state), toState, { from_state: fromState });
        });
    }

    it('applies one of 10 simultaneous completions', async () => {
        const task = await insertTaskInState('todo');
        const responses = await Promise.all(Array.from({ length: 10 }, () => changeState(task, 'done')));
        assert.deepEqual(responses.map(({ status }) => status).sort(), [...Array(9).fill(200), 201]);
        assert.equal((await readTask(task)).events.length, 1);
    });
});

describe('occurred_at', () => {
    const cases = [
        ['is kept', '2030-06-10T00:00:00Z', '2030-06-11T09:30:00+02:00', '2030-06-11T07:30:00.000Z'],
        ['is no later than now', '2031-01-01T00:00:00Z', '2030-06-12T12:00:00.001Z', NOW],
        ['is no earlier than the creation', '2030-06-10T00:00:00Z', '2030-06-09T00:00:00Z', '2030-06-10T00:00:00.000Z'],
        ['is at most 30 days ago', '1970-01-01T00:00:00Z', '1970-01-02T00:00:00Z', '2030-05-13T12:00:00.000Z'],
    ];
    for (const [name, createdAt, occurredAt, expectedAt] of cases) {
        it(name, async () => {
            const task = await createAssignedTask({ occurred_at: createdAt });
            const { body } = await changeState(task, 'done', { occurred_at: occurredAt });
            assert.deepEqual([body.event.at, body.task.completed_at], [expectedAt, expectedAt]);
        });
    }

    it('is bounded by the previous state change, but not by an edit or a comment', async () => {
        const task = await createAssignedTask({ occurred_at: '2030-06-01T00:00:00Z' });
        await requestTaskEdit(testServer, creator, task, { title: 'Renamed' });
        await requestComment(testServer, creator, task, 'Any news?');
        await changeState(task, 'in_progress', { occurred_at: '2030-06-05T00:00:00Z' });
        await changeState(task, 'done', { occurred_at: '2030-06-03T00:00:00Z' });

        const { events } = await readTask(task);
        assert.deepEqual(
            events.map((event) => [event.to_state ?? event.kind, event.at]),
            [
                ['created', '2030-06-01T00:00:00.000Z'],
                ['in_progress', '2030-06-05T00:00:00.000Z'],
                ['done', '2030-06-05T00:00:00.000Z'],
                ['edited', NOW],
                ['comment', NOW],
            ],
        );
    });
});

describe('comments', () => {
    it('adds the trimmed text and leaves updated_at unchanged', async () => {
        const task = await insertTaskInState('done');
        const { status, body } = await requestComment(testServer, assignee, task, ` ${'😀'.repeat(500)} `);
        assert.deepEqual([status, body.task, body.previous_updated_at], [201, task, task.updated_at]);
        assert.equal(body.event.text, '😀'.repeat(500));
        assert.deepEqual(await readTask(task), { ...task, events: [body.event] });
    });

    it('refuses blank and long text', async () => {
        const task = await insertTaskInState('todo');
        assertFieldErrors(await requestComment(testServer, assignee, task, ' '), { text: 'required' });
        assertFieldErrors(await requestComment(testServer, assignee, task, 'a'.repeat(501)), { text: 'too_long' });
    });

    it('stops at 1,000 a task, also for simultaneous requests', async () => {
        const task = await createAssignedTask();
        await pool.query(
            `INSERT INTO task_events (task_id, actor_id, kind, text)
             SELECT $1, $2, 'comment', 'Note' FROM generate_series(1, 999)`,
            [task.id, creator.id],
        );
        const responses = await Promise.all(
            Array.from({ length: 5 }, () => requestComment(testServer, assignee, task, 'Note')),
        );
        const refusals = responses.filter(({ status }) => status !== 201);
        assert.equal(refusals.length, 4);
        refusals.forEach((response) => assertFieldErrors(response, { text: 'too_many' }));
    });
});
