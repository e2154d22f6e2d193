import { hash } from 'node:crypto';

import { addDays, isWeekend } from 'date-fns';

import { DEMO_PROJECTS } from './projects.js';

const FUTURE_DAY_COUNT = 20;
const PRIORITIES = ['low', 'normal', 'normal', 'normal', 'normal', 'high', 'high'];
const DUE_HOURS = [10, 12, 15, 17, 17];

/** Returns an integer below `limit` that depends only on `key`, so that every seeding gives the same organisation. */
function hashToInteger(key, limit) {
    return hash('sha256', key, 'buffer').readUInt32BE() % limit;
}

/** Maps `position`, from 0 to 1, to days from today. Tasks are densest around today, so the weekly pace rises. */
function computeDueDay({ pastDayCount, pastTaskShare }, position) {
    return Math.round(
        position <= pastTaskShare
            ? -1 - pastDayCount * (1 - (position / pastTaskShare) ** 0.62)
            : 1 + FUTURE_DAY_COUNT * ((position - pastTaskShare) / (1 - pastTaskShare)) ** 1.2,
    );
}

/** Returns the first weekday from `day` in the direction of `step`, both in days from `now`. */
function findWeekday(now, day, step) {
    return isWeekend(addDays(now, day)) ? findWeekday(now, day + step, step) : day;
}

function buildRoutineTask(project, [title, assignees, description], position, now) {
    const pickInteger = (property, limit) => hashToInteger(`${property}:${title}`, limit);
    const pickPastTime = (day, firstHour) => [
        findWeekday(now, Math.min(day, -1), -1),
        firstHour + pickInteger(firstHour, 90) / 60,
    ];
    const unadjustedDueDay = computeDueDay(project, position);
    const dueDay = findWeekday(now, unadjustedDueDay, Math.sign(unadjustedDueDay));
    const [assignee] = assignees.split(' ');

    function buildHistory() {
        const start = [pickPastTime(dueDay - 3, 9.5), assignee, { state: 'in_progress' }];
        if (dueDay > 0) {
            return dueDay <= pickInteger('start', 12) ? [start] : [];
        }
        if (pickInteger('cancellation', 16) === 0) {
            return [[pickPastTime(dueDay - 1, 14), project.creator, { state: 'cancelled' }]];
        }
        const delayDays = pickInteger('delay', 9) === 0 ? 2 : -pickInteger('lead', 2);
        return [start, [pickPastTime(dueDay + delayDays, 11), assignee, { state: 'done' }]];
    }

    return {
        title,
        description,
        assignees,
        project: project.name,
        creator: project.creator,
        priority: PRIORITIES[pickInteger('priority', PRIORITIES.length)],
        created: pickPastTime(Math.min(dueDay - 4, -1) - pickInteger('creation', 6), 8),
        start: pickInteger('hasStart', 2) === 0 ? [findWeekday(now, dueDay - 3, -1), 9] : undefined,
        due: [dueDay, DUE_HOURS[pickInteger('dueHour', DUE_HOURS.length)]],
        history: buildHistory(),
    };
}

/** Dates each project's tasks relative to `now`, and returns them in the format of SCRIPTED_TASKS. */
export function listRoutineTasks(now) {
    return DEMO_PROJECTS.flatMap((project) =>
        project.tasks.map((task, index) => buildRoutineTask(project, task, (index + 0.3) / project.tasks.length, now)),
    );
}
