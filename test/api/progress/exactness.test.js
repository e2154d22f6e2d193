import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { countUncancelledTasks } from '@crewdue/domain/progress/counts';
import * as drillDown from '@crewdue/domain/progress/drillDown';
import { TASK_STATES } from '@crewdue/domain/tasks/rules';
import fc from 'fast-check';
import { createTestServer } from '../../support/testServer.js';
import { computeExpectedProgress, createWeekNumberer } from './expectedProgress.js';
import { insertScenario, scenarioArbitrary } from './scenarios.js';

const testServer = await createTestServer();
after(() => testServer.close());

function assertIndependentCounts(progress, scenario, { caller, query }) {
    const expected = computeExpectedProgress(scenario, caller, query);
    const expectedProjectRows = [...expected.projectCounts].map(([projectId, counts]) => ({
        project_id: projectId,
        name: scenario.projects.find(({ id }) => id === projectId)?.name ?? null,
        ...counts,
    }));
    const expectedMemberRows = [...expected.memberCounts].map(([memberId, counts]) => ({
        member_id: memberId,
        display_name: scenario.members.find(({ id }) => id === memberId).display_name,
        ...counts,
    }));
    const doneCounts = progress.by_week.map((week) => week.done_count);
    const overdueCounts = progress.overdue_by_age.map((ageRange) => ageRange.overdue_count);
    assert.deepEqual(progress.total, expected.total);
    assert.deepEqual(new Set(progress.by_project), new Set(expectedProjectRows));
    assert.deepEqual(new Set(progress.by_member), new Set(expectedMemberRows));
    assert.deepEqual(doneCounts, expected.doneCounts);
    assert.deepEqual(overdueCounts, expected.overdueCounts);

    const getWeekNumber = createWeekNumberer(scenario.organisation);
    progress.by_week.forEach((week, index) => {
        const edgeTimes = [week.start_at, week.end_at].map(Date.parse).flatMap((timeMs) => [timeMs - 1, timeMs]);
        const weekOffsets = edgeTimes.map((timeMs) => getWeekNumber(timeMs) - expected.firstWeekNumber - index);
        assert.deepEqual(weekOffsets, [-1, 0, 0, 1], `boundaries of ${JSON.stringify(week)}`);
    });
}

/** Returns `[count, taskFilter]` for every figure, with the filters that the Progress screen opens. */
function listFigures(progress, filter) {
    const listCountFigures = (counts, rowFilter) => [
        ...TASK_STATES.map((state) => [counts[`${state}_count`], drillDown.buildStateFilter(rowFilter, state)]),
        [countUncancelledTasks(counts), drillDown.buildUncancelledFilter(rowFilter)],
        [counts.on_time_count, drillDown.buildOnTimeFilter(rowFilter)],
        [counts.overdue_count, drillDown.buildOverdueFilter(rowFilter, progress.generated_at)],
    ];
    return [
        ...listCountFigures(progress.total, filter),
        ...progress.by_project.flatMap((row) =>
            listCountFigures(row, drillDown.buildProjectFilter(filter, row.project_id)),
        ),
        ...progress.by_member.flatMap((row) =>
            listCountFigures(row, drillDown.buildMemberFilter(filter, row.member_id)),
        ),
        ...progress.by_week.map((week) => [week.done_count, drillDown.buildWeekFilter(filter, week)]),
        ...progress.overdue_by_age.map((row) => [row.overdue_count, drillDown.buildOverdueAgeFilter(filter, row)]),
    ];
}

async function assertListLength(caller, [expectedLength, taskFilter]) {
    const filterJson = JSON.stringify(taskFilter);
    const query = { ...JSON.parse(filterJson), limit: 200 };
    const { body } = await testServer.callApi(caller, 'GET', '/tasks', { query });
    assert.equal(body.items?.length, expectedLength, `length of GET /tasks for ${filterJson}`);
}

test('every figure equals an independent count and the length of its drill-down list', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (generatedScenario) => {
        const scenario = await insertScenario(testServer, generatedScenario);
        for (const request of scenario.requests) {
            const { caller, query } = request;
            testServer.clock.setTime(scenario.now);
            const { status, body: progress } = await testServer.callApi(caller, 'GET', '/progress', { query });
            assert.equal(status, 200);
            assertIndependentCounts(progress, scenario, request);

            // A list is opened some time after its figure was counted.
            testServer.clock.advanceTime(20_000);
            const { week_count: _weekCount, ...filter } = query;
            await Promise.all(listFigures(progress, filter).map((figure) => assertListLength(caller, figure)));
        }
    });
    await fc.assert(property, { seed: 20270308, numRuns: 25, unbiased: true, endOnFailure: true });
});
