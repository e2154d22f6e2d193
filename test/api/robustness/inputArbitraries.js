import fc from 'fast-check';
import { z } from 'zod';

const TEXTS = [
    '%_\\',
    `'"; --`,
    '<b>$1</b>',
    '{"a",NULL}',
    '__proto__',
    'constructor',
    '😀',
    'ﷺ',
    '\u0301',
    '\u202e\r\nx',
    'Room 4 / https://meet.example.com/a?b=%',
    '+1 202-555-0100,,1#',
    'Europe/Berlin',
];

const CURSORS = [
    null,
    [],
    ['closed', '9999-12-31T23:59:59Z', '00000000-0000-0000-0000-000000000000'],
    ['2030-01-01T00:00:00Z', 2 ** 53 - 1],
    ['2030-01-01T00:00:00Z', 1e30],
    ['0000-01-01T00:00:00Z', 'x'],
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const EXTREME_TIMESTAMPS = [
    '0001-01-01T00:00:00Z',
    '1969-12-31T23:59:59.9999Z',
    '2000-01-01T00:00Z',
    '2100-12-31T23:59:59.999+23:59',
    '9999-12-31T23:59:59.999Z',
];

const MALFORMED_VALUES = [
    undefined,
    null,
    '',
    ' ',
    'a\u0000',
    '\ud800',
    '2030-02-30T00:00:00Z',
    '2030-01-01T00:00:00',
    '0000-01-01T00:00:00Z',
    'infinity',
    0,
    -1,
    1.5,
    1e308,
    true,
    [],
    [[]],
    [null],
    {},
    { length: 1 },
    { toString: null },
    'a'.repeat(3000),
];

export const malformedValues = fc.oneof(
    { arbitrary: fc.constantFrom(...MALFORMED_VALUES), weight: 3 },
    fc.jsonValue({ maxDepth: 2 }),
);

function preferFirst(usualValues, rareValues) {
    return fc.oneof({ arbitrary: usualValues, weight: 7 }, rareValues);
}

function buildTextArbitrary(maxLength) {
    const texts = fc.oneof(fc.constantFrom(...TEXTS), fc.string({ unit: 'binary', minLength: 1 }));
    return preferFirst(
        texts,
        texts.map((text) => [...text.repeat(maxLength)].slice(0, maxLength).join('')),
    );
}

/** Generates values that satisfy `jsonSchema`, so that requests get past validation and reach the rules and the SQL. */
function buildValueArbitrary(jsonSchema, samples) {
    const { type, format, properties, required = [], minimum = 0, maximum = 1000, maxLength = 100 } = jsonSchema;
    const branches = jsonSchema.anyOf ?? jsonSchema.oneOf;
    if (branches) {
        const weightedBranches = branches.map((branch) => ({
            arbitrary: buildValueArbitrary(branch, samples),
            weight: branch.type === 'null' ? 1 : 3,
        }));
        return fc.oneof(...weightedBranches);
    }
    if (jsonSchema.enum ?? jsonSchema.const) {
        return fc.constantFrom(...(jsonSchema.enum ?? [jsonSchema.const]));
    }
    switch (format ?? type) {
        case 'object': {
            const entries = Object.entries(properties).map(([field, fieldSchema]) => {
                const values = buildValueArbitrary(fieldSchema, samples);
                const usualValues = field === 'cursor' ? CURSORS : samples.valuesByField[field];
                return [field, usualValues ? preferFirst(fc.constantFrom(...usualValues), values) : values];
            });
            const optionalEntries = entries.filter(([field]) => !required.includes(field));
            const requiredEntries = entries.filter(([field]) => required.includes(field));
            return fc
                .subarray(optionalEntries)
                .chain((selectedEntries) => fc.record(Object.fromEntries([...requiredEntries, ...selectedEntries])));
        }
        case 'array':
            return fc.array(buildValueArbitrary(jsonSchema.items, samples), { minLength: 1, maxLength: 3 });
        case 'uuid':
            return preferFirst(fc.constantFrom(...samples.ids), fc.uuid());
        case 'date-time':
            return fc.constantFrom(...EXTREME_TIMESTAMPS, ...samples.timestamps);
        case 'string':
            return buildTextArbitrary(maxLength);
        case 'integer':
            return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: minimum, max: maximum }));
        case 'boolean':
            return fc.boolean();
        case 'null':
            return fc.constant(null);
        default:
            throw new Error(`No generator for jsonSchema ${JSON.stringify(jsonSchema)}`);
    }
}

/**
 * Generates a body or query for the zod `schema`: a well-formed one, one with a malformed or unknown field, or a
 * malformed value as a whole.
 *
 * @param samples `{ ids, timestamps, valuesByField }`: values that refer to existing rows.
 */
export function buildInputArbitrary(schema, samples) {
    const wellFormedInputs = buildValueArbitrary(z.toJSONSchema(schema, { io: 'input' }), samples);
    const corruptedInputs = fc.tuple(wellFormedInputs, fc.nat(), malformedValues).map(([input, index, value]) => {
        const fields = [...Object.keys(input ?? {}), 'unknown'];
        return { ...input, [fields[index % fields.length]]: value };
    });
    return fc.oneof(
        { arbitrary: wellFormedInputs, weight: 6 },
        { arbitrary: corruptedInputs, weight: 3 },
        malformedValues,
    );
}
