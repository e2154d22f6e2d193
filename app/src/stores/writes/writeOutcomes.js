import { describeRejectedWrite } from '../../utils/writeDescriptions.js';
import { enqueueToast } from '../toastStore.js';
import { listTypedTexts } from './drafts.js';
import { acknowledgeWrite, buildRejectedWrite, listDependentWrites, rejectWrite } from './queueTransitions.js';
import { predictTaskEvent } from './writeEffects.js';

// A longer list already holds the write's result, and reloading it after every tap would exhaust the rate limit.
const MAX_RELOADED_PAGE_COUNT = 2;

/** Returns the replayer's handlers, which move a write's result from the queue into the cache in one step. */
export function createOutcomeHandlers({ memberId, queryClient, itemCache, writeQueue, flushCache, editAgain }) {
    function settleWrite(applyOutcome) {
        // The cache is persisted first, so that a restart finds the change in the cache or in the queue.
        return writeQueue.settleWrite((queue) => {
            // A response that is still in flight may predate the write.
            queryClient.cancelQueries({ fetchStatus: 'fetching' });
            return applyOutcome(queue);
        }, flushCache);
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
        queryClient.invalidateQueries({
            predicate: (query) => (query.state.data?.pages?.length ?? 0) <= MAX_RELOADED_PAGE_COUNT,
        });
    }

    return { handleSuccess, handleRejection, handleReplayEnd };
}
