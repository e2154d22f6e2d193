import { buildOverdueAgeFilter, buildWeekFilter } from '@crewdue/domain/progress/drillDown';
import { joinSql, sql, withCustomPlan } from '../database/sql.js';
import {
    buildParameterCondition,
    buildTaskCondition,
    IS_TASK_CLOSED,
    IS_TASK_OPEN,
    listSetParameters,
    resolveScope,
} from '../tasks/filter.js';
import { COUNT_SUMS } from './counters.js';

const COUNT_COLUMNS = sql`todo_count, in_progress_count, done_count, cancelled_count, overdue_count, on_time_count`;

// Expands a task into one row for its project, then one for each assignee, in which is_project is null.
const GROUP_COLUMNS = sql`unnest(ARRAY[true]) AS is_project, unnest(project_id || assignee_ids) AS group_id`;

/** Reads the counters, and corrects `overdue_count` for the tasks that are due between their `counted_at` and `now`. */
function buildCounterQuery(actor, now) {
    return sql`
        SELECT is_project, group_id, ${COUNT_COLUMNS} FROM progress_counters WHERE org_id = ${actor.org_id}
        UNION ALL
        SELECT ${GROUP_COLUMNS}, 0, 0, 0, 0, overdue_change, 0
        FROM (VALUES (false, '-infinity', ${now}::timestamptz, 1), (true, ${now}::timestamptz, 'infinity', -1))
            AS corrections (is_counted_overdue, due_from, due_to, overdue_change)
        JOIN selected_tasks AS tasks
            ON (due_at < counted_at) = is_counted_overdue AND due_at >= due_from AND due_at < due_to
        WHERE ${IS_TASK_OPEN}`;
}

function buildTaskScanQuery(dueFilter) {
    // Every task is open or closed. Saying so lets a due range use the two partial indexes on due_at.
    return sql`
        SELECT ${GROUP_COLUMNS}, ${COUNT_COLUMNS} FROM selected_tasks AS tasks
        WHERE ${buildParameterCondition(dueFilter)} AND (${IS_TASK_CLOSED} OR ${IS_TASK_OPEN})`;
}

function buildGroupQuery(sourceQuery) {
    return sql`
        SELECT sums.*, coalesce(projects.name, members.display_name) AS name
        FROM (
            SELECT is_project IS TRUE AS is_project, group_id, ${COUNT_SUMS}
            FROM (${sourceQuery}) AS source GROUP BY 1, 2
        ) AS sums
        LEFT JOIN projects ON is_project AND projects.id = group_id
        LEFT JOIN members ON NOT is_project AND members.id = group_id
        WHERE todo_count + in_progress_count + done_count + cancelled_count > 0
        ORDER BY name, group_id`;
}

function buildWeekQuery(weeks) {
    const chartFilter = buildWeekFilter({}, { start_at: weeks[0].start_at, end_at: weeks.at(-1).end_at });
    const endTimes = weeks.map((week) => week.end_at);
    return sql`
        SELECT width_bucket(completed_at, ${endTimes}::timestamptz[]) AS week_index, count(*) AS done_count
        FROM selected_tasks AS tasks WHERE ${buildParameterCondition(chartFilter)} GROUP BY week_index`;
}

function buildOverdueQuery(dueFilter, ageRange) {
    const condition = buildParameterCondition(buildOverdueAgeFilter(dueFilter, ageRange));
    return sql`(SELECT count(*) FROM selected_tasks AS tasks WHERE ${condition})`;
}

/**
 * Counts the tasks that `filter` selects in one statement, and so in one snapshot. Returns `groups` (the counts of
 * each project and assignee), `doneCounts` (by index of `weeks`, without empty weeks) and `overdueCounts` (one for
 * each of `ageRanges`).
 */
export async function countProgress(database, actor, filter, { weeks, ageRanges, now }) {
    // The weekly counts ignore the due range, so selected_tasks is not restricted by it.
    const { due_from: dueFrom, due_to: dueTo, ...selectionFilter } = filter;
    const dueFilter = { due_from: dueFrom, due_to: dueTo };
    const isMemberSelection = resolveScope(actor, filter) !== 'all' || filter.assignee_id !== undefined;
    const canReadCounters = !isMemberSelection && listSetParameters({ ...filter, scope: undefined }).length === 0;
    const groupQuery = buildGroupQuery(canReadCounters ? buildCounterQuery(actor, now) : buildTaskScanQuery(dueFilter));
    const overdueQueries = ageRanges.map((ageRange) => buildOverdueQuery(dueFilter, ageRange));
    // A member's tasks are read once. Others are inlined, so each subquery can use its own index or a parallel scan.
    const statement = sql`
        WITH selected_tasks AS ${isMemberSelection ? sql`MATERIALIZED` : sql`NOT MATERIALIZED`} (
            SELECT due_at, completed_at, state, counted_at, counts.*, project_id, assignee_ids
            FROM tasks, count_task(state, due_at, completed_at, ${now}) AS counts
            WHERE ${buildTaskCondition(actor, selectionFilter)}
        )
        SELECT
            (SELECT coalesce(json_agg(groups), '[]') FROM (${groupQuery}) AS groups) AS groups,
            (
                SELECT coalesce(json_object_agg(week_index, done_count), '{}') FROM (${buildWeekQuery(weeks)}) AS weeks
            ) AS "doneCounts",
            json_build_array(${joinSql(overdueQueries, ', ')}) AS "overdueCounts"`;
    // A generic plan assumes that every due range is narrow and every project small.
    const { rows } = await database.query(isMemberSelection ? statement : withCustomPlan(statement));
    return rows[0];
}
