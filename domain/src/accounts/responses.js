import { z } from 'zod';
import { buildListSchema, responseIdSchema } from '../validation/responses.js';
import { WEEK_START_DAYS } from './schemas.js';

const memberSchema = z.object({
    id: responseIdSchema,
    org_id: responseIdSchema,
    username: z.string(),
    display_name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    is_admin: z.boolean(),
    active: z.boolean(),
});

export const signInResponseSchema = z.object({ token: z.string(), member: memberSchema });

export const profileResponseSchema = z.object({
    member: memberSchema,
    organisation: z.object({
        id: responseIdSchema,
        name: z.string(),
        timezone: z.string(),
        week_start_day: z.enum(WEEK_START_DAYS),
        phone_region: z.string().nullable(),
    }),
    configured_channels: z.object({ push: z.boolean(), email: z.boolean(), sms: z.boolean() }),
});

export const memberListResponseSchema = buildListSchema(memberSchema.omit({ org_id: true, email: true, phone: true }));
