import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { sendMeetingPatch, sendMeetingResponse } from '../../support/meetingFixtures.js';
import { deactivateMember } from '../../support/memberFixtures.js';
import { requestTaskEdit } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';
import {
    getNotificationPage,
    listEmails,
    listPushes,
    registerDevice,
    savePreferences,
} from '../../support/notificationFixtures.js';
import {
    buildRelativeTimestamp,
    createMeetingStartingIn,
    HOUR_MS,
    insertRecipient,
    insertTaskDueIn,
    listReminderLogs,
    listReminderTitles,
    MINUTE_MS,
    runReminderCycle,
} from './fixtures.js';

const testServer = await createTestServer({ env: { ORGANISATION_TIMEZONE: 'Europe/Berlin' } });
after(testServer.close);
const { clock, callApi, smsSender } = testServer;
beforeEach(() => clock.setTime('2030-01-08T12:00:00Z'));

async function listTitlesAfterScan(member) {
    await runReminderCycle(testServer);
    return listReminderTitles(testServer, member);
}

for (const leadMinutes of [15, 30, 60, 1440]) {
    test(`a lead time of ${leadMinutes} minutes reminds at exactly that time, and once`, async () => {
        const member = await insertRecipient(testServer);
        await savePreferences(testServer, member, { lead_minutes: leadMinutes });
        await insertTaskDueIn(testServer, member, leadMinutes * MINUTE_MS + 1);
        await createMeetingStartingIn(testServer, member, leadMinutes * MINUTE_MS + 1);

        for (const expectedCount of [0, 2, 2]) {
            assert.equal((await listTitlesAfterScan(member)).length, expectedCount);
            assert.equal(listEmails(testServer, member).length, expectedCount);
            clock.advanceTime(1);
        }
    });
}

test('before_due goes to each assignee by their own lead time, and not to the creator', async () => {
    const [creator, longLeadMember, shortLeadMember] = await Promise.all(
        [1, 2, 3].map(() => insertRecipient(testServer)),
    );
    await savePreferences(testServer, longLeadMember, { lead_minutes: 60 });
    await insertTaskDueIn(testServer, creator, 45 * MINUTE_MS, {
        assignee_ids: [longLeadMember.id, shortLeadMember.id],
    });

    assert.deepEqual(await listTitlesAfterScan(longLeadMember), ['Pump']);
    assert.deepEqual(await listTitlesAfterScan(shortLeadMember), []);
    clock.advanceTime(15 * MINUTE_MS);
    assert.deepEqual(await listTitlesAfterScan(shortLeadMember), ['Pump']);
    assert.deepEqual(await listTitlesAfterScan(creator), []);
});

test('before_due and before_meeting go only before the time has passed', async () => {
    const member = await insertRecipient(testServer);
    for (const offsetMs of [0, 1]) {
        await insertTaskDueIn(testServer, member, offsetMs, { title: `In ${offsetMs} ms` });
        await createMeetingStartingIn(testServer, member, offsetMs, { title: `In ${offsetMs} ms` });
    }
    assert.deepEqual(await listTitlesAfterScan(member), ['In 1 ms', 'In 1 ms']);
});

test('overdue goes from exactly 1 hour to exactly 7 days after the due time', async () => {
    const member = await insertRecipient(testServer);
    await insertTaskDueIn(testServer, member, -HOUR_MS + 1, { title: 'Under 1 hour' });
    await insertTaskDueIn(testServer, member, -HOUR_MS, { title: '1 hour' });
    await insertTaskDueIn(testServer, member, -168 * HOUR_MS, { title: '7 days' });
    await insertTaskDueIn(testServer, member, -168 * HOUR_MS - 1, { title: 'Over 7 days' });
    assert.deepEqual(await listTitlesAfterScan(member), ['7 days', '1 hour']);
});

test('overdue goes once to the assignees, and in the app only to a creator who is not one', async () => {
    const [creator, assignee] = [await insertRecipient(testServer), await insertRecipient(testServer)];
    const pushToken = await registerDevice(testServer, creator);
    await insertTaskDueIn(testServer, creator, -HOUR_MS, { assignee_ids: [assignee.id] });
    await runReminderCycle(testServer);
    clock.advanceTime(24 * HOUR_MS);
    await runReminderCycle(testServer);

    assert.deepEqual(await listReminderLogs(testServer, assignee), ['overdue email sent 1', 'overdue in_app sent 1']);
    assert.deepEqual(await listReminderLogs(testServer, creator), ['overdue in_app sent 1']);
    assert.deepEqual(listPushes(testServer, pushToken), []);
    const { items } = await getNotificationPage(testServer, creator);
    assert.deepEqual(
        items.map(({ kind, body }) => [kind, body]),
        [['task_overdue', 'Overdue since Tue 8 Jan 2030, 12:00 CET']],
    );
});

test('only open tasks and scheduled meetings remind', async () => {
    const member = await insertRecipient(testServer);
    for (const offsetMs of [-HOUR_MS, MINUTE_MS]) {
        for (const state of ['in_progress', 'done', 'cancelled']) {
            await insertTaskDueIn(testServer, member, offsetMs, { title: state, state });
        }
        await insertTaskDueIn(testServer, member, offsetMs, { deleted: true });
    }
    for (const state of ['held', 'cancelled']) {
        await sendMeetingPatch(testServer, member, await createMeetingStartingIn(testServer, member, MINUTE_MS), {
            state,
        });
    }
    const meeting = await createMeetingStartingIn(testServer, member, MINUTE_MS);
    await callApi(member, 'DELETE', `/meetings/${meeting.id}`);

    assert.deepEqual(await listTitlesAfterScan(member), ['in_progress', 'in_progress']);
});

test('before_meeting goes to the organiser and to active attendees who have not declined', async () => {
    const members = await Promise.all(Array.from({ length: 5 }, () => insertRecipient(testServer)));
    const [organiser, pending, accepted, declined, inactive] = members;
    const attendee_ids = [pending.id, accepted.id, declined.id, inactive.id];
    const meeting = await createMeetingStartingIn(testServer, organiser, MINUTE_MS, { attendee_ids });
    await sendMeetingResponse(testServer, accepted, meeting, 'accepted');
    await sendMeetingResponse(testServer, declined, meeting, 'declined');
    await deactivateMember(testServer, inactive);
    await runReminderCycle(testServer);

    const titles = await Promise.all(members.map((member) => listReminderTitles(testServer, member)));
    assert.deepEqual(titles, [['Handover'], ['Handover'], ['Handover'], [], []]);
});

test('a moved task or meeting reminds again, and a renamed one does not', async () => {
    const member = await insertRecipient(testServer);
    const task = await insertTaskDueIn(testServer, member, MINUTE_MS);
    const meeting = await createMeetingStartingIn(testServer, member, 2 * MINUTE_MS);
    await runReminderCycle(testServer);
    const { body: renamedTask } = await requestTaskEdit(testServer, member, task, { title: 'Valve' });
    assert.deepEqual(await listTitlesAfterScan(member), ['Pump', 'Handover']);

    await requestTaskEdit(testServer, member, renamedTask, {
        due_at: buildRelativeTimestamp(testServer, 3 * MINUTE_MS),
    });
    await sendMeetingPatch(testServer, member, meeting, {
        start_at: buildRelativeTimestamp(testServer, 4 * MINUTE_MS),
    });
    assert.deepEqual(await listTitlesAfterScan(member), ['Pump', 'Handover', 'Valve', 'Handover']);
    assert.equal(listEmails(testServer, member).length, 4);
});

test('one reminder makes one notification and one message a channel, with the title, local time and location', async () => {
    const member = await insertRecipient(testServer, { display_name: 'Ben', phone: '+4915112345678' });
    const pushToken = await registerDevice(testServer, member);
    await savePreferences(testServer, member, { sms: true, timezone: 'Asia/Tokyo' });
    const location = 'Room 4, https://meet.example.test/j/1?pwd=a&b=c';
    await createMeetingStartingIn(testServer, member, 20 * MINUTE_MS, { location });
    await runReminderCycle(testServer);

    const { items } = await getNotificationPage(testServer, member);
    assert.deepEqual(
        items.map(({ kind, title }) => [kind, title]),
        [['meeting_reminder', 'Handover']],
    );
    assert.equal(items[0].body, 'Starts Tue 8 Jan 2030, 21:20 GMT+9 · Room 4, meet.example.test');
    assert.deepEqual(
        listPushes(testServer, pushToken).map(({ body }) => body),
        [items[0].body],
    );
    assert.deepEqual(smsSender.sentMessages, [
        { to: '+4915112345678', text: `Starts Tue 8 Jan 2030, 21:20 GMT+9: Handover\nLocation: ${location}` },
    ]);
    const [email] = listEmails(testServer, member);
    assert.equal(email.subject, 'Meeting reminder: Handover');
    assert.deepEqual(email.text.split('\n').slice(0, 4), [
        'Handover',
        '',
        'Starts Tue 8 Jan 2030, 21:20 GMT+9 (Asia/Tokyo)',
        `Location: ${location}`,
    ]);
    assert.deepEqual(
        await listReminderLogs(testServer, member),
        ['email', 'in_app', 'push', 'sms'].map((channel) => `before_meeting ${channel} sent 1`),
    );
});

test('a channel that is on but has no address or device is not logged', async () => {
    const member = await insertRecipient(testServer, { email: null });
    await savePreferences(testServer, member, { sms: true });
    await insertTaskDueIn(testServer, member, MINUTE_MS);
    await runReminderCycle(testServer);
    assert.deepEqual(await listReminderLogs(testServer, member), ['before_due in_app sent 1']);
});

test('turning channels on later sends no backlog', async () => {
    const member = await insertRecipient(testServer, { phone: '+4915100000000' });
    await registerDevice(testServer, member);
    await savePreferences(testServer, member, { push: false, email: false, sms: false });
    await insertTaskDueIn(testServer, member, MINUTE_MS);
    await runReminderCycle(testServer);
    await savePreferences(testServer, member, { push: true, email: true, sms: true });
    await runReminderCycle(testServer);
    assert.deepEqual(await listReminderLogs(testServer, member), ['before_due in_app sent 1']);
});
