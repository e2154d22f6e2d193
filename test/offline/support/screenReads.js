import { buildDetailQuery, buildListQuery } from '@crewdue/app/src/stores/cache/itemQueries.js';
import { PAGED_QUERY_OPTIONS } from '@crewdue/app/src/stores/cache/pagedData.js';
import { buildQueryOptions } from '@crewdue/app/src/stores/cache/queryOptions.js';
import { overlayDetail, overlayList, selectCachedItems } from '@crewdue/app/src/stores/writes/pendingOverlay.js';

/** Returns the read hooks' equivalents without React: `load*` asks the server, `read*` gives what a screen shows. */
export function createScreenReads(getScope) {
    const getWrites = () => getScope().queueStore.getState().writes;
    const getData = ({ queryKey }) => getScope().queryClient.getQueryData(queryKey);

    function loadQuery(query) {
        return getScope().queryClient.fetchQuery(buildQueryOptions(getScope().apiClient, query));
    }

    function loadList(targetType, filter = {}, { pageCount, ...listOptions } = {}) {
        const { queryClient, apiClient } = getScope();
        const query = {
            ...PAGED_QUERY_OPTIONS,
            ...buildListQuery(getScope().itemCache, targetType, filter, listOptions),
            pages: pageCount,
            staleTime: 0,
        };
        return queryClient.fetchInfiniteQuery(buildQueryOptions(apiClient, query));
    }

    function loadDetail(targetType, targetId) {
        return loadQuery(buildDetailQuery(getScope().itemCache, targetType, targetId));
    }

    function readList(targetType, filter = {}, listOptions = {}) {
        const pagedData = getData(buildListQuery(getScope().itemCache, targetType, filter, listOptions));
        const cachedItems = selectCachedItems(getScope(), targetType, filter, pagedData);
        return overlayList(getScope(), targetType, filter, cachedItems, getWrites());
    }

    function readDetail(targetType, targetId) {
        const detail = getData(buildDetailQuery(getScope().itemCache, targetType, targetId));
        return overlayDetail(getScope(), targetType, targetId, detail, getWrites());
    }

    return {
        loadQuery,
        loadList,
        loadDetail,
        readList,
        readDetail,
        readTask: (taskId) => readDetail('task', taskId).item,
    };
}
