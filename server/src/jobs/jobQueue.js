import PgBoss from 'pg-boss';
import { sql } from '../database/sql.js';
import { buildAdvisoryLock, withTransaction } from '../database/transaction.js';

export const NOTIFICATION_PUSH_QUEUE = 'notification-push';

/** Each channel has its own queue, so a gateway that does not respond delays no other channel. */
export const REMINDER_QUEUES_BY_CHANNEL = { push: 'reminder-push', email: 'reminder-email', sms: 'reminder-sms' };

export const DELIVERY_QUEUE_NAMES = [NOTIFICATION_PUSH_QUEUE, ...Object.values(REMINDER_QUEUES_BY_CHANNEL)];

const RETRY_DELAY_SECONDS = 300;

// pg-boss fails, and so retries, a job that has been active for longer: its server is assumed to have crashed.
const JOB_TIMEOUT_SECONDS = 60;

/** Returns a pg-boss instance that runs its statements on `pool`. */
export function createBoss(pool, options) {
    return new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) }, ...options });
}

/** Starts `boss` and creates `queues`. The lock serialises instances, which would deadlock in createQueue. */
export function startBoss(pool, boss, queues) {
    return withTransaction(pool, async (transaction) => {
        await transaction.query(buildAdvisoryLock('job-schema'));
        await boss.start();
        for (const { name, policy } of queues) {
            await boss.createQueue(name, { policy });
        }
    });
}

/** Installs or upgrades pg-boss's schema and the delivery queues, so that transactions can enqueue jobs. */
export async function installJobSchema(pool) {
    const boss = createBoss(pool, { schedule: false, supervise: false });
    const queues = DELIVERY_QUEUE_NAMES.map((name) => ({ name }));
    await startBoss(pool, boss, queues);
    await boss.stop({ graceful: false });
}

/**
 * Returns a statement that enqueues one delivery job for each `(queue_name, data, priority)` row of `jobRows`.
 * It uses pg-boss's direct table access, so the jobs share a statement with the rows that they deliver.
 */
export function buildJobInsert(jobRows, { retryLimit }) {
    return sql`
        INSERT INTO pgboss.job (name, data, priority, retry_limit, retry_delay, expire_in)
        SELECT job.*, ${retryLimit}, ${RETRY_DELAY_SECONDS}, make_interval(secs => ${JOB_TIMEOUT_SECONDS})
        FROM (${jobRows}) AS job (queue_name, data, priority)`;
}
