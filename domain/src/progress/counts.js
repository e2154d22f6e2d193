export const ZERO_COUNTS = Object.freeze({
    todo_count: 0,
    in_progress_count: 0,
    done_count: 0,
    cancelled_count: 0,
    overdue_count: 0,
    on_time_count: 0,
    percent_done: null,
});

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
