import { randomUUID } from 'node:crypto';
import { ANDROID_CHANNEL_ID } from '@crewdue/domain/notifications/push';
import { requestGateway } from './gatewayRequest.js';

const PLATFORM_CODES = { ios: 1, android: 2 };

// The reasons that APNs gives for a token that is no longer valid, and the messages that FCM gives.
const UNREGISTERED_ERROR_PATTERN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;

/** The push token is permanently invalid, usually because the app was uninstalled. */
export class UnregisteredDeviceError extends Error {}

/** Returns the fields that expo-notifications reads on `platform`. */
function buildPayload({ platform, title, body, target }, iosTopic) {
    if (platform === 'ios') {
        return { title, message: body, topic: iosTopic, sound: 'default', data: { body: target } };
    }
    return {
        // Android defers a data message of normal priority while the phone is idle.
        android: { priority: 'high' },
        data: { title, message: body, channelId: ANDROID_CHANNEL_ID, body: JSON.stringify(target) },
    };
}

/** PushSender: `send({ token, platform, title, body, target })` posts to the Gorush relay at `relayUrl`. */
export function createGorushSender({ relayUrl, iosTopic, timeoutMs }) {
    const pushUrl = `${relayUrl.replace(/\/+$/, '')}/api/push`;
    return {
        async send(message) {
            const notification = {
                notif_id: randomUUID(),
                platform: PLATFORM_CODES[message.platform],
                tokens: [message.token],
                ...buildPayload(message, iosTopic),
            };
            const response = await requestGateway('Push relay', pushUrl, {
                method: 'POST',
                headers: { 'content-type': 'application/json' },
                body: JSON.stringify({ notifications: [notification] }),
                timeoutMs,
            });
            // Gorush responds with 200 when it drops a push for a disabled platform, and when delivery fails.
            const { counts, logs } = await response.json();
            if (counts === 0) {
                throw new Error(`Push relay dropped the push: its ${message.platform}.enabled setting is false`);
            }
            const failure = logs?.find((log) => log.type === 'failed-push' && log.notif_id === notification.notif_id);
            if (failure) {
                const ErrorClass = UNREGISTERED_ERROR_PATTERN.test(failure.error) ? UnregisteredDeviceError : Error;
                throw new ErrorClass(`Push relay reported a failed delivery: ${failure.error}`);
            }
        },
    };
}
