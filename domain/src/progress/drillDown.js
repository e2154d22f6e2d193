// Each function takes the task filter of a `GET /progress` request, and returns the `GET /tasks` filter that lists
// exactly the tasks behind one figure of the response.
import { NO_PROJECT } from '../tasks/filter.js';
import { OPEN_TASK_STATES } from '../tasks/rules.js';

export function buildProjectFilter(filter, projectId) {
    return { ...filter, project_id: projectId ?? NO_PROJECT };
}

export function buildMemberFilter(filter, memberId) {
    return { ...filter, assignee_id: memberId };
}

export function buildStateFilter(filter, state) {
    return { ...filter, state: [state] };
}

/** The denominator of percent done. */
export function buildUncancelledFilter(filter) {
    return { ...filter, state: [...OPEN_TASK_STATES, 'done'] };
}

export function buildOnTimeFilter(filter) {
    return { ...buildStateFilter(filter, 'done'), completed_on_time: true };
}

/** Intersects the due range of `filter` with that of `ageRange`, a row of `overdue_by_age`. */
export function buildOverdueAgeFilter(filter, ageRange) {
    return {
        ...filter,
        state: OPEN_TASK_STATES,
        due_from: [filter.due_from, ageRange.due_from].filter(Boolean).sort().pop(),
        due_to: [filter.due_to, ageRange.due_to].filter(Boolean).sort()[0],
    };
}

/** Bounded by `generatedAt`, because `overdue=true` would also list the tasks that have become overdue since. */
export function buildOverdueFilter(filter, generatedAt) {
    return buildOverdueAgeFilter(filter, { due_to: generatedAt });
}

/** The weekly chart ignores the due range, which would empty its earlier weeks and suggest a rising pace. */
export function buildWeekFilter({ due_from: _dueFrom, due_to: _dueTo, ...filter }, week) {
    return { ...filter, completed_from: week.start_at, completed_to: week.end_at };
}
