import { z } from 'zod';
import { isStorableText } from '../text.js';
import { buildOptionalTextSchema, buildTextSchema } from '../validation/fields.js';

export const WEEK_START_DAYS = ['monday', 'sunday', 'saturday'];

const MAX_USERNAME_LENGTH = 255;
const MAX_PASSWORD_LENGTH = 1024;
const MAX_SECOND_FACTOR_CODE_LENGTH = 32;

/** Usernames ignore case and surrounding spaces. */
export function normaliseUsername(username) {
    return username.trim().toLowerCase();
}

export const signInSchema = z.strictObject({
    username: buildTextSchema(MAX_USERNAME_LENGTH).overwrite(normaliseUsername),
    // Sent as typed: a password can begin or end with a space.
    password: z
        .string({ error: (issue) => (issue.input == null ? 'required' : 'invalid') })
        .min(1, 'required')
        .max(MAX_PASSWORD_LENGTH, 'too_long')
        .refine(isStorableText, 'invalid_characters'),
    // Authenticator apps show a code in groups, such as "123 456".
    second_factor_code: buildOptionalTextSchema(MAX_SECOND_FACTOR_CODE_LENGTH)
        .overwrite((code) => code?.replace(/\s/g, ''))
        .refine((code) => /^[!-~]*$/.test(code ?? ''), 'invalid_characters'),
});
