import { z } from 'zod';
import { countCodePoints, isStorableText } from '../text.js';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MIN_SCHEDULE_YEAR = 2000;
export const MAX_SCHEDULE_YEAR = 2100;

// ISO 8601 lets a time omit its seconds; zod's datetime format does not.
const TIME_WITHOUT_SECONDS = /T\d\d:\d\d(?=[Z+-])/;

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

function dropRepeatedIds(value) {
    return Array.isArray(value)
        ? [...new Set(value.map((id) => (typeof id === 'string' ? id.toLowerCase() : id)))]
        : value;
}

/** A list of UUIDs. Repeated ids are dropped first, so zod refuses a long list without validating each item. */
export function buildIdListSchema({ minCount = 0, maxCount }) {
    return z.preprocess(
        dropRepeatedIds,
        z.array(uuidSchema, buildErrorParameters('invalid')).min(minCount, 'required').max(maxCount, 'too_many'),
    );
}

function buildTimestampSchema(minYear, maxYear) {
    const errorParameters = buildErrorParameters('invalid_timestamp');
    return z
        .string(errorParameters)
        .overwrite((text) => text.replace(TIME_WITHOUT_SECONDS, '$&:00'))
        .check(z.iso.datetime({ offset: true, ...errorParameters }))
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

/**
 * A rule over several `fields` of an object, for `.check()`, that reports `code` at the first of them. It runs
 * whenever those fields are valid, so a form shows its error together with the errors of the other fields.
 */
export function buildFieldRule(fields, code, predicate) {
    return z.refine(predicate, {
        path: [fields[0]],
        error: code,
        when: ({ issues }) => issues.every(({ path }) => path?.length > 0 && !fields.includes(path[0])),
    });
}
