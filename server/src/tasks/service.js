import { randomUUID } from 'node:crypto';
import { diffIdLists } from '@crewdue/domain/idLists';
import { clampOccurredAt, isDueAfterStart } from '@crewdue/domain/tasks/rules';
import { applyTaskPatch, buildTask, computeTaskChanges } from '@crewdue/domain/tasks/writes';
import { computeNextUpdatedAt } from '@crewdue/domain/updatedAt';
import { ConflictError, ValidationError } from '../errors.js';
import { findOrInsertProject } from '../projects/repository.js';
import { lockEditableTask } from './access.js';
import { buildActorEvent } from './eventService.js';
import { notifyTaskCreated, notifyTaskDeleted, notifyTaskEdited } from './notifications.js';
import { buildSoftDelete, insertTask, updateTaskFields } from './repository.js';

/** Returns `fields` with the `project_id` that its `project_name` stands for, if it has one. */
async function resolveProjectName({ transaction, actor }, fields) {
    if (!fields.project_name) {
        return fields;
    }
    return { ...fields, project_id: await findOrInsertProject(transaction, actor.org_id, fields.project_name) };
}

export async function createTask(context, body) {
    const { transaction, actor, now } = context;
    const fields = await resolveProjectName(context, { ...body, id: body.id ?? randomUUID() });
    const task = buildTask(fields, { creatorId: actor.id, now });
    const event = buildActorEvent(context, task, { kind: 'created', at: clampOccurredAt(body.occurred_at, now) });
    await insertTask(transaction, actor.org_id, task, event);
    await notifyTaskCreated(context, task);
    return task;
}

export async function editTask(context, taskId, body) {
    const previousTask = await lockEditableTask(context, taskId);
    if (body.updated_at !== previousTask.updated_at) {
        const message = `updated_at is ${body.updated_at}, but the task was updated at ${previousTask.updated_at}`;
        throw new ConflictError(message, previousTask);
    }
    const patch = await resolveProjectName(context, body);
    const task = applyTaskPatch(previousTask, patch, context.now);
    if (task === previousTask) {
        return task;
    }
    if (!isDueAfterStart(task)) {
        const message = `due_at ${task.due_at} must be after start_at ${task.start_at}`;
        throw new ValidationError(message, { due_at: 'due_not_after_start' });
    }

    const changes = computeTaskChanges(previousTask, patch);
    const assigneeDiff = diffIdLists(previousTask.assignee_ids, task.assignee_ids);
    const event = buildActorEvent(context, task, { kind: 'edited', changes });
    await updateTaskFields(context.transaction, task, event, assigneeDiff);
    await notifyTaskEdited(context, task, changes, assigneeDiff);
    return task;
}

export async function softDeleteTask(context, taskId) {
    const task = await lockEditableTask(context, taskId);
    context.transaction.enqueueStatement(buildSoftDelete(taskId, computeNextUpdatedAt(task.updated_at, context.now)));
    await notifyTaskDeleted(context, task);
}
