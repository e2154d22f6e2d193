import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { TASK_STATES, clampOccurredAt, isTaskCompletedOnTime, isPastDue, listNextTaskStates } from './rules.js';

const DUE_AT = '2030-06-12T12:00:00.000Z';
const AFTER_DUE = '2030-06-12T12:00:00.001Z';

it('listNextTaskStates offers only reopening for a closed task', () => {
    assert.deepEqual(listNextTaskStates('done'), ['in_progress']);
    assert.deepEqual(listNextTaskStates('cancelled'), ['todo']);
});

it('isPastDue holds for open tasks from 1 ms after the due time', () => {
    const listOverdueStates = (now) =>
        TASK_STATES.filter((state) => isPastDue({ state, due_at: DUE_AT }, new Date(now)));
    assert.deepEqual(listOverdueStates(DUE_AT), []);
    assert.deepEqual(listOverdueStates(AFTER_DUE), ['todo', 'in_progress']);
});

it('isTaskCompletedOnTime includes the due time itself', () => {
    const results = [DUE_AT, AFTER_DUE, null].map((at) => isTaskCompletedOnTime({ due_at: DUE_AT, completed_at: at }));
    assert.deepEqual(results, [true, false, false]);
});

describe('clampOccurredAt', () => {
    const now = new Date(DUE_AT);

    it('is now when no time is reported', () => {
        assert.equal(clampOccurredAt(null, now), DUE_AT);
    });

    it('is never in the future, even when earliestAt is', () => {
        assert.equal(clampOccurredAt('2030-06-01T00:00:00.000Z', now, AFTER_DUE), DUE_AT);
    });
});
