/**
 * The persisted queue is `{ version, writes, rejectedWrites, versionLinks }`.
 *
 * - A write is `{ id, targetType, targetId, action, title, body, createdAt }`. `id` is its idempotency key.
 * - A rejected write also has `error: { code, fieldErrors }`, and is kept for the text that the member typed.
 * - A version link `{ targetId, from, to }` records that the member's own write moved an item's `updated_at`.
 *
 * A queue holds the only copy of a member's changes: a new version needs a conversion from every earlier one.
 */
const FORMAT_VERSION = 1;

export const EMPTY_QUEUE = { writes: [], rejectedWrites: [], versionLinks: [] };

export function serialiseQueue({ writes, rejectedWrites, versionLinks }) {
    return JSON.stringify({ version: FORMAT_VERSION, writes, rejectedWrites, versionLinks });
}

/** Returns the queue in `text`, or null if `text` is unreadable or of an unknown version. */
export function parseQueue(text) {
    try {
        const { version, ...queue } = JSON.parse(text);
        const isComplete = Object.keys(EMPTY_QUEUE).every((field) => Array.isArray(queue[field]));
        return version === FORMAT_VERSION && isComplete ? queue : null;
    } catch {
        return null;
    }
}
