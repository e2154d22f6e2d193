import { useStore } from 'zustand';
import { selectIsOnline } from '../stores/connection.js';
import { useDataLayer } from './useDataLayer.js';

/** Returns whether the device has a network and the server answered the latest request. */
export function useIsOnline() {
    return useStore(useDataLayer().connectionStore, selectIsOnline);
}
