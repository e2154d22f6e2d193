import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { assertWritesNothing } from '../../support/databaseFingerprint.js';
import { assertError, assertFieldErrors } from '../../support/responseAssertions.js';
import { requestComment, requestStateChange, requestTaskEdit } from '../../support/taskFixtures.js';
import { startTaskTestServer } from './taskTestServer.js';

const { testServer, members, createAssignedTask } = await startTaskTestServer();
const { pool, callApi } = testServer;

const ACTIONS = {
    read: (member, task) => callApi(member, 'GET', `/tasks/${task.id}`),
    comment: (member, task) => requestComment(testServer, member, task, 'Noted'),
    changeState: (member, task) => requestStateChange(testServer, member, task, 'done'),
    edit: (member, task) => requestTaskEdit(testServer, member, task, { title: 'Renamed' }),
    reassign: (member, task) => requestTaskEdit(testServer, member, task, { assignee_ids: [members.admin.id] }),
    editStale: (member, task) => requestTaskEdit(testServer, member, task, { updated_at: '2001-01-01T00:00:00Z' }),
    delete: (member, task) => callApi(member, 'DELETE', `/tasks/${task.id}`),
};

const ROLES = ['creator', 'assignee', 'admin', 'unrelatedMember', 'foreignAdmin'];

const EXPECTED_STATUSES = {
    read: [200, 200, 200, 404, 404],
    comment: [201, 201, 201, 404, 404],
    changeState: [201, 201, 201, 404, 404],
    edit: [200, 403, 200, 404, 404],
    reassign: [200, 403, 200, 404, 404],
    editStale: [409, 403, 409, 404, 404],
    delete: [204, 403, 204, 404, 404],
};

for (const [actionName, sendRequest] of Object.entries(ACTIONS)) {
    describe(actionName, () => {
        for (const [index, role] of ROLES.entries()) {
            const expectedStatus = EXPECTED_STATUSES[actionName][index];
            it(`is a ${expectedStatus} for ${role}`, async () => {
                const task = await createAssignedTask();
                const runAction = () => sendRequest(members[role], task);
                const response = await (expectedStatus < 400 ? runAction() : assertWritesNothing(pool, runAction));
                assert.equal(response.status, expectedStatus);
            });
        }

        it('is a 404 for a deleted or missing task, and a 400 for a malformed id', async () => {
            const task = await createAssignedTask();
            await ACTIONS.delete(members.creator, task);
            assertError(await sendRequest(members.admin, task), 404, 'not_found');
            assertError(await sendRequest(members.admin, { ...task, id: randomUUID() }), 404, 'not_found');
            assertFieldErrors(await sendRequest(members.admin, { ...task, id: '42' }), { id: 'invalid_id' });
        });
    });
}

describe('visibility', () => {
    it('ends when an assignee is removed', async () => {
        const task = await createAssignedTask();
        await ACTIONS.reassign(members.creator, task);
        assertError(await ACTIONS.read(members.assignee, task), 404, 'not_found');
    });

    it('refuses scope=all to a member who is not an admin', async () => {
        assertError(await callApi(members.creator, 'GET', '/tasks?scope=all'), 403, 'forbidden');
    });
});
