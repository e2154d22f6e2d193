// An independent count of every progress figure. It shares no code with the server or the domain.

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

// Days from 1970-01-01, a Thursday, to the first weekday of each name.
const FIRST_EPOCH_DAYS = { saturday: 2, sunday: 3, monday: 4 };

/** Returns a function that numbers the organisation's calendar week of a time. */
export function createWeekNumberer({ timezone, week_start_day: weekStartDay }) {
    const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: timezone });
    return function getWeekNumber(time) {
        const epochDay = Date.parse(dateFormat.format(new Date(time))) / DAY_MS;
        return Math.floor((epochDay - FIRST_EPOCH_DAYS[weekStartDay]) / 7);
    };
}

function matchesQuery(task, caller, query) {
    const assigned = task.assignee_ids.includes(caller.id);
    const created = task.creator_id === caller.id;
    return (
        !task.deleted &&
        (caller.is_admin || assigned || created) &&
        { assigned, created, own: assigned || created, all: true }[query.scope ?? 'all'] &&
        (!query.project_id || query.project_id === (task.project_id ?? 'none')) &&
        (!query.assignee_id || task.assignee_ids.includes(query.assignee_id))
    );
}

function listOverdueAges(tasks, now) {
    return tasks
        .filter((task) => task.state === 'todo' || task.state === 'in_progress')
        .map((task) => now - Date.parse(task.due_at))
        .filter((ageMs) => ageMs > 0);
}

function countTasks(tasks, now) {
    const countState = (state) => tasks.filter((task) => task.state === state).length;
    const denominator = tasks.length - countState('cancelled');
    return {
        todo_count: countState('todo'),
        in_progress_count: countState('in_progress'),
        done_count: countState('done'),
        cancelled_count: countState('cancelled'),
        overdue_count: listOverdueAges(tasks, now).length,
        on_time_count: tasks.filter((task) => task.state === 'done' && task.completed_at <= task.due_at).length,
        // Multiplying first keeps a half exact.
        percent_done: denominator === 0 ? null : Math.round((100 * countState('done')) / denominator),
    };
}

/** Returns the figures, with `projectCounts` and `memberCounts` as Maps by id. */
export function computeExpectedProgress({ organisation, tasks, now }, caller, query) {
    const chartTasks = tasks.filter((task) => matchesQuery(task, caller, query));
    const selectedTasks = chartTasks.filter(
        (task) => (!query.due_from || task.due_at >= query.due_from) && (!query.due_to || task.due_at < query.due_to),
    );

    function countGroups(listGroupIds) {
        const groupIds = selectedTasks.flatMap(listGroupIds);
        const selectGroup = (groupId) => selectedTasks.filter((task) => listGroupIds(task).includes(groupId));
        return new Map(groupIds.map((groupId) => [groupId, countTasks(selectGroup(groupId), now)]));
    }

    const getWeekNumber = createWeekNumberer(organisation);
    const firstWeekNumber = getWeekNumber(now) - query.week_count + 1;
    const doneWeekNumbers = chartTasks
        .filter((task) => task.state === 'done')
        .map((task) => getWeekNumber(task.completed_at));
    const ages = listOverdueAges(selectedTasks, now);
    return {
        total: countTasks(selectedTasks, now),
        projectCounts: countGroups((task) => [task.project_id]),
        memberCounts: countGroups((task) => (query.assignee_id ? [query.assignee_id] : task.assignee_ids)),
        firstWeekNumber,
        doneCounts: Array.from(
            { length: query.week_count },
            (_, index) => doneWeekNumbers.filter((weekNumber) => weekNumber === firstWeekNumber + index).length,
        ),
        overdueCounts: [
            ages.filter((ageMs) => ageMs <= DAY_MS).length,
            ages.filter((ageMs) => ageMs > DAY_MS && ageMs <= 168 * HOUR_MS).length,
            ages.filter((ageMs) => ageMs > 168 * HOUR_MS).length,
        ],
    };
}
