import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertWritesNothing } from '../../support/databaseFingerprint.js';
import { buildMeetingBody, buildTimeRange, createMeeting } from '../../support/meetingFixtures.js';
import { insertMember, insertMembers, insertOrganisation } from '../../support/memberFixtures.js';
import { assertError, assertFieldErrors } from '../../support/responseAssertions.js';
import { createMeetingTestServer } from './meetingTestServer.js';

const testServer = await createMeetingTestServer();
const [organiser, attendee] = await insertMembers(testServer, 2);

function sendCreate(fields, headers, member = organiser) {
    return testServer.callApi(member, 'POST', '/meetings', { body: buildMeetingBody(fields), headers });
}

async function countRows() {
    const { rows } = await testServer.pool.query(`
        SELECT (SELECT count(*) FROM meetings) AS meetings, (SELECT count(*) FROM notifications) AS notifications`);
    return rows[0];
}

test('POST /meetings normalises its input, and GET returns the same meeting', async () => {
    const id = randomUUID();
    const meeting = await createMeeting(testServer, organiser, {
        id: id.toUpperCase(),
        title: '  Planning ',
        start_at: '2030-03-04T15:45:00+05:45',
        location: ' Room 4 ',
        notes: '  ',
        attendee_ids: [attendee.id, organiser.id, attendee.id.toUpperCase()],
    });
    assert.deepEqual(meeting, {
        id,
        organiser_id: organiser.id,
        title: 'Planning',
        start_at: '2030-03-04T10:00:00.000Z',
        end_at: '2030-03-04T11:00:00.000Z',
        location: 'Room 4',
        previous_location: null,
        notes: null,
        state: 'scheduled',
        previous_start_at: null,
        attendees: [{ member_id: attendee.id, response: 'pending' }],
        updated_at: '2030-03-04T00:00:00.000Z',
    });
    assert.deepEqual((await testServer.callApi(attendee, 'GET', `/meetings/${id}`)).body, meeting);
});

test('a meeting without attendees is a personal appointment', async () => {
    for (const attendeeIds of [undefined, null, [], [organiser.id]]) {
        const meeting = await createMeeting(testServer, organiser, { attendee_ids: attendeeIds });
        assert.deepEqual(meeting.attendees, []);
    }
});

test('values at each limit are stored unchanged', async () => {
    const validFields = [
        buildTimeRange(10, 34),
        buildTimeRange(-1000),
        { title: '😀'.repeat(120), location: '😀'.repeat(200), notes: '😀'.repeat(2000) },
        // Each of these code points expands to several under Unicode normalisation.
        { location: String.fromCodePoint(...Array.from({ length: 200 }, (_, index) => 0x3300 + index)) },
        { title: "'); DROP TABLE meetings; --", location: '{"a": NULL}\\ 100%_' },
    ];
    for (const fields of validFields) {
        const { id } = await createMeeting(testServer, organiser, fields);
        const { body } = await testServer.callApi(organiser, 'GET', `/meetings/${id}`);
        assert.deepEqual(body, { ...body, ...fields });
    }
});

test('invalid input names its field and writes nothing', async () => {
    const inactiveMember = await insertMember(testServer, { active: false });
    const foreignMember = await insertMember(testServer, { org_id: (await insertOrganisation(testServer)).id });
    const cases = [
        [{ title: ' ' }, { title: 'required' }],
        [{ title: 'a'.repeat(121) }, { title: 'too_long' }],
        [{ location: 'a'.repeat(201) }, { location: 'too_long' }],
        [{ location: 'Room\u00004' }, { location: 'invalid_characters' }],
        [{ notes: 'a'.repeat(2001) }, { notes: 'too_long' }],
        [{ start_at: undefined }, { start_at: 'required' }],
        [{ start_at: '2030-03-04T10:00:00' }, { start_at: 'invalid_timestamp' }],
        [buildTimeRange(10, 10), { end_at: 'end_not_after_start' }],
        [buildTimeRange(10, 9), { end_at: 'end_not_after_start' }],
        [{ end_at: '2030-03-05T10:00:00.001Z' }, { end_at: 'duration_too_long' }],
        [{ state: 'held' }, { state: 'unknown_field' }],
        [{ organiser_id: attendee.id }, { organiser_id: 'unknown_field' }],
        [{ attendee_ids: ['1'] }, { attendee_ids: 'invalid_id' }],
        ...[randomUUID(), inactiveMember.id, foreignMember.id].map((memberId) => [
            { attendee_ids: [attendee.id, memberId] },
            { attendee_ids: 'member_unavailable' },
        ]),
    ];
    await assertWritesNothing(testServer.pool, async () => {
        for (const [fields, expectedErrors] of cases) {
            assertFieldErrors(await sendCreate(fields), expectedErrors);
        }
    });
});

test('a meeting takes 500 attendees besides its organiser, and no more', async () => {
    const { rows } = await testServer.pool.query(
        `INSERT INTO members (org_id, username, display_name)
         SELECT $1, index, index FROM generate_series(1, 501) AS index RETURNING id`,
        [organiser.org_id],
    );
    const memberIds = rows.map((row) => row.id);
    const meeting = await createMeeting(testServer, organiser, { attendee_ids: [organiser.id, ...memberIds.slice(1)] });
    assert.equal(meeting.attendees.length, 500);
    const response = await sendCreate({ attendee_ids: memberIds });
    assertFieldErrors(response, { attendee_ids: 'too_many' });
});

test('a taken id is a 409 that neither reveals nor changes the meeting', async () => {
    const meeting = await createMeeting(testServer, organiser, { title: 'Confidential' });
    const response = await sendCreate({ id: meeting.id, attendee_ids: [organiser.id] }, {}, attendee);
    assertError(response, 409, 'already_exists');
    assert.doesNotMatch(JSON.stringify(response.body), /Confidential/);
    assert.deepEqual((await testServer.callApi(organiser, 'GET', `/meetings/${meeting.id}`)).body, meeting);
});

test('simultaneous creates with one Idempotency-Key make one meeting and one invite', async () => {
    for (const id of [undefined, randomUUID()]) {
        const { meetings, notifications } = await countRows();
        const fields = { id, location: 'Room 9', attendee_ids: [attendee.id] };
        const headers = { 'idempotency-key': randomUUID() };
        const responses = await Promise.all([1, 2, 3].map(() => sendCreate(fields, headers)));
        for (const { status, body } of responses) {
            assert.deepEqual([status, body], [201, responses[0].body]);
        }
        assert.deepEqual(await countRows(), { meetings: meetings + 1, notifications: notifications + 1 });
    }
});
