import { createStore } from 'zustand';
import { RequestError } from '../../api/RequestError.js';
import { countBytes } from '../memberStorage.js';
import { createSerialExecutor, ignoreError } from '../scheduling.js';
import { enqueueToast } from '../toastStore.js';
import { EMPTY_QUEUE, parseQueue, serialiseQueue } from './queueFormat.js';
import { MAX_QUEUE_LENGTH, appendWrite } from './queueTransitions.js';

const QUEUE_KEY = 'queue';
const UNREADABLE_QUEUE_KEY_PREFIX = 'unreadableQueue/';

// Android writes a larger AsyncStorage entry than the 2 MB that it can read back.
const MAX_QUEUE_BYTES = 1_500_000;

function reportUnreadableQueue() {
    enqueueToast({ message: 'Changes that were waiting on this phone could not be read' });
}

/**
 * Opens the member's persisted write queue. Its `store` holds the queue's fields, `isLoaded`, which is false until
 * storage could be read, and `lastFailure`, which is `{ writeId, code }` for the latest attempt that will be retried.
 */
export async function openWriteQueue(memberStorage, generateUuid) {
    const store = createStore(() => ({ ...EMPTY_QUEUE, isLoaded: false, lastFailure: null }));
    const runSerially = createSerialExecutor();
    let storedText = null;
    let hasPersistFailed = false;
    let isClosed = false;

    /** Runs before every change, so that stored writes that `store` lacks are never overwritten. */
    async function loadQueue() {
        // After a failed setItem the entry is out of date or, on iOS, reads back as the value that was refused.
        const text = hasPersistFailed ? null : await memberStorage.getItem(QUEUE_KEY);
        const queue = text === null || text === storedText ? {} : parseQueue(text);
        if (!queue) {
            await memberStorage.setItem(`${UNREADABLE_QUEUE_KEY_PREFIX}${generateUuid()}`, text);
            await memberStorage.removeItem(QUEUE_KEY);
            reportUnreadableQueue();
        }
        storedText = text;
        store.setState({ ...queue, isLoaded: true });
    }

    async function tryLoadQueue() {
        if (!isClosed) {
            await loadQueue().catch(ignoreError);
        }
    }

    async function persistQueue(queue) {
        storedText = serialiseQueue(queue);
        hasPersistFailed = true;
        await memberStorage.setItem(QUEUE_KEY, storedText);
        hasPersistFailed = false;
    }

    function publishQueue({ writes, rejectedWrites, versionLinks }) {
        store.setState({ writes, rejectedWrites, versionLinks });
    }

    function throwStorageError(cause) {
        throw new RequestError('storage_failed', `The write queue could not be stored: ${cause.message}`, { cause });
    }

    /** Persists `computeNextQueue(queue)` and only then publishes it. Rejects with `storage_failed`. */
    function commitChange(computeNextQueue) {
        return runSerially(async () => {
            if (isClosed) {
                throw new RequestError('unauthenticated', 'The write queue is closed');
            }
            await loadQueue().catch(throwStorageError);
            const queue = computeNextQueue(store.getState());
            await persistQueue(queue).catch(throwStorageError);
            publishQueue(queue);
        });
    }

    function appendWithinLimits(queue, write) {
        const nextQueue = appendWrite(queue, write);
        const byteCount = countBytes(serialiseQueue(nextQueue));
        if (queue.writes.length >= MAX_QUEUE_LENGTH || byteCount > MAX_QUEUE_BYTES) {
            const size = `${nextQueue.writes.length} writes of ${byteCount} bytes`;
            throw new RequestError('queue_full', `The write queue cannot hold ${size}`);
        }
        return nextQueue;
    }

    /**
     * Publishes the outcome of a sent write, awaits `beforePersist`, then persists. A storage failure is harmless
     * here: after a restart the write is sent again, and its idempotency key gives the same outcome.
     */
    function settleWrite(computeNextQueue, beforePersist) {
        return runSerially(async () => {
            await tryLoadQueue();
            if (!isClosed) {
                publishQueue(computeNextQueue(store.getState()));
                await beforePersist();
                await persistQueue(store.getState()).catch(ignoreError);
            }
        });
    }

    /** Refuses further changes, and resolves when none is in progress. */
    function closeQueue() {
        isClosed = true;
        return runSerially(ignoreError);
    }

    await loadQueue().catch(reportUnreadableQueue);

    return {
        store,
        enqueueWrite: (write) => commitChange((queue) => appendWithinLimits(queue, write)),
        reloadQueue: () => runSerially(tryLoadQueue),
        commitChange,
        settleWrite,
        closeQueue,
    };
}
