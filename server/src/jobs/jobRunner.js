import { isDatabaseUnavailable } from '../database/availability.js';
import { runDeliveryWorkers } from './deliveryWorkers.js';
import { createBoss, startBoss } from './jobQueue.js';
import { SCHEDULED_JOBS } from './scheduledJobs.js';

// Shorter than pg-boss's defaults: a scheduled job starts within seconds, and a crashed job is detected sooner.
const BOSS_OPTIONS = { cronMonitorIntervalSeconds: 5, cronWorkerIntervalSeconds: 2, maintenanceIntervalSeconds: 30 };

async function scheduleJob(server, boss, { name, cron, run }) {
    // A failed occurrence is not retried: the next occurrence repeats its work.
    await boss.schedule(name, cron, null, { retryLimit: 0 });
    await boss.work(name, async () => {
        try {
            await run(server);
        } catch (error) {
            server.log.error({ err: error, queueName: name }, 'Scheduled job failed');
            throw error;
        }
    });
}

/** Fastify plugin that runs deliveries and `scheduledJobs` from when the server is ready until it closes. */
export async function jobRunner(server, { scheduledJobs = SCHEDULED_JOBS }) {
    const isScheduling = scheduledJobs.length > 0;
    const boss = createBoss(server.pool, { ...BOSS_OPTIONS, schedule: isScheduling });
    boss.on('error', (error) => server.log.error({ err: error }, 'pg-boss operation failed'));
    const abortController = new AbortController();
    let workersStopped;

    // pg-boss 10 does not await the statement that completes or fails a job of `work`, which its cron also uses. A
    // database outage at that moment is an unhandled rejection, and would end the process.
    function handleUnhandledRejection(error) {
        if (!isDatabaseUnavailable(error)) {
            throw error;
        }
        server.log.error({ err: error }, 'Job result was not stored');
    }

    server.addHook('onReady', async () => {
        if (isScheduling) {
            process.on('unhandledRejection', handleUnhandledRejection);
        }
        // The "short" policy keeps at most one occurrence waiting.
        const queues = scheduledJobs.map(({ name }) => ({ name, policy: 'short' }));
        await startBoss(server.pool, boss, queues);
        for (const job of scheduledJobs) {
            await scheduleJob(server, boss, job);
        }
        workersStopped = runDeliveryWorkers(server, boss, abortController.signal);
    });

    server.addHook('onClose', async () => {
        abortController.abort();
        await workersStopped;
        await boss.stop().finally(() => process.off('unhandledRejection', handleUnhandledRejection));
    });
}
