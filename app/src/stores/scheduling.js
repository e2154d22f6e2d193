const INITIAL_BACKOFF_MS = 1000;

/** Returns 1 s, 2 s, 4 s and so on, up to `maxDelayMs`, for a `failureCount` of 0, 1, 2. */
export function computeBackoffMs(failureCount, maxDelayMs) {
    return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, maxDelayMs);
}

/** Returns a function that runs the async operations given to it one at a time, in the order of the calls. */
export function createSerialExecutor() {
    let lastOperation = Promise.resolve();
    return function runSerially(operation) {
        lastOperation = lastOperation.catch(ignoreError).then(() => operation());
        return lastOperation;
    };
}

export function ignoreError() {}
