import { useItemDetail, useItemList } from './useItems.js';

/** Returns `{ status, items, fetchedAt, refresh }` with every meeting in `{ overlap_from, overlap_to }`. */
export function useMeetingList(range) {
    return useItemList('meeting', range, { loadAll: true });
}

/** Returns `{ status, meeting, fetchedAt, refresh }`. A meeting in any cached list is ready at once. */
export function useMeeting(meetingId) {
    const { item, ...result } = useItemDetail('meeting', meetingId);
    return { ...result, meeting: item };
}
