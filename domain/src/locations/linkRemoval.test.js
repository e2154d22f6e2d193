import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveLinkToNotes, removeLinks } from './linkRemoval.js';

const LINK = `https://meet.example.com/${'a'.repeat(220)}?context=%7b%22Tid%22%7d`;

test('moveLinkToNotes keeps the rest of the location, without dangling separators', () => {
    const cases = [
        [LINK, ''],
        [`Room 4 / ${LINK}`, 'Room 4'],
        [`${LINK} - Room 4`, 'Room 4'],
        [`Video (${LINK}).`, 'Video'],
        [`Room 4 | ${LINK} | PIN 1234`, 'Room 4 / PIN 1234'],
        [`example.com/map, ${LINK}`, 'example.com/map'],
    ];
    for (const [location, expectedLocation] of cases) {
        assert.deepEqual(moveLinkToNotes({ location, notes: '' }), { location: expectedLocation, notes: LINK });
    }
});

test('moveLinkToNotes puts the link above existing notes, once', () => {
    assert.equal(moveLinkToNotes({ location: LINK, notes: 'Agenda' }).notes, `${LINK}\nAgenda`);
    assert.equal(moveLinkToNotes({ location: LINK, notes: `Join ${LINK}` }).notes, `Join ${LINK}`);
});

test('moveLinkToNotes returns null for a location without a link', () => {
    assert.equal(moveLinkToNotes({ location: 'a'.repeat(201), notes: '' }), null);
});

test('removeLinks keeps everything but the links', () => {
    assert.equal(removeLinks('Room 4 (Zoom: example.com/a), example.com/map, PIN 1234'), 'Room 4 (Zoom) / PIN 1234');
    assert.equal(removeLinks('Booking.com HQ, +1 202-555-0100,,4321#'), 'Booking.com HQ, +1 202-555-0100,,4321#');
});
