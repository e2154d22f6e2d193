const COUNT_FIELDS = [
    'todo_count',
    'in_progress_count',
    'done_count',
    'cancelled_count',
    'overdue_count',
    'on_time_count',
];

/** Rounds half up in integer arithmetic: `Math.round((23 / 40) * 100)` is 57, and the exact result is 58. */
function computePercent(numerator, denominator) {
    return denominator === 0 ? null : Math.floor((200 * numerator + denominator) / (2 * denominator));
}

export function countOpenTasks(counts) {
    return counts.todo_count + counts.in_progress_count;
}

/** Returns the denominator of percent done. */
export function countUncancelledTasks(counts) {
    return countOpenTasks(counts) + counts.done_count;
}

export function countAllTasks(counts) {
    return countUncancelledTasks(counts) + counts.cancelled_count;
}

/** Returns done ÷ (all − cancelled) as a whole percent, or null when the denominator is 0. */
export function computePercentDone(counts) {
    return computePercent(counts.done_count, countUncancelledTasks(counts));
}

/** Returns the whole percent of done tasks with `completed_at <= due_at`, or null when no task is done. */
export function computePercentOnTime(counts) {
    return computePercent(counts.on_time_count, counts.done_count);
}

export function sumCounts(rows) {
    const counts = Object.fromEntries(
        COUNT_FIELDS.map((field) => [field, rows.reduce((sum, row) => sum + row[field], 0)]),
    );
    return { ...counts, percent_done: computePercentDone(counts) };
}

export const ZERO_COUNTS = sumCounts([]);
