import { z } from 'zod';
import { buildEnumSchema, buildTextSchema, pageQueryShape, timestampSchema } from '../validation/fields.js';
import { buildPageSchema, responseIdSchema, responseTimestampSchema } from '../validation/responses.js';
import { NOTIFICATION_KINDS, TARGET_TYPES } from './rules.js';

// APNs and FCM tokens have under 200 characters.
const MAX_PUSH_TOKEN_LENGTH = 512;

export const notificationListQuerySchema = z.object(pageQueryShape);

export const readAllSchema = z.strictObject({ latest_created_at: timestampSchema.nullish() }).nullable();

export const deviceSchema = z.strictObject({
    push_token: buildTextSchema(MAX_PUSH_TOKEN_LENGTH),
    platform: buildEnumSchema(['ios', 'android']),
});

const notificationSchema = z.object({
    id: responseIdSchema,
    member_id: responseIdSchema,
    kind: z.enum(NOTIFICATION_KINDS),
    target_type: z.enum(TARGET_TYPES),
    target_id: responseIdSchema,
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    created_at: responseTimestampSchema,
});

export const notificationPageSchema = buildPageSchema(notificationSchema).extend({ unread_count: z.int() });
