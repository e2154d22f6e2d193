import { z } from 'zod';
import { countCodePoints, isStorableText } from '../text.js';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MIN_SCHEDULE_YEAR = 2000;
export const MAX_SCHEDULE_YEAR = 2100;

/** Returns zod parameters that report a missing value as `required`, and any other rejected value as `code`. */
function buildErrorParameters(code) {
    return { abort: true, error: (issue) => (issue.input == null ? 'required' : code) };
}

function buildTrimmedTextSchema(maxLength) {
    return z
        .string(buildErrorParameters('invalid'))
        .trim()
        .refine(isStorableText, 'invalid_characters')
        .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, 'too_long');
}

/** Trimmed text of 1 to `maxLength` code points. */
export function buildTextSchema(maxLength) {
    return buildTrimmedTextSchema(maxLength).min(1, 'required').meta({ maxLength });
}

/** Trimmed text of at most `maxLength` code points. Empty text becomes null, and an absent field stays absent. */
export function buildOptionalTextSchema(maxLength) {
    return buildTrimmedTextSchema(maxLength)
        .meta({ maxLength })
        .nullable()
        .overwrite((text) => text || null)
        .optional();
}

export function buildEnumSchema(values) {
    return z.enum(values, buildErrorParameters('invalid'));
}

/** A UUID of any version, in lower case as PostgreSQL prints it. */
export const uuidSchema = z.guid(buildErrorParameters('invalid_id')).toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

/** A list of UUIDs. Repeated ids are dropped before they are counted. */
export function buildIdListSchema({ minCount = 0, maxCount }) {
    return z
        .array(uuidSchema, buildErrorParameters('invalid'))
        .overwrite((ids) => [...new Set(ids)])
        .min(minCount, 'required')
        .max(maxCount, 'too_many');
}

function buildTimestampSchema(minYear, maxYear) {
    return z.iso
        .datetime({ offset: true, ...buildErrorParameters('invalid_timestamp') })
        .overwrite((text) => new Date(text).toISOString())
        .refine(
            (timestamp) => {
                const year = new Date(timestamp).getUTCFullYear();
                return year >= minYear && year <= maxYear;
            },
            { abort: true, error: 'out_of_range' },
        );
}

/** ISO 8601 with an offset, converted to UTC with milliseconds, so that the results compare as strings. */
export const timestampSchema = buildTimestampSchema(1, 9999);

/** A start, due or end time: like `timestampSchema`, within the years that can be scheduled. */
export const scheduleTimestampSchema = buildTimestampSchema(MIN_SCHEDULE_YEAR, MAX_SCHEDULE_YEAR);

/** An integer query parameter from `minimum` to `maximum`. */
export function buildQueryIntegerSchema(minimum, maximum) {
    return z.coerce.number('invalid').int('invalid').min(minimum, 'out_of_range').max(maximum, 'out_of_range');
}

/** A query parameter that may be repeated; the result is always an array. */
export function buildRepeatableSchema(itemSchema) {
    return z.preprocess((value) => [value].flat(), z.array(itemSchema));
}

/** The query parameters of every paged list, to spread into its object schema. */
export const pageQueryShape = {
    limit: buildQueryIntegerSchema(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string('invalid_cursor').optional(),
};
