import { randomUUID } from 'node:crypto';
import { createDataLayer } from '@crewdue/app/src/stores/dataLayer.js';
import axios, { AxiosError } from 'axios';
import { createMemoryStorage } from './memoryStorage.js';
import { createScreenReads } from './screenReads.js';

export const CREDENTIALS_KEY = 'secureStorage';

/**
 * A phone that runs the app's real data layer. `entries` is its storage, and survives `restartApp`.
 * Tests can replace `beforeStorageOperation(methodName, key)` and `interceptRequest(config, sendRequest)`.
 */
export function createTestDevice({ adapter = 'http', ...httpConfig }) {
    let hasNetwork = true;
    let notifyNetworkChange = null;
    let killCurrentApp = null;

    const device = {
        entries: new Map(),
        editAgainRequests: [],
        dataLayer: null,
        beforeStorageOperation: () => {},
        interceptRequest: (config, sendRequest) => sendRequest(config),

        get session() {
            return device.dataLayer.sessionStore.getState();
        },
        get scope() {
            return device.session.memberScope;
        },
        get actions() {
            return device.scope.writeActions;
        },
        get queue() {
            return device.scope.queueStore.getState();
        },
        ...createScreenReads(() => device.scope),

        setNetwork(isOnline) {
            hasNetwork = isOnline;
            notifyNetworkChange(isOnline);
        },

        /** Connects, and resolves when the queue is empty or an attempt has failed. */
        async replayQueue() {
            device.setNetwork(true);
            await device.scope.replayer.startReplay();
            await device.scope.replayer.retryNow();
        },

        /** Ends the app as the system does: its storage and network calls have no effect from this moment. */
        killApp: () => killCurrentApp?.(),

        async restartApp() {
            await device.killApp();
            await launchApp();
        },
    };

    async function launchApp() {
        let isKilled = false;

        function assertRunning() {
            if (isKilled) {
                throw new AxiosError('The app process was killed');
            }
        }

        const storage = createMemoryStorage(device.entries, async (methodName, key) => {
            await device.beforeStorageOperation(methodName, key);
            assertRunning();
        });

        async function dispatchRequest(config) {
            assertRunning();
            try {
                return await device.interceptRequest(config, axios.getAdapter(adapter));
            } finally {
                assertRunning();
            }
        }

        function subscribeToNetwork(listener) {
            notifyNetworkChange = listener;
            listener(hasNetwork);
            return () => {};
        }

        const dataLayer = createDataLayer({
            httpConfig: { ...httpConfig, adapter: dispatchRequest, proxy: false },
            storage,
            tokenStorage: {
                readToken: () => storage.getItem(CREDENTIALS_KEY),
                writeToken: (text) => storage.setItem(CREDENTIALS_KEY, text),
                deleteToken: () => storage.removeItem(CREDENTIALS_KEY),
            },
            networkMonitor: { subscribe: subscribeToNetwork },
            generateUuid: randomUUID,
        });
        device.dataLayer = dataLayer;
        killCurrentApp = () => {
            isKilled = true;
            return dataLayer.stopDataLayer();
        };
        await dataLayer.startDataLayer({ onEditAgain: (request) => device.editAgainRequests.push(request) });
    }

    return device;
}
