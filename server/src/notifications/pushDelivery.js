import { deleteDevice, listDevices } from '../devices/repository.js';
import { UnregisteredDeviceError } from '../integrations/gorushSender.js';
import { findPushableNotification } from './repository.js';

/** Resolves to whether the push was accepted: false for an unregistered device, which is deleted. */
async function pushToDevice({ pool, pushSender }, device, { title, body, target_type, target_id }) {
    const target = { target_type, target_id };
    try {
        await pushSender.send({ token: device.push_token, platform: device.platform, title, body, target });
        return true;
    } catch (error) {
        if (!(error instanceof UnregisteredDeviceError)) {
            throw error;
        }
        await deleteDevice(pool, device.id);
        return false;
    }
}

/**
 * Pushes `notification` to each device of its member, and resolves to whether any push was accepted. Rejects only if
 * a push failed and none was accepted, so a retry never repeats a push.
 */
export async function pushToMember(server, notification) {
    const devices = await listDevices(server.pool, notification.member_id);
    const results = await Promise.allSettled(devices.map((device) => pushToDevice(server, device, notification)));
    const isAccepted = results.some(({ value }) => value);
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure && !isAccepted) {
        throw failure.reason;
    }
    return isAccepted;
}

export async function deliverNotificationPush(server, { notification_id }) {
    const notification = await findPushableNotification(server.pool, notification_id);
    if (notification && server.pushSender) {
        await pushToMember(server, notification);
    }
}
