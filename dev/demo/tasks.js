import { addDays, setMinutes, startOfDay } from 'date-fns';

import { listRoutineTasks } from './routineTasks.js';
import { SCRIPTED_TASKS } from './scriptedTasks.js';

/** Creates the demo tasks and replays their histories through the API. */
export async function seedDemoTasks({ members, now, sendRequest }) {
    function resolveTime([day, hour]) {
        return setMinutes(startOfDay(addDays(now, day)), Math.round(hour * 60));
    }

    function buildFields({ title, description, project, priority, assignees, start, due }) {
        return {
            title,
            description,
            priority,
            project_name: project,
            assignee_ids: assignees?.split(' ').map((username) => members[username].id),
            start_at: start && resolveTime(start),
            due_at: due && resolveTime(due),
        };
    }

    /** Returns the task as it is after the entry. */
    async function replayHistoryEntry(task, [time, username, { state, comment, edit }]) {
        const [actor, occurredAt, url] = [members[username], resolveTime(time), `/tasks/${task.id}`];
        if (edit) {
            return sendRequest(actor, 'PATCH', url, { ...buildFields(edit), updated_at: task.updated_at }, occurredAt);
        }
        const event = comment
            ? { kind: 'comment', text: comment }
            : { kind: 'state_changed', from_state: task.state, to_state: state };
        return (await sendRequest(actor, 'POST', `${url}/events`, event, occurredAt)).task;
    }

    for (const { creator, created, history = [], ...fields } of [...listRoutineTasks(now), ...SCRIPTED_TASKS]) {
        let task = await sendRequest(members[creator], 'POST', '/tasks', buildFields(fields), resolveTime(created));
        for (const entry of history) {
            task = await replayHistoryEntry(task, entry);
        }
    }
}
