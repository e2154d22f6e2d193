import { setTimeout as delay } from 'node:timers/promises';

const MAX_CONCURRENT_JOBS = 20;
const POLLING_INTERVAL_MS = 500;

/**
 * Runs `handleJob(data)` for the jobs of `queueName` concurrently, and completes or fails each on its own. (pg-boss's
 * `work` waits for a whole batch, and retries all of it when one job throws.) Resolves once `signal` is aborted and
 * the running jobs have ended.
 */
export async function runQueueWorker({ boss, queueName, handleJob, log, signal }) {
    const runningJobs = new Set();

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
        const runningJob = runJob(job)
            .catch((error) => log.error({ err: error, queueName, jobId: job.id }, 'Job result was not stored'))
            .finally(() => runningJobs.delete(runningJob));
        runningJobs.add(runningJob);
    }

    while (!signal.aborted) {
        const batchSize = MAX_CONCURRENT_JOBS - runningJobs.size;
        if (batchSize === 0) {
            await Promise.race(runningJobs);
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
