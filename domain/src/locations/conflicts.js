import { getDayRange } from '../calendar/days.js';
import { moveRangeStart } from '../calendar/meetingTimes.js';
import { MAX_CONFLICT_RANGE_MS, matchesMeetingFilter } from '../meetings/rules.js';
import { parseLocation } from './parse.js';
import { splitLocationSegments } from './segments.js';

/** Returns the bookings that overlap `range`. Ranges are half-open, so a back-to-back booking is no conflict. */
export function listConflicts(bookings, range) {
    const filter = { overlap_from: range.start_at, overlap_to: range.end_at };
    return bookings.filter((booking) => matchesMeetingFilter(booking, filter));
}

/** Returns the range whose bookings decide both the conflicts of `range` and its next free time: its local day. */
export function getBookingQueryRange(range) {
    const dayRange = getDayRange(range.start_at);
    const endMs = Math.max(Date.parse(dayRange.end_at), Date.parse(range.end_at));
    const startMs = Math.max(Date.parse(dayRange.start_at), endMs - MAX_CONFLICT_RANGE_MS);
    return { start_at: new Date(startMs).toISOString(), end_at: new Date(endMs).toISOString() };
}

/** Returns the first later range of the same length that is free and ends on the same local day, or null. */
export function findNextFreeRange(bookings, range) {
    const dayEndAt = getDayRange(range.start_at).end_at;
    const freeRange = bookings
        .map((booking) => booking.end_at)
        .filter((startAt) => startAt > range.start_at)
        .sort()
        .map((startAt) => moveRangeStart(range, startAt))
        .find((candidate) => candidate.end_at <= dayEndAt && listConflicts(bookings, candidate).length === 0);
    return freeRange ?? null;
}

/** Returns the shared suggestions that could replace the location with `conflictKey`; none unless that is shared too. */
export function listAlternativeLocations(suggestions, conflictKey) {
    const sharedSuggestions = suggestions.filter((suggestion) => suggestion.is_shared);
    const otherSuggestions = sharedSuggestions.filter((suggestion) => suggestion.conflictKey !== conflictKey);
    return otherSuggestions.length < sharedSuggestions.length ? otherSuggestions : [];
}

/** Replaces the room or address in `location` with `newPhysicalText`, and keeps its links, numbers and passcodes. */
export function replacePhysicalText(location, newPhysicalText, phoneRegion) {
    const { physicalText } = parseLocation(location, phoneRegion);
    const segments = splitLocationSegments(location, phoneRegion);
    const segment = segments.find(({ type, text }) => type === 'text' && text.includes(physicalText));
    if (!segment || (segment !== segments.at(-1) && segment.text.endsWith(physicalText))) {
        // The room's text is not contiguous, as in "Room 4 (Zoom), Building B", or a link follows it without a space.
        const accessTexts = segments.filter(({ type }) => type !== 'text').map(({ text }) => text);
        return [newPhysicalText, ...accessTexts].join(' / ');
    }
    segment.text = segment.text.replace(physicalText, () => newPhysicalText);
    return segments.map(({ text }) => text).join('');
}
