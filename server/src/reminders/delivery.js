import { getConfiguredChannels } from '../integrations/senders.js';
import { pushToMember } from '../notifications/pushDelivery.js';
import { buildReminderEmail, buildReminderNotification, buildReminderSms } from './messages.js';
import {
    findPendingReminderLog,
    findValidReminder,
    markReminderSent,
    markReminderSkipped,
    recordFailedAttempt,
} from './repository.js';

/** Resolves to whether the message was accepted: false if every device of the member was unregistered. */
async function sendReminder(server, channel, reminder) {
    if (channel === 'push') {
        return pushToMember(server, buildReminderNotification(reminder));
    }
    if (channel === 'email') {
        await server.emailSender.send(buildReminderEmail(reminder));
    } else {
        await server.smsSender.send(buildReminderSms(reminder));
    }
    return true;
}

/** Makes one attempt at a pending reminder log, after checking that it is still valid. Rejects to be retried. */
export async function deliverReminder(server, { reminder_log_id }) {
    const { pool, clock } = server;
    const log = await findPendingReminderLog(pool, reminder_log_id);
    if (!log) {
        return;
    }
    const reminder = await findValidReminder(pool, log, clock.now());
    const canSend = reminder && getConfiguredChannels(server)[log.channel];
    let isAccepted;
    try {
        isAccepted = canSend && (await sendReminder(server, log.channel, reminder));
    } catch (error) {
        if ((await recordFailedAttempt(pool, log.id)) === 'pending') {
            throw error;
        }
        server.log.warn({ err: error, reminderLogId: log.id, channel: log.channel }, 'Reminder failed permanently');
        return;
    }
    await (isAccepted ? markReminderSent(pool, log.id, clock.now()) : markReminderSkipped(pool, log.id));
}
