import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeRange, createMeeting, sendMeetingPatch } from '../../support/meetingFixtures.js';
import { insertMembers, insertOrganisation } from '../../support/memberFixtures.js';
import { createMeetingTestServer } from './meetingTestServer.js';

const testServer = await createMeetingTestServer();

/** Returns four admins of a new organisation, so that no other test's meetings are among their suggestions. */
async function insertIsolatedMembers(organisationFields) {
    const organisation = await insertOrganisation(testServer, organisationFields);
    return insertMembers(testServer, 4, { org_id: organisation.id, is_admin: true });
}

function createMeetingPerOrganiser(organisers, location) {
    return Promise.all(organisers.map((organiser) => createMeeting(testServer, organiser, { location })));
}

/** Returns each suggestion as `[location, is_shared]`. */
async function listSuggestions(member) {
    const { body } = await testServer.callApi(member, 'GET', '/meeting-locations');
    return body.items.map((item) => [item.location, item.is_shared]);
}

test('suggestions come from the meetings that the member can open', async () => {
    const [organiser, attendee, admin] = await insertIsolatedMembers();
    const location = 'Room 4 / https://meet.example.com/a?pwd=x';
    const meeting = await createMeeting(testServer, organiser, { location, attendee_ids: [attendee.id] });
    await createMeeting(testServer, organiser, { location: null });
    assert.deepEqual(await listSuggestions(organiser), [[location, false]]);
    assert.deepEqual(await listSuggestions(attendee), [[location, false]]);
    assert.deepEqual(await listSuggestions(admin), []);

    await sendMeetingPatch(testServer, organiser, meeting, { attendee_ids: [] });
    assert.deepEqual(await listSuggestions(attendee), []);
    await testServer.callApi(organiser, 'DELETE', `/meetings/${meeting.id}`);
    assert.deepEqual(await listSuggestions(organiser), []);
});

test('spellings that differ in case, spacing or Unicode form are one suggestion, in the most common one', async () => {
    const [member, ...organisers] = await insertIsolatedMembers();
    for (const location of [
        'CAFÉ MÜLLER',
        'Café Müller',
        'Café Müller'.normalize('NFD'),
        'Café Müller',
        'café\u00a0 müller',
    ]) {
        await createMeeting(testServer, member, { location });
    }
    assert.deepEqual(await listSuggestions(member), [['Café Müller', false]]);
    await createMeetingPerOrganiser(organisers, 'café müller');
    assert.deepEqual(await listSuggestions(member), [['Café Müller', true]]);
});

test("recent and frequent locations rank first, and colleagues' current rooms before the member's old ones", async () => {
    const [member, ...organisers] = await insertIsolatedMembers();
    const ageDaysByLocation = { 'Room 1': [300, 301, 302, 303], 'Room 2': [2, 3, 4], 'Room 3': [1], 'Room 4': [10] };
    for (const [location, ageDaysList] of Object.entries(ageDaysByLocation)) {
        for (const ageDays of ageDaysList) {
            await createMeeting(testServer, member, { location, ...buildTimeRange(-24 * ageDays) });
        }
    }
    await createMeetingPerOrganiser(organisers, 'Room 5');
    const locations = (await listSuggestions(member)).map(([location]) => location);
    assert.deepEqual(locations, ['Room 2', 'Room 3', 'Room 4', 'Room 5', 'Room 1']);
});

test('a physical location is shared exactly while three organisers of the organisation use it', async () => {
    const [member, first, second, third] = await insertIsolatedMembers();
    await createMeetingPerOrganiser(await insertIsolatedMembers(), 'Room 4');
    await createMeetingPerOrganiser([first, first, first, second], 'Room 4');
    assert.deepEqual(await listSuggestions(member), []);

    const meeting = await createMeeting(testServer, third, { location: 'room  4 / https://meet.example.com/a' });
    assert.deepEqual(await listSuggestions(member), [['Room 4', true]]);
    assert.deepEqual(await listSuggestions(third), [
        ['room  4 / https://meet.example.com/a', false],
        ['Room 4', true],
    ]);

    const { body: moved } = await sendMeetingPatch(testServer, third, meeting, { location: 'Room 7' });
    assert.deepEqual(await listSuggestions(member), []);
    await sendMeetingPatch(testServer, third, moved, { location: 'Room 4' });
    assert.deepEqual(await listSuggestions(member), [['Room 4', true]]);
    await testServer.callApi(third, 'DELETE', `/meetings/${meeting.id}`);
    assert.deepEqual(await listSuggestions(member), []);
});

test('simultaneous bookings and room swaps keep both rooms shared', async () => {
    const [member, ...organisers] = await insertIsolatedMembers();
    const rooms = ['Room 4', 'Room 7'];
    const meetingsByRoom = await Promise.all(rooms.map((room) => createMeetingPerOrganiser(organisers, room)));
    const responses = await Promise.all(
        organisers.flatMap((organiser, index) =>
            meetingsByRoom.map((meetings, roomIndex) =>
                sendMeetingPatch(testServer, organiser, meetings[index], { location: rooms[1 - roomIndex] }),
            ),
        ),
    );
    assert.deepEqual(
        responses.map((response) => response.status),
        Array(6).fill(200),
    );
    assert.deepEqual(await listSuggestions(member), [
        ['Room 4', true],
        ['Room 7', true],
    ]);
});

for (const phoneRegion of [null, 'DE']) {
    test(`other people's links, numbers, IDs and passcodes never appear, with phone_region ${phoneRegion}`, async () => {
        const [member, ...organisers] = await insertIsolatedMembers({ phone_region: phoneRegion });
        const privateTexts = [
            'https://meet.example.com/a?pwd=secret',
            'meet.example.com/abc-def',
            'zoommtg://example.com/join?confno=8451234567',
            '+1 202-555-0100,,4321#',
            '030 23125000',
            'Zoom ID 845 123 4567',
            'Meeting ID: 845 123 4567 Passcode: hunter2',
            'PIN 4321',
            'Microsoft Teams Meeting',
        ];
        for (const text of privateTexts) {
            await createMeetingPerOrganiser(organisers, text);
            await createMeetingPerOrganiser(organisers, `Room 4, ${text}`);
            assert.deepEqual(await listSuggestions(member), [['Room 4', true]], text);
        }
    });
}

test('there are at most 200 suggestions, and one-off links do not displace a shared room', async () => {
    const [member, ...organisers] = await insertIsolatedMembers();
    await createMeetingPerOrganiser(organisers, 'Room 4');
    for (let index = 0; index < 201; index += 1) {
        await createMeeting(testServer, member, { location: `https://meet.example.com/${index}` });
    }
    const suggestions = await listSuggestions(member);
    assert.equal(suggestions.length, 200);
    assert.deepEqual(suggestions.at(-1), ['Room 4', true]);
});
