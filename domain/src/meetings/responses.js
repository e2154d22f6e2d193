import { z } from 'zod';
import {
    buildListSchema,
    buildPageSchema,
    responseIdSchema,
    responseTimestampSchema,
} from '../validation/responses.js';
import { ATTENDEE_RESPONSES, MEETING_STATES } from './rules.js';

export const meetingSchema = z.object({
    id: responseIdSchema,
    organiser_id: responseIdSchema,
    title: z.string(),
    start_at: responseTimestampSchema,
    end_at: responseTimestampSchema,
    location: z.string().nullable(),
    previous_location: z.string().nullable(),
    notes: z.string().nullable(),
    state: z.enum(MEETING_STATES),
    previous_start_at: responseTimestampSchema.nullable(),
    attendees: z.array(z.object({ member_id: responseIdSchema, response: z.enum(ATTENDEE_RESPONSES) })),
    updated_at: responseTimestampSchema,
});

export const meetingPageSchema = buildPageSchema(meetingSchema);

export const locationSuggestionListSchema = buildListSchema(z.object({ location: z.string(), is_shared: z.boolean() }));

export const locationConflictListSchema = buildListSchema(
    z.object({
        start_at: responseTimestampSchema,
        end_at: responseTimestampSchema,
        meeting_id: responseIdSchema.nullable(),
        title: z.string().nullable(),
    }),
);
