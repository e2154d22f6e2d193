import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseLocation } from './parse.js';
import { splitLocationSegments } from './segments.js';

const RUN_OPTIONS = { seed: 20270108, numRuns: 2000 };

const FRAGMENTS = `https:// http:// javascript: ftp:// file:/// tel: mailto: sip: www. meet.example.com .com /a ?pwd=x
    @ \\ % # * + ( ) , ,, ; : . - / +1 202-555-0100 020 7946 4321 ID PIN passcode Zoom Room 会議室 。 \ufffc \u202e \ud83d`;

const regionArbitrary = fc.constantFrom(null, 'US', 'GB', 'DE', 'JP');
const fragmentArbitrary = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...FRAGMENTS.split(/\s+/)) },
    { weight: 3, arbitrary: fc.constantFrom(' ', ' ', '\n') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
);
const textArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 30, size: 'max' });

test('parsing never throws, loses no text and yields only http, https and tel URLs', () => {
    const seenProtocols = new Set();
    const property = fc.property(textArbitrary, regionArbitrary, (text, region) => {
        const segmentTexts = splitLocationSegments(text, region).map((segment) => segment.text);
        assert.equal(segmentTexts.join(''), text);
        for (const { type, url } of parseLocation(text, region).actions) {
            assert.match(url, type === 'join' ? /^https?:\/\/\S+$/ : /^tel:\+(?:[\d,;*]|%23)+$/);
            seenProtocols.add(url.split(':')[0]);
        }
    });
    fc.assert(property, RUN_OPTIONS);
    assert.deepEqual(seenProtocols, new Set(['http', 'https', 'tel']));
});

test('physicalText is exactly the room, whatever access details surround it', () => {
    const digitsArbitrary = fc.stringMatching(/^[1-9]\d{2}[ -]?\d{3}[ -]?\d{4}$/);
    const secretArbitrary = fc.stringMatching(/^[A-Za-z\d][A-Za-z\d!$*_]{3,9}$/);
    const detailArbitrary = fc.oneof(
        fc.tuple(fc.constantFrom('', '+1 ', 'Tel. ', 'Zoom ', 'ID ', 'Meeting ID: ', 'pin '), digitsArbitrary),
        fc.tuple(fc.constantFrom('Passcode ', 'password: ', 'PIN: ', 'pwd=', 'Kenncode: '), secretArbitrary),
        fc.tuple(fc.constantFrom('https://meet.example.com/', 'example.com/j?pwd=', 'sip:'), secretArbitrary),
    );
    const detailsArbitrary = fc.array(
        detailArbitrary.map((parts) => parts.join('')),
        { maxLength: 2 },
    );
    const property = fc.property(
        fc.record({
            room: fc.constantFrom('Room 4', 'Room 401', 'Boardroom', 'Café Müller', '会議室A'),
            leadingDetails: detailsArbitrary,
            trailingDetails: detailsArbitrary,
            separator: fc.constantFrom(' / ', ', ', '; ', ' | ', ' - ', '\n'),
            region: regionArbitrary,
        }),
        ({ room, leadingDetails, trailingDetails, separator, region }) => {
            const text = [...leadingDetails, room, ...trailingDetails].join(separator);
            assert.equal(parseLocation(text, region).physicalText, room);
        },
    );
    fc.assert(property, RUN_OPTIONS);
});
