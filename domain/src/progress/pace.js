/**
 * Summarises `by_week`, which must hold at least three weeks. The last one is unfinished, so it counts in no result.
 * `averageDoneCount` is rounded half up to one decimal.
 */
export function computePace(weeks) {
    const finishedWeeks = weeks.slice(0, -1);
    const [precedingWeek, lastWeek] = finishedWeeks.slice(-2);
    const doneCount = finishedWeeks.reduce((sum, week) => sum + week.done_count, 0);
    return {
        finishedRange: { start_at: finishedWeeks[0].start_at, end_at: lastWeek.end_at, done_count: doneCount },
        finishedWeekCount: finishedWeeks.length,
        averageDoneCount: Math.round((10 * doneCount) / finishedWeeks.length) / 10,
        lastWeek,
        precedingWeek,
        doneCountChange: lastWeek.done_count - precedingWeek.done_count,
    };
}
