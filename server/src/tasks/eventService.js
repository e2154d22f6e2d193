import { randomUUID } from 'node:crypto';
import { MAX_COMMENT_COUNT, clampOccurredAt, classifyStateChange } from '@crewdue/domain/tasks/rules';
import { applyTaskStateChange, buildTaskEvent } from '@crewdue/domain/tasks/writes';
import { ConflictError, InvalidTransitionError, ValidationError } from '../errors.js';
import { lockVisibleTask } from './access.js';
import { buildEventInsert, countComments, findLastTransitionTime } from './eventRepository.js';
import { notifyTaskCommented, notifyTaskStateChanged } from './notifications.js';
import { buildStateUpdate } from './repository.js';

export function buildActorEvent({ actor, now }, task, details) {
    const at = now.toISOString();
    return buildTaskEvent({ id: randomUUID(), task_id: task.id, actor_id: actor.id, at, ...details });
}

// Below, each Promise.all is one round trip. The connection runs its statements in order, so the second one reads
// under the task's lock.

async function changeTaskState(context, taskId, change) {
    const { transaction, now } = context;
    const [previousTask, lastTransitionAt] = await Promise.all([
        lockVisibleTask(context, taskId),
        change.occurred_at && findLastTransitionTime(transaction, taskId),
    ]);
    const { state: fromState, updated_at: previousUpdatedAt } = previousTask;
    switch (classifyStateChange(previousTask, change)) {
        case 'unchanged':
            return { event: null, task: previousTask, previous_updated_at: previousUpdatedAt };
        case 'conflict':
            throw new ConflictError(
                `from_state is "${change.from_state}", but the task is "${fromState}"`,
                previousTask,
            );
        case 'invalid_transition':
            throw new InvalidTransitionError(`to_state "${change.to_state}" is not reachable from "${fromState}"`);
    }

    const at = clampOccurredAt(change.occurred_at, now, lastTransitionAt);
    const task = applyTaskStateChange(previousTask, change.to_state, now, at);
    const details = { kind: 'state_changed', from_state: fromState, to_state: task.state, at };
    const event = buildActorEvent(context, task, details);
    transaction.enqueueStatement(buildStateUpdate(task, event));
    await notifyTaskStateChanged(context, previousTask, task);
    return { event, task, previous_updated_at: previousUpdatedAt };
}

async function addTaskComment(context, taskId, { text }) {
    const [task, commentCount] = await Promise.all([
        lockVisibleTask(context, taskId),
        countComments(context.transaction, taskId),
    ]);
    if (commentCount >= MAX_COMMENT_COUNT) {
        throw new ValidationError(`Task ${taskId} already has ${MAX_COMMENT_COUNT} comments`, { text: 'too_many' });
    }

    const event = buildActorEvent(context, task, { kind: 'comment', text });
    context.transaction.enqueueStatement(buildEventInsert(event));
    await notifyTaskCommented(context, task, text);
    return { event, task, previous_updated_at: task.updated_at };
}

/** Resolves to `{ event, task, previous_updated_at }`; `event` is null when the task already has the requested state. */
export function addTaskEvent(context, taskId, fields) {
    return fields.kind === 'comment'
        ? addTaskComment(context, taskId, fields)
        : changeTaskState(context, taskId, fields);
}
