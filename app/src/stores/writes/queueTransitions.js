import { listTypedTexts } from './drafts.js';

// Pure functions from a queue, as queueFormat.js describes it, to the next queue.

export const MAX_QUEUE_LENGTH = 100;
const MAX_REJECTED_WRITE_COUNT = 100;
const MAX_VERSION_LINK_COUNT = 2 * MAX_QUEUE_LENGTH;
const TARGET_NOT_CREATED_ERROR = { code: 'target_not_created' };

/** Moves an edit past the member's own writes. It stops at a colleague's write, which has no link, and so conflicts. */
function rebaseWrite(write, versionLinks) {
    if (write.action !== 'edit') {
        return write;
    }
    const updatedAt = versionLinks.reduce(
        (version, link) => (link.targetId === write.targetId && link.from === version ? link.to : version),
        write.body.updated_at,
    );
    return updatedAt === write.body.updated_at ? write : { ...write, body: { ...write.body, updated_at: updatedAt } };
}

/** Returns the later `writes` that cannot succeed without `write`. */
export function listDependentWrites(writes, write) {
    return write.action === 'create'
        ? writes.filter(({ id, targetId }) => targetId === write.targetId && id !== write.id)
        : [];
}

export function appendWrite(queue, write) {
    return { ...queue, writes: [...queue.writes, rebaseWrite(write, queue.versionLinks)] };
}

export function acknowledgeWrite(queue, write, { item, previousUpdatedAt }) {
    const hasNewVersion = item !== null && item.updated_at !== previousUpdatedAt;
    const newLinks = hasNewVersion ? [{ targetId: write.targetId, from: previousUpdatedAt, to: item.updated_at }] : [];
    return {
        ...queue,
        writes: queue.writes.filter(({ id }) => id !== write.id).map((laterWrite) => rebaseWrite(laterWrite, newLinks)),
        versionLinks: [...queue.versionLinks, ...newLinks].slice(-MAX_VERSION_LINK_COUNT),
    };
}

/** Removes a waiting or rejected write, with the writes that depend on it. */
export function discardWrite(queue, write) {
    const discardedIds = new Set([write, ...listDependentWrites(queue.writes, write)].map(({ id }) => id));
    return {
        ...queue,
        writes: queue.writes.filter(({ id }) => !discardedIds.has(id)),
        rejectedWrites: queue.rejectedWrites.filter(({ id }) => !discardedIds.has(id)),
    };
}

/** Returns `write` with its `error`. A create takes in the queued edits of its item, which are dropped with it. */
export function buildRejectedWrite(queue, write, { code, fieldErrors }) {
    const dependentEdits = listDependentWrites(queue.writes, write).filter(({ action }) => action === 'edit');
    const body = dependentEdits.reduce(mergeEdit, write.body);
    // An edit is sent without a version only if its item's create was dropped while the editor was open.
    const error = write.body?.updated_at === null ? TARGET_NOT_CREATED_ERROR : { code, fieldErrors };
    return { ...write, title: body?.title ?? write.title, body, error };
}

/** A task names its project by id or by name, never both, so an edit of either field replaces both. */
function mergeEdit(body, edit) {
    const { project_id: _projectId, project_name: _projectName, ...otherFields } = body;
    return { ...('project_id' in edit.body || 'project_name' in edit.body ? otherFields : body), ...edit.body };
}

/** Drops `rejectedWrite` and its dependants from the waiting writes, and keeps the text that was typed into them. */
export function rejectWrite(queue, rejectedWrite) {
    const dependentComments = listDependentWrites(queue.writes, rejectedWrite)
        .filter(({ action }) => action === 'comment')
        .map((comment) => ({ ...comment, error: TARGET_NOT_CREATED_ERROR }));
    const keptWrites = [rejectedWrite, ...dependentComments].filter((write) => listTypedTexts(write).length > 0);
    const rejectedWrites = [...queue.rejectedWrites, ...keptWrites].slice(-MAX_REJECTED_WRITE_COUNT);
    return { ...discardWrite(queue, rejectedWrite), rejectedWrites };
}
