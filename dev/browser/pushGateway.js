import { PERMISSION_DENIED } from '@crewdue/domain/notifications/push';

const PERMISSION_STORAGE_KEY = 'crewduePushPermission';
const TOKEN_STORAGE_KEY = 'crewduePushToken';
const PUSH_EVENT_TYPE = 'crewdue:push';
const POLLING_INTERVAL_MS = 1000;

/** Each tab is one device. */
function getPushToken() {
    if (!sessionStorage.getItem(TOKEN_STORAGE_KEY)) {
        sessionStorage.setItem(TOKEN_STORAGE_KEY, `browser-${crypto.randomUUID()}`);
    }
    return sessionStorage.getItem(TOKEN_STORAGE_KEY);
}

async function registerDevice() {
    const permission = localStorage.getItem(PERMISSION_STORAGE_KEY);
    if (permission === 'unavailable') {
        throw new Error('This build cannot obtain a push token');
    }
    return permission === PERMISSION_DENIED ? PERMISSION_DENIED : getPushToken();
}

async function send(token, title, body, target) {
    console.info(`Push to ${token}:`, title, body);
    window.dispatchEvent(new CustomEvent(PUSH_EVENT_TYPE, { detail: { title, body, target, wasTapped: false } }));
}

async function openSystemSettings() {
    const isGranted = window.confirm('Allow Crewdue to send notifications?');
    localStorage.setItem(PERMISSION_STORAGE_KEY, isGranted ? 'granted' : PERMISSION_DENIED);
    // On a phone, returning from the system settings is a foreground event.
    document.dispatchEvent(new Event('visibilitychange'));
}

/**
 * The browser's PushGateway. It polls the development API for the fake PushSender's messages to this tab. To simulate:
 * - denied permission, set `localStorage.crewduePushPermission` to "denied";
 * - a build without push credentials, set it to "unavailable";
 * - a push or a tap, dispatch a "crewdue:push" event on window with `detail: { title, body, target, wasTapped }`;
 * - the tap that started the app, set `window.crewdueLaunchPush` to such a detail before the app loads.
 */
export function createBrowserPushGateway({ apiBaseUrl }) {
    async function pollInbox() {
        // As on a phone, pushes stay queued while the server is unreachable.
        const response = await fetch(`${apiBaseUrl}/dev/pushes/${getPushToken()}`).catch(() => null);
        const messages = response?.ok ? await response.json().catch(() => []) : [];
        messages.forEach(({ token, title, body, target }) => send(token, title, body, target));
    }

    function onReceive(handler) {
        const handlePushEvent = (event) => handler(event.detail);
        window.addEventListener(PUSH_EVENT_TYPE, handlePushEvent);
        const intervalId = setInterval(pollInbox, POLLING_INTERVAL_MS);
        if (window.crewdueLaunchPush) {
            handler(window.crewdueLaunchPush);
            delete window.crewdueLaunchPush;
        }
        return () => {
            window.removeEventListener(PUSH_EVENT_TYPE, handlePushEvent);
            clearInterval(intervalId);
        };
    }

    return { registerDevice, onReceive, send, openSystemSettings };
}
