import { buildPage, decodeCursor } from '@crewdue/server/paging/keyset';
import { z } from 'zod';

/** Returns one page of `sortedItems`. Unlike the real server's, this cursor is an offset. */
export function slicePage(sortedItems, { limit, cursor }) {
    const offset = decodeCursor(cursor, z.int()) ?? 0;
    return buildPage(sortedItems.slice(offset), limit, () => offset + limit);
}
