import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `predicate` until it returns a truthy value, and returns that value. */
export async function waitUntil(predicate, { timeoutMs = 20_000, description = predicate.toString() } = {}) {
    const deadline = performance.now() + timeoutMs;
    for (;;) {
        const value = await predicate();
        if (value) {
            return value;
        }
        if (performance.now() > deadline) {
            throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${description}`);
        }
        await sleep(20);
    }
}
