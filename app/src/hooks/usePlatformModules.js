import { createContext, use } from 'react';

export const PlatformModulesContext = createContext(null);

/** Returns the modules that the entry point passed to `App`. */
export function usePlatformModules() {
    return use(PlatformModulesContext);
}
