import { deliverNotificationPush } from '../notifications/pushDelivery.js';
import { NOTIFICATION_PUSH_QUEUE } from './jobQueue.js';

/** The handler of each delivery queue: `{ name, run(server, data) }`. pg-boss retries a job whose handler throws. */
export const DELIVERY_JOBS = [{ name: NOTIFICATION_PUSH_QUEUE, run: deliverNotificationPush }];
