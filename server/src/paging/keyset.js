import { ValidationError } from '../errors.js';

function encodeCursor(sortKey) {
    return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key that `cursor` holds, as parsed by `sortKeySchema`, or null when there is no cursor. */
export function decodeCursor(cursor, sortKeySchema) {
    if (cursor === undefined) {
        return null;
    }
    try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
        throw new ValidationError('cursor must be a next_cursor of this list', { cursor: 'invalid_cursor' });
    }
}

/** Builds a page from `rows` that were fetched with a limit of `limit + 1`: the extra row proves a next page. */
export function buildPage(rows, limit, getSortKey) {
    const items = rows.slice(0, limit);
    return { items, next_cursor: rows.length > limit ? encodeCursor(getSortKey(items.at(-1))) : null };
}
