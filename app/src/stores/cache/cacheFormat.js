import { countBytes } from '../memberStorage.js';

/** Raise this when a query's key or data changes shape: entries of another version are discarded. */
const FORMAT_VERSION = 1;
const MAX_PAGED_LIST_BYTES = 250_000;

/** Returns the first page and as many more as fit, so that the cost does not grow with the pages in memory. */
function trimPages({ pages, pageParams }) {
    let byteCount = 0;
    const overflowIndex = pages.findIndex((page) => {
        byteCount += countBytes(JSON.stringify(page));
        return byteCount > MAX_PAGED_LIST_BYTES;
    });
    const pageCount = overflowIndex === -1 ? pages.length : Math.max(overflowIndex, 1);
    return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

export function serialiseCacheEntry({ queryKey, updatedAt, data }) {
    const storedData = data?.pageParams ? trimPages(data) : data;
    return JSON.stringify({ version: FORMAT_VERSION, queryKey, updatedAt, data: storedData });
}

/** Returns `{ queryKey, updatedAt, data }`, or null if `text` is unreadable or of another format version. */
export function parseCacheEntry(text) {
    try {
        const entry = JSON.parse(text);
        return entry.version === FORMAT_VERSION ? entry : null;
    } catch {
        return null;
    }
}
