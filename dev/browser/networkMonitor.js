import { AIRPLANE_MODE_KEY } from './storageKeys.js';

/**
 * Starts online, unless the tab's AIRPLANE_MODE_KEY is "true", and then follows the browser's events. It ignores
 * navigator.onLine, which is false on a host with no interface but loopback, where the API is still reachable.
 */
export const networkMonitor = {
    subscribe(listener) {
        const subscription = new AbortController();
        window.addEventListener('online', () => listener(true), { signal: subscription.signal });
        window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
        listener(sessionStorage.getItem(AIRPLANE_MODE_KEY) !== 'true');
        return () => subscription.abort();
    },
};
