import { countBytes } from '../memberStorage.js';
import { createSerialExecutor, ignoreError } from '../scheduling.js';
import { parseCacheEntry, serialiseCacheEntry } from './cacheFormat.js';

export const CACHE_KEY_PREFIX = 'cache/';

const MAX_CACHE_BYTES = 1_800_000;
const MAX_ENTRY_COUNT = 300;
const FLUSH_DELAY_MS = 200;

// Most refreshes return the same data, which is then rewritten only to keep its stored age roughly right.
const MAX_AGE_ERROR_MS = 120_000;

function buildEntry(key, text, { queryKey, updatedAt, data }) {
    return { key, text, queryKey, updatedAt, data, byteCount: countBytes(key) + countBytes(text) };
}

/** Orders the newest entry of each kind first, then the second newest, so that no kind of query evicts another. */
function sortByRetentionPriority(entries) {
    const countsByKind = new Map();
    return [...entries]
        .sort((left, right) => right.updatedAt - left.updatedAt)
        .map((entry) => {
            const [kind] = entry.queryKey;
            countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1);
            return { entry, rank: countsByKind.get(kind) };
        })
        .sort((left, right) => left.rank - right.rank || left.entry.byteCount - right.entry.byteCount)
        .map(({ entry }) => entry);
}

/** Returns a Map, by key, of the `entries` that fit the cache's limits. */
function selectRetainedEntries(entries) {
    const retainedEntries = new Map();
    let byteCount = 0;
    for (const entry of sortByRetentionPriority(entries)) {
        if (byteCount + entry.byteCount <= MAX_CACHE_BYTES && retainedEntries.size < MAX_ENTRY_COUNT) {
            byteCount += entry.byteCount;
            retainedEntries.set(entry.key, entry);
        }
    }
    return retainedEntries;
}

/**
 * Restores `queryClient` from `memberStorage` and mirrors it there, one storage entry per query, so that a change
 * costs only the queries that it touches. Storage failures are ignored: the cache can always be reloaded.
 */
export async function startCachePersister(queryClient, memberStorage) {
    const queryCache = queryClient.getQueryCache();
    const runSerially = createSerialExecutor();
    const storedEntries = new Map();
    let flushTimer = null;

    async function restoreEntries() {
        for (const [key, text] of await memberStorage.readEntries(CACHE_KEY_PREFIX)) {
            const fields = parseCacheEntry(text);
            if (fields) {
                queryClient.setQueryData(fields.queryKey, fields.data, { updatedAt: fields.updatedAt });
                storedEntries.set(key, buildEntry(key, text, fields));
            } else {
                await memberStorage.removeItem(key);
            }
        }
        await queryClient.invalidateQueries();
    }

    function convertQuery({ queryKey, queryHash, state: { data, dataUpdatedAt: updatedAt } }) {
        const key = CACHE_KEY_PREFIX + queryHash;
        const storedEntry = storedEntries.get(key);
        if (storedEntry?.data === data && updatedAt - storedEntry.updatedAt < MAX_AGE_ERROR_MS) {
            return { ...storedEntry, updatedAt };
        }
        const fields = { queryKey, updatedAt, data };
        return buildEntry(key, serialiseCacheEntry(fields), fields);
    }

    async function writeEntries() {
        const queries = queryCache
            .getAll()
            .filter((query) => query.state.data !== undefined && query.meta?.isPersisted !== false);
        const retainedEntries = selectRetainedEntries(queries.map(convertQuery));
        queries
            .filter((query) => !retainedEntries.has(CACHE_KEY_PREFIX + query.queryHash) && !query.getObserversCount())
            .forEach((query) => queryCache.remove(query));

        for (const key of [...storedEntries.keys()].filter((storedKey) => !retainedEntries.has(storedKey))) {
            await memberStorage.removeItem(key);
            storedEntries.delete(key);
        }
        for (const [key, entry] of retainedEntries) {
            if (storedEntries.get(key)?.text !== entry.text) {
                await memberStorage.setItem(key, entry.text);
                storedEntries.set(key, entry);
            }
        }
    }

    function flushCache() {
        clearTimeout(flushTimer);
        flushTimer = null;
        return runSerially(writeEntries).catch(ignoreError);
    }

    await restoreEntries().catch(() => memberStorage.removeEntries(CACHE_KEY_PREFIX).catch(ignoreError));

    const unsubscribe = queryCache.subscribe((event) => {
        if (event.action?.type === 'success') {
            flushTimer ??= setTimeout(flushCache, FLUSH_DELAY_MS);
        }
    });

    /** Resolves when no storage write is in progress. */
    function stopPersister() {
        unsubscribe();
        clearTimeout(flushTimer);
        return runSerially(ignoreError);
    }

    return { flushCache, stopPersister };
}
