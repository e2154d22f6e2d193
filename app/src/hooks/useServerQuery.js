import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { PAGED_QUERY_OPTIONS, listPagedItems } from '../stores/cache/pagedData.js';
import { buildQueryOptions } from '../stores/cache/queryOptions.js';
import { useIsOnline } from './useConnection.js';
import { useDataLayer, useMemberScope } from './useDataLayer.js';

const NO_ITEMS = [];

export function useApiClient() {
    return useMemberScope().apiClient;
}

/** Returns an async function that sends what is queued and reloads what is on screen. It never rejects. */
export function useRefreshAll() {
    return useDataLayer().refreshAll;
}

/** A screen that is not focused neither refreshes nor re-renders, and refreshes when it is focused again. */
function useQueryOptions(query) {
    return { subscribed: useIsFocused(), ...buildQueryOptions(useApiClient(), query) };
}

function deriveStatus({ data, error }, isOnline) {
    if (error?.code === 'not_found') {
        return 'removed';
    }
    if (data !== undefined) {
        return 'ready';
    }
    if (!isOnline || error?.code === 'unreachable') {
        return 'offline';
    }
    return error ? 'error' : 'loading';
}

function useReadResult(queryResult) {
    const { data, dataUpdatedAt, error, isPlaceholderData, refetch } = queryResult;
    return {
        status: deriveStatus(queryResult, useIsOnline()),
        data,
        error,
        isPlaceholderData,
        fetchedAt: dataUpdatedAt ? new Date(dataUpdatedAt).toISOString() : null,
        refresh: useCallback(() => refetch(), [refetch]),
    };
}

/**
 * Reads `{ queryKey, load(apiClient, signal), isPersisted?, ...TanStack Query options }` through the cache.
 * `status` is 'loading', 'ready', 'offline' (never loaded, and needs a connection), 'error' or 'removed'.
 */
export function useServerQuery(query) {
    return useReadResult(useQuery(useQueryOptions(query)));
}

/** Like useServerQuery, for a `load(apiClient, signal, cursor)` that returns `{ items, next_cursor }`. */
export function usePagedServerQuery(query) {
    const queryResult = useInfiniteQuery(useQueryOptions({ ...PAGED_QUERY_OPTIONS, ...query }));
    const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = queryResult;
    const isOnline = useIsOnline();
    const loadMore = useCallback(() => {
        if (hasNextPage && !isFetchingNextPage && isOnline) {
            fetchNextPage();
        }
    }, [hasNextPage, isFetchingNextPage, isOnline, fetchNextPage]);
    const items = data ? listPagedItems(data) : NO_ITEMS;
    return { ...useReadResult(queryResult), items, hasMore: hasNextPage, loadMore };
}
