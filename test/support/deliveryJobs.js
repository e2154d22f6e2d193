import { runDeliveryWorkers } from '@crewdue/server/jobs/deliveryWorkers';
import { createBoss, DELIVERY_QUEUE_NAMES } from '@crewdue/server/jobs/jobQueue';
import { waitUntil } from './waitUntil.js';

/** Runs the real delivery workers of `testServer` until no delivery is running or ready to run. */
export async function drainDeliveryQueues({ server, pool }, waitOptions) {
    const abortController = new AbortController();
    const workersStopped = runDeliveryWorkers(server, createBoss(pool), abortController.signal);
    try {
        await waitUntil(async () => {
            const { rowCount } = await pool.query(
                `SELECT FROM pgboss.job
                WHERE name = ANY($1) AND state IN ('created', 'retry', 'active') AND start_after <= now() LIMIT 1`,
                [DELIVERY_QUEUE_NAMES],
            );
            return rowCount === 0;
        }, waitOptions);
    } finally {
        abortController.abort();
        await workersStopped;
    }
}

/** Advances the injected clock and, since pg-boss reads the database's clock, the start time of each waiting job. */
export async function advanceTime({ clock, pool }, durationMs) {
    clock.advanceTime(durationMs);
    await pool.query(`UPDATE pgboss.job SET start_after = start_after - $1 * interval '1 ms'`, [durationMs]);
}
