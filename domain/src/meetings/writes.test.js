import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    applyMeetingPatch,
    applyMeetingResponse,
    buildMeeting,
    computeMeetingChanges,
    findMeetingPatchError,
} from './writes.js';

const NOW = new Date('2030-03-01T08:00:00.000Z');
const FIELDS = { id: 'm1', title: 'Review', start_at: '2030-03-04T10:00:00.000Z', end_at: '2030-03-04T11:00:00.000Z' };
const NEW_TIMES = { start_at: '2030-03-05T10:00:00.000Z', end_at: '2030-03-05T11:00:00.000Z' };

const meeting = applyMeetingResponse(
    buildMeeting({ ...FIELDS, location: 'Room 4', attendee_ids: ['c', 'a', 'b'] }, { organiserId: 'a', now: NOW }),
    'b',
    'accepted',
);

test('buildMeeting drops the organiser and sorts the attendees, and a response keeps updated_at', () => {
    assert.deepEqual(meeting.attendees, [
        { member_id: 'b', response: 'accepted' },
        { member_id: 'c', response: 'pending' },
    ]);
    assert.equal(meeting.updated_at, '2030-03-01T08:00:00.000Z');
});

test('computeMeetingChanges lists only the fields whose value differs', () => {
    const patch = { title: 'Review', location: null, notes: null, attendee_ids: ['c', 'b', 'a'], state: 'postponed' };
    assert.deepEqual(computeMeetingChanges(meeting, patch), { location: { from: 'Room 4', to: null } });
});

test('applyMeetingPatch returns the same object for a patch that changes nothing', () => {
    assert.equal(applyMeetingPatch(meeting, { title: 'Review', state: 'scheduled' }, NOW), meeting);
});

test('applyMeetingPatch postpones in one step and leaves its argument unchanged', () => {
    const original = structuredClone(meeting);
    assert.deepEqual(applyMeetingPatch(meeting, { state: 'postponed', location: 'Room 7', ...NEW_TIMES }, NOW), {
        ...meeting,
        ...NEW_TIMES,
        state: 'scheduled',
        location: 'Room 7',
        previous_location: 'Room 4',
        previous_start_at: '2030-03-04T10:00:00.000Z',
        attendees: [
            { member_id: 'b', response: 'pending' },
            { member_id: 'c', response: 'pending' },
        ],
        updated_at: '2030-03-01T08:00:00.001Z',
    });
    assert.deepEqual(meeting, original);
});

test('findMeetingPatchError reports a final state before any field error', () => {
    assert.deepEqual(findMeetingPatchError({ ...meeting, state: 'held' }, { state: 'postponed' }, NOW), {
        code: 'invalid_transition',
    });
    assert.deepEqual(findMeetingPatchError(meeting, { state: 'postponed' }, NOW), {
        code: 'validation_failed',
        fieldErrors: { start_at: 'new_times_required', end_at: 'new_times_required' },
    });
    assert.equal(findMeetingPatchError(meeting, { state: 'postponed', ...NEW_TIMES }, NOW), null);
});
