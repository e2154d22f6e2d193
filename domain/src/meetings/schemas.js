import { z } from 'zod';
import {
    buildEnumSchema,
    buildFieldRule,
    buildIdListSchema,
    buildOptionalTextSchema,
    buildTextSchema,
    pageQueryShape,
    scheduleTimestampSchema,
    timestampSchema,
    uuidSchema,
} from '../validation/fields.js';
import {
    MAX_ATTENDEE_COUNT,
    MAX_CONFLICT_RANGE_MS,
    MAX_LOCATION_LENGTH,
    MAX_MEETING_DURATION_MS,
    MAX_MEETING_NOTES_LENGTH,
    MAX_MEETING_TITLE_LENGTH,
    MEETING_STATES,
    computeDurationMs,
} from './rules.js';

function buildTimeRangeRules(maxDurationMs) {
    const fields = ['end_at', 'start_at'];
    return [
        buildFieldRule(fields, 'end_not_after_start', (range) => computeDurationMs(range) > 0),
        buildFieldRule(fields, 'duration_too_long', (range) => computeDurationMs(range) <= maxDurationMs),
    ];
}

const timeRangeShape = { start_at: scheduleTimestampSchema, end_at: scheduleTimestampSchema };
const timeRangeRules = buildTimeRangeRules(MAX_MEETING_DURATION_MS);

const editableFieldsSchema = z.strictObject({
    title: buildTextSchema(MAX_MEETING_TITLE_LENGTH),
    ...timeRangeShape,
    location: buildOptionalTextSchema(MAX_LOCATION_LENGTH),
    notes: buildOptionalTextSchema(MAX_MEETING_NOTES_LENGTH),
    // The list may also name the organiser, who is dropped from it. meetingInvariantsSchema has the exact limit.
    attendee_ids: buildIdListSchema({ maxCount: MAX_ATTENDEE_COUNT + 1 }).nullish(),
});

export const meetingCreateSchema = editableFieldsSchema.extend({ id: uuidSchema.nullish() }).check(...timeRangeRules);

export const meetingPatchSchema = editableFieldsSchema
    .partial()
    .extend({ updated_at: timestampSchema, state: buildEnumSchema(MEETING_STATES).optional() });

/** The rules that a request alone cannot decide, checked on the meeting that it results in. */
export const meetingInvariantsSchema = z
    .object({ ...timeRangeShape, attendee_ids: z.array(z.string()).max(MAX_ATTENDEE_COUNT, 'too_many') })
    .check(...timeRangeRules);

export const attendeeResponseSchema = z.strictObject({
    response: buildEnumSchema(['accepted', 'declined']),
    start_at: timestampSchema.nullish(),
});

export const meetingListQuerySchema = z.object({
    overlap_from: timestampSchema.optional(),
    overlap_to: timestampSchema.optional(),
    ...pageQueryShape,
});

export const locationConflictQuerySchema = z
    .object({
        location: buildTextSchema(MAX_LOCATION_LENGTH),
        start_at: timestampSchema,
        end_at: timestampSchema,
        exclude_meeting_id: uuidSchema.optional(),
    })
    .check(...buildTimeRangeRules(MAX_CONFLICT_RANGE_MS));
