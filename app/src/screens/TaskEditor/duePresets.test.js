import { applyDuePreset } from './duePresets.js';

test.each([
    ['2030-06-03T10:00', 0, '2030-06-03T17:00'],
    ['2030-06-03T18:00', 0, '2030-06-03T23:59'],
    ['2030-06-30T18:00', 1, '2030-07-01T17:00'],
    // Spans the spring clock change in Europe.
    ['2030-03-28T18:00', 7, '2030-04-04T17:00'],
])('at %s, a preset of %i days moves a due time of 17:00 to %s', (now, dayOffset, expectedTime) => {
    expect(applyDuePreset(new Date('2030-01-15T17:00'), dayOffset, new Date(now))).toEqual(new Date(expectedTime));
});
