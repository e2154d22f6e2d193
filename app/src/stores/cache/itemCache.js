import { compareMeetings, matchesMeetingFilter } from '@crewdue/domain/meetings/rules';
import { compareTasks, matchesTaskFilter } from '@crewdue/domain/tasks/filter';
import { replaceEqualDeep } from '@tanstack/react-query';
import { indexById, indexPagedItems, memoiseByIdentity, replacePagedItem } from './pagedData.js';
import { MEMBERS_QUERY, PROJECTS_QUERY, indexReferenceList } from './referenceQueries.js';

export const ITEM_COMPARATORS = { task: compareTasks, meeting: compareMeetings };
const FILTER_PREDICATES = { task: matchesTaskFilter, meeting: matchesMeetingFilter };

const indexDetail = memoiseByIdentity(({ item }) => indexById(item ? [item] : []));

export function buildDetailKey(targetType, targetId) {
    return ['itemDetail', targetType, targetId];
}

/** `pageSize` is null for a list that loads all of its pages at once. */
export function buildListKey(targetType, filter, pageSize) {
    return [pageSize === null ? 'completeItemList' : 'pagedItemList', targetType, filter, pageSize];
}

/** Reads and updates the server's tasks and meetings across all the list and detail queries that hold a copy. */
export function createItemCache({ queryClient, getMember }) {
    const writeResults = { task: [], meeting: [] };

    function findLoadedQueries(keyPrefix) {
        const queries = queryClient.getQueryCache().findAll({ queryKey: keyPrefix });
        return queries.filter((query) => query.state.data);
    }

    function findListQueries(targetType) {
        return ['pagedItemList', 'completeItemList'].flatMap((kind) => findLoadedQueries([kind, targetType]));
    }

    /** Returns a Map of items by id for each query, most recently fetched first. */
    function listItemIndexes(targetType) {
        return [...findListQueries(targetType), ...findLoadedQueries(['itemDetail', targetType])]
            .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
            .map(({ state: { data } }) => (data.pages ? indexPagedItems(data) : indexDetail(data)));
    }

    /** Returns a Map of the newest cached copy of each item in `itemIds`, or of every item. */
    function findItems(targetType, itemIds) {
        const newestItemsById = new Map();
        for (const itemsById of listItemIndexes(targetType)) {
            for (const itemId of itemIds ?? itemsById.keys()) {
                const item = itemsById.get(itemId);
                if (item && item.updated_at > (newestItemsById.get(itemId)?.updated_at ?? '')) {
                    newestItemsById.set(itemId, item);
                }
            }
        }
        return newestItemsById;
    }

    function findItem(targetType, itemId) {
        return findItems(targetType, [itemId]).get(itemId) ?? null;
    }

    function buildFilterPredicate(targetType, filter) {
        const membersById =
            filter.needs_reassignment && indexReferenceList(queryClient.getQueryData(MEMBERS_QUERY.queryKey) ?? []);
        const context = { member: getMember(), now: new Date(), membersById };
        return (item) => item !== null && FILTER_PREDICATES[targetType](item, filter, context);
    }

    /** Unlike a fetch, a local update leaves the data's age as it is. */
    function updateQueryData(queryKey, data) {
        const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt || undefined;
        queryClient.setQueryData(queryKey, data, { updatedAt });
    }

    /** Inserts `item` into those of `listQueries` that it matches and removes it from the others. Null matches none. */
    function updateLists(listQueries, itemId, item) {
        for (const { queryKey, state } of listQueries) {
            const [, targetType, filter] = queryKey;
            const oldItem = indexPagedItems(state.data).get(itemId) ?? null;
            const newItem = buildFilterPredicate(targetType, filter)(item) ? replaceEqualDeep(oldItem, item) : null;
            if (newItem !== oldItem) {
                updateQueryData(queryKey, replacePagedItem(state.data, itemId, newItem, ITEM_COMPARATORS[targetType]));
            }
        }
    }

    /** Updates or removes the copies of an item in the lists that already hold it. */
    function updateListedCopies(targetType, itemId, item) {
        const listQueries = findListQueries(targetType).filter(({ state }) => indexPagedItems(state.data).has(itemId));
        updateLists(listQueries, itemId, item);
    }

    /** Returns `items`, each replaced by its cached copy if that is newer: responses can arrive out of order. */
    function preferNewerCopies(targetType, items) {
        const cachedItemsById = findItems(
            targetType,
            items.map(({ id }) => id),
        );
        return items.map((item) =>
            cachedItemsById.get(item.id)?.updated_at > item.updated_at ? cachedItemsById.get(item.id) : item,
        );
    }

    /** Returns the page that `requestPage` resolves to, merged with the cache updates made while it was in flight. */
    async function loadCurrentPage(targetType, filter, requestPage) {
        const knownResultCount = writeResults[targetType].length;
        let pagedData = { pages: [await requestPage()] };
        const isListed = buildFilterPredicate(targetType, filter);
        for (const { itemId, item } of writeResults[targetType].slice(knownResultCount)) {
            pagedData = replacePagedItem(pagedData, itemId, isListed(item) ? item : null, ITEM_COMPARATORS[targetType]);
        }
        const [page] = pagedData.pages;
        return { ...page, items: preferNewerCopies(targetType, page.items) };
    }

    /** Stores the `item` and the `event` of a write's response. */
    function storeItem(targetType, itemId, item, event = null) {
        const newestItem = item && preferNewerCopies(targetType, [item])[0];
        const listQueries = findListQueries(targetType);
        const detailKey = buildDetailKey(targetType, itemId);
        // A refresh that is in flight may predate the write. A list's first load continues, and is patched instead.
        listQueries.forEach((query) => query.cancel({ revert: true }));
        queryClient.cancelQueries({ queryKey: detailKey });
        const previousItem = findItem(targetType, itemId);
        writeResults[targetType].push({ itemId, previousItem, item: newestItem, storedAt: new Date().toISOString() });
        updateLists(listQueries, itemId, newestItem);

        const hasNoEarlierEvents = item === null || event?.kind === 'created';
        const events = queryClient.getQueryData(detailKey)?.events ?? (hasNoEarlierEvents ? [] : null);
        if (events) {
            const isNewEvent = event && !events.some(({ id }) => id === event.id);
            updateQueryData(detailKey, { item: newestItem, events: isNewEvent ? [...events, event] : events });
        }
    }

    /** Returns `{ previousItem, item }` for each write response that was stored after the timestamp `since`. */
    function listWriteResults(targetType, since) {
        return writeResults[targetType].filter(({ storedAt }) => storedAt > since);
    }

    /** Adds the project that a task write created by name, so that the task shows it before the projects reload. */
    function storeProject(projectId, name) {
        const projects = queryClient.getQueryData(PROJECTS_QUERY.queryKey);
        if (projects && !projects.some(({ id }) => id === projectId)) {
            updateQueryData(PROJECTS_QUERY.queryKey, [...projects, { id: projectId, name, archived: false }]);
        }
    }

    return {
        findItem,
        findItems,
        buildFilterPredicate,
        updateListedCopies,
        preferNewerCopies,
        loadCurrentPage,
        storeItem,
        listWriteResults,
        storeProject,
    };
}
