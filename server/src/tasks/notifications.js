import { formatZonedTime } from '@crewdue/domain/notifications/zonedTime';
import { isTaskOpen } from '@crewdue/domain/tasks/rules';
import { notifyMembers } from '../notifications/service.js';

/** Sends each `{ memberIds, kind, body }` about `task`. A member who is in several groups gets the first. */
function notifyGroups({ transaction, actor, now }, task, groups) {
    const notifications = groups.flatMap(({ memberIds, kind, body }) =>
        memberIds.map((memberId) => ({
            member_id: memberId,
            kind,
            target_type: 'task',
            target_id: task.id,
            title: task.title,
            body,
        })),
    );
    return notifyMembers(transaction, actor, notifications, now);
}

function buildAssignmentGroup(actor, memberIds) {
    return { memberIds, kind: 'task_assigned', body: `${actor.display_name} assigned you this task` };
}

function notifyAssignees(context, task, pastTenseVerb) {
    const body = `${context.actor.display_name} ${pastTenseVerb} this task`;
    return notifyGroups(context, task, [{ memberIds: task.assignee_ids, kind: 'task_changed', body }]);
}

export function notifyTaskCreated(context, task) {
    return notifyGroups(context, task, [buildAssignmentGroup(context.actor, task.assignee_ids)]);
}

export function notifyTaskEdited(context, task, changes, { addedIds, removedIds }) {
    const actorName = context.actor.display_name;
    return notifyGroups(context, task, [
        buildAssignmentGroup(context.actor, addedIds),
        { memberIds: removedIds, kind: 'task_changed', body: `${actorName} removed you from this task` },
        {
            memberIds: changes.due_at ? task.assignee_ids : [],
            kind: 'task_changed',
            body: (timezone) => `${actorName} moved the due time to ${formatZonedTime(task.due_at, timezone)}`,
        },
    ]);
}

export async function notifyTaskStateChanged(context, previousTask, task) {
    if (task.state === 'done') {
        const body = `${context.actor.display_name} completed this task`;
        await notifyGroups(context, task, [{ memberIds: [task.creator_id], kind: 'task_completed', body }]);
    } else if (task.state === 'cancelled') {
        await notifyAssignees(context, task, 'cancelled');
    } else if (!isTaskOpen(previousTask)) {
        await notifyAssignees(context, task, 'reopened');
    }
}

export function notifyTaskCommented(context, task, text) {
    const memberIds = [task.creator_id, ...task.assignee_ids];
    const body = `${context.actor.display_name} commented: ${text}`;
    return notifyGroups(context, task, [{ memberIds, kind: 'task_commented', body }]);
}

export function notifyTaskDeleted(context, task) {
    return notifyAssignees(context, task, 'deleted');
}
