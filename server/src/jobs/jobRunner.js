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

/**
 * pg-boss 10 does not await the statement that stores the result of a job of `work`, which its cron also uses, so that
 * statement's failure is an unhandled rejection. Returns a database client whose errors, and no others, are logged in
 * that case instead of ending the process. The listener is permanent: such a statement can outlast `boss.stop`.
 */
function createSchedulerClient({ pool, log }) {
    const statementErrors = new WeakSet();
    process.on('unhandledRejection', (error) => {
        if (!statementErrors.has(error)) {
            throw error;
        }
        log.error({ err: error }, 'Job result was not stored');
    });
    return {
        query: (text, values) =>
            pool.query(text, values).catch((error) => {
                statementErrors.add(error);
                throw error;
            }),
    };
}

/** Fastify plugin that runs deliveries and `scheduledJobs` from when the server is ready until it closes. */
export async function registerJobRunner(server, { scheduledJobs = SCHEDULED_JOBS }) {
    const isScheduling = scheduledJobs.length > 0;
    const client = isScheduling ? createSchedulerClient(server) : server.pool;
    const boss = createBoss(client, { ...BOSS_OPTIONS, schedule: isScheduling });
    boss.on('error', (error) => server.log.error({ err: error }, 'pg-boss operation failed'));
    const abortController = new AbortController();
    let workersStopped;

    server.addHook('onReady', async () => {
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
        await boss.stop();
    });
}
