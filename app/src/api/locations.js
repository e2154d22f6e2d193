const MAX_FREE_LOCATION_COUNT = 3;
const BATCH_SIZE = 4;
// Bounds the requests of one search, well below the server's default rate limit.
const MAX_CANDIDATE_COUNT = 24;

export async function listLocations(apiClient, signal) {
    return (await apiClient.get('/meeting-locations', { signal })).data.items;
}

/** `params` is `{ location, start_at, end_at, exclude_meeting_id? }`. */
export async function listLocationBookings(apiClient, params, signal) {
    return (await apiClient.get('/meeting-locations/conflicts', { params, signal })).data.items;
}

/** Returns the first three of `locations` that have no booking in `{ start_at, end_at, exclude_meeting_id? }`. */
export async function listFreeLocations(apiClient, locations, params, signal) {
    const candidates = locations.slice(0, MAX_CANDIDATE_COUNT);
    const freeLocations = [];
    while (candidates.length > 0 && freeLocations.length < MAX_FREE_LOCATION_COUNT) {
        const batch = candidates.splice(0, BATCH_SIZE);
        const bookingLists = await Promise.all(
            batch.map((location) => listLocationBookings(apiClient, { ...params, location }, signal)),
        );
        freeLocations.push(...batch.filter((_, index) => bookingLists[index].length === 0));
    }
    return freeLocations.slice(0, MAX_FREE_LOCATION_COUNT);
}
