import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ignoreError } from '../stores/scheduling.js';
import { useMemberScope } from './useDataLayer.js';

/** Like useState, but remembered for the member across restarts. `setValue` takes a JSON value, not a function. */
export function useStoredSetting(key, defaultValue) {
    const { settingsStore } = useMemberScope();
    const storedValue = useStore(settingsStore, (settings) => settings[key]);
    const setValue = useCallback(
        (value) => {
            settingsStore.setState({ [key]: value }).catch(ignoreError);
        },
        [settingsStore, key],
    );
    return [storedValue === undefined ? defaultValue : storedValue, setValue];
}
