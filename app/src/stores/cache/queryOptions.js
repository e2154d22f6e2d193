const REFRESH_INTERVAL_MS = 30_000;
const UNPERSISTED_GC_TIME_MS = 60_000;

/** The connection module decides when to retry, and the cache persister when to evict. */
export const DEFAULT_QUERY_OPTIONS = {
    networkMode: 'always',
    retry: false,
    gcTime: Infinity,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: false,
};

/** Converts `{ load(apiClient, signal, cursor), isPersisted, ...options }` to TanStack Query's options. */
export function buildQueryOptions(apiClient, { load, isPersisted = true, ...options }) {
    return {
        queryFn: ({ signal, pageParam }) => load(apiClient, signal, pageParam),
        ...(isPersisted ? {} : { meta: { isPersisted }, gcTime: UNPERSISTED_GC_TIME_MS }),
        ...options,
    };
}
