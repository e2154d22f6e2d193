import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { buildListQuery } from '../stores/cache/itemQueries.js';
import { PAGED_QUERY_OPTIONS } from '../stores/cache/pagedData.js';
import { buildQueryOptions } from '../stores/cache/queryOptions.js';
import { useIsOnline } from './useConnection.js';
import { useMemberScope } from './useDataLayer.js';

const STALE_TIME_MS = 15 * 60 * 1000;

/** Caches `useTaskList(filter, { loadAll: true })` for offline use, without polling it. `filter` must be memoised. */
export function useTaskListPrefetch(filter) {
    const { apiClient, queryClient, itemCache } = useMemberScope();
    const isOnline = useIsOnline();
    useFocusEffect(
        useCallback(() => {
            const query = { ...PAGED_QUERY_OPTIONS, ...buildListQuery(itemCache, 'task', filter, { loadAll: true }) };
            // Not the staleTime option, which every write overrides by invalidating the query.
            const ageMs = Date.now() - (queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0);
            if (isOnline && ageMs > STALE_TIME_MS) {
                queryClient.prefetchInfiniteQuery(buildQueryOptions(apiClient, query));
            }
        }, [apiClient, queryClient, itemCache, filter, isOnline]),
    );
}
