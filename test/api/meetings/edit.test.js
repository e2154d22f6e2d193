import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertWritesNothing } from '../../support/databaseFingerprint.js';
import { buildTimeRange, createMeeting, sendMeetingPatch, sendMeetingResponse } from '../../support/meetingFixtures.js';
import { deactivateMember, insertMember, insertMembers, insertOrganisation } from '../../support/memberFixtures.js';
import { assertError, assertFieldErrors } from '../../support/responseAssertions.js';
import { createMeetingTestServer } from './meetingTestServer.js';

const testServer = await createMeetingTestServer();
const [organiser, attendee, colleague] = await insertMembers(testServer, 3);

/** Returns the status of a response, followed by its error code and field errors if it has them. */
function summariseResponse({ status, body }) {
    return [status, body?.code, body?.field_errors].filter(Boolean);
}

function getResponsesByMemberId(meeting) {
    return Object.fromEntries(meeting.attendees.map(({ member_id, response }) => [member_id, response]));
}

function sendPatch(meeting, fields) {
    return sendMeetingPatch(testServer, organiser, meeting, fields);
}

async function reloadMeeting({ id }) {
    return (await testServer.callApi(organiser, 'GET', `/meetings/${id}`)).body;
}

/** Returns the edited meeting, after checking that the stored meeting equals the response. */
async function editMeeting(meeting, fields) {
    const { body } = await sendPatch(meeting, fields);
    assert.deepEqual(body, await reloadMeeting(meeting));
    return body;
}

async function createAcceptedMeeting() {
    const meeting = await createMeeting(testServer, organiser, { location: 'Room 4', attendee_ids: [attendee.id] });
    return (await sendMeetingResponse(testServer, attendee, meeting, 'accepted')).body;
}

test('permission matrix: read, edit, respond and delete by role', async () => {
    const [admin, attendingAdmin] = await insertMembers(testServer, 2, { is_admin: true });
    const foreignAdmin = await insertMember(testServer, {
        is_admin: true,
        org_id: (await insertOrganisation(testServer)).id,
    });
    const membersByRole = { organiser, attendee, attendingAdmin, colleague, admin, foreignAdmin, signedOut: null };
    const statusesByRole = {};
    for (const [role, member] of Object.entries(membersByRole)) {
        const meeting = await createMeeting(testServer, organiser, { attendee_ids: [attendee.id, attendingAdmin.id] });
        const responses = [
            await testServer.callApi(member, 'GET', `/meetings/${meeting.id}`),
            await sendMeetingPatch(testServer, member, meeting, { title: 'Renamed' }),
            await sendMeetingResponse(testServer, member, meeting, 'declined'),
            await testServer.callApi(member, 'DELETE', `/meetings/${meeting.id}`),
        ];
        statusesByRole[role] = responses.map((response) => response.status);
    }
    assert.deepEqual(statusesByRole, {
        organiser: [200, 200, 403, 204],
        attendee: [200, 403, 200, 403],
        attendingAdmin: [200, 403, 200, 403],
        colleague: [404, 404, 404, 404],
        admin: [404, 404, 404, 404],
        foreignAdmin: [404, 404, 404, 404],
        signedOut: [401, 401, 401, 401],
    });
});

test('every pair of states', async () => {
    const results = { scheduled: [], held: [], cancelled: [] };
    for (const fromState of Object.keys(results)) {
        for (const state of ['scheduled', 'held', 'postponed', 'cancelled']) {
            const meeting = await editMeeting(await createMeeting(testServer, organiser), { state: fromState });
            const { body } = await sendPatch(meeting, { state, ...(state === 'postponed' && buildTimeRange(14)) });
            results[fromState].push(body.state ?? body.code);
        }
    }
    assert.deepEqual(results, {
        scheduled: ['scheduled', 'held', 'scheduled', 'cancelled'],
        held: ['invalid_transition', 'held', 'invalid_transition', 'invalid_transition'],
        cancelled: ['invalid_transition', 'invalid_transition', 'invalid_transition', 'cancelled'],
    });
});

test('postponing needs both times and a changed start', async () => {
    const meeting = await createAcceptedMeeting();
    const cases = [
        [{}, { start_at: 'new_times_required', end_at: 'new_times_required' }],
        [{ start_at: '2030-03-04T10:30:00Z' }, { end_at: 'new_times_required' }],
        [{ end_at: '2030-03-04T12:00:00Z' }, { start_at: 'new_times_required' }],
        [{ start_at: '2030-03-04T11:00:00+01:00', end_at: '2030-03-04T12:00:00Z' }, { start_at: 'new_times_required' }],
        [buildTimeRange(14, 13), { end_at: 'end_not_after_start' }],
    ];
    for (const [times, expectedErrors] of cases) {
        const response = await sendPatch(meeting, { state: 'postponed', ...times });
        assertFieldErrors(response, expectedErrors);
    }
    assert.deepEqual(await reloadMeeting(meeting), meeting);
});

test('a changed start sets previous_start_at and resets the responses; a changed end does neither', async () => {
    for (const state of ['postponed', undefined]) {
        const extended = await editMeeting(await createAcceptedMeeting(), buildTimeRange(10, 12));
        assert.deepEqual([extended.previous_start_at, extended.attendees[0].response], [null, 'accepted']);
        const moved = await editMeeting(extended, { state, ...buildTimeRange(14) });
        assert.deepEqual(
            [moved.previous_start_at, moved.attendees[0].response],
            ['2030-03-04T10:00:00.000Z', 'pending'],
        );
    }
});

test('a patch of one time is judged against the other', async () => {
    const meeting = await createMeeting(testServer, organiser);
    const cases = [
        [{ start_at: '2030-03-04T11:00:00Z' }, { end_at: 'end_not_after_start' }],
        [{ end_at: '2030-03-05T10:00:01Z' }, { end_at: 'duration_too_long' }],
        [
            { end_at: null, title: null },
            { title: 'required', end_at: 'required' },
        ],
        [{ updated_at: undefined }, { updated_at: 'required' }],
    ];
    for (const [fields, expectedErrors] of cases) {
        assertFieldErrors(await sendPatch(meeting, fields), expectedErrors);
    }
});

test('a changed location sets previous_location, which other edits keep', async () => {
    let meeting = await createAcceptedMeeting();
    const steps = [
        [{ location: 'Room 7' }, ['Room 7', 'Room 4']],
        [{ location: ' Room 7 ', title: 'Renamed' }, ['Room 7', 'Room 4']],
        [{ location: 'room 7 / example.com/a' }, ['room 7 / example.com/a', 'Room 4']],
        [{ location: '' }, [null, 'room 7 / example.com/a']],
        [{ location: 'Room 8' }, ['Room 8', null]],
    ];
    for (const [fields, expectedLocations] of steps) {
        meeting = await editMeeting(meeting, fields);
        assert.deepEqual([meeting.location, meeting.previous_location], expectedLocations);
    }
    assert.equal(meeting.attendees[0].response, 'accepted');
    assert.equal(meeting.updated_at, '2030-03-04T00:00:00.005Z');
});

test('an attendee must be active only when added, and loses access when removed', async () => {
    const formerMember = await insertMember(testServer);
    let meeting = await editMeeting(await createAcceptedMeeting(), { attendee_ids: [attendee.id, formerMember.id] });
    await deactivateMember(testServer, formerMember);
    meeting = await editMeeting(meeting, { attendee_ids: [attendee.id, formerMember.id, colleague.id] });
    assert.deepEqual(getResponsesByMemberId(meeting), {
        [attendee.id]: 'accepted',
        [formerMember.id]: 'pending',
        [colleague.id]: 'pending',
    });

    meeting = await editMeeting(meeting, { attendee_ids: null });
    assert.equal((await testServer.callApi(attendee, 'GET', `/meetings/${meeting.id}`)).status, 404);
    const response = await sendPatch(meeting, { title: 'Renamed', attendee_ids: [attendee.id, formerMember.id] });
    assertFieldErrors(response, { attendee_ids: 'member_unavailable' });
    assert.deepEqual(await reloadMeeting(meeting), meeting);
});

test('a patch that changes nothing writes nothing', async () => {
    const meeting = await createAcceptedMeeting();
    const fields = { title: ' Planning ', notes: '', attendee_ids: [organiser.id, attendee.id], ...buildTimeRange(10) };
    assert.deepEqual(await assertWritesNothing(testServer.pool, () => editMeeting(meeting, fields)), meeting);
});

test('of simultaneous edits one succeeds, and the others get it as current_item', async () => {
    const meeting = await createMeeting(testServer, organiser);
    const responses = await Promise.all(
        ['A', 'B', 'C'].map((title) => sendPatch(meeting, { title, attendee_ids: [attendee.id] })),
    );
    assert.deepEqual(responses.map(summariseResponse).sort(), [[200], [409, 'conflict'], [409, 'conflict']]);
    for (const { body } of responses) {
        assert.deepEqual(body.current_item ?? body, await reloadMeeting(meeting));
    }
});

for (const state of ['held', 'cancelled']) {
    test(`a ${state} meeting takes only new notes and deletion`, async () => {
        const meeting = await editMeeting(await createAcceptedMeeting(), { state });
        const refusedResponses = [
            await sendPatch(meeting, { title: 'Renamed', notes: 'Minutes' }),
            await sendPatch(meeting, { location: null }),
            await sendPatch(meeting, buildTimeRange(14)),
            await sendPatch(meeting, { attendee_ids: [] }),
            await sendMeetingResponse(testServer, attendee, meeting, 'declined'),
        ];
        assert.deepEqual(refusedResponses.map(summariseResponse), Array(5).fill([400, 'invalid_transition']));
        assert.equal((await editMeeting(meeting, { title: 'Planning', state, notes: 'Minutes' })).notes, 'Minutes');
        assert.equal((await testServer.callApi(organiser, 'DELETE', `/meetings/${meeting.id}`)).status, 204);
    });
}

test('simultaneous responses are both kept, and leave updated_at unchanged', async () => {
    const meeting = await createMeeting(testServer, organiser, { attendee_ids: [attendee.id, colleague.id] });
    await Promise.all([
        sendMeetingResponse(testServer, attendee, meeting, 'accepted', { start_at: '2030-03-04T12:00:00+02:00' }),
        sendMeetingResponse(testServer, colleague, meeting, 'declined'),
    ]);
    const stored = await reloadMeeting(meeting);
    assert.deepEqual(getResponsesByMemberId(stored), { [attendee.id]: 'accepted', [colleague.id]: 'declined' });
    assert.equal(stored.updated_at, meeting.updated_at);
    const response = await sendMeetingResponse(testServer, attendee, meeting, 'pending');
    assertFieldErrors(response, { response: 'invalid' });
});

test('a response to the old start never counts for the new one', async () => {
    const meeting = await createMeeting(testServer, organiser, { attendee_ids: [attendee.id] });
    const sendAcceptance = () =>
        sendMeetingResponse(testServer, attendee, meeting, 'accepted', { start_at: meeting.start_at });
    await Promise.all([sendPatch(meeting, buildTimeRange(14)), sendAcceptance()]);
    const response = await sendAcceptance();
    assertError(response, 409, 'conflict');
    assert.deepEqual(response.body.current_item, await reloadMeeting(meeting));
    assert.equal(response.body.current_item.attendees[0].response, 'pending');
});

test('a deleted meeting keeps its row and is a 404, except to a repeat with the same Idempotency-Key', async () => {
    const meeting = await createAcceptedMeeting();
    const url = `/meetings/${meeting.id}`;
    const headers = { 'idempotency-key': randomUUID() };
    const responses = [
        await testServer.callApi(organiser, 'DELETE', url, { headers }),
        await testServer.callApi(organiser, 'DELETE', url, { headers }),
        await testServer.callApi(organiser, 'DELETE', url),
        await testServer.callApi(organiser, 'GET', url),
        await sendPatch(meeting, { notes: 'Minutes' }),
        await sendMeetingResponse(testServer, attendee, meeting, 'declined'),
    ];
    assert.deepEqual(
        responses.map((response) => response.status),
        [204, 204, 404, 404, 404, 404],
    );
    const { rows } = await testServer.pool.query('SELECT deleted FROM meetings WHERE id = $1', [meeting.id]);
    assert.deepEqual(rows, [{ deleted: true }]);
});
