const REFRESH_INTERVAL_MS = 30_000;
const UNPERSISTED_GC_TIME_MS = 60_000;
const MAX_SHORT_LIST_PAGE_COUNT = 2;

/** A refresh costs a request per page, so reloading a long list at each focus or tap would exhaust the rate limit. */
export function computeStaleTimeMs(query) {
    return query.state.data?.pages?.length > MAX_SHORT_LIST_PAGE_COUNT ? REFRESH_INTERVAL_MS : 0;
}

/** The connection module decides when to retry, and the cache persister when to evict. */
export const DEFAULT_QUERY_OPTIONS = {
    networkMode: 'always',
    retry: false,
    gcTime: Infinity,
    staleTime: computeStaleTimeMs,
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
