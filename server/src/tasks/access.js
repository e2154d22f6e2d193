import { canEditTask } from '@crewdue/domain/tasks/permissions';
import { ForbiddenError, NotFoundError } from '../errors.js';
import { findTaskWithEvents, lockTask } from './repository.js';

function requireTask(task, actor, taskId) {
    if (task === null) {
        throw new NotFoundError(`Task ${taskId} does not exist or is not visible to member ${actor.id}`);
    }
    return task;
}

export async function getTaskDetail(database, actor, taskId) {
    return requireTask(await findTaskWithEvents(database, actor, taskId), actor, taskId);
}

/** Whoever can open a task may also comment on it and change its state. */
export async function lockVisibleTask({ transaction, actor }, taskId) {
    return requireTask(await lockTask(transaction, actor, taskId), actor, taskId);
}

export async function lockEditableTask(context, taskId) {
    const task = await lockVisibleTask(context, taskId);
    if (!canEditTask(context.actor, task)) {
        throw new ForbiddenError(`Member ${context.actor.id} may not edit or delete task ${taskId}`);
    }
    return task;
}
