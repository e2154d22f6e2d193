import { ZERO_COUNTS, sumCounts } from '@crewdue/domain/progress/counts';
import { isPastDue, isTaskCompletedOnTime } from '@crewdue/domain/tasks/rules';
import { computePendingItems } from './pendingOverlay.js';

/** Returns what `task` adds to the counts, for a `sign` of 1, or takes from them, for -1. */
function buildCountDelta(task, sign, now) {
    return {
        ...ZERO_COUNTS,
        [`${task.state}_count`]: sign,
        overdue_count: isPastDue(task, now) ? sign : 0,
        on_time_count: isTaskCompletedOnTime(task) ? sign : 0,
    };
}

/** Returns the `total` of `progress` with the queued `writes` applied, and those acknowledged after `fetchedAt`. */
export function overlayTaskCounts(memberScope, filter, progress, fetchedAt, writes) {
    const { itemCache } = memberScope;
    const isCounted = itemCache.buildFilterPredicate('task', filter);
    const results = itemCache.listWriteResults('task', fetchedAt);
    const pendingTasksById = computePendingItems(memberScope, 'task', writes);
    const cachedTasksById = itemCache.findItems('task', [...pendingTasksById.keys()]);
    const listDeltas = (tasks, sign) =>
        tasks.filter(isCounted).map((task) => buildCountDelta(task, sign, new Date(progress.generated_at)));
    const counts = sumCounts([
        progress.total,
        ...listDeltas([...results.map(({ previousItem }) => previousItem), ...cachedTasksById.values()], -1),
        ...listDeltas([...results.map(({ item }) => item), ...pendingTasksById.values()], 1),
    ]);
    // A negative count means that `progress` was computed from another version of a cached task.
    return Object.values(counts).some((count) => count < 0) ? progress.total : counts;
}
