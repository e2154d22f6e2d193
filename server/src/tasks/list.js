import { CLOSED_TASK_STATES, OPEN_TASK_STATES, TASK_PRIORITIES, isTaskOpen } from '@crewdue/domain/tasks/rules';
import { timestampSchema, uuidSchema } from '@crewdue/domain/validation/fields';
import { z } from 'zod';
import { sql, withCustomPlan } from '../database/sql.js';
import { buildPage, decodeCursor } from '../paging/keyset.js';
import { IS_TASK_CLOSED, IS_TASK_OPEN, buildTaskCondition, listSetParameters, resolveScope } from './filter.js';
import { TASK_COLUMNS } from './repository.js';

const sortKeySchema = z.union([
    z.tuple([z.literal('open'), timestampSchema, z.enum(TASK_PRIORITIES), uuidSchema]),
    z.tuple([z.literal('closed'), timestampSchema, uuidSchema]),
]);

function getSortKey(task) {
    return isTaskOpen(task) ? ['open', task.due_at, task.priority, task.id] : ['closed', task.updated_at, task.id];
}

/** Equals the generated column `priority_rank`. */
function computePriorityRank(priority) {
    return TASK_PRIORITIES.length - TASK_PRIORITIES.indexOf(priority);
}

/** The SQL form of `compareTasks`: a list is these sections in turn. */
const SECTIONS = [
    {
        name: 'open',
        states: OPEN_TASK_STATES,
        excludingParameters: ['completed_on_time', 'completed_from', 'completed_to'],
        condition: IS_TASK_OPEN,
        order: sql`due_at, priority_rank, id`,
        buildKeysetCondition: ([, dueAt, priority, id]) =>
            sql`(due_at, priority_rank, id) > (${dueAt}, ${computePriorityRank(priority)}, ${id})`,
    },
    {
        name: 'closed',
        states: CLOSED_TASK_STATES,
        excludingParameters: ['overdue', 'needs_reassignment'],
        condition: IS_TASK_CLOSED,
        order: sql`updated_at DESC, id DESC`,
        buildKeysetCondition: ([, updatedAt, id]) => sql`(updated_at, id) < (${updatedAt}, ${id})`,
    },
];

// The best plan for any other parameter depends on its value, so a statement that has one is not prepared.
const GENERIC_PLAN_PARAMETERS = ['scope', 'state'];

/** Returns the sections that can hold a task that matches `filter` and follows `sortKey`. */
function selectSections(filter, parameters, sortKey) {
    const firstIndex = sortKey ? SECTIONS.findIndex(({ name }) => name === sortKey[0]) : 0;
    return SECTIONS.slice(firstIndex).filter(
        ({ states, excludingParameters }) =>
            (filter.state ?? states).some((state) => states.includes(state)) &&
            !excludingParameters.some((parameter) => parameters.includes(parameter)),
    );
}

/**
 * The planner assumes that matches are spread evenly over a section's order, and so tends to scan that order until the
 * page is full. That reads most of the table for a member with few tasks, or for the closed tasks of a past period.
 */
function shouldFilterBeforeSorting(section, actor, filter, now) {
    const isAboutOneMember = resolveScope(actor, filter) !== 'all' || Boolean(filter.assignee_id ?? filter.creator_id);
    const isPastPeriod = [filter.due_to, filter.completed_to].some((end) => end && Date.parse(end) < now.getTime());
    return isAboutOneMember || (section.name === 'closed' && isPastPeriod);
}

export async function listTasks(database, actor, { limit, cursor, ...filter }, now) {
    const condition = buildTaskCondition(actor, filter, now);
    const sortKey = decodeCursor(cursor, sortKeySchema);
    const parameters = listSetParameters(filter);
    const isPrepared = parameters.every((parameter) => GENERIC_PLAN_PARAMETERS.includes(parameter));

    const tasks = [];
    for (const section of selectSections(filter, parameters, sortKey)) {
        const keysetCondition = sortKey?.[0] === section.name ? section.buildKeysetCondition(sortKey) : sql`true`;
        const optimisationFence = shouldFilterBeforeSorting(section, actor, filter, now) ? sql`OFFSET 0` : sql``;
        const statement = sql`
            WITH matches AS (
                SELECT * FROM tasks WHERE ${condition} AND ${section.condition} AND ${keysetCondition}
                ${optimisationFence}
            ), page AS (
                SELECT * FROM matches ORDER BY ${section.order} LIMIT ${limit + 1}
            )
            SELECT ${TASK_COLUMNS} FROM page ORDER BY ${section.order}`;
        const { rows } = await database.query(isPrepared ? statement : withCustomPlan(statement));
        // A task that is closed between the two statements is in both results.
        const listedIds = new Set(tasks.map(({ id }) => id));
        tasks.push(...rows.filter(({ id }) => !listedIds.has(id)));
        if (tasks.length > limit) {
            break;
        }
    }
    return buildPage(tasks, limit, getSortKey);
}
