import { createStore } from 'zustand';
import { computeBackoffMs, ignoreError } from './scheduling.js';

const MAX_PROBE_DELAY_MS = 10_000;
const BACKOFF_RESET_AFTER_MS = 60_000;

export function selectIsOnline({ hasNetwork, isServerReachable }) {
    return hasNetwork && isServerReachable;
}

/**
 * Tracks the device's network and whether the API answers. After an unanswered request it calls `probeServer` with
 * backoff until the API answers, and then `onReconnect`. Other successful requests do not call `onReconnect`: with one
 * route that always fails, that would refresh in a tight loop.
 */
export function createConnection({ networkMonitor, probeServer, onReconnect }) {
    const store = createStore(() => ({ hasNetwork: true, isServerReachable: true }));
    let isStopped = true;
    let unsubscribe = null;
    let probeTimer = null;
    let probeCount = 0;
    let lastProbeAtMs = 0;

    async function runProbe() {
        await probeServer().catch(ignoreError);
        probeTimer = null;
        if (!selectIsOnline(store.getState())) {
            scheduleProbe();
        } else if (!isStopped) {
            onReconnect();
        }
    }

    function scheduleProbe() {
        if (probeTimer !== null || isStopped || !store.getState().hasNetwork) {
            return;
        }
        probeCount = Date.now() - lastProbeAtMs > BACKOFF_RESET_AFTER_MS ? 0 : probeCount + 1;
        lastProbeAtMs = Date.now();
        probeTimer = setTimeout(runProbe, computeBackoffMs(probeCount, MAX_PROBE_DELAY_MS));
    }

    function reportReachability(isServerReachable) {
        store.setState({ isServerReachable });
        if (!isServerReachable) {
            scheduleProbe();
        }
    }

    function handleNetworkChange(hasNetwork) {
        if (hasNetwork !== store.getState().hasNetwork) {
            store.setState({ hasNetwork, isServerReachable: hasNetwork });
            if (hasNetwork) {
                onReconnect();
            }
        }
    }

    function startMonitoring() {
        isStopped = false;
        unsubscribe = networkMonitor.subscribe(handleNetworkChange);
    }

    function stopMonitoring() {
        isStopped = true;
        clearTimeout(probeTimer);
        probeTimer = null;
        unsubscribe();
    }

    return { store, reportReachability, startMonitoring, stopMonitoring };
}
