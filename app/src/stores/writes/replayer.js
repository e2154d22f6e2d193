import { sendWrite } from '../../api/items.js';
import { isRejection } from '../../api/RequestError.js';
import { computeBackoffMs, createSerialExecutor } from '../scheduling.js';

const MAX_BACKOFF_MS = 30_000;
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000;

/** Sends the queued writes in order, one at a time. Any failure but a rejection is retried without limit. */
export function createReplayer({ apiClient, writeQueue, outcomeHandlers }) {
    const queueStore = writeQueue.store;
    const runSerially = createSerialExecutor();
    let isStopped = false;
    let failureCount = 0;
    let retryTimer = null;
    let isRateLimited = false;

    function cancelRetry() {
        clearTimeout(retryTimer);
        retryTimer = null;
        isRateLimited = false;
    }

    function scheduleRetry(write, { code, retryAfterMs = 0 }) {
        const backoffMs = computeBackoffMs(failureCount++, MAX_BACKOFF_MS);
        retryTimer = setTimeout(retryNow, Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS)));
        isRateLimited = retryAfterMs > 0;
        queueStore.setState({ lastFailure: { writeId: write.id, code } });
    }

    /** Returns whether the server accepted or rejected `write`. */
    async function attemptWrite(write) {
        const { result, error } = await sendWrite(apiClient, write).then(
            (value) => ({ result: value }),
            (reason) => ({ error: reason }),
        );
        if (isStopped) {
            return false;
        }
        if (error && !isRejection(error)) {
            scheduleRetry(write, error);
            return false;
        }
        failureCount = 0;
        if (queueStore.getState().lastFailure) {
            queueStore.setState({ lastFailure: null });
        }
        await (error ? outcomeHandlers.handleRejection(write, error) : outcomeHandlers.handleSuccess(write, result));
        return true;
    }

    function findSendableWrite() {
        return isStopped || retryTimer !== null ? undefined : queueStore.getState().writes[0];
    }

    async function sendQueuedWrites() {
        let hasSettledWrite = false;
        for (let write = findSendableWrite(); write; write = findSendableWrite()) {
            hasSettledWrite = (await attemptWrite(write)) || hasSettledWrite;
        }
        if (hasSettledWrite && !isStopped) {
            outcomeHandlers.handleReplayEnd();
        }
    }

    /** Sends the queued writes, unless a retry is scheduled. Resolves when none is left or one has failed. */
    function startReplay() {
        return runSerially(sendQueuedWrites);
    }

    /** Resolves to the queue's `lastFailure`, which is null once a write has been answered. */
    async function retryNow() {
        cancelRetry();
        await writeQueue.reloadQueue();
        await startReplay();
        return queueStore.getState().lastFailure;
    }

    /** Skips the rest of the backoff, but not of a delay that the server asked for with Retry-After. */
    function resumeReplay() {
        return isRateLimited ? startReplay() : retryNow();
    }

    function stopReplay() {
        isStopped = true;
        cancelRetry();
    }

    return { startReplay, resumeReplay, retryNow, stopReplay };
}
