import { computePercentOnTime, countAllTasks } from '@crewdue/domain/progress/counts';
import { computePace } from '@crewdue/domain/progress/pace';
import { format } from 'date-fns/format';
import { TASK_STATE_CHIPS } from '../../constants/taskLabels.js';
import { formatCount } from '../../utils/textFormats.js';
import {
    describeSelection,
    DISPLAYED_STATES,
    formatDoneRatio,
    formatPaceChange,
    formatPercent,
    OVERDUE_AGE_LABELS,
} from './progressFormats.js';

const MAX_ROW_COUNT = 15;

function formatCompletion(counts) {
    return formatDoneRatio(counts) + (counts.percent_done === null ? '' : ` (${formatPercent(counts.percent_done)})`);
}

function formatLabelledCount(count, label) {
    return `${formatCount(count)} ${label.toLowerCase()}`;
}

function listTotalLines({ total, overdue_by_age: ageRanges }) {
    const states = DISPLAYED_STATES.map((state) =>
        formatLabelledCount(total[`${state}_count`], TASK_STATE_CHIPS[state].label),
    );
    const ages = ageRanges.map((ageRange, index) =>
        formatLabelledCount(ageRange.overdue_count, OVERDUE_AGE_LABELS[index]),
    );
    return [
        formatCompletion(total),
        states.join(', '),
        total.done_count > 0 && `Finished on time: ${formatPercent(computePercentOnTime(total))}`,
        total.overdue_count > 0
            ? `Overdue: ${formatCount(total.overdue_count)} (${ages.join(', ')})`
            : 'Nothing is overdue',
    ];
}

function listPaceLines(weeks, duePeriod) {
    const pace = computePace(weeks);
    const qualifier = duePeriod === 'any' ? '' : ' (any due date)';
    return [
        `Done last week${qualifier}: ${formatCount(pace.lastWeek.done_count)}, ${formatPaceChange(pace)}`,
        `Average of the last ${pace.finishedWeekCount} full weeks: ${formatCount(pace.averageDoneCount)}`,
    ];
}

function listBreakdownLines({ label, allRows }) {
    const lines = allRows
        .filter((row) => countAllTasks(row.counts) > 0)
        .map(
            ({ name, counts }) =>
                `- ${name}: ${formatCompletion(counts)}, ${formatCount(counts.overdue_count)} overdue`,
        );
    return [
        lines.length > 0 && `${label}:`,
        ...lines.slice(0, MAX_ROW_COUNT),
        lines.length > MAX_ROW_COUNT && `- and ${formatCount(lines.length - MAX_ROW_COUNT)} more`,
    ];
}

/** Returns the figures of a view as plain text for a status message. */
export function buildSummaryText(progress, view, breakdown) {
    const paragraphs = [
        [
            `${view.title}, ${format(progress.generated_at, 'd MMM yyyy HH:mm')}`,
            describeSelection(view, view.viewer.display_name),
        ],
        listTotalLines(progress),
        listPaceLines(progress.by_week.slice(-view.weekCount), view.duePeriod),
        listBreakdownLines(breakdown),
    ];
    return paragraphs
        .map((lines) => lines.filter(Boolean).join('\n'))
        .join('\n\n')
        .trimEnd();
}
