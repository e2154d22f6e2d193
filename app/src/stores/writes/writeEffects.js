import { applyMeetingPatch, applyMeetingResponse, buildMeeting } from '@crewdue/domain/meetings/writes';
import {
    applyTaskPatch,
    applyTaskStateChange,
    buildTask,
    buildTaskEvent,
    computeTaskChanges,
} from '@crewdue/domain/tasks/writes';

// Predicts what the server will make of a write, with the functions that the server itself uses.

/** Until the server resolves a typed project name to an id, the task carries the name. */
function applyProjectName(task, body) {
    return 'project_name' in body || 'project_id' in body ? { ...task, project_name: body.project_name ?? null } : task;
}

const ITEM_BUILDERS = {
    task: (body, memberId, now) => applyProjectName(buildTask(body, { creatorId: memberId, now }), body),
    meeting: (body, memberId, now) => buildMeeting(body, { organiserId: memberId, now }),
};

const ITEM_REDUCERS = {
    task: {
        edit: (task, body, { now }) => applyProjectName(applyTaskPatch(task, body, now), body),
        changeState: (task, { to_state: toState }, { now }) =>
            task.state === toState ? task : applyTaskStateChange(task, toState, now),
        comment: (task) => task,
        delete: () => null,
    },
    meeting: {
        edit: (meeting, body, { now }) => applyMeetingPatch(meeting, body, now),
        respond: (meeting, { response }, { memberId }) => applyMeetingResponse(meeting, memberId, response),
        delete: () => null,
    },
};

/**
 * Returns `item` after `write`; null stands for no item. Applying a write twice changes nothing more, because a
 * refresh can deliver the result of a write whose own response was lost.
 */
export function predictItem(item, { targetType, action, body, createdAt }, memberId) {
    const now = new Date(createdAt);
    if (action === 'create') {
        return item ?? ITEM_BUILDERS[targetType](body, memberId, now);
    }
    return item && ITEM_REDUCERS[targetType][action](item, body, { memberId, now });
}

function predictEditEvent(task, body) {
    // The id of a project that is given by name is not known yet.
    const { project_name: _projectName, project_id: _projectId, ...otherFields } = body;
    const changes = computeTaskChanges(task, body.project_name ? otherFields : body);
    return Object.keys(changes).length > 0 && { kind: 'edited', changes };
}

const EVENT_PREDICTORS = {
    create: (task) => task === null && { kind: 'created' },
    edit: (task, body) => task && predictEditEvent(task, body),
    changeState: (task, { to_state: toState }) =>
        task && task.state !== toState && { kind: 'state_changed', from_state: task.state, to_state: toState },
    comment: (_task, { text }) => ({ kind: 'comment', text }),
};

/** Returns the event that `write` adds to the history of `task`, or null if it adds none. */
export function predictTaskEvent(task, { id, targetType, targetId, action, body, createdAt }, memberId) {
    const details = targetType === 'task' && EVENT_PREDICTORS[action]?.(task, body);
    return details ? buildTaskEvent({ id, task_id: targetId, actor_id: memberId, at: createdAt, ...details }) : null;
}
