import { compareStrings } from '../text.js';

export const MEETING_STATES = ['scheduled', 'held', 'postponed', 'cancelled'];
export const ATTENDEE_RESPONSES = ['pending', 'accepted', 'declined'];

export const MAX_MEETING_TITLE_LENGTH = 120;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_MEETING_NOTES_LENGTH = 2000;
export const MAX_ATTENDEE_COUNT = 500;

/** Elapsed time, so a clock change neither lengthens nor shortens the limit. */
export const MAX_MEETING_DURATION_MS = 24 * 60 * 60 * 1000;
export const MAX_CONFLICT_RANGE_MS = 2 * MAX_MEETING_DURATION_MS;

/** A final meeting takes no response, and no change except to its notes. */
export function isMeetingFinal(meeting) {
    return meeting.state === 'held' || meeting.state === 'cancelled';
}

export function computeDurationMs({ start_at: startAt, end_at: endAt }) {
    return Date.parse(endAt) - Date.parse(startAt);
}

export function listAttendeeIds(meeting) {
    return meeting.attendees.map((attendee) => attendee.member_id);
}

/**
 * Judges an attendee's response. The request's optional `start_at` is the start that the attendee saw.
 *
 * @returns {'allowed' | 'conflict' | 'invalid_transition'}
 */
export function classifyMeetingResponse(meeting, { start_at: startAt }) {
    if (isMeetingFinal(meeting)) {
        return 'invalid_transition';
    }
    return startAt == null || startAt === meeting.start_at ? 'allowed' : 'conflict';
}

/** Returns whether `meeting` overlaps the half-open range of a `GET /meetings` query. Either bound may be absent. */
export function matchesMeetingFilter(meeting, { overlap_from: overlapFrom, overlap_to: overlapTo }) {
    return (!overlapFrom || meeting.end_at > overlapFrom) && (!overlapTo || meeting.start_at < overlapTo);
}

/** The order of `GET /meetings`. */
export function compareMeetings(left, right) {
    const startDifferenceMs = Date.parse(left.start_at) - Date.parse(right.start_at);
    return startDifferenceMs || compareStrings(left.id, right.id);
}
