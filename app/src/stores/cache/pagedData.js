import { replaceEqualDeep } from '@tanstack/react-query';

// Paged data is TanStack Query's `{ pages, pageParams }`, where a page is the API's `{ items, next_cursor }`.

export const PAGED_QUERY_OPTIONS = {
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    structuralSharing: shareUnchangedItems,
};

/** Returns `compute` with its result cached for each object that it is called with. */
export function memoiseByIdentity(compute) {
    const resultsByInput = new WeakMap();
    return function readResult(input) {
        if (!resultsByInput.has(input)) {
            resultsByInput.set(input, compute(input));
        }
        return resultsByInput.get(input);
    };
}

export function indexById(entities) {
    return new Map(entities.map((entity) => [entity.id, entity]));
}

/** Returns a Map of the items of all pages by id. An item that moved between two page requests is in it once. */
export const indexPagedItems = memoiseByIdentity(({ pages }) => indexById(pages.flatMap((page) => page.items)));

export const listPagedItems = memoiseByIdentity((pagedData) => [...indexPagedItems(pagedData).values()]);

function hasSameElements(left, right) {
    return left.length === right.length && left.every((element, index) => element === right[index]);
}

function isSamePage({ items: leftItems, ...leftFields }, { items: rightItems, ...rightFields }) {
    return hasSameElements(leftItems, rightItems) && replaceEqualDeep(leftFields, rightFields) === leftFields;
}

/** The default structural sharing compares by index, so one inserted item would give every later one a new identity. */
function shareUnchangedItems(oldData, newData) {
    if (!oldData) {
        return newData;
    }
    const oldItemsById = indexPagedItems(oldData);
    const pages = newData.pages.map((newPage, pageIndex) => {
        const oldPage = oldData.pages[pageIndex];
        const page = {
            ...newPage,
            items: newPage.items.map((item) => replaceEqualDeep(oldItemsById.get(item.id), item)),
        };
        return oldPage && isSamePage(oldPage, page) ? oldPage : page;
    });
    return hasSameElements(pages, oldData.pages) ? oldData : { ...newData, pages };
}

/** Inserts `item` into `sortedItems` in place, by binary search. */
export function insertSorted(sortedItems, item, compareItems) {
    let lowIndex = 0;
    let highIndex = sortedItems.length;
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex) >> 1;
        if (compareItems(sortedItems[middleIndex], item) < 0) {
            lowIndex = middleIndex + 1;
        } else {
            highIndex = middleIndex;
        }
    }
    sortedItems.splice(lowIndex, 0, item);
}

/** Returns `pagedData` without the item `itemId`, and with `newItem`, unless it is null, at its sorted position. */
export function replacePagedItem(pagedData, itemId, newItem, compareItems) {
    const pages = pagedData.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== itemId) }));
    if (newItem) {
        const page = pages.find(({ items }) => items.length > 0 && compareItems(newItem, items.at(-1)) < 0);
        insertSorted((page ?? pages.at(-1)).items, newItem, compareItems);
    }
    return { ...pagedData, pages };
}
