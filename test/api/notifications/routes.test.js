import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createSession } from '@crewdue/server/auth/sessions';
import { UnregisteredDeviceError } from '@crewdue/server/integrations/gorushSender';
import { advanceTime, drainDeliveryQueues } from '../../support/deliveryJobs.js';
import { deactivateMember, insertMember } from '../../support/memberFixtures.js';
import { createTask, requestComment, requestTaskEdit } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';
import {
    getNotificationPage,
    listPushes,
    registerDevice,
    savePreferences,
} from '../../support/notificationFixtures.js';

const RETRY_DELAY_MS = 5 * 60_000;

const testServer = await createTestServer({
    now: '2030-01-08T12:00:00Z',
    env: { ORGANISATION_TIMEZONE: 'Europe/Berlin' },
});
after(testServer.close);
const { callApi, clock, pool, pushSender } = testServer;
const creator = await insertMember(testServer, { display_name: 'Ana' });

function assignTask(member, title = 'Pump') {
    return createTask(testServer, creator, { title, assignee_ids: [member.id] });
}

describe('notifications', () => {
    test('are listed newest first across pages, also within one millisecond, with the unread count', async () => {
        const member = await insertMember(testServer);
        const task = await assignTask(member, 'First');
        await assignTask(member, 'Second');
        await assignTask(member, 'Third');

        const firstPage = await getNotificationPage(testServer, member, { limit: 2 });
        assert.deepEqual(
            firstPage.items.map(({ title }) => title),
            ['Third', 'Second'],
        );
        const lastPage = await getNotificationPage(testServer, member, { limit: 2, cursor: firstPage.next_cursor });
        assert.deepEqual(lastPage, {
            items: [
                {
                    id: lastPage.items[0].id,
                    member_id: member.id,
                    kind: 'task_assigned',
                    target_type: 'task',
                    target_id: task.id,
                    title: 'First',
                    body: 'Ana assigned you this task',
                    read: false,
                    created_at: clock.now().toISOString(),
                },
            ],
            next_cursor: null,
            unread_count: 3,
        });
        assert.equal((await callApi(member, 'GET', '/notifications?cursor=abc')).status, 400);
    });

    test('only their member can mark one as read, and a repeat succeeds', async () => {
        const member = await insertMember(testServer);
        const admin = await insertMember(testServer, { is_admin: true });
        await assignTask(member);
        const url = `/notifications/${(await getNotificationPage(testServer, member)).items[0].id}/read`;

        assert.equal((await callApi(admin, 'POST', url)).status, 404);
        assert.equal((await callApi(admin, 'POST', '/notifications/read-all')).status, 204);
        assert.equal((await getNotificationPage(testServer, member)).unread_count, 1);
        assert.equal((await callApi(member, 'POST', url)).status, 204);
        assert.equal((await callApi(member, 'POST', url)).status, 204);
        assert.equal((await getNotificationPage(testServer, member)).unread_count, 0);
    });

    test('read-all includes latest_created_at and leaves later ones unread; without a body it reads all', async () => {
        const member = await insertMember(testServer);
        await assignTask(member);
        const body = { latest_created_at: clock.now().toISOString() };
        clock.advanceTime(1);
        await assignTask(member);

        await callApi(member, 'POST', '/notifications/read-all', { body });
        assert.deepEqual(
            (await getNotificationPage(testServer, member)).items.map(({ read }) => read),
            [false, true],
        );
        await callApi(member, 'POST', '/notifications/read-all');
        assert.equal((await getNotificationPage(testServer, member)).unread_count, 0);
    });

    test('the actor and inactive members get none, and a member with two roles gets one', async () => {
        const actor = await insertMember(testServer);
        const inactiveMember = await insertMember(testServer);
        const task = await createTask(testServer, creator, { assignee_ids: [creator.id, actor.id, inactiveMember.id] });
        await deactivateMember(testServer, inactiveMember);
        await requestComment(testServer, actor, task, 'On my way');

        const { rows } = await pool.query(`SELECT member_id FROM notifications WHERE kind = 'task_commented'`);
        assert.deepEqual(rows, [{ member_id: creator.id }]);
    });

    test("a time is in the recipient's timezone, or else the organisation's", async () => {
        const members = [await insertMember(testServer), await insertMember(testServer)];
        await savePreferences(testServer, members[1], { timezone: 'Asia/Kolkata' });
        const task = await createTask(testServer, creator, { assignee_ids: members.map(({ id }) => id) });
        await requestTaskEdit(testServer, creator, task, { due_at: '2030-07-01T19:00:00Z' });

        const pages = await Promise.all(members.map((member) => getNotificationPage(testServer, member)));
        assert.match(pages[0].items[0].body, / Mon 1 Jul 2030, 21:00 CEST$/);
        assert.match(pages[1].items[0].body, / Tue 2 Jul 2030, 00:30 GMT\+5:30$/);
    });
});

describe('preferences', () => {
    const preferences = { push: false, email: false, sms: true, lead_minutes: 1440 };

    test('have defaults; a PUT without timezone keeps it, and null clears it', async () => {
        const member = await insertMember(testServer);
        const putPreferences = async (body) => (await callApi(member, 'PUT', '/preferences', { body })).body;
        const getPreferences = async () => (await callApi(member, 'GET', '/preferences')).body;

        assert.deepEqual(await getPreferences(), {
            push: true,
            email: true,
            sms: false,
            lead_minutes: 30,
            timezone: null,
        });
        await savePreferences(testServer, member, { timezone: 'Asia/Tokyo' });
        assert.deepEqual(await putPreferences(preferences), { ...preferences, timezone: 'Asia/Tokyo' });
        await putPreferences({ ...preferences, timezone: null });
        assert.deepEqual(await getPreferences(), { ...preferences, timezone: null });
    });

    test('an invalid field is refused by name', async () => {
        for (const [field, value] of [
            ['lead_minutes', 45],
            ['lead_minutes', '30'],
            ['push', 'yes'],
            ['sms', undefined],
            ['timezone', 'Mars/Olympus'],
            ['timezone', '+02:00'],
            ['member_id', creator.id],
        ]) {
            const { status, body } = await callApi(creator, 'PUT', '/preferences', {
                body: { ...preferences, [field]: value },
            });
            assert.deepEqual([status, Object.keys(body.field_errors)], [400, [field]]);
        }
    });
});

describe('pushes', () => {
    async function insertMemberWithTwoDevices() {
        const member = await insertMember(testServer, { email: 'member@example.test' });
        const secondSession = { token: await createSession(pool, member.id, clock.now()) };
        const pushTokens = [await registerDevice(testServer, member), await registerDevice(testServer, secondSession)];
        return { member, pushTokens };
    }

    async function countPushesAfterDelivery(pushTokens) {
        await drainDeliveryQueues(testServer);
        return pushTokens.map((pushToken) => listPushes(testServer, pushToken).length);
    }

    test('a notification is pushed to each device, and never sent by email', async () => {
        const { member, pushTokens } = await insertMemberWithTwoDevices();
        const task = await assignTask(member);

        assert.deepEqual(await countPushesAfterDelivery(pushTokens), [1, 1]);
        assert.deepEqual(listPushes(testServer, pushTokens[0])[0], {
            token: pushTokens[0],
            platform: 'android',
            title: 'Pump',
            body: 'Ana assigned you this task',
            target: { target_type: 'task', target_id: task.id },
        });
        assert.deepEqual(testServer.emailSender.sentMessages, []);
    });

    test('with push turned off, even after the job was enqueued, a notification is only listed', async () => {
        const { member, pushTokens } = await insertMemberWithTwoDevices();
        await assignTask(member);
        await savePreferences(testServer, member, { push: false });
        await assignTask(member);

        assert.deepEqual(await countPushesAfterDelivery(pushTokens), [0, 0]);
        assert.equal((await getNotificationPage(testServer, member)).unread_count, 2);
    });

    test('signing out stops pushes to that phone only', async () => {
        const { member, pushTokens } = await insertMemberWithTwoDevices();
        await assignTask(member);
        await callApi(member, 'POST', '/auth/sign-out');
        assert.deepEqual(await countPushesAfterDelivery(pushTokens), [0, 1]);
    });

    test("a push token belongs to the last member who registered it, and replaces their session's previous one", async () => {
        const [previousOwner, member] = [await insertMember(testServer), await insertMember(testServer)];
        const pushToken = await registerDevice(testServer, previousOwner);
        const replacedToken = await registerDevice(testServer, member);
        await registerDevice(testServer, member, pushToken);
        await assignTask(previousOwner, 'Not pushed');
        await callApi(previousOwner, 'POST', '/auth/sign-out');
        await assignTask(member, 'Pushed');

        assert.deepEqual(await countPushesAfterDelivery([pushToken, replacedToken]), [1, 0]);
        assert.equal(listPushes(testServer, pushToken)[0].title, 'Pushed');
    });

    test('an unregistered device is deleted', async (context) => {
        const { member, pushTokens } = await insertMemberWithTwoDevices();
        context.mock.method(pushSender, 'send', async ({ token }) => {
            if (token === pushTokens[0]) {
                throw new UnregisteredDeviceError();
            }
        });
        await assignTask(member);
        await drainDeliveryQueues(testServer);

        const { rows } = await pool.query('SELECT push_token FROM devices WHERE member_id = $1', [member.id]);
        assert.deepEqual(rows, [{ push_token: pushTokens[1] }]);
    });

    test('a failed push is retried until one device accepts it', async (context) => {
        const { member } = await insertMemberWithTwoDevices();
        const { mock } = context.mock.method(pushSender, 'send', () => Promise.reject(new Error('Relay unavailable')));
        mock.mockImplementationOnce(async () => {}, 2);
        await assignTask(member);

        for (const expectedCallCount of [2, 4, 4]) {
            await drainDeliveryQueues(testServer);
            assert.equal(mock.callCount(), expectedCallCount);
            await advanceTime(testServer, RETRY_DELAY_MS);
        }
    });
});
