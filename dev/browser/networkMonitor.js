/** Follows events only: navigator.onLine is false on a host with no interface but loopback, where the API works. */
export const networkMonitor = {
    subscribe(listener) {
        const subscription = new AbortController();
        window.addEventListener('online', () => listener(true), { signal: subscription.signal });
        window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
        return () => subscription.abort();
    },
};
