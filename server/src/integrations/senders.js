import { createGorushSender } from './gorushSender.js';
import { createSmsGatewaySender } from './smsGatewaySender.js';
import { createSmtpSender } from './smtpSender.js';

/** Returns each channel's sender, or null if `config` leaves it off. `send` resolves once the message is accepted. */
export function createSenders(config) {
    return {
        pushSender: config.push && createGorushSender(config.push),
        emailSender: config.email && createSmtpSender(config.email),
        smsSender: config.sms && createSmsGatewaySender(config.sms),
    };
}

/** Returns `{ push, email, sms }`, each true if that channel has a sender. */
export function getConfiguredChannels({ pushSender, emailSender, smsSender }) {
    return { push: Boolean(pushSender), email: Boolean(emailSender), sms: Boolean(smsSender) };
}
