import { countUncancelledTasks } from '@crewdue/domain/progress/counts';
import { getWeekStartIndex } from '@crewdue/domain/progress/weekStart';
import { NO_PROJECT } from '@crewdue/domain/tasks/filter';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';
import { formatElapsedTime } from '../../utils/dateFormats.js';
import { formatCount } from '../../utils/textFormats.js';

/** In the order of the stacked bar. */
export const DISPLAYED_STATES = ['done', 'in_progress', 'todo', 'cancelled'];

/** In the order of `overdue_by_age`. */
export const OVERDUE_AGE_LABELS = ['Up to a day', 'Up to a week', 'Older'];

const SCOPE_RELATIONS = { assigned: 'assigned to', created: 'created by', own: 'assigned to or created by' };

const PACE_TRENDS = {
    1: { label: 'Pace rising', icon: 'trending-up', color: 'success' },
    0: { label: 'Pace steady', icon: 'arrow-right', color: 'text' },
    '-1': { label: 'Pace falling', icon: 'trending-down', color: 'warning' },
};

export function formatPercent(percent) {
    return percent === null ? '—' : `${percent} %`;
}

/** "2 of 3 done" */
export function formatDoneRatio(counts) {
    return `${formatCount(counts.done_count)} of ${formatCount(countUncancelledTasks(counts))} done`;
}

/** "3 days late" */
export function formatLateness(task, now) {
    const elapsedTime = formatElapsedTime(task.due_at, now);
    return elapsedTime ? `${elapsedTime} late` : 'Just overdue';
}

export function getPaceTrend(pace) {
    return PACE_TRENDS[Math.sign(pace.doneCountChange)];
}

/** "3 more than the week before" */
export function formatPaceChange({ doneCountChange }) {
    if (doneCountChange === 0) {
        return 'the same as the week before';
    }
    return `${formatCount(Math.abs(doneCountChange))} ${doneCountChange > 0 ? 'more' : 'fewer'} than the week before`;
}

/** Says whose tasks a view counts. `viewerName` is "you" on screen, and the member's name in copied text. */
export function describeSelection({ filter, duePeriod, viewer, organisation, assigneeName }, viewerName) {
    const { project_id: projectId, assignee_id: assigneeId, scope = viewer.is_admin ? 'all' : 'own' } = filter;
    const isViewerAssignee = assigneeId === viewer.id;
    const relation = isViewerAssignee && scope !== 'created' ? undefined : SCOPE_RELATIONS[scope];
    const phrases = [
        relation ? 'Tasks' : 'All tasks',
        !relation && !projectId && !assigneeId && `in ${organisation.name}`,
        projectId && (projectId === NO_PROJECT ? 'without a project' : 'in this project'),
        assigneeId && `assigned to ${isViewerAssignee ? viewerName : assigneeName}`,
        assigneeId && relation && 'and also',
        relation && `${relation} ${viewerName}`,
    ];
    return phrases.filter(Boolean).join(' ') + (duePeriod === 'any' ? '' : `, due this ${duePeriod}`);
}

/** Adds `isCurrent`, `label` and the two `axisLabels` to each row of `by_week`. */
export function labelWeeks(weeks, weekStartDay) {
    return weeks.map((week, index) => {
        // The middle of a week lies in the same calendar week in every timezone, so this is the organisation's date.
        const firstDay = startOfWeek(addDays(week.start_at, 3), { weekStartsOn: getWeekStartIndex(weekStartDay) });
        const isCurrent = index === weeks.length - 1;
        const dateLabel = format(firstDay, 'd MMM');
        return {
            ...week,
            isCurrent,
            label: isCurrent ? 'This week so far' : `Week of ${dateLabel}`,
            axisLabels: isCurrent ? ['This', 'week'] : dateLabel.split(' '),
        };
    });
}
