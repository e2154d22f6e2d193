import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCHEDULED_JOBS } from '@crewdue/server/jobs/scheduledJobs';
import { buildTimeRange } from '../../support/meetingFixtures.js';
import { insertMembers } from '../../support/memberFixtures.js';
import { createMeetingTestServer } from './meetingTestServer.js';

const testServer = await createMeetingTestServer({ DEFAULT_PHONE_REGION: 'GB' });
const range = buildTimeRange(10);

async function importMeeting(organiser, location) {
    const { rows } = await testServer.pool.query(
        `INSERT INTO meetings (org_id, organiser_id, title, start_at, end_at, location)
        VALUES ($1, $2, 'Imported', $3, $4, $5) RETURNING id`,
        [organiser.org_id, organiser.id, range.start_at, range.end_at, location],
    );
    return rows[0].id;
}

async function listItems(member, path, query) {
    return (await testServer.callApi(member, 'GET', path, { query })).body.items;
}

test('imported locations count for conflicts and suggestions after the backfill job', async () => {
    const [colleague, ...organisers] = await insertMembers(testServer, 4);
    const locations = ['Room 4, PIN 1234', '020 7946 0958,,1234 Room 4', 'Room 4 / meet.example.com/a'];
    await Promise.all(organisers.map((organiser, index) => importMeeting(organiser, locations[index])));
    await SCHEDULED_JOBS.find(({ name }) => name === 'backfill-location-columns').run(testServer);

    assert.deepEqual(await listItems(colleague, '/meeting-locations'), [{ location: 'Room 4', is_shared: true }]);
    assert.deepEqual(
        await listItems(colleague, '/meeting-locations/conflicts', { location: 'room 4', ...range }),
        Array(3).fill({ ...range, meeting_id: null, title: null }),
    );
});

test('a meeting that is imported with its organiser among the attendees is listed once', async () => {
    const [organiser, attendee] = await insertMembers(testServer, 2);
    await testServer.pool.query('INSERT INTO meeting_attendees (meeting_id, member_id) VALUES ($1, $2), ($1, $3)', [
        await importMeeting(organiser, null),
        organiser.id,
        attendee.id,
    ]);
    assert.deepEqual(
        (await listItems(organiser, '/meetings')).map((meeting) => meeting.attendees),
        [[{ member_id: attendee.id, response: 'pending' }]],
    );
});
