import { compareStrings, matchesSearchText } from '../text.js';
import { canOpenTask } from './permissions.js';
import { TASK_PRIORITIES, isTaskCompletedOnTime, isTaskOpen, isPastDue } from './rules.js';

export const TASK_SCOPES = ['assigned', 'created', 'own', 'all'];

/** The `project_id` filter value that selects the tasks without a project. */
export const NO_PROJECT = 'none';

function matchesScope(task, scope, { member }) {
    const assigned = task.assignee_ids.includes(member.id);
    const created = task.creator_id === member.id;
    return { assigned, created, own: assigned || created, all: true }[scope];
}

/** A member missing from `membersById` joined after that list was read, and so counts as active. */
function needsReassignment(task, membersById) {
    return isTaskOpen(task) && task.assignee_ids.every((id) => membersById.get(id)?.active === false);
}

const PARAMETER_PREDICATES = Object.entries({
    scope: matchesScope,
    state: (task, states) => states.includes(task.state),
    priority: (task, priorities) => priorities.includes(task.priority),
    project_id: (task, projectId) => (task.project_id ?? NO_PROJECT) === projectId,
    assignee_id: (task, assigneeId) => task.assignee_ids.includes(assigneeId),
    creator_id: (task, creatorId) => task.creator_id === creatorId,
    overdue: (task, _isEnabled, { now }) => isPastDue(task, now),
    completed_on_time: isTaskCompletedOnTime,
    needs_reassignment: (task, _isEnabled, { membersById }) => needsReassignment(task, membersById),
    due_from: (task, dueFrom) => task.due_at >= dueFrom,
    due_to: (task, dueTo) => task.due_at < dueTo,
    completed_from: (task, completedFrom) => task.completed_at !== null && task.completed_at >= completedFrom,
    completed_to: (task, completedTo) => task.completed_at !== null && task.completed_at < completedTo,
    search: (task, searchText) => matchesSearchText(task.title, searchText),
});

/** Returns whether a filter parameter restricts the list: an absent, false or empty value does not. */
export function isFilterValueSet(value) {
    return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

/**
 * Returns whether `GET /tasks` with the parameters `filter` lists `task`.
 *
 * @param filter Parsed parameters: `state` and `priority` are arrays, flags are booleans and timestamps are UTC.
 * @param context `{ member, now, membersById }`: the caller, a Date, and a Map that `needs_reassignment` reads.
 */
export function matchesTaskFilter(task, filter, context) {
    return (
        canOpenTask(context.member, task) &&
        PARAMETER_PREDICATES.every(
            ([parameter, predicate]) =>
                !isFilterValueSet(filter[parameter]) || predicate(task, filter[parameter], context),
        )
    );
}

/** The order of `GET /tasks`: open tasks by due time, priority and id, then closed tasks, last updated first. */
export function compareTasks(left, right) {
    if (isTaskOpen(left) !== isTaskOpen(right)) {
        return isTaskOpen(left) ? -1 : 1;
    }
    if (!isTaskOpen(left)) {
        return compareStrings(right.updated_at, left.updated_at) || compareStrings(right.id, left.id);
    }
    return (
        compareStrings(left.due_at, right.due_at) ||
        TASK_PRIORITIES.indexOf(right.priority) - TASK_PRIORITIES.indexOf(left.priority) ||
        compareStrings(left.id, right.id)
    );
}
