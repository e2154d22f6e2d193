import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listTasks } from '@crewdue/server/tasks/list';
import { insertMember, insertOrganisation } from '../../support/memberFixtures.js';
import { assertFieldErrors } from '../../support/responseAssertions.js';
import { createTask, insertProject, insertTasks, requestStateChange } from '../../support/taskFixtures.js';
import { NOW, startTaskTestServer } from './taskTestServer.js';

const { testServer, members } = await startTaskTestServer();
const { creator, assignee, admin, inactiveMember, foreignAdmin } = members;
const project = await insertProject(testServer, { name: 'Depot' });

const BEFORE_NOW = '2030-06-12T11:59:59.999Z';

// In list order. The tests name a task by the first character of its title.
const TASKS = [
    { title: '1 Café Müller', due_at: BEFORE_NOW, priority: 'low', state: 'in_progress' },
    { title: '2 100% done', due_at: NOW, priority: 'urgent', assignee_ids: [inactiveMember.id] },
    { title: '3 a_b\\c', due_at: NOW, id: '00000000-0000-4000-8000-000000000001', project_id: project.id },
    {
        title: '4 Ben’s <b>Straße</b>',
        due_at: NOW,
        creator_id: admin.id,
        assignee_ids: [creator.id, inactiveMember.id],
    },
    { title: '5 ОТЧЁТ', due_at: BEFORE_NOW, state: 'cancelled', updated_at: '2030-06-12T12:00:00.001Z' },
    { title: '6 ΟΔΌΣΤΡΩΜΑ', due_at: BEFORE_NOW, state: 'done', creator_id: admin.id },
    { title: '7 会議', due_at: BEFORE_NOW, state: 'done', completed_at: BEFORE_NOW, updated_at: BEFORE_NOW },
];
await insertTasks(
    testServer,
    TASKS.toReversed().map((fields) => ({ creator_id: creator.id, assignee_ids: [assignee.id], ...fields })),
);

function requestList(member, query) {
    return testServer.callApi(member, 'GET', '/tasks', { query });
}

function joinLabels({ items }) {
    return items.map(({ title }) => title[0]).join('');
}

describe('filters', () => {
    const cases = [
        ['admin', {}, '1234567'],
        ['creator', {}, '123457'],
        ['unrelatedMember', {}, ''],
        ['admin', { scope: 'all' }, '1234567'],
        ['admin', { scope: 'own' }, '46'],
        ['creator', { scope: 'assigned' }, '4'],
        ['creator', { scope: 'created' }, '12357'],
        ['admin', { state: ['in_progress', 'done'] }, '167'],
        ['admin', { priority: ['low', 'urgent'] }, '12'],
        ['admin', { project_id: project.id }, '3'],
        ['admin', { project_id: 'none' }, '124567'],
        ['creator', { assignee_id: assignee.id }, '1357'],
        ['creator', { creator_id: admin.id }, '4'],
        ['foreignAdmin', { creator_id: admin.id }, ''],
        ['admin', { overdue: 'true' }, '1'],
        ['admin', { completed_on_time: 'true' }, '7'],
        ['admin', { needs_reassignment: 'true' }, '2'],
        ['admin', { due_from: NOW }, '234'],
        ['admin', { due_to: NOW }, '1567'],
        ['admin', { completed_from: NOW }, '6'],
        ['admin', { completed_to: NOW }, '7'],
    ];
    for (const [role, query, expectedLabels] of cases) {
        it(`${Object.keys(query)[0] ?? 'no filter'} lists "${expectedLabels}" for ${role}`, async () => {
            assert.equal(joinLabels((await requestList(members[role], query)).body), expectedLabels);
        });
    }
});

describe('search', () => {
    const cases = [
        ['CAFE  mull', '1'],
        ['%', '2'],
        ['％', '2'],
        ['_', '3'],
        ['\\', '3'],
        ["ben's <b>strasse", '4'],
        ['отчет', '5'],
        ['οδος', '6'],
        ['議', '7'],
        [' ', '1234567'],
        ["' OR 1=1", ''],
    ];
    for (const [search, expectedLabels] of cases) {
        it(`${JSON.stringify(search)} lists "${expectedLabels}"`, async () => {
            assert.equal(joinLabels((await requestList(admin, { search })).body), expectedLabels);
        });
    }
});

describe('paging', () => {
    it('has no next_cursor on a last page that is exactly full', async () => {
        assert.equal((await requestList(admin, { limit: 7 })).body.next_cursor, null);
    });

    it('skips no task when one on an earlier page leaves the list', async () => {
        const [firstTask] = await insertTasks(
            testServer,
            [1, 2, 3, 4].map((day) => ({
                org_id: foreignAdmin.org_id,
                creator_id: foreignAdmin.id,
                title: `${day}`,
                due_at: `2030-07-0${day}T00:00:00.000Z`,
            })),
        );
        const { body: firstPage } = await requestList(foreignAdmin, { limit: 2 });
        await requestStateChange(testServer, foreignAdmin, firstTask, 'done');
        const { body: secondPage } = await requestList(foreignAdmin, { limit: 2, cursor: firstPage.next_cursor });
        assert.deepEqual([firstPage, secondPage].map(joinLabels), ['12', '34']);
    });

    it('lists a task once when it is closed while its page is read', async () => {
        const member = await insertMember(testServer, { org_id: (await insertOrganisation(testServer)).id });
        const task = await createTask(testServer, member);
        const closingDatabase = {
            async query(statement) {
                const result = await testServer.pool.query(statement);
                await requestStateChange(testServer, member, task, 'done');
                return result;
            },
        };
        const { items } = await listTasks(closingDatabase, member, { limit: 10 }, new Date(NOW));
        assert.deepEqual(items, [task]);
    });
});

describe('invalid parameters', () => {
    const cases = [
        [{ scope: 'mine' }, 'invalid'],
        [{ state: ['todo', 'open'] }, 'invalid'],
        [{ project_id: 'Depot' }, 'invalid_id'],
        [{ overdue: 'yes' }, 'invalid'],
        [{ due_from: '2030-06-12' }, 'invalid_timestamp'],
        [{ search: '\u0000' }, 'invalid_characters'],
        [{ limit: 201 }, 'out_of_range'],
        [{ cursor: 'next' }, 'invalid_cursor'],
        [{ cursor: Buffer.from('["closed","2030-02-30T00:00:00Z",1]').toString('base64url') }, 'invalid_cursor'],
    ];
    for (const [query, expectedCode] of cases) {
        it(`${JSON.stringify(query)} is ${expectedCode}`, async () => {
            assertFieldErrors(await requestList(admin, query), { [Object.keys(query)[0]]: expectedCode });
        });
    }
});
