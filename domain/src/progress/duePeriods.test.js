import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDuePeriodFilter } from './duePeriods.js';

const CASES = [
    ['America/New_York', 'week', 'monday', '2027-03-14T20:00Z', '2027-03-08T05:00Z', '2027-03-15T04:00Z'],
    ['America/New_York', 'week', 'sunday', '2027-03-14T20:00Z', '2027-03-14T05:00Z', '2027-03-21T04:00Z'],
    ['America/Santiago', 'week', 'sunday', '2024-09-10T12:00Z', '2024-09-08T04:00Z', '2024-09-15T03:00Z'],
    ['Asia/Tokyo', 'month', 'monday', '2027-01-31T15:00Z', '2027-01-31T15:00Z', '2027-02-28T15:00Z'],
    ['Europe/Berlin', 'quarter', 'monday', '2026-12-31T22:59Z', '2026-09-30T22:00Z', '2026-12-31T23:00Z'],
];

for (const [timezone, duePeriod, weekStartDay, now, expectedFrom, expectedTo] of CASES) {
    test(`buildDuePeriodFilter returns the ${duePeriod} of ${now} in ${timezone} with weeks from ${weekStartDay}`, () => {
        process.env.TZ = timezone;

        assert.deepEqual(buildDuePeriodFilter(duePeriod, weekStartDay, new Date(now)), {
            due_from: new Date(expectedFrom).toISOString(),
            due_to: new Date(expectedTo).toISOString(),
        });
    });
}

test('buildDuePeriodFilter does not restrict the period "any"', () => {
    assert.deepEqual(buildDuePeriodFilter('any', 'monday', new Date()), {});
});
