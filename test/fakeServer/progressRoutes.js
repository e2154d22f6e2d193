import { computePercentDone } from '@crewdue/domain/progress/counts';
import {
    buildMemberFilter,
    buildOverdueAgeFilter,
    buildProjectFilter,
    buildWeekFilter,
} from '@crewdue/domain/progress/drillDown';
import { listOverdueAgeRanges } from '@crewdue/domain/progress/overdueAges';
import { progressQuerySchema } from '@crewdue/domain/progress/schemas';
import { listWeekRanges } from '@crewdue/domain/progress/weeks';
import { TASK_STATES, isTaskCompletedOnTime, isPastDue } from '@crewdue/domain/tasks/rules';
import { listItems } from './itemRules.js';
import { selectTasks } from './taskRoutes.js';

function countTasks(tasks, now) {
    const countMatches = (predicate) => tasks.filter(predicate).length;
    const counts = {
        ...Object.fromEntries(
            TASK_STATES.map((state) => [`${state}_count`, countMatches((task) => task.state === state)]),
        ),
        overdue_count: countMatches((task) => isPastDue(task, now)),
        on_time_count: countMatches(isTaskCompletedOnTime),
    };
    return { ...counts, percent_done: computePercentDone(counts) };
}

function getProgress(database, request) {
    const { organisation, members, projects } = database;
    const { query, now } = request;
    const filterTasks = (filter) => selectTasks(database, request, filter);
    const tasks = filterTasks(query);
    const projectIds = new Set(tasks.map((task) => task.project_id));
    const memberIds = new Set(tasks.flatMap((task) => query.assignee_id ?? task.assignee_ids));
    const progress = {
        generated_at: now.toISOString(),
        timezone: organisation.timezone,
        total: countTasks(tasks, now),
        by_project: [...projectIds].map((projectId) => ({
            project_id: projectId,
            name: listItems(projects).find(({ id }) => id === projectId)?.name ?? null,
            ...countTasks(filterTasks(buildProjectFilter(query, projectId)), now),
        })),
        by_member: [...memberIds].map((memberId) => ({
            member_id: memberId,
            display_name: members.get(memberId).display_name,
            ...countTasks(filterTasks(buildMemberFilter(query, memberId)), now),
        })),
        by_week: listWeekRanges(organisation, query.week_count, now).map((week) => ({
            ...week,
            done_count: filterTasks(buildWeekFilter(query, week)).length,
        })),
        overdue_by_age: listOverdueAgeRanges(now).map((ageRange) => ({
            ...ageRange,
            overdue_count: filterTasks(buildOverdueAgeFilter(query, ageRange)).length,
        })),
    };
    return [200, progress];
}

export const PROGRESS_ROUTES = { 'GET /progress': { querySchema: progressQuerySchema, handle: getProgress } };
