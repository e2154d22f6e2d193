import { formatAge, formatDayAndTime, formatTimeRange } from './dateFormats.js';

// Timestamps without an offset are local, so the expected texts hold in any timezone.
const NOW = new Date('2030-06-03T00:10');

test.each([
    ['2030-06-02T23:59', 'Yesterday 23:59'],
    ['2030-06-03T23:59', 'Today 23:59'],
    ['2030-06-04T00:00', 'Tomorrow 00:00'],
    ['2030-06-05T09:05', 'Wed 5 Jun 09:05'],
    ['2031-06-05T17:00', 'Thu 5 Jun 2031 17:00'],
])('formatDayAndTime formats %s as "%s"', (timestamp, expectedText) => {
    expect(formatDayAndTime(new Date(timestamp).toISOString(), NOW)).toBe(expectedText);
});

test('formatTimeRange names the second day only when the range crosses midnight', () => {
    expect(formatTimeRange('2030-06-03T10:00', '2030-06-03T11:00', NOW)).toBe('Today 10:00–11:00');
    expect(formatTimeRange('2030-06-03T23:00', '2030-06-04T01:00', NOW)).toBe('Today 23:00 – Tomorrow 01:00');
});

test.each([
    ['2030-06-03T00:15', 'just now'],
    ['2030-06-03T00:09:01', 'just now'],
    ['2030-06-02T23:11', '59 min ago'],
    ['2030-06-02T00:11', '23 h ago'],
    ['2030-06-02T00:10', '1 day ago'],
])('formatAge formats %s as "%s"', (timestamp, expectedText) => {
    expect(formatAge(timestamp, NOW)).toBe(expectedText);
});
