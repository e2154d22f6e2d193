import { NO_PROJECT, isFilterValueSet } from '@crewdue/domain/tasks/filter';
import { canUseTaskScope } from '@crewdue/domain/tasks/permissions';
import { foldSearchText } from '@crewdue/domain/text';
import { joinSql, sql } from '../database/sql.js';
import { ForbiddenError } from '../errors.js';

// The states are literals so that a prepared statement can use the partial indexes.
export const IS_TASK_OPEN = sql`tasks.state IN ('todo', 'in_progress')`;
export const IS_TASK_CLOSED = sql`tasks.state IN ('done', 'cancelled')`;

const LIKE_METACHARACTERS = /[\\%_]/g;
const TRIGRAM = /[\p{L}\p{N}]{3}/u;

function buildAssigneeCondition(memberId) {
    return sql`tasks.assignee_ids @> ARRAY[${memberId}::uuid]`;
}

function buildCreatorCondition(memberId) {
    return sql`tasks.creator_id = ${memberId}`;
}

function buildOwnCondition(memberId) {
    return sql`(${buildCreatorCondition(memberId)} OR ${buildAssigneeCondition(memberId)})`;
}

function buildReassignmentCondition(organisationId) {
    return sql`${IS_TASK_OPEN}
        AND tasks.assignee_ids <@ ARRAY(SELECT id FROM members WHERE org_id = ${organisationId} AND NOT active)`;
}

function buildSearchCondition(searchText, { scope }) {
    const foldedText = foldSearchText(searchText);
    const pattern = `%${foldedText.replace(LIKE_METACHARACTERS, '\\$&')}%`;
    const condition = sql`tasks.search_text LIKE ${pattern}`;
    if (scope !== 'all' || TRIGRAM.test(foldedText)) {
        return condition;
    }
    // Neither a member's nor the trigram index applies. This implied condition makes tasks_characters_idx usable.
    return sql`${condition} AND string_to_array(tasks.search_text, NULL) @> ${[...new Set(foldedText)]}`;
}

const SCOPE_CONDITIONS = {
    assigned: buildAssigneeCondition,
    created: buildCreatorCondition,
    own: buildOwnCondition,
    all: () => sql`true`,
};

const PARAMETER_CONDITIONS = {
    scope: (scope, { actor }) => SCOPE_CONDITIONS[scope](actor.id),
    state: (states) => sql`tasks.state = ANY (${states})`,
    priority: (priorities) => sql`tasks.priority = ANY (${priorities})`,
    project_id: (id) => (id === NO_PROJECT ? sql`tasks.project_id IS NULL` : sql`tasks.project_id = ${id}`),
    assignee_id: buildAssigneeCondition,
    creator_id: buildCreatorCondition,
    overdue: (_isEnabled, { now }) => sql`${IS_TASK_OPEN} AND tasks.due_at < ${now}`,
    completed_on_time: () => sql`tasks.completed_at <= tasks.due_at`,
    needs_reassignment: (_isEnabled, { actor }) => buildReassignmentCondition(actor.org_id),
    due_from: (dueFrom) => sql`tasks.due_at >= ${dueFrom}`,
    due_to: (dueTo) => sql`tasks.due_at < ${dueTo}`,
    completed_from: (completedFrom) => sql`tasks.completed_at >= ${completedFrom}`,
    completed_to: (completedTo) => sql`tasks.completed_at < ${completedTo}`,
    search: buildSearchCondition,
};

/** Returns the names of the parameters of `filter` that restrict the list. */
export function listSetParameters(filter) {
    return Object.keys(PARAMETER_CONDITIONS).filter((parameter) => isFilterValueSet(filter[parameter]));
}

/** Checks no visibility, so apply it only to rows that `buildTaskCondition` has selected. */
export function buildParameterCondition(filter, context) {
    const conditions = listSetParameters(filter).map((parameter) =>
        PARAMETER_CONDITIONS[parameter](filter[parameter], context),
    );
    return conditions.length === 0 ? sql`true` : joinSql(conditions, ' AND ');
}

/** The default is the widest scope that `actor` may use, which holds exactly the tasks that `actor` can open. */
export function resolveScope(actor, filter) {
    const scope = filter.scope ?? (canUseTaskScope(actor, 'all') ? 'all' : 'own');
    if (!canUseTaskScope(actor, scope)) {
        throw new ForbiddenError(`Member ${actor.id} may not use scope "${scope}"`);
    }
    return scope;
}

/**
 * Returns the condition on `tasks` that selects the tasks that `actor` can open and `filter` matches: the SQL form of
 * `matchesTaskFilter`. Lists, single tasks and progress all use it, so they cannot disagree.
 */
export function buildTaskCondition(actor, filter = {}, now = undefined) {
    const scope = resolveScope(actor, filter);
    const condition = buildParameterCondition({ ...filter, scope }, { actor, now, scope });
    return sql`tasks.org_id = ${actor.org_id} AND NOT tasks.deleted AND ${condition}`;
}
