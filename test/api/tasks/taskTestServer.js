import assert from 'node:assert/strict';
import { after, beforeEach } from 'node:test';
import { insertMember, insertOrganisation } from '../../support/memberFixtures.js';
import { createTask } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';

export const NOW = '2030-06-12T12:00:00.000Z';

/** Starts the test file's server, with one member in each role. The clock stands at NOW when each test starts. */
export async function startTaskTestServer() {
    const testServer = await createTestServer({ now: NOW });
    after(testServer.close);
    beforeEach(() => testServer.clock.setTime(NOW));

    const otherOrganisation = await insertOrganisation(testServer);
    const members = {
        creator: await insertMember(testServer, { display_name: 'Ana Ruiz' }),
        assignee: await insertMember(testServer, { display_name: 'Ben Okafor' }),
        admin: await insertMember(testServer, { display_name: 'Chen Wei', is_admin: true }),
        unrelatedMember: await insertMember(testServer),
        inactiveMember: await insertMember(testServer, { active: false }),
        foreignAdmin: await insertMember(testServer, { org_id: otherOrganisation.id, is_admin: true }),
    };

    /** Creates a task of `members.creator` for `members.assignee`. */
    function createAssignedTask(fields) {
        return createTask(testServer, members.creator, { assignee_ids: [members.assignee.id], ...fields });
    }

    async function readTask({ id }) {
        const response = await testServer.callApi(members.admin, 'GET', `/tasks/${id}`);
        assert.equal(response.status, 200);
        return response.body;
    }

    return { testServer, members, createAssignedTask, readTask };
}
