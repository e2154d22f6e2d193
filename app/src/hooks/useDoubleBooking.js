import {
    findNextFreeRange,
    getBookingQueryRange,
    listAlternativeLocations,
    listConflicts,
} from '@crewdue/domain/locations/conflicts';
import { locationConflictQuerySchema } from '@crewdue/domain/meetings/schemas';
import { listFreeLocations, listLocationBookings } from '../api/locations.js';
import { useIsOnline } from './useConnection.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useLocationSuggestions, useMeetingLocation } from './useLocations.js';
import { useServerQuery } from './useServerQuery.js';

const TYPING_DEBOUNCE_MS = 250;

/**
 * Checks the location of a saved or edited meeting for other meetings at its time. The result's `status` is 'skipped'
 * (no physical location, or invalid times), 'checking', 'free', 'offline', 'error' or 'conflict'. The last comes with
 * `doubleBooking`, which DoubleBookingNotice renders.
 */
export function useDoubleBooking({ id: meetingId, location, start_at: startAt, end_at: endAt }) {
    const { physicalText, conflictKey } = useMeetingLocation({ location });
    const range = { start_at: startAt, end_at: endAt };
    const isOnline = useIsOnline();
    const isSettled = useDebouncedValue(conflictKey, TYPING_DEBOUNCE_MS) === conflictKey;
    const isCheckable = locationConflictQuerySchema.safeParse({ location: physicalText, ...range }).success;
    const params = { ...getBookingQueryRange(range), exclude_meeting_id: meetingId };
    const { data: bookings, error } = useServerQuery({
        queryKey: ['locationBookings', conflictKey, params],
        load: (apiClient, signal) => listLocationBookings(apiClient, { ...params, location: physicalText }, signal),
        enabled: isCheckable && isSettled,
        isPersisted: false,
    });

    if (!isCheckable) {
        return { status: 'skipped' };
    }
    const conflicts = listConflicts(bookings ?? [], range);
    if (conflicts.length > 0) {
        const nextFreeRange = findNextFreeRange(bookings, range);
        const doubleBooking = { meetingId, location, physicalText, conflictKey, range, conflicts, nextFreeRange };
        return { status: 'conflict', doubleBooking };
    }
    // Bookings from before a failure can show a conflict, but cannot show that the location is still free.
    if (!isOnline || error) {
        return { status: isOnline ? 'error' : 'offline' };
    }
    return { status: bookings ? 'free' : 'checking' };
}

/** Returns up to three other shared locations that are free in `range`; none unless `conflictKey` is shared too. */
export function useFreeLocations(conflictKey, range, meetingId) {
    const locations = listAlternativeLocations(useLocationSuggestions(), conflictKey).map(({ location }) => location);
    const params = { ...range, exclude_meeting_id: meetingId };
    const { data: freeLocations = [] } = useServerQuery({
        queryKey: ['freeLocations', locations, params],
        load: (apiClient, signal) => listFreeLocations(apiClient, locations, params, signal),
        isPersisted: false,
    });
    return freeLocations;
}
