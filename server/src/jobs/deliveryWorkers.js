import { deliverNotificationPush } from '../notifications/pushDelivery.js';
import { deliverReminder } from '../reminders/delivery.js';
import { NOTIFICATION_PUSH_QUEUE, REMINDER_QUEUES_BY_CHANNEL } from './jobQueue.js';
import { runQueueWorker } from './queueWorker.js';

// pg-boss retries a job whose handler throws.
const DELIVERY_QUEUES = [
    { queueName: NOTIFICATION_PUSH_QUEUE, deliverMessage: deliverNotificationPush },
    ...Object.values(REMINDER_QUEUES_BY_CHANNEL).map((queueName) => ({ queueName, deliverMessage: deliverReminder })),
];

/** Runs one worker for each delivery queue. Resolves once `signal` is aborted and the running jobs have ended. */
export function runDeliveryWorkers(server, boss, signal) {
    return Promise.all(
        DELIVERY_QUEUES.map(({ queueName, deliverMessage }) =>
            runQueueWorker({
                boss,
                queueName,
                handleJob: (data) => deliverMessage(server, data),
                log: server.log,
                signal,
            }),
        ),
    );
}
