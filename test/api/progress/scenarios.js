import { listWeekRanges } from '@crewdue/domain/progress/weeks';
import { TASK_STATES } from '@crewdue/domain/tasks/rules';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import fc from 'fast-check';
import { insertMember, insertOrganisation } from '../../support/memberFixtures.js';
import { insertProject, insertTasks } from '../../support/taskFixtures.js';

const MEMBER_FIELDS = [{ is_admin: true }, {}, {}, { active: false }];
const PROJECT_FIELDS = [{ name: 'Fit-out' }, { name: 'Renewals', archived: true }];

const TIMEZONES = [
    'UTC',
    'America/New_York',
    'America/Santiago',
    'America/Havana',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
];

const memberIndexArbitrary = fc.nat(MEMBER_FIELDS.length - 1);
// The index after the last project stands for no project.
const projectIndexArbitrary = fc.nat(PROJECT_FIELDS.length);
const timeIndexArbitrary = fc.nat(1000);

const taskArbitrary = fc.record({
    creatorIndex: memberIndexArbitrary,
    assigneeIndexes: fc.uniqueArray(memberIndexArbitrary, { minLength: 1, maxLength: 3 }),
    projectIndex: projectIndexArbitrary,
    state: fc.constantFrom(...TASK_STATES, 'done'),
    dueIndex: timeIndexArbitrary,
    completedIndex: fc.option(timeIndexArbitrary),
    deleted: fc.nat(9).map((value) => value === 0),
});

const requestArbitrary = fc.record({
    callerIndex: fc.nat(2),
    scope: fc.constantFrom(null, 'assigned', 'created', 'own', 'all'),
    projectIndex: fc.oneof(fc.constant(null), projectIndexArbitrary),
    assigneeIndex: fc.oneof(fc.constant(null), memberIndexArbitrary),
    dueFromIndex: fc.oneof(fc.constant(null), timeIndexArbitrary),
    dueToIndex: fc.oneof(fc.constant(null), timeIndexArbitrary),
    weekCount: fc.integer({ min: 1, max: 8 }),
});

export const scenarioArbitrary = fc.record({
    timezone: fc.constantFrom(...TIMEZONES),
    weekStartDay: fc.constantFrom('monday', 'sunday', 'saturday'),
    // On both sides of the database's own clock, as of which imported tasks are counted.
    now: fc.date({ min: new Date('2010-01-01'), max: new Date('2050-01-01'), noInvalidDate: true }),
    tasks: fc.array(taskArbitrary, { maxLength: 80, size: 'max' }),
    requests: fc.array(requestArbitrary, { minLength: 3, maxLength: 3 }),
});

/** Returns every boundary of a week or an overdue age, and the milliseconds before and after it. */
function listBoundaryTimes(organisation, now) {
    const weekBoundaries = listWeekRanges(organisation, 6, now).map((week) => Date.parse(week.end_at));
    const ageBoundaries = [0, millisecondsInDay, millisecondsInWeek].map((ageMs) => now - ageMs);
    return [...weekBoundaries, ...ageBoundaries].flatMap((timeMs) =>
        [timeMs - 1, timeMs, timeMs + 1].map((adjacentMs) => new Date(adjacentMs).toISOString()),
    );
}

/** Imports a value of scenarioArbitrary as a new organisation, and resolves its indexes to rows and timestamps. */
export async function insertScenario(testServer, scenario) {
    const { now, timezone, weekStartDay } = scenario;
    const organisation = await insertOrganisation(testServer, { timezone, week_start_day: weekStartDay });
    const context = { ...testServer, organisation };
    const members = await Promise.all(MEMBER_FIELDS.map((fields) => insertMember(context, fields)));
    const projects = await Promise.all(PROJECT_FIELDS.map((fields) => insertProject(context, fields)));
    const times = listBoundaryTimes(organisation, now);
    const getTime = (index) => (index === null ? null : times[index % times.length]);

    const tasks = scenario.tasks.map((task) => ({
        creator_id: members[task.creatorIndex].id,
        assignee_ids: task.assigneeIndexes.map((index) => members[index].id),
        project_id: projects[task.projectIndex]?.id ?? null,
        state: task.state,
        due_at: getTime(task.dueIndex),
        completed_at: task.state === 'done' ? getTime(task.completedIndex ?? task.dueIndex) : null,
        deleted: task.deleted,
    }));
    await insertTasks(context, tasks);

    const requests = scenario.requests.map((request) => {
        const caller = members[request.scope === 'all' ? 0 : request.callerIndex];
        const parameters = Object.entries({
            scope: request.scope,
            project_id: request.projectIndex === null ? null : (projects[request.projectIndex]?.id ?? 'none'),
            assignee_id: members[request.assigneeIndex]?.id,
            due_from: getTime(request.dueFromIndex),
            due_to: getTime(request.dueToIndex),
            week_count: request.weekCount,
        });
        return { caller, query: Object.fromEntries(parameters.filter(([, value]) => value != null)) };
    });
    // Only an admin's unfiltered request reads the counters, so every scenario has one.
    requests.push({ caller: members[0], query: { week_count: 8 } });
    return { organisation, members, projects, tasks, now, requests };
}
