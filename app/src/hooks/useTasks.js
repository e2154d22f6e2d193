import { useItemDetail, useItemList } from './useItems.js';

/**
 * Returns `{ status, items, hasMore, loadMore, isFromCache, fetchedAt, refresh }` for the `GET /tasks` parameters in
 * `filter`. `options` is `{ pageSize, loadAll }`. `isFromCache` means that the server could not be asked.
 */
export function useTaskList(filter, options) {
    return useItemList('task', filter, options);
}

/** Returns `{ status, task, events, isHistoryLoaded, fetchedAt, refresh }`. A task in any cached list is ready at once. */
export function useTask(taskId) {
    const { item, ...result } = useItemDetail('task', taskId);
    return { ...result, task: item };
}
