import { z } from 'zod';
import { isTimezoneName } from '../notifications/zonedTime.js';
import { buildOptionalTextSchema } from '../validation/fields.js';
import { LEAD_MINUTES_OPTIONS } from './rules.js';

const MAX_TIMEZONE_LENGTH = 64;

/** The request and the response. A request without `timezone` keeps the stored one, and null clears it. */
export const preferencesSchema = z.strictObject({
    push: z.boolean(),
    email: z.boolean(),
    sms: z.boolean(),
    lead_minutes: z.literal(LEAD_MINUTES_OPTIONS),
    timezone: buildOptionalTextSchema(MAX_TIMEZONE_LENGTH).refine((name) => !name || isTimezoneName(name), 'invalid'),
});
