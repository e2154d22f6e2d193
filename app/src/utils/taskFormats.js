import { isPastDue } from '@crewdue/domain/tasks/rules';
import { formatDayAndTime } from './dateFormats.js';

/** A pending task has `project_name` until the server has created its project. Returns null without a project. */
export function getTaskProjectName(task, projectsById) {
    return task.project_name ?? projectsById.get(task.project_id)?.name ?? null;
}

/** "Tomorrow 17:00" or "Overdue · Yesterday 17:00". */
export function formatTaskDueTime(task, now) {
    const dueTime = formatDayAndTime(task.due_at, now);
    return isPastDue(task, now) ? `Overdue · ${dueTime}` : dueTime;
}
