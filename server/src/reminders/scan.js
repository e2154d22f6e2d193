import { DELIVERY_CHANNELS } from '@crewdue/domain/preferences/rules';
import { withTransaction } from '../database/transaction.js';
import { getConfiguredChannels } from '../integrations/senders.js';
import { buildNotificationInsert } from '../notifications/repository.js';
import { buildReminderNotification } from './messages.js';
import { claimDueReminders } from './repository.js';

/** Stores the log rows, the in-app notifications and the delivery jobs of one batch together, and returns its size. */
function enqueueReminderBatch(pool, now, channels) {
    return withTransaction(pool, async (transaction) => {
        const reminders = await claimDueReminders(transaction, now, channels);
        transaction.enqueueStatement(buildNotificationInsert(reminders.map(buildReminderNotification), now));
        return reminders.length;
    });
}

/** Runs one scan, and resolves to the number of new reminders. `server` needs only `pool`, `clock` and the senders. */
export async function enqueueDueReminders(server) {
    const now = server.clock.now();
    const channels = DELIVERY_CHANNELS.filter((channel) => getConfiguredChannels(server)[channel]);
    let reminderCount = 0;
    let batchSize;
    do {
        batchSize = await enqueueReminderBatch(server.pool, now, channels);
        reminderCount += batchSize;
    } while (batchSize > 0);
    return reminderCount;
}
