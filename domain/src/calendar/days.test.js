import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { findMeetingFieldErrors } from '../meetings/writes.js';
import { formatDayKey, getDayRange, listMonthGridDays, listOverlappedDayKeys } from './days.js';
import { getDefaultMeetingRange, moveRangeStart } from './meetingTimes.js';

// `days` are the days before, of and after a clock change. Kathmandu's last one skipped midnight itself.
const CLOCK_CHANGES = [
    {
        timezone: 'Pacific/Auckland',
        days: ['2027-04-03', '2027-04-04', '2027-04-05'],
        dayRange: { start_at: '2027-04-03T11:00:00.000Z', end_at: '2027-04-04T12:00:00.000Z' },
        grid: ['2027-03-29', '2027-05-02', 35],
    },
    {
        timezone: 'Pacific/Auckland',
        days: ['2027-09-25', '2027-09-26', '2027-09-27'],
        dayRange: { start_at: '2027-09-25T12:00:00.000Z', end_at: '2027-09-26T11:00:00.000Z' },
        grid: ['2027-08-30', '2027-10-03', 35],
    },
    {
        timezone: 'Asia/Kathmandu',
        days: ['1985-12-31', '1986-01-01', '1986-01-02'],
        dayRange: { start_at: '1985-12-31T18:30:00.000Z', end_at: '1986-01-01T18:15:00.000Z' },
        grid: ['1985-12-30', '1986-02-02', 35],
    },
    {
        timezone: 'America/Los_Angeles',
        days: ['2026-03-07', '2026-03-08', '2026-03-09'],
        dayRange: { start_at: '2026-03-08T08:00:00.000Z', end_at: '2026-03-09T07:00:00.000Z' },
        grid: ['2026-02-23', '2026-04-05', 42],
    },
    {
        timezone: 'America/Los_Angeles',
        days: ['2027-11-06', '2027-11-07', '2027-11-08'],
        dayRange: { start_at: '2027-11-07T07:00:00.000Z', end_at: '2027-11-08T08:00:00.000Z' },
        grid: ['2027-11-01', '2027-12-05', 35],
    },
];

function createLocalRange(startText, endText) {
    return { start_at: new Date(startText).toISOString(), end_at: new Date(endText).toISOString() };
}

function summariseGrid(date, weekStartDay) {
    const dayKeys = listMonthGridDays(date, weekStartDay).map(formatDayKey);
    assert.equal(new Set(dayKeys).size, dayKeys.length);
    return [dayKeys[0], dayKeys.at(-1), dayKeys.length];
}

for (const { timezone, days, dayRange, grid } of CLOCK_CHANGES) {
    const [previousDay, day, nextDay] = days;

    describe(`${timezone} on ${day}`, () => {
        before(() => {
            process.env.TZ = timezone;
        });

        test('getDayRange spans the local day', () => {
            assert.deepEqual(getDayRange(new Date(`${day}T12:00`)), dayRange);
        });

        test('the month grid has each day of its weeks once', () => {
            assert.deepEqual(summariseGrid(new Date(`${day}T12:00`), 'monday'), grid);
        });

        test('a meeting marks every day that it overlaps, but not the day at whose start it ends', () => {
            const cases = [
                [`${previousDay}T23:00`, `${day}T01:00`, [previousDay, day]],
                [`${previousDay}T23:00`, `${day}T00:00`, [previousDay]],
                [`${day}T23:00`, `${nextDay}T01:00`, [day, nextDay]],
                [`${day}T23:00`, `${nextDay}T00:01`, [day, nextDay]],
                [`${day}T00:00`, `${nextDay}T00:00`, [day]],
            ];
            for (const [startText, endText, expectedDayKeys] of cases) {
                assert.deepEqual(listOverlappedDayKeys(createLocalRange(startText, endText)), expectedDayKeys);
            }
        });

        test('a new meeting starts at 09:00, or today at the next half hour of the same day', () => {
            const cases = [
                [`${previousDay}T15:10`, `${day}T09:00`, `${day}T10:00`],
                [`${day}T15:10`, `${day}T15:30`, `${day}T16:30`],
                [`${day}T15:30`, `${day}T16:00`, `${day}T17:00`],
                [`${day}T23:45`, `${day}T23:30`, `${nextDay}T00:30`],
            ];
            for (const [nowText, ...expectedTexts] of cases) {
                const range = getDefaultMeetingRange(new Date(dayRange.start_at), new Date(nowText));
                assert.deepEqual(range, createLocalRange(...expectedTexts));
            }
        });
    });
}

test('a meeting of 24 elapsed hours stays valid when its start moves across a clock change, and can mark three days', () => {
    process.env.TZ = 'America/Los_Angeles';
    const range = createLocalRange('2027-03-01T10:00', '2027-03-02T10:00');
    const movedRange = moveRangeStart(range, new Date('2027-03-13T23:30').toISOString());
    assert.deepEqual(movedRange, createLocalRange('2027-03-13T23:30', '2027-03-15T00:30'));
    assert.equal(findMeetingFieldErrors({ ...movedRange, attendees: [] }), null);
    assert.deepEqual(listOverlappedDayKeys(movedRange), ['2027-03-13', '2027-03-14', '2027-03-15']);
});

test("the month grid starts on the organisation's first day of the week", () => {
    process.env.TZ = 'Asia/Kathmandu';
    const date = new Date('2027-02-10T12:00');
    assert.deepEqual(summariseGrid(date, 'monday'), ['2027-02-01', '2027-02-28', 28]);
    assert.deepEqual(summariseGrid(date, 'sunday'), ['2027-01-31', '2027-03-06', 35]);
    assert.deepEqual(summariseGrid(date, 'saturday'), ['2027-01-30', '2027-03-05', 35]);
});
