import { hasLocationMoved } from '../locations/meetingLocation.js';
import { computeNextUpdatedAt } from '../updatedAt.js';
import { collectFieldErrors } from '../validation/fieldErrors.js';
import { isMeetingFinal, listAttendeeIds } from './rules.js';
import { meetingInvariantsSchema } from './schemas.js';

const EDITABLE_MEETING_FIELDS = ['title', 'start_at', 'end_at', 'location', 'notes', 'attendee_ids', 'state'];

/** A meeting's attendees are a set without its organiser, which the API always lists in ascending order. */
function normaliseAttendeeIds(attendeeIds, organiserId) {
    return (attendeeIds ?? []).filter((memberId) => memberId !== organiserId).sort();
}

function buildAttendees(attendeeIds, previousAttendees = []) {
    const responsesById = new Map(previousAttendees.map((attendee) => [attendee.member_id, attendee.response]));
    return attendeeIds.map((memberId) => ({ member_id: memberId, response: responsesById.get(memberId) ?? 'pending' }));
}

/** Returns the meeting that a create request makes. `fields` has an `id`. */
export function buildMeeting(fields, { organiserId, now }) {
    return {
        id: fields.id,
        organiser_id: organiserId,
        title: fields.title,
        start_at: fields.start_at,
        end_at: fields.end_at,
        location: fields.location ?? null,
        previous_location: null,
        notes: fields.notes ?? null,
        state: 'scheduled',
        previous_start_at: null,
        attendees: buildAttendees(normaliseAttendeeIds(fields.attendee_ids, organiserId)),
        updated_at: now.toISOString(),
    };
}

/** Returns `{ <field>: { from, to } }` for each of `EDITABLE_MEETING_FIELDS` that `patch` changes. */
export function computeMeetingChanges(meeting, patch) {
    const oldValues = { ...meeting, attendee_ids: listAttendeeIds(meeting) };
    const newValues = {
        ...patch,
        attendee_ids: normaliseAttendeeIds(patch.attendee_ids, meeting.organiser_id),
        // Postponing makes two transitions at once: scheduled -> postponed -> scheduled.
        state: patch.state === 'postponed' ? 'scheduled' : patch.state,
    };
    const changedFields = EDITABLE_MEETING_FIELDS.filter(
        (field) => patch[field] !== undefined && JSON.stringify(oldValues[field]) !== JSON.stringify(newValues[field]),
    );
    return Object.fromEntries(changedFields.map((field) => [field, { from: oldValues[field], to: newValues[field] }]));
}

/** Correcting the spelling of the new room or adding a link to it keeps the record of the move. */
function selectPreviousLocation(meeting, patch) {
    return hasLocationMoved(meeting.location, patch.location)
        ? meeting.location
        : (meeting.previous_location ?? meeting.location);
}

/** Returns the edited meeting, or `meeting` itself when `patch` changes nothing. */
export function applyMeetingPatch(meeting, patch, now) {
    const { attendee_ids: attendeeChange, ...changes } = computeMeetingChanges(meeting, patch);
    const entries = Object.entries(changes).map(([field, change]) => [field, change.to]);
    if (entries.length === 0 && !attendeeChange) {
        return meeting;
    }
    const attendeeIds = attendeeChange ? attendeeChange.to : listAttendeeIds(meeting);
    return {
        ...meeting,
        ...Object.fromEntries(entries),
        previous_location: changes.location ? selectPreviousLocation(meeting, patch) : meeting.previous_location,
        previous_start_at: changes.start_at ? meeting.start_at : meeting.previous_start_at,
        attendees: buildAttendees(attendeeIds, changes.start_at ? [] : meeting.attendees),
        updated_at: computeNextUpdatedAt(meeting.updated_at, now),
    };
}

/** Returns `{ field: code }` if a built or patched `meeting` has invalid times or too many attendees, or else null. */
export function findMeetingFieldErrors(meeting) {
    const result = meetingInvariantsSchema.safeParse({ ...meeting, attendee_ids: listAttendeeIds(meeting) });
    return result.success ? null : collectFieldErrors(result.error);
}

function findPostponementFieldErrors(meeting, patch) {
    const missingFields = [
        ...(patch.start_at === undefined || patch.start_at === meeting.start_at ? ['start_at'] : []),
        ...(patch.end_at === undefined ? ['end_at'] : []),
    ];
    if (patch.state !== 'postponed' || missingFields.length === 0) {
        return null;
    }
    return Object.fromEntries(missingFields.map((field) => [field, 'new_times_required']));
}

/**
 * Judges `patch` against the meeting's current state. The caller checks permission and `updated_at` first.
 *
 * @returns {null | { code: 'invalid_transition' } | { code: 'validation_failed', fieldErrors: object }}
 */
export function findMeetingPatchError(meeting, patch, now) {
    const changedFields = Object.keys(computeMeetingChanges(meeting, patch));
    if (isMeetingFinal(meeting) && changedFields.some((field) => field !== 'notes')) {
        return { code: 'invalid_transition' };
    }
    const fieldErrors =
        findPostponementFieldErrors(meeting, patch) ?? findMeetingFieldErrors(applyMeetingPatch(meeting, patch, now));
    return fieldErrors && { code: 'validation_failed', fieldErrors };
}

/** Returns the meeting with one attendee's `response`, or `meeting` itself if it has it. `updated_at` stays. */
export function applyMeetingResponse(meeting, memberId, response) {
    if (meeting.attendees.some((attendee) => attendee.member_id === memberId && attendee.response === response)) {
        return meeting;
    }
    const attendees = meeting.attendees.map((attendee) =>
        attendee.member_id === memberId ? { ...attendee, response } : attendee,
    );
    return { ...meeting, attendees };
}
