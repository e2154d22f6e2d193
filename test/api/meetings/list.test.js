import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canOpenMeeting } from '@crewdue/domain/meetings/permissions';
import { compareMeetings, matchesMeetingFilter } from '@crewdue/domain/meetings/rules';
import fc from 'fast-check';
import { buildTimeRange, createMeeting, sendMeetingPatch, sendMeetingResponse } from '../../support/meetingFixtures.js';
import { insertMembers } from '../../support/memberFixtures.js';
import { listAllPages } from '../../support/paging.js';
import { assertFieldErrors } from '../../support/responseAssertions.js';
import { createMeetingTestServer } from './meetingTestServer.js';

const SEED = 4;

const testServer = await createMeetingTestServer();

async function listTitles(member, query) {
    return (await listAllPages(testServer, member, '/meetings', query)).map((meeting) => meeting.title);
}

test('the overlap range is half-open, and either bound may be absent', async () => {
    const [organiser] = await insertMembers(testServer, 1);
    const hoursByTitle = {
        allDay: [0.5, 24.5],
        before: [23, 24],
        overnight: [23.5, 25],
        last: [47, 49],
        after: [48, 49],
    };
    for (const [title, hours] of Object.entries(hoursByTitle).reverse()) {
        await createMeeting(testServer, organiser, { title, ...buildTimeRange(...hours) });
    }
    const from = { overlap_from: '2030-03-05T01:00:00+01:00' };
    const to = { overlap_to: '2030-03-06T00:00:00Z' };
    assert.deepEqual(await listTitles(organiser, { ...from, ...to }), ['allDay', 'overnight', 'last']);
    assert.deepEqual(await listTitles(organiser, from), ['allDay', 'overnight', 'last', 'after']);
    assert.deepEqual(await listTitles(organiser, to), ['allDay', 'before', 'overnight', 'last']);
    const widestRange = { overlap_from: '0001-01-01T00:00:00Z', overlap_to: '9999-12-31T23:59:59Z' };
    assert.deepEqual(await listTitles(organiser, widestRange), Object.keys(hoursByTitle));
});

test('cancelled and declined meetings stay listed, deleted ones do not, and an admin sees only their own', async () => {
    const [organiser, attendee, admin] = await insertMembers(testServer, 3, { is_admin: true });
    const [cancelled, declined, deleted] = await Promise.all(
        ['cancelled', 'declined', 'deleted'].map((title, index) =>
            createMeeting(testServer, organiser, { title, attendee_ids: [attendee.id], ...buildTimeRange(index) }),
        ),
    );
    await sendMeetingPatch(testServer, organiser, cancelled, { state: 'cancelled' });
    await sendMeetingResponse(testServer, attendee, declined, 'declined');
    await testServer.callApi(organiser, 'DELETE', `/meetings/${deleted.id}`);
    assert.deepEqual(await listTitles(organiser), ['cancelled', 'declined']);
    assert.deepEqual(await listTitles(attendee), ['cancelled', 'declined']);
    assert.deepEqual(await listTitles(admin), []);
});

test('a postponed meeting moves to its new day for kept and added attendees', async () => {
    const members = await insertMembers(testServer, 3);
    const [organiser, keptAttendee] = members;
    const meeting = await createMeeting(testServer, organiser, { attendee_ids: [keptAttendee.id] });
    const patch = { state: 'postponed', attendee_ids: members.map(({ id }) => id), ...buildTimeRange(100) };
    await sendMeetingPatch(testServer, organiser, meeting, patch);
    for (const member of members) {
        assert.deepEqual(await listTitles(member, { overlap_to: '2030-03-08T00:00:00Z' }), []);
        assert.deepEqual(await listTitles(member, { overlap_from: '2030-03-08T00:00:00Z' }), ['Planning']);
    }
});

test('an invalid query is a 400', async () => {
    const cases = [
        [{ cursor: 'abc' }, { cursor: 'invalid_cursor' }],
        [{ limit: 201 }, { limit: 'out_of_range' }],
        [{ overlap_from: '2030-03-05' }, { overlap_from: 'invalid_timestamp' }],
    ];
    const [member] = await insertMembers(testServer, 1);
    for (const [query, expectedErrors] of cases) {
        const response = await testServer.callApi(member, 'GET', '/meetings', { query });
        assertFieldErrors(response, expectedErrors);
    }
});

test("the pages of any range equal the domain's visibility, filter and order", async () => {
    const members = await insertMembers(testServer, 4);
    const memberArbitrary = fc.constantFrom(...members);
    const rangeArbitrary = fc
        .tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }))
        .map(([slotIndex, slotCount]) => buildTimeRange(4 * slotIndex, 4 * (slotIndex + slotCount)));
    const meetingArbitrary = fc.tuple(memberArbitrary, rangeArbitrary, fc.subarray(members.map(({ id }) => id)));
    const meetings = await Promise.all(
        fc
            .sample(meetingArbitrary, { seed: SEED, numRuns: 30 })
            .map(([organiser, range, attendeeIds]) =>
                createMeeting(testServer, organiser, { ...range, attendee_ids: attendeeIds }),
            ),
    );
    const property = fc.asyncProperty(
        memberArbitrary,
        rangeArbitrary,
        fc.integer({ min: 1, max: 9 }),
        async (member, range, limit) => {
            const query = { overlap_from: range.start_at, overlap_to: range.end_at, limit };
            const expectedMeetings = meetings
                .filter((meeting) => canOpenMeeting(member, meeting) && matchesMeetingFilter(meeting, query))
                .sort(compareMeetings);
            assert.deepEqual(await listAllPages(testServer, member, '/meetings', query), expectedMeetings);
        },
    );
    await fc.assert(property, { seed: SEED, numRuns: 40 });
});
