import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    findNextFreeRange,
    getBookingQueryRange,
    listAlternativeLocations,
    listConflicts,
    replacePhysicalText,
} from './conflicts.js';
import { buildSuggestions } from './suggestions.js';

process.env.TZ = 'America/Los_Angeles';

function createRange(startTime, endTime) {
    const [startAt, endAt] = [startTime, endTime].map((time) => new Date(`2027-01-08T${time}`).toISOString());
    return { start_at: startAt, end_at: endAt };
}

test('listConflicts ignores back-to-back bookings', () => {
    const bookings = [createRange('09:00', '10:00'), createRange('10:59', '11:30'), createRange('11:00', '12:00')];
    assert.deepEqual(listConflicts(bookings, createRange('10:00', '11:00')), [createRange('10:59', '11:30')]);
});

test('findNextFreeRange returns the first later gap that is long enough', () => {
    const bookings = [
        createRange('07:00', '08:00'),
        createRange('10:00', '11:00'),
        createRange('11:30', '13:00'),
        createRange('12:00', '12:15'),
        createRange('14:00', '15:00'),
    ];
    assert.deepEqual(findNextFreeRange(bookings, createRange('10:30', '11:00')), createRange('11:00', '11:30'));
    assert.deepEqual(findNextFreeRange(bookings, createRange('10:00', '11:00')), createRange('13:00', '14:00'));
    assert.deepEqual(findNextFreeRange(bookings, createRange('09:30', '11:00')), createRange('15:00', '16:30'));
});

test('findNextFreeRange stays within the local day', () => {
    const range = createRange('21:00', '22:00');
    assert.deepEqual(findNextFreeRange([createRange('21:00', '23:00')], range), createRange('23:00', '24:00'));
    assert.equal(findNextFreeRange([createRange('21:00', '23:01')], range), null);
});

test('getBookingQueryRange covers the local day and the meeting, within 48 hours', () => {
    assert.deepEqual(getBookingQueryRange(createRange('10:00', '11:00')), createRange('00:00', '24:00'));
    // 23:30 on a day of 25 hours, for 24 hours.
    assert.deepEqual(
        getBookingQueryRange({ start_at: '2027-11-08T07:30:00.000Z', end_at: '2027-11-09T07:30:00.000Z' }),
        {
            start_at: '2027-11-07T07:30:00.000Z',
            end_at: '2027-11-09T07:30:00.000Z',
        },
    );
});

test('listAlternativeLocations offers other shared locations, for a shared location only', () => {
    const items = [
        { location: 'Room 4', is_shared: true },
        { location: 'Café Müller', is_shared: false },
        { location: 'Room 7', is_shared: true },
    ];
    function listLocations(conflictKey) {
        return listAlternativeLocations(buildSuggestions(items, null), conflictKey).map((item) => item.location);
    }
    assert.deepEqual(listLocations('room4'), ['Room 7']);
    assert.deepEqual(listLocations('cafemuller'), []);
});

test('replacePhysicalText keeps links, numbers and passcodes', () => {
    const cases = [
        ['Room 4', 'Room 7'],
        ['Room 4 / https://meet.example.com/a PIN 1234', 'Room 7 / https://meet.example.com/a PIN 1234'],
        ['https://meet.example.com/Oslo / Oslo', 'https://meet.example.com/Oslo / Room 7'],
        ['会議室https://meet.example.com/a', 'Room 7 / https://meet.example.com/a'],
        ['Room  4 (Zoom), Building B, +1 202 555 0100', 'Room 7 / +1 202 555 0100'],
    ];
    for (const [location, expectedLocation] of cases) {
        assert.equal(replacePhysicalText(location, 'Room 7', null), expectedLocation);
    }
});
