import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computePercentDone, computePercentOnTime, ZERO_COUNTS } from './counts.js';

const PERCENT_DONE_CASES = [
    ['excludes cancelled tasks from the denominator', { todo_count: 1, done_count: 2, cancelled_count: 1 }, 67],
    ['rounds 57.5 up', { in_progress_count: 17, done_count: 23 }, 58],
    ['rounds 28.5 up', { todo_count: 143, done_count: 57 }, 29],
    ['rounds 33.3 down', { todo_count: 2, done_count: 1 }, 33],
    ['is 0 when no task is done', { todo_count: 3 }, 0],
    ['is null without tasks', {}, null],
    ['is null when every task is cancelled', { cancelled_count: 4 }, null],
];

for (const [title, counts, expectedPercent] of PERCENT_DONE_CASES) {
    test(`computePercentDone ${title}`, () => {
        assert.equal(computePercentDone({ ...ZERO_COUNTS, ...counts }), expectedPercent);
    });
}

test('computePercentOnTime divides by the done tasks only', () => {
    assert.equal(computePercentOnTime({ ...ZERO_COUNTS, todo_count: 9, done_count: 8, on_time_count: 1 }), 13);
    assert.equal(computePercentOnTime({ ...ZERO_COUNTS, todo_count: 9 }), null);
});
