import { buildOverdueAgeFilter, buildWeekFilter } from '@crewdue/domain/progress/drillDown';
import { canUseTaskScope } from '@crewdue/domain/tasks/permissions';
import { joinSql, sql, withCustomPlan } from '../database/sql.js';
import { buildTaskCondition, IS_TASK_CLOSED, IS_TASK_OPEN, listSetParameters } from '../tasks/filter.js';

// Expands a task into one row for its project, then one for each assignee, in which is_project is null.
const GROUP_COLUMNS = sql`unnest(ARRAY[true]) AS is_project, unnest(project_id || assignee_ids) AS group_id`;

function selectsWholeOrganisation(actor, { scope = 'all', ...filter }) {
    return scope === 'all' && canUseTaskScope(actor, scope) && listSetParameters(filter).length === 0;
}

/** Reads the counters, and corrects `overdue_count` for the tasks that are due between their `counted_at` and `now`. */
function buildCounterQuery(actor, condition, now) {
    return sql`
        SELECT is_project, group_id,
            todo_count, in_progress_count, done_count, cancelled_count, overdue_count, on_time_count
        FROM progress_counters WHERE org_id = ${actor.org_id}
        UNION ALL
        SELECT ${GROUP_COLUMNS}, 0, 0, 0, 0, overdue_change, 0
        FROM (VALUES (false, '-infinity', ${now}::timestamptz, 1), (true, ${now}::timestamptz, 'infinity', -1))
            AS corrections (is_counted_overdue, due_from, due_to, overdue_change)
        JOIN tasks ON (due_at < counted_at) = is_counted_overdue AND due_at >= due_from AND due_at < due_to
        WHERE ${condition} AND ${IS_TASK_OPEN}`;
}

function buildTaskScanQuery(condition, now) {
    // Every task is open or closed. Saying so lets a due range use the two partial indexes on due_at.
    return sql`
        SELECT ${GROUP_COLUMNS}, counts.*
        FROM tasks, count_task(state, due_at, completed_at, ${now}) AS counts
        WHERE ${condition} AND (${IS_TASK_OPEN} OR ${IS_TASK_CLOSED})`;
}

function buildGroupQuery(actor, filter, now) {
    const condition = buildTaskCondition(actor, filter);
    const sourceQuery = selectsWholeOrganisation(actor, filter)
        ? buildCounterQuery(actor, condition, now)
        : buildTaskScanQuery(condition, now);
    return sql`
        SELECT sums.*, coalesce(projects.name, members.display_name) AS name
        FROM (
            SELECT is_project IS TRUE AS is_project, group_id, sum(todo_count) AS todo_count,
                sum(in_progress_count) AS in_progress_count, sum(done_count) AS done_count,
                sum(cancelled_count) AS cancelled_count, sum(overdue_count) AS overdue_count,
                sum(on_time_count) AS on_time_count
            FROM (${sourceQuery}) AS source GROUP BY 1, 2
        ) AS sums
        LEFT JOIN projects ON is_project AND projects.id = group_id
        LEFT JOIN members ON NOT is_project AND members.id = group_id
        WHERE todo_count + in_progress_count + done_count + cancelled_count > 0
        ORDER BY name, group_id`;
}

function buildWeekQuery(actor, filter, weeks) {
    const chartFilter = buildWeekFilter(filter, { start_at: weeks[0].start_at, end_at: weeks.at(-1).end_at });
    const endTimes = weeks.map((week) => week.end_at);
    return sql`
        SELECT width_bucket(completed_at, ${endTimes}::timestamptz[]) AS week_index, count(*) AS done_count
        FROM tasks WHERE ${buildTaskCondition(actor, chartFilter)} GROUP BY week_index`;
}

/**
 * Counts the tasks that `filter` selects in one statement, and so in one snapshot. Returns `groups` (the counts of
 * each project and assignee), `doneCounts` (by index of `weeks`, without empty weeks) and `overdueCounts` (one for
 * each of `ageRanges`).
 */
export async function countProgress(database, actor, filter, { weeks, ageRanges, now }) {
    const overdueQueries = ageRanges
        .map((ageRange) => buildTaskCondition(actor, buildOverdueAgeFilter(filter, ageRange)))
        .map((condition) => sql`(SELECT count(*) FROM tasks WHERE ${condition})`);
    const statement = sql`
        SELECT
            (SELECT coalesce(json_agg(groups), '[]') FROM (${buildGroupQuery(actor, filter, now)}) AS groups) AS groups,
            (
                SELECT coalesce(json_object_agg(week_index, done_count), '{}')
                FROM (${buildWeekQuery(actor, filter, weeks)}) AS weeks
            ) AS "doneCounts",
            json_build_array(${joinSql(overdueQueries, ', ')}) AS "overdueCounts"`;
    // A generic plan assumes that every time range is narrow, and takes twice as long for a member.
    const { rows } = await database.query(withCustomPlan(statement));
    return rows[0];
}
