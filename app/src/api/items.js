import { MAX_PAGE_SIZE } from '@crewdue/domain/validation/fields';

// Tasks and meetings, together "items", have routes of the same shape. `targetType` is 'task' or 'meeting'.

const COLLECTION_PATHS = { task: '/tasks', meeting: '/meetings' };

const ITEM_WRITE_ROUTES = {
    edit: { method: 'PATCH', suffix: '' },
    delete: { method: 'DELETE', suffix: '' },
    changeState: { method: 'POST', suffix: '/events' },
    comment: { method: 'POST', suffix: '/events' },
    respond: { method: 'POST', suffix: '/response' },
};

function buildItemPath(targetType, targetId) {
    return `${COLLECTION_PATHS[targetType]}/${encodeURIComponent(targetId)}`;
}

function buildWriteRoute({ targetType, targetId, action }) {
    if (action === 'create') {
        return { method: 'POST', url: COLLECTION_PATHS[targetType] };
    }
    const { method, suffix } = ITEM_WRITE_ROUTES[action];
    return { method, url: buildItemPath(targetType, targetId) + suffix };
}

export async function listItemPage(apiClient, targetType, params, signal) {
    return (await apiClient.get(COLLECTION_PATHS[targetType], { params, signal })).data;
}

/** Returns every item that matches `filter` as a single page. */
export async function listAllItems(apiClient, targetType, filter, signal) {
    const items = [];
    let cursor = null;
    do {
        const page = await listItemPage(apiClient, targetType, { ...filter, cursor, limit: MAX_PAGE_SIZE }, signal);
        items.push(...page.items);
        cursor = page.next_cursor;
    } while (cursor);
    return { items, next_cursor: null };
}

/** Returns `{ item, events }`. Only a task has events. */
export async function readItemDetail(apiClient, targetType, targetId, signal) {
    const { events = [], ...item } = (await apiClient.get(buildItemPath(targetType, targetId), { signal })).data;
    return { item, events };
}

/**
 * Sends a queued write, with its id as the idempotency key. Returns `{ item, event, previousUpdatedAt }`: `item` is
 * null after a delete, and `previousUpdatedAt` is the version that the write replaced, null for a create.
 */
export async function sendWrite(apiClient, write) {
    const { data } = await apiClient.request({
        ...buildWriteRoute(write),
        data: write.body,
        headers: { 'Idempotency-Key': write.id },
    });
    if (write.action === 'delete') {
        return { item: null };
    }
    const item = data.task ?? data;
    const replacedVersion = data.previous_updated_at ?? write.body.updated_at ?? item.updated_at;
    return { item, event: data.event, previousUpdatedAt: write.action === 'create' ? null : replacedVersion };
}
