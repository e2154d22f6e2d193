import { useMemberScope } from './useDataLayer.js';

/** Returns the stable functions of stores/writes/writeActions.js. */
export function useWriteActions() {
    return useMemberScope().writeActions;
}
