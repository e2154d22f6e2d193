import { ITEM_COMPARATORS } from '../cache/itemCache.js';
import { insertSorted, listPagedItems, memoiseByIdentity } from '../cache/pagedData.js';
import { predictItem, predictTaskEvent } from './writeEffects.js';

// What a screen shows: the cached server data with the queued writes applied. The cache itself never holds them.

const getResultCache = memoiseByIdentity(() => new WeakMap());

/** Returns the server's `updated_at` that an edit of the displayed `item` is based on; null for a pending create. */
export function getBaseVersion(item) {
    return item.is_pending ? item.base_updated_at : item.updated_at;
}

function buildPendingItem(item, write, memberId) {
    const predictedItem = predictItem(item, write, memberId);
    // A pending edit can hide a colleague's newer values, so the next edit must not claim to have seen them.
    const baseVersion = write.action === 'edit' ? write.body.updated_at : item && getBaseVersion(item);
    return predictedItem && { ...predictedItem, is_pending: true, base_updated_at: baseVersion };
}

/** Memoised, so that a pending item keeps its identity while other items change. */
function applyPendingWrite(item, write, memberId) {
    const resultsByItem = getResultCache(write);
    const cacheKey = item ?? write;
    if (!resultsByItem.has(cacheKey)) {
        resultsByItem.set(cacheKey, buildPendingItem(item, write, memberId));
    }
    return resultsByItem.get(cacheKey);
}

/** Returns a Map from the id of each item with pending writes to the item as displayed, or to null. */
export function computePendingItems({ itemCache, memberId }, targetType, writes) {
    const targetWrites = writes.filter((write) => write.targetType === targetType);
    const itemsById = itemCache.findItems(targetType, new Set(targetWrites.map((write) => write.targetId)));
    for (const write of targetWrites) {
        itemsById.set(write.targetId, applyPendingWrite(itemsById.get(write.targetId) ?? null, write, memberId));
    }
    return itemsById;
}

/** Returns the sorted items of a list's `pagedData` or, while it has none, the matches among all cached items. */
export function selectCachedItems({ itemCache }, targetType, filter, pagedData) {
    const compareItems = ITEM_COMPARATORS[targetType];
    const items = pagedData
        ? listPagedItems(pagedData)
        : [...itemCache.findItems(targetType).values()].filter(itemCache.buildFilterPredicate(targetType, filter));
    const isSorted = items.every((item, index) => index === 0 || compareItems(items[index - 1], item) < 0);
    return isSorted ? items : [...items].sort(compareItems);
}

/** Returns `cachedItems` with the pending `writes` applied: an item can change, move, enter the list or leave it. */
export function overlayList(memberScope, targetType, filter, cachedItems, writes) {
    const pendingItemsById = computePendingItems(memberScope, targetType, writes);
    const isListed = memberScope.itemCache.buildFilterPredicate(targetType, filter);
    const listedPendingItems = [...pendingItemsById.values()].filter(isListed);
    const items = cachedItems.filter(({ id }) => !pendingItemsById.has(id));
    if (listedPendingItems.length === 0 && items.length === cachedItems.length) {
        return cachedItems;
    }
    listedPendingItems.forEach((item) => insertSorted(items, item, ITEM_COMPARATORS[targetType]));
    return items;
}

/** Only the first write of the queue can have been committed without its response arriving. */
function isCommittedComment(write, writes, serverEvents, memberId) {
    const isSameComment = (event) =>
        event.actor_id === memberId && event.text === write.body.text && event.at >= write.createdAt;
    return write.action === 'comment' && write === writes[0] && serverEvents.some(isSameComment);
}

/** `detail` is the data of the detail query. Without it, `events` holds only the pending ones, or is null. */
export function overlayDetail({ itemCache, memberId }, targetType, targetId, detail, writes) {
    const targetWrites = writes.filter((write) => write.targetId === targetId);
    const hasPendingAction = (action) => targetWrites.some((write) => write.action === action);
    const serverEvents = detail?.events ?? (hasPendingAction('create') ? [] : null);
    const pendingEvents = [];
    let item = itemCache.findItem(targetType, targetId);
    for (const write of targetWrites) {
        const event = predictTaskEvent(item, write, memberId);
        if (event && !isCommittedComment(write, writes, serverEvents ?? [], memberId)) {
            pendingEvents.push({ ...event, is_pending: true });
        }
        item = applyPendingWrite(item, write, memberId);
    }
    return {
        item,
        events: pendingEvents.length > 0 ? [...(serverEvents ?? []), ...pendingEvents] : serverEvents,
        isHistoryLoaded: serverEvents !== null,
        isRemoved: item === null && (detail?.item === null || hasPendingAction('delete')),
    };
}
