import { computeNextUpdatedAt } from '../updatedAt.js';
import { DEFAULT_TASK_PRIORITY } from './rules.js';

export const EDITABLE_TASK_FIELDS = [
    'title',
    'description',
    'assignee_ids',
    'start_at',
    'due_at',
    'priority',
    'project_id',
];

/** A task's assignees are a set, which the API always lists in ascending order. */
function sortIds(ids) {
    return [...ids].sort();
}

function isSameValue(left, right) {
    return Array.isArray(left) ? sortIds(left).join() === sortIds(right).join() : left === right;
}

/** Returns the task that a create request makes. `fields` has an `id`; the caller resolves a `project_name`. */
export function buildTask(fields, { creatorId, now }) {
    return {
        id: fields.id,
        project_id: fields.project_id ?? null,
        title: fields.title,
        description: fields.description ?? null,
        creator_id: creatorId,
        assignee_ids: sortIds(fields.assignee_ids),
        start_at: fields.start_at ?? null,
        due_at: fields.due_at,
        priority: fields.priority ?? DEFAULT_TASK_PRIORITY,
        state: 'todo',
        completed_at: null,
        updated_at: now.toISOString(),
    };
}

/**
 * Returns `{ <field>: { from, to } }` for each field that `patch` changes. A `project_name` takes the task out of its
 * project, into the `project_id` that the caller has resolved it to, if any.
 */
export function computeTaskChanges(task, patch) {
    const values = {
        ...patch,
        assignee_ids: patch.assignee_ids && sortIds(patch.assignee_ids),
        project_id: patch.project_name === undefined ? patch.project_id : (patch.project_id ?? null),
    };
    const changedFields = EDITABLE_TASK_FIELDS.filter(
        (field) => values[field] !== undefined && !isSameValue(task[field], values[field]),
    );
    return Object.fromEntries(changedFields.map((field) => [field, { from: task[field], to: values[field] }]));
}

/** Returns the edited task, or `task` itself when `patch` changes nothing. */
export function applyTaskPatch(task, patch, now) {
    const entries = Object.entries(computeTaskChanges(task, patch)).map(([field, change]) => [field, change.to]);
    if (entries.length === 0) {
        return task;
    }
    return { ...task, ...Object.fromEntries(entries), updated_at: computeNextUpdatedAt(task.updated_at, now) };
}

/** Returns the task after a change to `toState` that `classifyStateChange` allows. */
export function applyTaskStateChange(task, toState, now, occurredAt = now.toISOString()) {
    return {
        ...task,
        state: toState,
        completed_at: toState === 'done' ? occurredAt : null,
        updated_at: computeNextUpdatedAt(task.updated_at, now),
    };
}

/** Returns an event in the API's shape. Only an `edited` event has `changes`. */
export function buildTaskEvent({ id, task_id, actor_id, kind, at, ...details }) {
    return { id, task_id, actor_id, kind, from_state: null, to_state: null, text: null, at, ...details };
}
