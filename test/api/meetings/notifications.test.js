import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeRange, createMeeting, sendMeetingPatch, sendMeetingResponse } from '../../support/meetingFixtures.js';
import { deactivateMember, insertMember } from '../../support/memberFixtures.js';
import { savePreferences } from '../../support/notificationFixtures.js';
import { createMeetingTestServer } from './meetingTestServer.js';

const testServer = await createMeetingTestServer({ ORGANISATION_TIMEZONE: 'Europe/Berlin' });
const [ana, ben, cleo, dan] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dan'].map((name) => insertMember(testServer, { display_name: name })),
);

/** Deletes the notifications about `meeting`, and returns each as `[recipient, kind, title, body]`. */
async function drainNotifications(meeting) {
    const { rows } = await testServer.pool.query({
        text: `DELETE FROM notifications USING members
               WHERE members.id = member_id AND target_type = 'meeting' AND target_id = $1
               RETURNING display_name, kind, title, body`,
        values: [meeting.id],
        rowMode: 'array',
    });
    return rows.sort();
}

async function createMeetingWithoutInvites(fields) {
    const meeting = await createMeeting(testServer, ana, {
        location: 'Room 4',
        attendee_ids: [ben.id, cleo.id],
        ...fields,
    });
    await drainNotifications(meeting);
    return meeting;
}

function buildExpectedNotices(body, title = 'Planning') {
    return ['Ben', 'Cleo'].map((recipient) => [recipient, 'meeting_changed', title, body]);
}

test("an invite names the organiser, the start in the recipient's timezone, and the location", async () => {
    const eve = await insertMember(testServer, { display_name: 'Eve' });
    await savePreferences(testServer, eve, { timezone: 'Asia/Kathmandu' });
    const meeting = await createMeeting(testServer, ana, {
        location: 'Room 4 / https://meet.example.com/a?pwd=x',
        attendee_ids: [ana.id, ben.id, eve.id],
    });
    assert.deepEqual(await drainNotifications(meeting), [
        [
            'Ben',
            'meeting_invite',
            'Planning',
            'Ana invited you · Mon 4 Mar 2030, 11:00 CET · Room 4 / meet.example.com',
        ],
        [
            'Eve',
            'meeting_invite',
            'Planning',
            'Ana invited you · Mon 4 Mar 2030, 15:45 GMT+5:45 · Room 4 / meet.example.com',
        ],
    ]);
});

const CHANGE_CASES = [
    [{ location: 'Room 7' }, 'Ana changed this meeting · Room 4 → Room 7'],
    [{ location: null }, 'Ana changed this meeting · Location removed (was Room 4)'],
    [{ location: 'Room 7' }, 'Ana changed this meeting · Location: Room 7', { location: null }],
    [
        { location: 'https://meet.example.com/b' },
        'Ana changed this meeting · Location updated: meet.example.com',
        { location: 'https://meet.example.com/a' },
    ],
    [buildTimeRange(14), 'Ana changed this meeting · New time: Mon 4 Mar 2030, 15:00 CET'],
    [buildTimeRange(10, 12), 'Ana changed this meeting · New end time: Mon 4 Mar 2030, 13:00 CET'],
    [{ title: 'Review' }, 'Ana changed this meeting · New title (was “Planning”)'],
    [{ notes: 'Agenda' }, 'Ana changed this meeting · Notes updated'],
    [{ state: 'held' }, 'Ana marked this meeting as held'],
    [{ state: 'cancelled' }, 'Ana cancelled this meeting'],
    [
        { state: 'postponed', location: 'Room 7', notes: 'Agenda', ...buildTimeRange(34) },
        'Ana postponed this meeting · New time: Tue 5 Mar 2030, 11:00 CET · Room 4 → Room 7 · Notes updated',
    ],
];

for (const [patch, expectedBody, initialFields] of CHANGE_CASES) {
    test(`every attendee is told once: ${expectedBody}`, async () => {
        const meeting = await createMeetingWithoutInvites(initialFields);
        await sendMeetingPatch(testServer, ana, meeting, patch);
        assert.deepEqual(await drainNotifications(meeting), buildExpectedNotices(expectedBody, patch.title));
    });
}

test('new notes on a cancelled meeting do not announce the cancellation again', async () => {
    const { body: meeting } = await sendMeetingPatch(testServer, ana, await createMeetingWithoutInvites(), {
        state: 'cancelled',
    });
    await drainNotifications(meeting);
    await sendMeetingPatch(testServer, ana, meeting, { state: 'cancelled', notes: 'Flooded' });
    assert.deepEqual(
        await drainNotifications(meeting),
        buildExpectedNotices('Ana changed this meeting · Notes updated'),
    );
});

test('a change to the attendee list alone notifies only those added or removed', async () => {
    const meeting = await createMeetingWithoutInvites({ location: null });
    await sendMeetingPatch(testServer, ana, meeting, { title: 'Planning', attendee_ids: [ben.id, dan.id] });
    assert.deepEqual(await drainNotifications(meeting), [
        ['Cleo', 'meeting_changed', 'Planning', 'Ana removed you from this meeting · Mon 4 Mar 2030, 11:00 CET'],
        ['Dan', 'meeting_invite', 'Planning', 'Ana invited you · Mon 4 Mar 2030, 11:00 CET'],
    ]);
});

test('a removed attendee is not told the new title, time or location', async () => {
    const meeting = await createMeetingWithoutInvites({ attendee_ids: [cleo.id] });
    const patch = { title: 'Salaries', location: 'Room 7', attendee_ids: [dan.id], ...buildTimeRange(14) };
    await sendMeetingPatch(testServer, ana, meeting, patch);
    assert.deepEqual(await drainNotifications(meeting), [
        ['Cleo', 'meeting_changed', 'Planning', 'Ana removed you from this meeting · Mon 4 Mar 2030, 11:00 CET'],
        ['Dan', 'meeting_invite', 'Salaries', 'Ana invited you · Mon 4 Mar 2030, 15:00 CET · Room 7'],
    ]);
});

test('a deletion notifies every active attendee, also one who declined', async () => {
    const formerMember = await insertMember(testServer);
    const meeting = await createMeeting(testServer, ana, { attendee_ids: [ben.id, cleo.id, formerMember.id] });
    await sendMeetingResponse(testServer, ben, meeting, 'declined');
    await deactivateMember(testServer, formerMember);
    await drainNotifications(meeting);
    await testServer.callApi(ana, 'DELETE', `/meetings/${meeting.id}`);
    assert.deepEqual(
        await drainNotifications(meeting),
        buildExpectedNotices('Ana deleted this meeting · Mon 4 Mar 2030, 11:00 CET'),
    );
});

test('a decline notifies the organiser once', async () => {
    const meeting = await createMeetingWithoutInvites();
    await Promise.all([1, 2, 3].map(() => sendMeetingResponse(testServer, ben, meeting, 'declined')));
    assert.deepEqual(await drainNotifications(meeting), [
        ['Ana', 'meeting_changed', 'Planning', 'Ben declined this meeting'],
    ]);
});

test('an acceptance, a patch that changes nothing and a refused patch notify nobody', async () => {
    const meeting = await createMeetingWithoutInvites();
    const responses = [
        await sendMeetingResponse(testServer, ben, meeting, 'accepted'),
        await sendMeetingPatch(testServer, ana, meeting, { location: 'Room 4', attendee_ids: [cleo.id, ben.id] }),
        await sendMeetingPatch(testServer, ana, meeting, { location: 'Room 7', state: 'postponed' }),
    ];
    assert.deepEqual(
        responses.map((response) => response.status),
        [200, 200, 400],
    );
    assert.deepEqual(await drainNotifications(meeting), []);
});
