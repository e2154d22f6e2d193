import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { SCHEDULED_JOBS } from '@crewdue/server/jobs/scheduledJobs';
import { assertWritesNothing } from '../../support/databaseFingerprint.js';
import { assertError, assertFieldErrors } from '../../support/responseAssertions.js';
import { buildTaskBody } from '../../support/taskFixtures.js';
import { startTaskTestServer } from './taskTestServer.js';

const { testServer, members, createAssignedTask } = await startTaskTestServer();
const { creator, assignee, admin } = members;
const { pool, clock } = testServer;

const WRITES = {
    create: () => ['POST', '/tasks', buildTaskBody(assignee)],
    'create with an id': () => [
        'POST',
        '/tasks',
        buildTaskBody(assignee, { id: randomUUID(), project_name: randomUUID() }),
    ],
    edit: ({ id, updated_at }) => ['PATCH', `/tasks/${id}`, { updated_at, due_at: '2031-01-01T00:00:00Z' }],
    'state change': ({ id }) => [
        'POST',
        `/tasks/${id}/events`,
        { kind: 'state_changed', from_state: 'todo', to_state: 'cancelled' },
    ],
    comment: ({ id }) => ['POST', `/tasks/${id}/events`, { kind: 'comment', text: 'Noted' }],
    delete: ({ id }) => ['DELETE', `/tasks/${id}`],
};

async function sendWrite([method, url, body], key, member = creator) {
    const response = await testServer.callApi(member, method, url, { body, headers: { 'Idempotency-Key': key } });
    return { status: response.status, body: response.body };
}

async function countNotifications() {
    const { rows } = await pool.query('SELECT count(*) FROM notifications');
    return rows[0].count;
}

describe('a repeated write gets the first response and is applied once', () => {
    for (const [name, buildWrite] of Object.entries(WRITES)) {
        it(name, async () => {
            const write = buildWrite(await createAssignedTask());
            const key = randomUUID();
            const previousCount = await countNotifications();

            const responses = await Promise.all(Array.from({ length: 8 }, () => sendWrite(write, key)));
            const laterResponse = await assertWritesNothing(pool, () => sendWrite(write, key.toUpperCase()));

            assert.ok(laterResponse.status < 300);
            assert.deepEqual(responses, Array(8).fill(laterResponse));
            assert.equal(await countNotifications(), previousCount + 1);
        });
    }
});

describe('Idempotency-Key', () => {
    it('replays a response after the task was deleted', async () => {
        const task = await createAssignedTask();
        const key = randomUUID();
        const firstResponse = await sendWrite(WRITES.edit(task), key);
        await sendWrite(WRITES.delete(task), randomUUID());
        assert.equal(firstResponse.status, 200);
        assert.deepEqual(await sendWrite(WRITES.edit(task), key), firstResponse);
    });

    it("ignores the order of the body's keys", async () => {
        const [method, url, body] = WRITES.create();
        const key = randomUUID();
        const firstResponse = await sendWrite([method, url, body], key);
        const reorderedBody = Object.fromEntries(Object.entries(body).reverse());
        assert.deepEqual(await sendWrite([method, url, reorderedBody], key), firstResponse);
    });

    it('is refused with another body, task or route', async () => {
        const [task, otherTask] = [await createAssignedTask(), await createAssignedTask()];
        const key = randomUUID();
        await sendWrite(WRITES.comment(task), key);
        for (const write of [WRITES['state change'](task), WRITES.comment(otherTask), WRITES.delete(task)]) {
            assertError(await assertWritesNothing(pool, () => sendWrite(write, key)), 422, 'idempotency_key_reused');
        }
    });

    it('belongs to one member', async () => {
        const key = randomUUID();
        await sendWrite(WRITES.create(), key);
        assert.equal((await sendWrite(WRITES.create(), key, admin)).body.creator_id, admin.id);
    });

    it('is not used up by a failed request', async () => {
        const key = randomUUID();
        assertError(await sendWrite(WRITES.delete({ id: randomUUID() }), key), 404, 'not_found');
        assert.equal((await sendWrite(WRITES.create(), key)).status, 201);
    });

    it('must be a UUID', async () => {
        assertFieldErrors(await sendWrite(WRITES.create(), 'first'), { 'idempotency-key': 'invalid_id' });
    });

    it('is kept for 30 days, then deleted by a scheduled job', async () => {
        const pruneJob = SCHEDULED_JOBS.find(({ name }) => name === 'prune-idempotency-records');
        const key = randomUUID();
        const firstResponse = await sendWrite(WRITES.create(), key);

        clock.setTime('2030-07-12T12:00:00.000Z');
        await pruneJob.run(testServer.server);
        assert.deepEqual(await sendWrite(WRITES.create(), key), firstResponse);

        clock.advanceTime(1);
        await pruneJob.run(testServer.server);
        assert.equal((await sendWrite(WRITES.create(), key)).body.updated_at, '2030-07-12T12:00:00.001Z');
    });
});
