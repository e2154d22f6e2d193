import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { UnregisteredDeviceError } from '@crewdue/server/integrations/gorushSender';
import { createBoss, REMINDER_QUEUES_BY_CHANNEL } from '@crewdue/server/jobs/jobQueue';
import { enqueueDueReminders } from '@crewdue/server/reminders/scan';
import { advanceTime, drainDeliveryQueues } from '../../support/deliveryJobs.js';
import { sendMeetingPatch } from '../../support/meetingFixtures.js';
import { deactivateMember } from '../../support/memberFixtures.js';
import { insertTasks, requestStateChange, requestTaskEdit } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { listEmails, listPushes, registerDevice, savePreferences } from '../../support/notificationFixtures.js';
import {
    buildRelativeTimestamp,
    createMeetingStartingIn,
    HOUR_MS,
    insertRecipient,
    insertTaskDueIn,
    listReminderLogs,
    MINUTE_MS,
    runReminderCycle,
} from './fixtures.js';

const testServer = await createTestServer({ now: '2030-01-08T12:00:00Z' });
after(testServer.close);
const { server, pool, clock, callApi, emailSender } = testServer;
const owner = await insertRecipient(testServer, { email: null });

async function insertDueTask(memberFields) {
    const member = await insertRecipient(testServer, memberFields);
    return { member, task: await insertTaskDueIn(testServer, owner, 20 * MINUTE_MS, { assignee_ids: [member.id] }) };
}

async function createDueMeeting() {
    const member = await insertRecipient(testServer);
    const meeting = await createMeetingStartingIn(testServer, owner, 20 * MINUTE_MS, { attendee_ids: [member.id] });
    return { member, meeting };
}

async function getEmailLog(member) {
    const { rows } = await pool.query(
        `SELECT status, attempt_count, sent_at FROM reminder_logs WHERE member_id = $1 AND channel = 'email'`,
        [member.id],
    );
    return rows[0];
}

function mockEmailFailure(context) {
    return context.mock.method(emailSender, 'send', () => Promise.reject(new Error('SMTP server unavailable'))).mock;
}

function buildMovedTimestamp() {
    return buildRelativeTimestamp(testServer, 40 * MINUTE_MS);
}

const INVALIDATING_CHANGES = [
    ['the task is done', insertDueTask, ({ task }) => requestStateChange(testServer, owner, task, 'done')],
    ['the task is deleted', insertDueTask, ({ task }) => callApi(owner, 'DELETE', `/tasks/${task.id}`)],
    [
        'the task has moved',
        insertDueTask,
        ({ task }) => requestTaskEdit(testServer, owner, task, { due_at: buildMovedTimestamp() }),
    ],
    [
        'the assignee is removed',
        insertDueTask,
        ({ task }) => requestTaskEdit(testServer, owner, task, { assignee_ids: [owner.id] }),
    ],
    ['the member is inactive', insertDueTask, ({ member }) => deactivateMember(testServer, member)],
    ['the channel is turned off', insertDueTask, ({ member }) => savePreferences(testServer, member, { email: false })],
    ['the due time has passed', insertDueTask, () => clock.advanceTime(20 * MINUTE_MS)],
    ['the task is overdue', insertDueTask, () => clock.advanceTime(2 * HOUR_MS)],
    [
        'the meeting is cancelled',
        createDueMeeting,
        ({ meeting }) => sendMeetingPatch(testServer, owner, meeting, { state: 'cancelled' }),
    ],
    [
        'the meeting has moved',
        createDueMeeting,
        ({ meeting }) => sendMeetingPatch(testServer, owner, meeting, { start_at: buildMovedTimestamp() }),
    ],
    [
        'the attendee is removed',
        createDueMeeting,
        ({ meeting }) => sendMeetingPatch(testServer, owner, meeting, { attendee_ids: [] }),
    ],
];

// Each scan covers the whole database, so no test may leave a target behind.
test.afterEach(() => pool.query('UPDATE tasks SET deleted = true; UPDATE meetings SET deleted = true'));

for (const [description, insertFixture, applyChange] of INVALIDATING_CHANGES) {
    test(`an enqueued reminder is skipped when ${description}`, async () => {
        const fixture = await insertFixture();
        await enqueueDueReminders(server);
        assert.equal((await getEmailLog(fixture.member)).status, 'pending');
        await applyChange(fixture);
        await drainDeliveryQueues(testServer);

        assert.deepEqual(await getEmailLog(fixture.member), { status: 'skipped', attempt_count: 0, sent_at: null });
        assert.deepEqual(listEmails(testServer, fixture.member), []);
    });
}

test('a failed send is retried twice, 5 minutes apart, and then marked failed', async (context) => {
    const sendMock = mockEmailFailure(context);
    const { member } = await insertDueTask();

    for (const [status, attempt_count] of [
        ['pending', 1],
        ['pending', 2],
        ['failed', 3],
        ['failed', 3],
    ]) {
        await runReminderCycle(testServer);
        assert.deepEqual(await getEmailLog(member), { status, attempt_count, sent_at: null });
        assert.equal(sendMock.callCount(), attempt_count);
        const { rows } = await pool.query(`
            SELECT start_after - interval '5 minutes' BETWEEN started_on AND now() AS is_five_minutes_after_failure
            FROM pgboss.job WHERE state = 'retry'`);
        assert.deepEqual(rows, status === 'pending' ? [{ is_five_minutes_after_failure: true }] : []);
        await advanceTime(testServer, 5 * MINUTE_MS);
    }
});

test('a retry sends the title and the location as they are now', async (context) => {
    const sendMock = mockEmailFailure(context);
    const { member, meeting } = await createDueMeeting();
    await runReminderCycle(testServer);
    sendMock.restore();
    await sendMeetingPatch(testServer, owner, meeting, { title: 'Site walk', location: 'Room 7' });
    await advanceTime(testServer, 5 * MINUTE_MS);
    await runReminderCycle(testServer);

    assert.deepEqual(await getEmailLog(member), {
        status: 'sent',
        attempt_count: 2,
        sent_at: clock.now().toISOString(),
    });
    assert.equal(listEmails(testServer, member).length, 1);
    assert.match(listEmails(testServer, member)[0].text, /^Site walk\n.*\nLocation: Room 7\n/s);
});

test('a retry is skipped when the task has been completed since the failure', async (context) => {
    mockEmailFailure(context);
    const { member, task } = await insertDueTask();
    await runReminderCycle(testServer);
    await requestStateChange(testServer, member, task, 'done');
    await advanceTime(testServer, 5 * MINUTE_MS);
    await runReminderCycle(testServer);
    assert.deepEqual(await getEmailLog(member), { status: 'skipped', attempt_count: 1, sent_at: null });
});

test('a channel without a sender is never logged as sent', async (context) => {
    const { member: enqueuedMember } = await insertDueTask();
    await enqueueDueReminders(server);
    server.emailSender = null;
    context.after(() => Object.assign(server, { emailSender }));
    const { member } = await insertDueTask();
    await runReminderCycle(testServer);

    assert.equal((await getEmailLog(enqueuedMember)).status, 'skipped');
    assert.deepEqual(await listReminderLogs(testServer, member), ['before_due in_app sent 1']);
});

test('a push to an uninstalled app is not logged as sent', async (context) => {
    context.mock.method(testServer.pushSender, 'send', () => Promise.reject(new UnregisteredDeviceError()));
    const { member } = await insertDueTask({ email: null });
    await registerDevice(testServer, member);
    await runReminderCycle(testServer);
    assert.deepEqual(await listReminderLogs(testServer, member), [
        'before_due in_app sent 1',
        'before_due push skipped 0',
    ]);
});

test('a refused address and blocked sends delay no other recipient or channel', async (context) => {
    const { member: refusedMember } = await insertDueTask();
    const { member: blockedMember } = await insertDueTask();
    // With the first task, twice a worker's concurrency limit.
    const blockedTask = { creator_id: blockedMember.id, due_at: buildRelativeTimestamp(testServer, 20 * MINUTE_MS) };
    await insertTasks(testServer, Array(39).fill(blockedTask));
    const pushToken = await registerDevice(testServer, blockedMember);
    const blockController = new AbortController();
    const unblocked = once(blockController.signal, 'abort');
    const { mock } = context.mock.method(emailSender, 'send', async ({ to }) => {
        if (to.address === refusedMember.email) {
            throw new Error('550 No such mailbox');
        }
        if (to.address === blockedMember.email) {
            await unblocked;
        }
    });
    const cycle = runReminderCycle(testServer);
    try {
        await waitUntil(() => mock.callCount() >= 20);
        const { member } = await insertDueTask();
        await enqueueDueReminders(server);
        await waitUntil(async () => (await getEmailLog(member)).status === 'sent');
        await waitUntil(() => listPushes(testServer, pushToken).length === 40);
        assert.deepEqual(await getEmailLog(blockedMember), { status: 'pending', attempt_count: 0, sent_at: null });
    } finally {
        blockController.abort();
        await cycle;
    }
    assert.equal((await getEmailLog(blockedMember)).status, 'sent');
    assert.deepEqual(await getEmailLog(refusedMember), { status: 'pending', attempt_count: 1, sent_at: null });
});

test("a member's first reminder is dequeued before another member's backlog", async () => {
    const backlogMember = await insertRecipient(testServer);
    const backlogTask = { creator_id: backlogMember.id, due_at: buildRelativeTimestamp(testServer, -2 * HOUR_MS) };
    await insertTasks(testServer, Array(3).fill(backlogTask));
    await enqueueDueReminders(server);
    const { member } = await insertDueTask();
    await enqueueDueReminders(server);

    const boss = createBoss(pool);
    const jobs = await boss.fetch(REMINDER_QUEUES_BY_CHANNEL.email, { batchSize: 2 });
    await boss.complete(
        REMINDER_QUEUES_BY_CHANNEL.email,
        jobs.map(({ id }) => id),
    );
    const logIds = jobs.map(({ data }) => data.reminder_log_id);
    const { rows } = await pool.query('SELECT member_id FROM reminder_logs WHERE id = ANY($1)', [logIds]);
    assert.deepEqual(rows.map(({ member_id }) => member_id).sort(), [backlogMember.id, member.id].sort());
});
