import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { collectFieldErrors } from './fieldErrors.js';
import {
    buildEnumSchema,
    buildIdListSchema,
    buildOptionalTextSchema,
    buildRepeatableSchema,
    buildTextSchema,
    pageQueryShape,
    scheduleTimestampSchema,
    timestampSchema,
    uuidSchema,
} from './fields.js';

const FIRST_ID = 'aaaaaaaa-0000-0000-0000-000000000001';
const SECOND_ID = 'aaaaaaaa-0000-0000-0000-000000000002';

/** Checks `schema` as an object's field, against `[input, expectedValue]` and `[input, expectedCode]` pairs. */
function describeField(name, schema, { accepted, rejected }) {
    const objectSchema = z.strictObject({ field: schema });
    describe(name, () => {
        for (const [input, expectedValue] of accepted) {
            it(`accepts ${JSON.stringify(input)}`, () => {
                assert.deepEqual(objectSchema.parse({ field: input }).field, expectedValue);
            });
        }
        for (const [input, expectedCode] of rejected) {
            it(`rejects ${JSON.stringify(input)} as ${expectedCode}`, () => {
                const { error } = objectSchema.safeParse({ field: input });
                assert.deepEqual(collectFieldErrors(error), { field: expectedCode });
            });
        }
    });
}

describeField('buildTextSchema', buildTextSchema(3), {
    accepted: [
        [' abc\n', 'abc'],
        ['😀😀😀', '😀😀😀'],
    ],
    rejected: [
        [undefined, 'required'],
        [null, 'required'],
        [' \u00a0', 'required'],
        [7, 'invalid'],
        [[], 'invalid'],
        ['😀😀😀😀', 'too_long'],
        ['a\u0000', 'invalid_characters'],
        ['\ud83d', 'invalid_characters'],
    ],
});

describeField('buildOptionalTextSchema', buildOptionalTextSchema(3), {
    accepted: [
        [' a ', 'a'],
        ['  ', null],
        [null, null],
        [undefined, undefined],
    ],
    rejected: [
        ['abcd', 'too_long'],
        [0, 'invalid'],
    ],
});

describeField('uuidSchema', uuidSchema, {
    accepted: [[FIRST_ID.toUpperCase(), FIRST_ID]],
    rejected: [
        [`${FIRST_ID}\n`, 'invalid_id'],
        [1, 'invalid_id'],
        [undefined, 'required'],
    ],
});

describeField('buildIdListSchema', buildIdListSchema({ minCount: 1, maxCount: 1 }), {
    accepted: [[[FIRST_ID, FIRST_ID.toUpperCase()], [FIRST_ID]]],
    rejected: [
        [[], 'required'],
        [[FIRST_ID, SECOND_ID], 'too_many'],
        [['x'], 'invalid_id'],
        [FIRST_ID, 'invalid'],
    ],
});

it('buildIdListSchema refuses a long list without validating its items', () => {
    const { error } = buildIdListSchema({ maxCount: 3 }).safeParse(Array.from({ length: 10_000 }, (_, index) => index));
    assert.deepEqual(
        error.issues.map(({ message }) => message),
        ['too_many'],
    );
});

describeField('timestampSchema', timestampSchema, {
    accepted: [
        ['2028-02-29T05:45:00+05:45', '2028-02-29T00:00:00.000Z'],
        ['2027-03-08T00:00-05:00', '2027-03-08T05:00:00.000Z'],
        ['1970-01-01T00:00:00.123999Z', '1970-01-01T00:00:00.123Z'],
    ],
    rejected: [
        ['2027-02-30T00:00:00Z', 'invalid_timestamp'],
        ['2100-02-29T00:00:00Z', 'invalid_timestamp'],
        ['2027-02-01T00:00:00', 'invalid_timestamp'],
        ['2027-02-01', 'invalid_timestamp'],
        ['2027-02-01T00:00:00+25:00', 'invalid_timestamp'],
        [1800000000000, 'invalid_timestamp'],
        ['0000-01-01T00:00:00Z', 'out_of_range'],
        ['9999-12-31T23:59:59-01:00', 'out_of_range'],
    ],
});

describeField('scheduleTimestampSchema', scheduleTimestampSchema, {
    accepted: [
        ['2000-01-01T00:00:00Z', '2000-01-01T00:00:00.000Z'],
        ['2100-12-31T23:59:59.999Z', '2100-12-31T23:59:59.999Z'],
    ],
    rejected: [
        ['1999-12-31T23:59:59.999Z', 'out_of_range'],
        ['2101-01-01T00:00:00Z', 'out_of_range'],
    ],
});

describeField('buildRepeatableSchema', buildRepeatableSchema(buildEnumSchema(['a', 'b'])).optional(), {
    accepted: [
        ['a', ['a']],
        [
            ['a', 'b'],
            ['a', 'b'],
        ],
        [undefined, undefined],
    ],
    rejected: [[['a', 'c'], 'invalid']],
});

describeField('pageQueryShape.limit', pageQueryShape.limit, {
    accepted: [
        [undefined, 50],
        ['200', 200],
    ],
    rejected: [
        ['0', 'out_of_range'],
        ['201', 'out_of_range'],
        ['1.5', 'invalid'],
        ['ten', 'invalid'],
    ],
});

describe('collectFieldErrors', () => {
    const schema = z.strictObject({ id: uuidSchema, flag: z.boolean() });

    it('names every missing, invalid and unknown field', () => {
        const { error } = schema.safeParse({ flag: 'yes', constructor: 1 });
        assert.deepEqual(collectFieldErrors(error), { id: 'required', flag: 'invalid', constructor: 'unknown_field' });
    });

    it('reports input that is not an object as body', () => {
        assert.deepEqual(collectFieldErrors(schema.safeParse([]).error), { body: 'invalid' });
    });
});
