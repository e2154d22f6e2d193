import { z } from 'zod';
import { uuidSchema } from '../validation/fields.js';
import { TARGET_TYPES } from './rules.js';

/** The Android notification channel that the app creates and that the server addresses. */
export const ANDROID_CHANNEL_ID = 'default';

/** What `PushGateway.registerDevice` resolves to, in place of a token, without notification permission. */
export const PERMISSION_DENIED = 'denied';

export const pushTargetSchema = z.object({ target_type: z.enum(TARGET_TYPES), target_id: uuidSchema });
