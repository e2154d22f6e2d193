import { QueryClient } from '@tanstack/react-query';
import { CACHE_KEY_PREFIX, startCachePersister } from './cache/cachePersister.js';
import { createItemCache } from './cache/itemCache.js';
import { DEFAULT_QUERY_OPTIONS } from './cache/queryOptions.js';
import { createMemberStorage } from './memberStorage.js';
import { ignoreError } from './scheduling.js';
import { restoreSettingsStore } from './storedSettings.js';
import { dismissToast } from './toastStore.js';
import { buildEditAgainRequest } from './writes/drafts.js';
import { discardWrite } from './writes/queueTransitions.js';
import { createReplayer } from './writes/replayer.js';
import { createWriteActions } from './writes/writeActions.js';
import { createOutcomeHandlers } from './writes/writeOutcomes.js';
import { openWriteQueue } from './writes/writeQueue.js';

/** Restores everything that belongs to one signed-in member. Nothing in it is shared with the next sign-in. */
export async function openMemberScope({ memberId, getMember, apiClient, storage, generateUuid, onEditAgain }) {
    const memberStorage = createMemberStorage(storage, memberId);
    const queryClient = new QueryClient({ defaultOptions: { queries: DEFAULT_QUERY_OPTIONS } });
    const [cachePersister, writeQueue, settingsStore] = await Promise.all([
        startCachePersister(queryClient, memberStorage),
        openWriteQueue(memberStorage, generateUuid),
        restoreSettingsStore(memberStorage),
    ]);
    const { flushCache } = cachePersister;
    const itemCache = createItemCache({ queryClient, getMember });
    const outcomeHandlers = createOutcomeHandlers({
        memberId,
        queryClient,
        itemCache,
        writeQueue,
        flushCache,
        editAgain,
    });
    const replayer = createReplayer({ apiClient, writeQueue, outcomeHandlers });

    async function discardQueuedWrite(write) {
        await writeQueue.commitChange((queue) => discardWrite(queue, write));
        dismissToast(write.id);
        replayer.resumeReplay();
    }

    async function editAgain(rejectedWrite) {
        onEditAgain(buildEditAgainRequest(rejectedWrite));
        await discardQueuedWrite(rejectedWrite).catch(ignoreError);
    }

    /** Stops all activity at once, and resolves when storage is no longer written to. */
    async function closeScope() {
        replayer.stopReplay();
        queryClient.cancelQueries();
        await writeQueue.closeQueue();
        await cachePersister.stopPersister();
        queryClient.clear();
    }

    return {
        scopeId: generateUuid(),
        memberId,
        apiClient,
        queryClient,
        itemCache,
        settingsStore,
        queueStore: writeQueue.store,
        replayer,
        writeActions: createWriteActions({ writeQueue, replayer, generateUuid }),
        discardQueuedWrite,
        editAgain,
        flushCache,
        closeScope,
        removeCache: () => memberStorage.removeEntries(CACHE_KEY_PREFIX),
        removeAllData: () => memberStorage.removeEntries(''),
    };
}
