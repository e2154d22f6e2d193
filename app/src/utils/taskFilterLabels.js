import { NO_PROJECT, isFilterValueSet } from '@crewdue/domain/tasks/filter';
import { TASK_PRIORITY_CHIPS, TASK_STATE_CHIPS } from '../constants/taskLabels.js';
import { formatCalendarDay, formatClockTime } from './dateFormats.js';
import { formatMemberName } from './textFormats.js';

const SCOPE_LABELS = {
    assigned: 'Assigned to me',
    created: 'Created by me',
    own: 'My tasks',
    all: 'Whole organisation',
};

function formatRangeBound(timestamp, now) {
    const time = formatClockTime(timestamp);
    return formatCalendarDay(timestamp, now) + (time === '00:00' ? '' : ` ${time}`);
}

export function formatProjectFilter(projectId, projectsById) {
    return projectId === NO_PROJECT ? 'No project' : (projectsById.get(projectId)?.name ?? 'One project');
}

const PARAMETER_FORMATTERS = {
    scope: (scope) => SCOPE_LABELS[scope],
    project_id: (projectId, { projectsById }) => formatProjectFilter(projectId, projectsById),
    assignee_id: (memberId, { membersById }) => `Assigned to ${formatMemberName(membersById.get(memberId))}`,
    creator_id: (memberId, { membersById }) => `Created by ${formatMemberName(membersById.get(memberId))}`,
    state: (states) => states.map((state) => TASK_STATE_CHIPS[state].label).join(' or '),
    priority: (priorities) => priorities.map((priority) => TASK_PRIORITY_CHIPS[priority].label).join(' or '),
    overdue: () => 'Past due',
    completed_on_time: () => 'Finished on time',
    needs_reassignment: () => 'Needs reassigning',
    due_from: (timestamp, { now }) => `Due from ${formatRangeBound(timestamp, now)}`,
    due_to: (timestamp, { now }) => `Due before ${formatRangeBound(timestamp, now)}`,
    completed_from: (timestamp, { now }) => `Finished from ${formatRangeBound(timestamp, now)}`,
    completed_to: (timestamp, { now }) => `Finished before ${formatRangeBound(timestamp, now)}`,
};

/** Returns { parameter, label } for each set parameter of `filter` but `search`. */
export function listTaskFilterLabels(filter, context) {
    return Object.entries(PARAMETER_FORMATTERS)
        .filter(([parameter]) => isFilterValueSet(filter[parameter]))
        .map(([parameter, formatValue]) => ({ parameter, label: formatValue(filter[parameter], context) }));
}
