import { DELIVERY_CHANNELS } from '@crewdue/domain/preferences/rules';
import { withTransaction } from '../database/transaction.js';
import { getConfiguredChannels } from '../integrations/senders.js';
import { buildNotificationInsert } from '../notifications/repository.js';
import { buildReminderNotification } from './messages.js';
import { claimDueReminders } from './repository.js';

/**
 * Stores the log rows, the in-app notification and the delivery jobs of each reminder that has come due, in one
 * transaction, and resolves to the number of reminders. `server` needs only `pool`, `clock` and the senders.
 */
export function enqueueDueReminders(server) {
    const now = server.clock.now();
    const channels = DELIVERY_CHANNELS.filter((channel) => getConfiguredChannels(server)[channel]);
    return withTransaction(server.pool, async (transaction) => {
        const reminders = await claimDueReminders(transaction, now, channels);
        transaction.enqueue(buildNotificationInsert(reminders.map(buildReminderNotification), now));
        return reminders.length;
    });
}
