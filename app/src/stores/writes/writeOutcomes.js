import { describeRejectedWrite } from '../../utils/writeDescriptions.js';
import { computeStaleTimeMs } from '../cache/queryOptions.js';
import { MEMBERS_QUERY } from '../cache/referenceQueries.js';
import { enqueueToast } from '../toastStore.js';
import { listTypedTexts } from './drafts.js';
import { acknowledgeWrite, buildRejectedWrite, listDependentWrites, rejectWrite } from './queueTransitions.js';
import { predictTaskEvent } from './writeEffects.js';

/** No write changes the members, and a long list that is still fresh already holds the results. */
function needsReloadAfterWrites(query) {
    const staleTimeMs = computeStaleTimeMs(query);
    return query.queryKey[0] !== MEMBERS_QUERY.queryKey[0] && (staleTimeMs === 0 || query.isStaleByTime(staleTimeMs));
}

/** Returns the replayer's handlers, which move a write's result from the queue into the cache in one step. */
export function createOutcomeHandlers({ memberId, queryClient, itemCache, writeQueue, flushCache, editAgain }) {
    function settleWrite(applyOutcome) {
        // The cache is persisted first, so that a restart finds the change in the cache or in the queue.
        return writeQueue.settleWrite(applyOutcome, flushCache);
    }

    function handleSuccess(write, result) {
        const { targetType, targetId, body } = write;
        return settleWrite((queue) => {
            const cachedItem = itemCache.findItem(targetType, targetId);
            const event = result.event === undefined ? predictTaskEvent(cachedItem, write, memberId) : result.event;
            itemCache.storeItem(targetType, targetId, result.item, event);
            if (body?.project_name) {
                itemCache.storeProject(result.item.project_id, body.project_name);
            }
            return acknowledgeWrite(queue, write, result);
        });
    }

    function reportRejection(rejectedWrite, dependentCount) {
        const message = describeRejectedWrite(rejectedWrite, dependentCount);
        const action = { isPersistent: true, actionLabel: 'Edit again', onAction: () => editAgain(rejectedWrite) };
        enqueueToast(
            listTypedTexts(rejectedWrite).length > 0 ? { id: rejectedWrite.id, message, ...action } : { message },
        );
    }

    function handleRejection(write, error) {
        return settleWrite((queue) => {
            if (error.currentItem || (error.code === 'not_found' && write.action !== 'create')) {
                itemCache.storeItem(write.targetType, write.targetId, error.currentItem ?? null);
            }
            const wasDiscardedInFlight = !queue.writes.some(({ id }) => id === write.id);
            if (wasDiscardedInFlight) {
                return queue;
            }
            const rejectedWrite = buildRejectedWrite(queue, write, error);
            reportRejection(rejectedWrite, listDependentWrites(queue.writes, write).length);
            return rejectWrite(queue, rejectedWrite);
        });
    }

    function handleReplayEnd() {
        // Invalidation alone would let a first load continue, and its response may predate the writes.
        queryClient.cancelQueries({ predicate: needsReloadAfterWrites });
        queryClient.invalidateQueries({ predicate: needsReloadAfterWrites });
    }

    return { handleSuccess, handleRejection, handleReplayEnd };
}
