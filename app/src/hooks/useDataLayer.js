import { use } from 'react';
import { DataLayerContext } from '../stores/DataLayerContext.js';

export function useDataLayer() {
    return use(DataLayerContext).dataLayer;
}

/** Returns the signed-in member's API client, cache and write queue. Screens use the hooks that are built on it. */
export function useMemberScope() {
    return use(DataLayerContext).session.memberScope;
}
