import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computePace } from './pace.js';

function buildWeeks(doneCounts) {
    return doneCounts.map((doneCount, index) => ({ start_at: index, end_at: index + 1, done_count: doneCount }));
}

test('computePace counts empty weeks and excludes the current week', () => {
    const pace = computePace(buildWeeks([0, 2, 5, 90]));

    assert.equal(pace.averageDoneCount, 2.3);
    assert.equal(pace.doneCountChange, 3);
    assert.deepEqual(pace.finishedRange, { start_at: 0, end_at: 3, done_count: 7 });
});

test('computePace reports a falling pace as a negative change', () => {
    assert.equal(computePace(buildWeeks([1, 4, 0, 0])).doneCountChange, -4);
});
