import { useStore } from 'zustand';
import { overlayTaskCounts } from '../stores/writes/pendingCounts.js';
import { useMemberScope } from './useDataLayer.js';
import { useProgress } from './useProgress.js';

/** Returns the progress total for `filter` with the member's queued writes counted, or undefined until it loads. */
export function useTaskCounts(filter) {
    const memberScope = useMemberScope();
    const writes = useStore(memberScope.queueStore, (queue) => queue.writes);
    const { data: progress, fetchedAt } = useProgress(filter);
    return progress && overlayTaskCounts(memberScope, filter, progress, fetchedAt, writes);
}
