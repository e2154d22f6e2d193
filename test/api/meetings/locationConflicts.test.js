import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeRange, createMeeting, sendMeetingPatch } from '../../support/meetingFixtures.js';
import { insertMember, insertMembers, insertOrganisation } from '../../support/memberFixtures.js';
import { assertFieldErrors } from '../../support/responseAssertions.js';
import { createMeetingTestServer } from './meetingTestServer.js';

const testServer = await createMeetingTestServer({ DEFAULT_PHONE_REGION: 'DE' });
const [organiser, attendee, colleague] = await insertMembers(testServer, 3);

function sendConflictQuery(member, location, parameters) {
    const query = { location, ...buildTimeRange(10), ...parameters };
    return testServer.callApi(member, 'GET', '/meeting-locations/conflicts', { query });
}

async function listConflicts(member, location, parameters) {
    return (await sendConflictQuery(member, location, parameters)).body.items;
}

async function countConflicts(location, parameters) {
    return (await listConflicts(colleague, location, parameters)).length;
}

test('a conflict is named only to a member who can open it, and hidden from other organisations', async () => {
    const admin = await insertMember(testServer, { is_admin: true });
    const foreignMember = await insertMember(testServer, { org_id: (await insertOrganisation(testServer)).id });
    const meeting = await createMeeting(testServer, organiser, { location: 'Room 1', attendee_ids: [attendee.id] });
    const named = { ...buildTimeRange(10), meeting_id: meeting.id, title: 'Planning' };
    const anonymous = { ...buildTimeRange(10), meeting_id: null, title: null };
    assert.deepEqual(await listConflicts(organiser, 'Room 1'), [named]);
    assert.deepEqual(await listConflicts(attendee, 'Room 1'), [named]);
    assert.deepEqual(await listConflicts(colleague, 'Room 1'), [anonymous]);
    assert.deepEqual(await listConflicts(admin, 'Room 1'), [anonymous]);
    assert.deepEqual(await listConflicts(foreignMember, 'Room 1'), []);
});

test('an overlap is a conflict, and a back-to-back meeting is not', async () => {
    await createMeeting(testServer, organiser, { location: 'Room 2', ...buildTimeRange(10, 34) });
    for (const hours of [
        [9, 10.25],
        [33.75, 35],
        [12, 13],
        [0, 48],
    ]) {
        assert.equal(await countConflicts('Room 2', buildTimeRange(...hours)), 1, `hours ${hours}`);
    }
    assert.equal(await countConflicts('Room 2', buildTimeRange(9, 10)), 0);
    assert.equal(await countConflicts('Room 2', buildTimeRange(34, 35)), 0);
});

test('a double booking is saved; only scheduled and held meetings other than the excluded one conflict', async () => {
    const meetings = {};
    for (const [index, title] of ['held', 'scheduled', 'cancelled', 'deleted', 'moved', 'excluded'].entries()) {
        meetings[title] = await createMeeting(testServer, organiser, {
            title,
            location: 'Room 3',
            ...buildTimeRange(10 - index, 11),
        });
    }
    await sendMeetingPatch(testServer, organiser, meetings.held, { state: 'held' });
    await sendMeetingPatch(testServer, organiser, meetings.cancelled, { state: 'cancelled' });
    await sendMeetingPatch(testServer, organiser, meetings.moved, { location: 'Room 30' });
    await testServer.callApi(organiser, 'DELETE', `/meetings/${meetings.deleted.id}`);
    const conflicts = await listConflicts(organiser, 'Room 3', { exclude_meeting_id: meetings.excluded.id });
    assert.deepEqual(
        conflicts.map((conflict) => conflict.title),
        ['scheduled', 'held'],
    );
    assert.equal(await countConflicts('Room 30'), 1);
});

test('a room conflicts in any spelling and beside a link, but not with a similar name', async () => {
    await createMeeting(testServer, organiser, { location: 'Room 4 / https://meet.example.com/a?pwd=x' });
    for (const location of ['Room 4', ' ROOM  4', 'Ｒｏｏｍ ４', 'Room 4 (https://meet.example.com/b)']) {
        assert.equal(await countConflicts(location), 1, location);
    }
    for (const location of ['Room 40', 'Room 4b', 'Room _', 'Room%']) {
        assert.equal(await countConflicts(location), 0, location);
    }
});

test('links, dial-ins and generic text never conflict', async () => {
    const locations = [
        'https://meet.example.com/abc',
        '+1 202-555-0100,,4321#',
        '030 23125000',
        'Zoom ID 845 123 4567',
        'Online',
        'Microsoft Teams Meeting',
        'TBD',
        '-',
    ];
    for (const location of locations) {
        await createMeeting(testServer, organiser, { location });
        assert.equal(await countConflicts(location), 0, location);
    }
});

test('an invalid query is a 400', async () => {
    const cases = [
        [{ location: ' ' }, { location: 'required' }],
        [{ location: 'a'.repeat(201) }, { location: 'too_long' }],
        [{ end_at: '2030-03-06T10:00:00.001Z' }, { end_at: 'duration_too_long' }],
        [buildTimeRange(10, 10), { end_at: 'end_not_after_start' }],
        [{ exclude_meeting_id: '1' }, { exclude_meeting_id: 'invalid_id' }],
    ];
    for (const [parameters, expectedErrors] of cases) {
        const response = await sendConflictQuery(organiser, 'Room 4', parameters);
        assertFieldErrors(response, expectedErrors);
    }
});
