import { useStore } from 'zustand';
import { useMemberScope } from './useDataLayer.js';

/** Counts the waiting writes and the rejected ones that hold typed text. Returns null if storage could not be read. */
export function usePendingWriteCount() {
    return useStore(useMemberScope().queueStore, (queue) =>
        queue.isLoaded ? queue.writes.length + queue.rejectedWrites.length : null,
    );
}

/** Returns the waiting `writes` in order, and the `rejectedWrites` whose typed text can still be recovered. */
export function usePendingWrites() {
    const { queueStore, replayer, discardQueuedWrite, editAgain } = useMemberScope();
    const { writes, rejectedWrites, lastFailure } = useStore(queueStore);
    return { writes, rejectedWrites, lastFailure, retryNow: replayer.retryNow, discardQueuedWrite, editAgain };
}
