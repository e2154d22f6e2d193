import { parseMeetingLocation } from '@crewdue/domain/locations/meetingLocation';
import { buildSuggestions } from '@crewdue/domain/locations/suggestions';
import { useMemo } from 'react';
import { listLocations } from '../api/locations.js';
import { usePendingWrites } from './usePendingWrites.js';
import { useServerQuery } from './useServerQuery.js';
import { useSession } from './useSession.js';

const LOCATIONS_QUERY = { queryKey: ['locations'], load: listLocations, refetchInterval: false };

export function usePhoneRegion() {
    return useSession().organisation.phone_region;
}

export function useMeetingLocation({ location, notes }) {
    const phoneRegion = usePhoneRegion();
    return useMemo(() => parseMeetingLocation({ location, notes }, phoneRegion), [location, notes, phoneRegion]);
}

/** Returns the server's `{ location, is_shared }` items, or undefined, and keeps them cached for offline use. */
export function useLocationList() {
    return useServerQuery(LOCATIONS_QUERY).data;
}

/** Returns the ranked suggestions. Locations in queued writes come first, since the server does not know them yet. */
export function useLocationSuggestions() {
    const items = useLocationList();
    const { writes } = usePendingWrites();
    const phoneRegion = usePhoneRegion();
    return useMemo(() => {
        const queuedItems = writes
            .filter((write) => write.body?.location)
            .map((write) => ({ location: write.body.location, is_shared: false }));
        return buildSuggestions([...queuedItems.reverse(), ...(items ?? [])], phoneRegion);
    }, [items, writes, phoneRegion]);
}
