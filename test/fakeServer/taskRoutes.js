import { randomUUID } from 'node:crypto';
import { diffIdLists } from '@crewdue/domain/idLists';
import { foldProjectName } from '@crewdue/domain/projects/rules';
import { compareTasks, matchesTaskFilter } from '@crewdue/domain/tasks/filter';
import { canEditTask, canOpenTask } from '@crewdue/domain/tasks/permissions';
import { clampOccurredAt, classifyStateChange, isDueAfterStart } from '@crewdue/domain/tasks/rules';
import {
    taskCreateSchema,
    taskEventCreateSchema,
    taskListQuerySchema,
    taskPatchSchema,
} from '@crewdue/domain/tasks/schemas';
import {
    applyTaskPatch,
    applyTaskStateChange,
    buildTask,
    buildTaskEvent,
    computeTaskChanges,
} from '@crewdue/domain/tasks/writes';
import { ForbiddenError, ValidationError } from '@crewdue/server/errors';
import {
    getItem,
    listItems,
    requireActiveMembers,
    requireAllowedOutcome,
    requireCurrentVersion,
    requireUnusedId,
} from './itemRules.js';
import { notifyMembers } from './notificationRoutes.js';
import { slicePage } from './paging.js';

export function selectTasks({ tasks, members }, { actor, now }, filter) {
    if (filter.scope === 'all' && !actor.is_admin) {
        throw new ForbiddenError('scope=all requires an admin');
    }
    return listItems(tasks).filter((task) =>
        matchesTaskFilter(task, filter, { member: actor, now, membersById: members }),
    );
}

function resolveProjectName({ projects }, fields) {
    if (!fields.project_name) {
        return fields;
    }
    const nameKey = foldProjectName(fields.project_name);
    const project = projects.get(nameKey) ?? { id: randomUUID(), name: fields.project_name, archived: false };
    projects.set(nameKey, project);
    return { ...fields, project_id: project.id };
}

/** Stores `task` with one event, notifies its new assignees, and returns the event. */
function saveTask(database, request, task, eventDetails) {
    const previousIds = database.tasks.get(task.id)?.assignee_ids ?? [];
    const { addedIds } = diffIdLists(previousIds, task.assignee_ids);
    requireActiveMembers(database, 'assignee_ids', addedIds);
    const origin = { id: randomUUID(), task_id: task.id, actor_id: request.actor.id, at: request.now.toISOString() };
    const event = buildTaskEvent({ ...origin, ...eventDetails });
    database.tasks.set(task.id, task);
    database.taskEvents.push(event);
    notifyMembers(database, request, addedIds, 'task_assigned', task);
    return event;
}

function listTasks(database, request) {
    return [200, slicePage(selectTasks(database, request, request.query).sort(compareTasks), request.query)];
}

function getTaskDetail({ tasks, taskEvents }, request) {
    const task = getItem(tasks, request, canOpenTask);
    return [200, { ...task, events: taskEvents.filter((event) => event.task_id === task.id) }];
}

function createTask(database, request) {
    const { actor, body, now } = request;
    requireUnusedId(database.tasks, body.id);
    const fields = resolveProjectName(database, { ...body, id: body.id ?? randomUUID() });
    const task = buildTask(fields, { creatorId: actor.id, now });
    saveTask(database, request, task, { kind: 'created', at: clampOccurredAt(body.occurred_at, now) });
    return [201, task];
}

function editTask(database, request) {
    const previousTask = getItem(database.tasks, request, canOpenTask, canEditTask);
    requireCurrentVersion(previousTask, request.body.updated_at);
    const patch = resolveProjectName(database, request.body);
    const task = applyTaskPatch(previousTask, patch, request.now);
    if (!isDueAfterStart(task)) {
        throw new ValidationError('due_at must be after start_at', { due_at: 'due_not_after_start' });
    }
    if (task !== previousTask) {
        saveTask(database, request, task, { kind: 'edited', changes: computeTaskChanges(previousTask, patch) });
    }
    return [200, task];
}

function softDeleteTask({ tasks }, request) {
    tasks.set(getItem(tasks, request, canOpenTask, canEditTask).id, null);
    return [204];
}

function addTaskEvent(database, request) {
    const { body, now } = request;
    const previousTask = getItem(database.tasks, request, canOpenTask);
    const result = { event: null, task: previousTask, previous_updated_at: previousTask.updated_at };
    if (body.kind === 'comment') {
        return [201, { ...result, event: saveTask(database, request, previousTask, body) }];
    }
    const outcome = classifyStateChange(previousTask, body);
    requireAllowedOutcome(previousTask, outcome);
    if (outcome === 'unchanged') {
        return [200, result];
    }
    const at = clampOccurredAt(body.occurred_at, now);
    const task = applyTaskStateChange(previousTask, body.to_state, now, at);
    const details = { kind: body.kind, from_state: previousTask.state, to_state: task.state, at };
    notifyMembers(database, request, task.state === 'done' ? [task.creator_id] : [], 'task_completed', task);
    return [201, { ...result, task, event: saveTask(database, request, task, details) }];
}

export const TASK_ROUTES = {
    'GET /tasks': { querySchema: taskListQuerySchema, handle: listTasks },
    'POST /tasks': { bodySchema: taskCreateSchema, handle: createTask },
    'GET /tasks/:id': { handle: getTaskDetail },
    'PATCH /tasks/:id': { bodySchema: taskPatchSchema, handle: editTask },
    'DELETE /tasks/:id': { handle: softDeleteTask },
    'POST /tasks/:id/events': { bodySchema: taskEventCreateSchema, handle: addTaskEvent },
    'GET /projects': { handle: ({ projects }) => [200, { items: listItems(projects) }] },
};
