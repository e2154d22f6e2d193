import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createDataLayer } from './dataLayer.js';
import { DataLayerContext } from './DataLayerContext.js';

const SESSION_REFRESH_INTERVAL_MS = 60_000;

/** Refreshes while the app is in the foreground, and persists the cache when it leaves. Returns the clean-up. */
function observeAppState(dataLayer) {
    const subscription = AppState.addEventListener('change', (appState) => {
        focusManager.setFocused(appState === 'active');
        if (appState === 'active') {
            dataLayer.refreshAll();
        } else {
            dataLayer.sessionStore.getState().memberScope?.flushCache();
        }
    });
    const timer = setInterval(
        () => focusManager.isFocused() && dataLayer.refreshSession(),
        SESSION_REFRESH_INTERVAL_MS,
    );
    return () => {
        subscription.remove();
        clearInterval(timer);
    };
}

/** Provides the data layer. Its `children` remount at each sign-in and sign-out, so no state outlives a session. */
export function DataProvider({ platformModules, onEditAgain, children }) {
    const { apiBaseUrl, tokenStorage, networkMonitor } = platformModules;
    const [dataLayer] = useState(() =>
        createDataLayer({
            httpConfig: { baseURL: apiBaseUrl },
            tokenStorage,
            networkMonitor,
            storage: AsyncStorage,
            generateUuid: randomUUID,
        }),
    );
    const handleEditAgain = useEffectEvent(onEditAgain);

    useEffect(() => {
        dataLayer.startDataLayer({ onEditAgain: (request) => handleEditAgain(request) });
        return () => {
            dataLayer.stopDataLayer();
        };
    }, [dataLayer]);
    useEffect(() => observeAppState(dataLayer), [dataLayer]);

    const session = useStore(dataLayer.sessionStore);
    const contextValue = useMemo(() => ({ dataLayer, session }), [dataLayer, session]);
    const { memberScope } = session;

    return (
        <DataLayerContext value={contextValue}>
            {memberScope ? (
                <QueryClientProvider key={memberScope.scopeId} client={memberScope.queryClient}>
                    {children}
                </QueryClientProvider>
            ) : (
                children
            )}
        </DataLayerContext>
    );
}
