import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { buildDetailQuery, buildListQuery, normaliseFilter } from '../stores/cache/itemQueries.js';
import { overlayDetail, overlayList, selectCachedItems } from '../stores/writes/pendingOverlay.js';
import { useIsOnline } from './useConnection.js';
import { useMemberScope } from './useDataLayer.js';
import { usePagedServerQuery, useServerQuery } from './useServerQuery.js';

// The reads that tasks and meetings share. Screens use useTasks.js and useMeetings.js.

function selectWrites(queue) {
    return queue.writes;
}

/** `requestedFilter` is compared by value, so callers need not memoise it. */
export function useItemList(targetType, requestedFilter, options = {}) {
    const memberScope = useMemberScope();
    const writes = useStore(memberScope.queueStore, selectWrites);
    const isOnline = useIsOnline();
    const filterJson = hashKey(normaliseFilter(requestedFilter));
    const filter = useMemo(() => JSON.parse(filterJson), [filterJson]);
    const { data, ...result } = usePagedServerQuery(buildListQuery(memberScope.itemCache, targetType, filter, options));

    // Without its own data the list reads other queries, which an acknowledged write updates as it leaves `writes`.
    const loadedItems = useMemo(
        () => data && selectCachedItems(memberScope, targetType, filter, data),
        [memberScope, targetType, filter, data],
    );
    const items = useMemo(() => {
        const cachedItems = loadedItems ?? selectCachedItems(memberScope, targetType, filter);
        return overlayList(memberScope, targetType, filter, cachedItems, writes);
    }, [memberScope, targetType, filter, loadedItems, writes]);

    // Cached matches can stand in for a first page, but not for a list that must be complete.
    const status = items.length > 0 && !options.loadAll ? 'ready' : result.status;
    return { ...result, status, items, isFromCache: !isOnline || result.error !== null };
}

/** Without a `targetId` nothing is requested, and `item` is null. */
export function useItemDetail(targetType, targetId) {
    const memberScope = useMemberScope();
    const writes = useStore(memberScope.queueStore, selectWrites);
    const isCreatePending = writes.some((write) => write.targetId === targetId && write.action === 'create');
    const { data, ...result } = useServerQuery({
        ...buildDetailQuery(memberScope.itemCache, targetType, targetId),
        enabled: Boolean(targetId) && !isCreatePending,
    });
    const { isRemoved, ...detail } = useMemo(
        () => overlayDetail(memberScope, targetType, targetId, data, writes),
        [memberScope, targetType, targetId, data, writes],
    );
    const status = detail.item || !targetId ? 'ready' : result.status;
    return { ...result, ...detail, status: isRemoved ? 'removed' : status };
}
