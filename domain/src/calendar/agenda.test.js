import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAgendasByDay, findNextMeeting } from './agenda.js';

process.env.TZ = 'Asia/Kathmandu';

const MEMBER = { id: 'member' };
const DECLINED = { attendees: [{ member_id: MEMBER.id, response: 'declined' }] };

function buildTimestamp(dayAndTime) {
    return new Date(`2027-01-${dayAndTime}`).toISOString();
}

function createMeeting(id, start, end, fields) {
    return {
        id,
        start_at: buildTimestamp(start),
        end_at: buildTimestamp(end),
        state: 'scheduled',
        attendees: [],
        ...fields,
    };
}

test('buildAgendasByDay lists cancelled and declined items but does not count them', () => {
    const meetings = [
        createMeeting('overnight', '08T23:00', '09T01:00'),
        createMeeting('cancelled', '08T10:00', '08T11:00', { state: 'cancelled' }),
        createMeeting('declined', '10T10:00', '10T11:00', DECLINED),
    ];
    const tasks = [
        { id: 'done', due_at: buildTimestamp('09T23:59'), state: 'done' },
        { id: 'todo', due_at: buildTimestamp('09T00:00'), state: 'todo' },
        { id: 'cancelled task', due_at: buildTimestamp('10T12:00'), state: 'cancelled' },
    ];
    const summaries = Array.from(buildAgendasByDay({ meetings, tasks }, MEMBER), ([dayKey, agenda]) => [
        dayKey,
        [...agenda.meetings, ...agenda.tasks].map((item) => item.id),
        agenda.meetingCount,
        agenda.taskCount,
    ]);
    assert.deepEqual(summaries, [
        ['2027-01-08', ['cancelled', 'overnight'], 1, 0],
        ['2027-01-09', ['overnight', 'todo', 'done'], 1, 2],
        ['2027-01-10', ['declined', 'cancelled task'], 0, 0],
    ]);
});

test('findNextMeeting returns the meeting that is under way, about to start or later today', () => {
    const meetings = [
        createMeeting('overnight', '07T23:00', '08T01:00'),
        createMeeting('cancelled', '08T06:00', '08T07:00', { state: 'cancelled' }),
        createMeeting('held', '08T06:00', '08T07:00', { state: 'held' }),
        createMeeting('declined', '08T06:00', '08T07:00', DECLINED),
        createMeeting('workshop', '08T09:00', '08T17:00'),
        createMeeting('call', '08T11:00', '08T11:30'),
        createMeeting('tomorrow', '09T00:00', '09T01:00'),
    ];
    const cases = [
        ['08T00:30', 'overnight'],
        ['08T01:00', 'workshop'],
        ['08T10:54', 'workshop'],
        ['08T10:55', 'call'],
        ['08T11:30', 'workshop'],
        ['08T17:00', undefined],
    ];
    for (const [time, expectedId] of cases) {
        assert.equal(findNextMeeting(meetings, MEMBER, new Date(buildTimestamp(time)))?.id, expectedId);
    }
});
