import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listWeekRanges } from './weeks.js';

const CASES = [
    {
        title: 'shortens the week in which daylight saving time starts',
        input: ['America/New_York', 'monday', '2027-03-16T12:00Z'],
        expectedBoundaries: ['2027-03-08T05:00Z', '2027-03-15T04:00Z', '2027-03-22T04:00Z'],
    },
    {
        title: 'keeps the week that spans New Year whole',
        input: ['Europe/Berlin', 'monday', '2027-01-01T12:00Z'],
        expectedBoundaries: ['2026-12-20T23:00Z', '2026-12-27T23:00Z', '2027-01-03T23:00Z'],
    },
    {
        title: 'starts a new week at its first millisecond',
        input: ['Asia/Kathmandu', 'sunday', '2027-01-09T18:15Z'],
        expectedBoundaries: ['2027-01-09T18:15Z', '2027-01-16T18:15Z'],
    },
    {
        title: 'stays in a week until its last millisecond',
        input: ['Asia/Dubai', 'saturday', '2027-01-08T19:59:59.999Z'],
        expectedBoundaries: ['2027-01-01T20:00Z', '2027-01-08T20:00Z'],
    },
    {
        title: 'starts a week at 01:00 when its midnight is skipped',
        input: ['America/Santiago', 'sunday', '2024-09-16T12:00Z'],
        expectedBoundaries: ['2024-09-01T04:00Z', '2024-09-08T04:00Z', '2024-09-15T03:00Z', '2024-09-22T03:00Z'],
    },
    {
        title: 'starts a week at the first of two midnights',
        input: ['America/Havana', 'sunday', '2024-11-03T04:30Z'],
        expectedBoundaries: ['2024-11-03T04:00Z', '2024-11-10T05:00Z'],
    },
];

for (const { title, input, expectedBoundaries } of CASES) {
    test(`listWeekRanges ${title}`, () => {
        const [timezone, weekStartDay, now] = input;
        const boundaries = expectedBoundaries.map((boundary) => new Date(boundary).toISOString());

        const weeks = listWeekRanges({ timezone, week_start_day: weekStartDay }, boundaries.length - 1, new Date(now));

        assert.deepEqual([weeks[0].start_at, ...weeks.map((week) => week.end_at)], boundaries);
        assert.deepEqual([...weeks.map((week) => week.start_at), weeks.at(-1).end_at], boundaries);
    });
}
