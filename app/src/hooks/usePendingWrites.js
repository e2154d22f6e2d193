import { useStore } from 'zustand';
import { useMemberScope } from './useDataLayer.js';

/** Counts the changes that exist only on this phone: waiting writes, and rejected ones that hold typed text. */
export function usePendingWriteCount() {
    return useStore(useMemberScope().queueStore, (queue) => queue.writes.length + queue.rejectedWrites.length);
}

/** Returns the waiting `writes` in order, and the `rejectedWrites` whose typed text can still be recovered. */
export function usePendingWrites() {
    const { queueStore, replayer, discardQueuedWrite, editAgain } = useMemberScope();
    const { writes, rejectedWrites, lastFailure } = useStore(queueStore);
    return { writes, rejectedWrites, lastFailure, retryNow: replayer.retryNow, discardQueuedWrite, editAgain };
}
