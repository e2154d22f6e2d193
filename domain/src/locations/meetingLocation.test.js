import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPreviousLocation, parseMeetingLocation } from './meetingLocation.js';

function listActionUrls(location, notes) {
    return parseMeetingLocation({ location, notes }, null).actions.map((action) => action.url);
}

test('Join falls back to a link in the notes only when the location has none', () => {
    const notes = 'Agenda: https://docs.example.com/q1\nVideo: https://meet.example.com/abc';
    assert.deepEqual(listActionUrls(null, notes), ['https://meet.example.com/abc']);
    assert.deepEqual(listActionUrls('+1 202 555 0100', notes), ['https://meet.example.com/abc', 'tel:+12025550100']);
    assert.deepEqual(listActionUrls('example.com/room', notes), ['https://example.com/room']);
    assert.deepEqual(listActionUrls('Room 4', 'See example.com/a'), ['https://example.com/a']);
    assert.deepEqual(listActionUrls('Room 4', 'Ask reception on +1 202 555 0100'), []);
    assert.deepEqual(listActionUrls('Room 4', null), []);
});

test('findPreviousLocation reports a move until the meeting ends', () => {
    const meeting = {
        state: 'scheduled',
        end_at: '2027-01-08T11:00:00.000Z',
        location: 'Room 7',
        previous_location: 'Room 4',
    };
    function findAt(now, changes) {
        return findPreviousLocation({ ...meeting, ...changes }, new Date(now));
    }
    assert.equal(findAt('2027-01-08T10:59:59.999Z'), 'Room 4');
    assert.equal(findAt('2027-01-08T11:00:00.000Z'), null);
    assert.equal(findAt('2027-01-08T09:00:00.000Z', { location: null }), 'Room 4');
    assert.equal(findAt('2027-01-08T09:00:00.000Z', { state: 'cancelled' }), null);
    assert.equal(findAt('2027-01-08T09:00:00.000Z', { location: 'room 4' }), null);
    assert.equal(findAt('2027-01-08T09:00:00.000Z', { location: 'Room 4 / meet.example.com/a' }), null);
    assert.equal(findAt('2027-01-08T09:00:00.000Z', { previous_location: 'Room 7 / meet.example.com/a' }), null);
    assert.equal(findAt('2027-01-08T09:00:00.000Z', { previous_location: 'Room 4, PIN 1234' }), 'Room 4');
    assert.equal(findAt('2027-01-08T09:00:00.000Z', { previous_location: 'example.com/a' }), 'example.com');
});

test('a link from the notes is copied and shared with the location', () => {
    const summaries = ['Room 4', null].map((location) => {
        const { kind, fullText } = parseMeetingLocation({ location, notes: 'meet.example.com/a' }, null);
        return [kind, fullText];
    });
    assert.deepEqual(summaries, [
        ['hybrid', 'Room 4\nhttps://meet.example.com/a'],
        ['link', 'https://meet.example.com/a'],
    ]);
});
