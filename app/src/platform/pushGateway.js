import { ANDROID_CHANNEL_ID, PERMISSION_DENIED } from '@crewdue/domain/notifications/push';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const TOKEN_TIMEOUT_MS = 5000;

let hasRequestedPermission = false;

// Prompts once per launch: on Android the prompt itself causes a foreground event, which registers again.
function readPermission() {
    if (hasRequestedPermission) {
        return Notifications.getPermissionsAsync();
    }
    hasRequestedPermission = true;
    return Notifications.requestPermissionsAsync();
}

// iOS neither resolves nor rejects while APNs is unreachable, and a refresh of the app waits for the registration.
function requestToken() {
    let timeoutId;
    const timeout = new Promise((resolve, reject) => {
        timeoutId = setTimeout(
            () => reject(new Error(`No push token within ${TOKEN_TIMEOUT_MS} ms`)),
            TOKEN_TIMEOUT_MS,
        );
    });
    return Promise.race([Notifications.getDevicePushTokenAsync(), timeout]).finally(() => clearTimeout(timeoutId));
}

/**
 * Resolves to the APNs or FCM token, or to PERMISSION_DENIED. Rejects if this build cannot obtain a token, as in Expo
 * Go or without google-services.json. The token identifies the installation, so `memberId` does not affect it.
 */
async function registerDevice(memberId, platform) {
    if (platform === 'android') {
        // Android shows the permission prompt only after a channel exists.
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
            name: 'Tasks and meetings',
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
    const { status } = await readPermission();
    if (status !== 'granted') {
        return PERMISSION_DENIED;
    }
    const { data: token } = await requestToken();
    return token;
}

/**
 * Calls `handler({ title, body, target, wasTapped })` for each push that arrives in the foreground or is tapped,
 * including the tap that started the app. Returns the function that unsubscribes.
 */
function onReceive(handler) {
    function emitPush(notification, wasTapped) {
        const { title, body, data } = notification.request.content;
        handler({ title, body, target: data, wasTapped });
    }

    function handleResponse(response) {
        // Otherwise the next subscriber, after a new sign-in, would receive the same tap.
        Notifications.clearLastNotificationResponse();
        emitPush(response.notification, true);
    }

    const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) => emitPush(notification, false)),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
        handleResponse(launchResponse);
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Presents a local notification on this phone. Remote delivery to `token` is the server's job. */
async function send(token, title, body, target) {
    await Notifications.scheduleNotificationAsync({
        content: { title, body, data: target },
        trigger: { channelId: ANDROID_CHANNEL_ID },
    });
}

function openSystemSettings() {
    return Linking.openSettings();
}

export const pushGateway = { registerDevice, onReceive, send, openSystemSettings };
