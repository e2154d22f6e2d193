import assert from 'node:assert/strict';
import { it } from 'node:test';
import { NO_PROJECT, TASK_SCOPES, compareTasks, matchesTaskFilter } from '@crewdue/domain/tasks/filter';
import { canUseTaskScope } from '@crewdue/domain/tasks/permissions';
import { TASK_PRIORITIES, TASK_STATES } from '@crewdue/domain/tasks/rules';
import fc from 'fast-check';
import { listAllPages } from '../../support/paging.js';
import { insertProject, insertTasks } from '../../support/taskFixtures.js';
import { NOW, startTaskTestServer } from './taskTestServer.js';

const SEED = 20300612;

const { testServer, members } = await startTaskTestServer();
const { foreignAdmin, ...colleagues } = members;
const membersById = new Map(Object.values(colleagues).map((member) => [member.id, member]));
const projects = [
    await insertProject(testServer, { name: 'Depot' }),
    await insertProject(testServer, { name: 'Fleet' }),
];

// Few distinct values, so that ties in the order and values on a range's boundary are frequent.
const timestamps = fc
    .constantFrom(-86_400_000, -1, 0, 1, 86_400_000)
    .map((offsetMs) => new Date(Date.parse(NOW) + offsetMs).toISOString());
const words = fc.constantFrom('Café', 'CAFE', 'Straße', 'ss', '50%', '%', 'a_b', 'İzmir', 'ΟΔΌΣ', 'e s', '😀');
const memberIds = fc.constantFrom(...membersById.keys());
const projectIds = fc.constantFrom(null, ...projects.map(({ id }) => id));

const taskFields = fc
    .record({
        id: fc.noBias(fc.uuid()),
        title: fc.array(words, { minLength: 1, maxLength: 3 }).map((titleWords) => titleWords.join(' ')),
        creator_id: memberIds,
        assignee_ids: fc.uniqueArray(memberIds, { minLength: 1, maxLength: 2 }),
        project_id: projectIds,
        priority: fc.constantFrom(...TASK_PRIORITIES),
        state: fc.constantFrom(...TASK_STATES),
        due_at: timestamps,
        completed_at: timestamps,
        updated_at: timestamps,
    })
    .map((fields) => ({ ...fields, completed_at: fields.state === 'done' ? fields.completed_at : null }));

const PARAMETER_VALUES = {
    scope: fc.constantFrom(...TASK_SCOPES),
    state: fc.subarray(TASK_STATES, { minLength: 1 }),
    priority: fc.subarray(TASK_PRIORITIES, { minLength: 1 }),
    project_id: projectIds.map((id) => id ?? NO_PROJECT),
    assignee_id: memberIds,
    creator_id: memberIds,
    overdue: fc.boolean(),
    completed_on_time: fc.boolean(),
    needs_reassignment: fc.boolean(),
    due_from: timestamps,
    due_to: timestamps,
    completed_from: timestamps,
    completed_to: timestamps,
    search: words,
};
const filters = fc
    .subarray(Object.entries(PARAMETER_VALUES), { maxLength: 4 })
    .chain((entries) => fc.record(Object.fromEntries(entries)));

it('GET /tasks equals matchesTaskFilter and compareTasks, at any page size', async () => {
    const fieldsList = fc.sample(taskFields, { seed: SEED, numRuns: 160 });
    await insertTasks(
        testServer,
        fieldsList.splice(0, 20).map((fields) => ({ ...fields, deleted: true })),
    );
    await insertTasks(testServer, [{ org_id: foreignAdmin.org_id, creator_id: foreignAdmin.id }]);
    const tasks = await insertTasks(testServer, fieldsList);
    const callers = fc.constantFrom(members.creator, members.assignee, members.admin);
    let nonEmptyListCount = 0;

    await fc.assert(
        fc.asyncProperty(callers, filters, fc.integer({ min: 3, max: 80 }), async (member, filter, limit) => {
            fc.pre(canUseTaskScope(member, filter.scope));
            const context = { member, now: new Date(NOW), membersById };
            const expectedTasks = tasks.filter((task) => matchesTaskFilter(task, filter, context)).sort(compareTasks);
            assert.deepEqual(await listAllPages(testServer, member, '/tasks', { ...filter, limit }), expectedTasks);
            nonEmptyListCount += Number(expectedTasks.length > 0);
        }),
        { seed: SEED, numRuns: 200 },
    );
    assert.ok(nonEmptyListCount > 100, `Only ${nonEmptyListCount} of 200 generated filters matched a task`);
});
