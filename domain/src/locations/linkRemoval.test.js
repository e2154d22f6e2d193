import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveLocationToNotes, removeLinks } from './linkRemoval.js';
import { parseMeetingLocation } from './meetingLocation.js';

const LINK = `https://meet.example.com/${'a'.repeat(220)}?context=%7b%22Tid%22%7d`;

test('moveLocationToNotes keeps the rest of the location, without dangling separators', () => {
    const cases = [
        [LINK, ''],
        [`Room 4 / ${LINK}`, 'Room 4'],
        [`${LINK} - Room 4`, 'Room 4'],
        [`Video (${LINK}).`, 'Video'],
        [`Room 4 | ${LINK} | PIN 1234`, 'Room 4 / PIN 1234'],
    ];
    for (const [location, expectedLocation] of cases) {
        assert.deepEqual(moveLocationToNotes({ location, notes: '' }), {
            movedPart: 'link',
            values: { location: expectedLocation, notes: LINK },
        });
    }
});

test('moveLocationToNotes puts the link above existing notes, once', () => {
    assert.equal(moveLocationToNotes({ location: LINK, notes: 'Agenda' }).values.notes, `${LINK}\nAgenda`);
    assert.equal(moveLocationToNotes({ location: LINK, notes: `Join ${LINK}` }).values.notes, `Join ${LINK}`);
});

test('Join opens the moved video link, also when the location had a second link', () => {
    const { values } = moveLocationToNotes({ location: `Room 4, example.com/map, ${LINK}`, notes: '' });
    assert.deepEqual(values, { location: 'Room 4', notes: `example.com/map\n${LINK}` });
    assert.equal(parseMeetingLocation(values, null).actions[0].url, LINK);
});

test('moveLocationToNotes moves all of a text that is too long without its links, and keeps its room', () => {
    const invitation = `Anna Smith is inviting you to a scheduled Zoom meeting. Topic: Weekly sync
        Time: Jan 8, 2027 10:00 AM London Join Zoom Meeting https://zoom.example.com/j/84512345678
        Meeting ID: 845 1234 5678 Passcode: 123456 One tap mobile +12025550100,,84512345678# US (Chicago)`;
    const cases = [
        [invitation, ''],
        [`Room 4 / ${invitation}`, 'Room 4'],
        ['a'.repeat(201), ''],
    ];
    for (const [location, expectedLocation] of cases) {
        assert.deepEqual(moveLocationToNotes({ location, notes: 'Agenda' }), {
            movedPart: 'text',
            values: { location: expectedLocation, notes: `${location}\nAgenda` },
        });
    }
});

test('removeLinks keeps everything but the links', () => {
    assert.equal(removeLinks('Room 4 (Zoom: example.com/a), example.com/map, PIN 1234'), 'Room 4 (Zoom) / PIN 1234');
    assert.equal(removeLinks('Booking.com HQ, +1 202-555-0100,,4321#'), 'Booking.com HQ, +1 202-555-0100,,4321#');
});
