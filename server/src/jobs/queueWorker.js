import { setTimeout as delay } from 'node:timers/promises';

const CONCURRENCY_LIMIT = 20;
const POLLING_INTERVAL_MS = 500;

// A job that has run for this long no longer counts towards CONCURRENCY_LIMIT, so stalled sends block no other job.
// The senders' timeouts bound the number of stalled jobs.
const STALL_THRESHOLD_MS = 2000;

/** Keeps `promise`, which must not reject, in the set `pendingPromises` until it resolves. */
function trackPromise(pendingPromises, promise) {
    pendingPromises.add(promise);
    promise.then(() => pendingPromises.delete(promise));
}

/**
 * Runs `handleJob(data)` for the jobs of `queueName` concurrently, and completes or fails each on its own. (pg-boss's
 * `work` waits for a whole batch, and retries all of it when one job throws.) Resolves once `signal` is aborted and
 * the running jobs have ended.
 */
export async function runQueueWorker({ boss, queueName, handleJob, log, signal }) {
    const runningJobs = new Set();
    const countedJobs = new Set();

    async function runJob(job) {
        try {
            await handleJob(job.data);
        } catch (error) {
            log.warn({ err: error, queueName, jobId: job.id }, 'Job failed');
            await boss.fail(queueName, job.id, { message: error.message });
            return;
        }
        await boss.complete(queueName, job.id);
    }

    function startJob(job) {
        const runningJob = runJob(job).catch((error) =>
            log.error({ err: error, queueName, jobId: job.id }, 'Job result was not stored'),
        );
        trackPromise(runningJobs, runningJob);
        trackPromise(countedJobs, Promise.race([runningJob, delay(STALL_THRESHOLD_MS, undefined, { ref: false })]));
    }

    while (!signal.aborted) {
        const batchSize = CONCURRENCY_LIMIT - countedJobs.size;
        if (batchSize === 0) {
            await Promise.race(countedJobs);
            continue;
        }
        // fetch resolves to no jobs while the database is unavailable.
        const jobs = await boss.fetch(queueName, { batchSize });
        jobs.forEach(startJob);
        if (jobs.length < batchSize) {
            // delay rejects only when signal is aborted, which ends the loop.
            await delay(POLLING_INTERVAL_MS, undefined, { signal }).catch(() => {});
        }
    }
    await Promise.all(runningJobs);
}
