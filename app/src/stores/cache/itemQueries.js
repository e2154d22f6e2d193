import { isFilterValueSet } from '@crewdue/domain/tasks/filter';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@crewdue/domain/validation/fields';
import { listAllItems, listItemPage, readItemDetail } from '../../api/items.js';
import { buildDetailKey, buildListKey } from './itemCache.js';

const REMOVED_DETAIL = { item: null, events: [] };

/** Drops the parameters that restrict nothing, so that equivalent filters share one cache entry. */
export function normaliseFilter(filter) {
    const entries = Object.entries({ ...filter, search: filter.search?.trim() });
    return Object.fromEntries(entries.filter(([, value]) => isFilterValueSet(value)));
}

/** `pageSize` is that of the first page. Later pages are as large as possible, since a refresh reloads each of them. */
export function buildListQuery(itemCache, targetType, filter, { pageSize = DEFAULT_PAGE_SIZE, loadAll = false }) {
    function loadPage(apiClient, signal, cursor) {
        const params = { ...filter, cursor, limit: cursor ? MAX_PAGE_SIZE : pageSize };
        const listItems = loadAll ? listAllItems : listItemPage;
        return itemCache.loadCurrentPage(targetType, filter, () => listItems(apiClient, targetType, params, signal));
    }

    return {
        queryKey: buildListKey(targetType, filter, loadAll ? null : pageSize),
        load: loadPage,
        isPersisted: filter.search === undefined,
    };
}

/** The query's data is `{ item, events }`, with a null `item` after a 404. A load also updates the cached lists. */
export function buildDetailQuery(itemCache, targetType, targetId) {
    async function loadDetail(apiClient, signal) {
        const { item, events } = await readItemDetail(apiClient, targetType, targetId, signal).catch((error) => {
            if (error.code !== 'not_found') {
                throw error;
            }
            return REMOVED_DETAIL;
        });
        const newestItem = item && itemCache.preferNewerCopies(targetType, [item])[0];
        if (!signal.aborted) {
            itemCache.updateListedCopies(targetType, targetId, newestItem);
        }
        return { item: newestItem, events };
    }

    return { queryKey: buildDetailKey(targetType, targetId), load: loadDetail };
}
