import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { insertMember } from '../../support/memberFixtures.js';
import { createTask, insertTask, requestStateChange } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';

const NOW = '2027-03-10T15:00:00.000Z';

const testServer = await createTestServer({ env: { ORGANISATION_TIMEZONE: 'America/New_York' } });
after(() => testServer.close());

let member;
beforeEach(async () => {
    testServer.clock.setTime(NOW);
    member = await insertMember(testServer);
});

function requestProgress(query) {
    return testServer.callApi(member, 'GET', '/progress', { query });
}

test('a member without tasks gets no rows, no percent and eight empty weeks', async () => {
    const { body } = await requestProgress();

    assert.deepEqual([body.generated_at, body.timezone], [NOW, 'America/New_York']);
    assert.deepEqual([body.total.percent_done, body.by_project, body.by_member], [null, [], []]);
    assert.equal(body.by_week.map((week) => week.done_count).join(), '0,0,0,0,0,0,0,0');
});

test('a task becomes overdue one millisecond after its due time', async () => {
    await insertTask(testServer, { creator_id: member.id, due_at: NOW });
    assert.equal((await requestProgress()).body.total.overdue_count, 0);

    testServer.clock.advanceTime(1);

    assert.deepEqual((await requestProgress()).body.overdue_by_age, [
        { due_from: '2027-03-09T15:00:00.001Z', due_to: '2027-03-10T15:00:00.001Z', overdue_count: 1 },
        { due_from: '2027-03-03T15:00:00.001Z', due_to: '2027-03-09T15:00:00.001Z', overdue_count: 0 },
        { due_from: null, due_to: '2027-03-03T15:00:00.001Z', overdue_count: 0 },
    ]);
});

test('a reopened task leaves its week, and counts in the week in which it is done again', async () => {
    const readWeeks = async () => (await requestProgress({ week_count: 2 })).body.by_week;
    const readDoneCounts = async () => (await readWeeks()).map((week) => week.done_count);
    const completion = await requestStateChange(testServer, member, await createTask(testServer, member), 'done');
    testServer.clock.setTime('2027-03-16T15:00:00Z');
    assert.deepEqual(await readWeeks(), [
        { start_at: '2027-03-08T05:00:00.000Z', end_at: '2027-03-15T04:00:00.000Z', done_count: 1 },
        { start_at: '2027-03-15T04:00:00.000Z', end_at: '2027-03-22T04:00:00.000Z', done_count: 0 },
    ]);

    const reopening = await requestStateChange(testServer, member, completion.body.task, 'in_progress');
    assert.deepEqual(await readDoneCounts(), [0, 0]);

    await requestStateChange(testServer, member, reopening.body.task, 'done');
    assert.deepEqual(await readDoneCounts(), [0, 1]);
});

test('week_count can be 52', async () => {
    assert.equal((await requestProgress({ week_count: 52 })).body.by_week.length, 52);
});

test('scope=all is forbidden to a member who is not an admin', async () => {
    assert.equal((await requestProgress({ scope: 'all' })).status, 403);
});

const INVALID_QUERIES = [
    { week_count: '0' },
    { week_count: '53' },
    { week_count: '1.5' },
    { week_count: 'eight' },
    { scope: 'team' },
    { project_id: '12' },
    { assignee_id: 'none' },
    { due_from: '2027-02-30T00:00:00Z' },
    { due_to: '2027-03-01T00:00:00' },
];

for (const query of INVALID_QUERIES) {
    test(`the query ${JSON.stringify(query)} is a 400 that names its field`, async () => {
        const { status, body } = await requestProgress(query);

        assert.deepEqual([status, Object.keys(body.field_errors)], [400, Object.keys(query)]);
    });
}
