import { isTaskOpen, isPastDue } from '@crewdue/domain/tasks/rules';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns `tasks`, which are in list order, with a section title (a string) before the first task of each section. */
export function insertSectionTitles(tasks, now) {
    const todayEnd = startOfDay(addDays(now, 1)).toISOString();
    const tomorrowEnd = startOfDay(addDays(now, 2)).toISOString();

    function getSectionTitle(task) {
        if (!isTaskOpen(task)) {
            return 'Closed';
        }
        if (task.due_at >= todayEnd) {
            return task.due_at < tomorrowEnd ? 'Tomorrow' : 'Later';
        }
        return isPastDue(task, now) ? 'Overdue' : 'Today';
    }

    const rows = [];
    let currentTitle = null;
    for (const task of tasks) {
        const title = getSectionTitle(task);
        if (title !== currentTitle) {
            rows.push(title);
            currentTitle = title;
        }
        rows.push(task);
    }
    return rows;
}
