import { createSmtpSender } from '@crewdue/server/integrations/smtpSender';
import { enqueueDueReminders } from '@crewdue/server/reminders/scan';
import { drainDeliveryQueues } from '../support/deliveryJobs.js';
import { startLoopbackSmtp } from '../support/loopbackSmtp.js';
import { createMeeting } from '../support/meetingFixtures.js';
import { insertMember } from '../support/memberFixtures.js';
import { savePreferences } from '../support/notificationFixtures.js';
import { createTask } from '../support/taskFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { setAirplaneMode } from './support/network.js';
import { dispatchPush, setPushPermission } from './support/push.js';

function getSwitch(page, name) {
    return page.getByRole('switch', { name });
}

function expectDeviceCount({ pool }, member, expectedCount) {
    return expect
        .poll(async () => (await pool.query('SELECT FROM devices WHERE member_id = $1', [member.id])).rowCount)
        .toBe(expectedCount);
}

function expectPreferences({ callApi }, member, expectedFields) {
    return expect.poll(async () => (await callApi(member, 'GET', '/preferences')).body).toMatchObject(expectedFields);
}

test('acceptance check 4: an assigned task is pushed to the assignee and listed in their notifications', async ({
    testServer,
    openApp,
}) => {
    const creator = await insertMember(testServer, { display_name: 'Ana Ruiz' });
    const assignee = await insertMember(testServer, { display_name: 'Ben Cole' });
    const [creatorPage, assigneePage] = await Promise.all([openApp(creator), openApp(assignee)]);
    await expectDeviceCount(testServer, assignee, 1);

    await getButton(creatorPage, 'New task').click();
    await creatorPage.getByRole('textbox', { name: 'Title' }).fill('Service the pump');
    await getButton(creatorPage, /^Assignees/).click();
    await creatorPage.getByRole('checkbox', { name: 'Ben Cole' }).click();
    await getButton(creatorPage, /^Done/).click();
    await getButton(creatorPage, /^Save/).click();

    await expect(assigneePage.getByRole('status')).toContainText('Ana Ruiz assigned you this task');
    expect(testServer.pushSender.sentMessages).toMatchObject([{ title: 'Service the pump' }]);
    await expect(getButton(assigneePage, /^Service the pump/)).toBeVisible();
    await getButton(assigneePage, 'Notifications, 1 unread').click();
    const row = getButton(assigneePage, /^Unread: Service the pump, Ana Ruiz assigned you this task/);
    await expect(row).toBeVisible();
    await expectAccessiblePage(assigneePage);

    await row.click();
    await expect(assigneePage.getByRole('heading', { name: 'Service the pump' })).toBeVisible();
    await getButton(assigneePage, 'Back').click();
    await expect(assigneePage.getByText('All caught up')).toBeVisible();
});

test('acceptance check 7: a task due in 20 minutes sends one email, and the next run no duplicate', async ({
    testServer,
    openApp,
}) => {
    const smtp = await startLoopbackSmtp();
    try {
        testServer.server.emailSender = createSmtpSender({ smtpUrl: smtp.url, from: 'reminders@example.test' });
        const member = await insertMember(testServer, { email: 'ben@example.test' });
        await savePreferences(testServer, member, { email: false, lead_minutes: 15 });
        const page = await openApp(member, { timezoneId: 'Asia/Tokyo' });
        await getButton(page, 'Settings').click();
        await getSwitch(page, 'Email').click();
        await page.getByRole('radio', { name: '30 min' }).click();
        await expectPreferences(testServer, member, { email: true, lead_minutes: 30, timezone: 'Asia/Tokyo' });
        await expectDeviceCount(testServer, member, 1);

        testServer.clock.setTime('2030-01-08T12:00:00Z');
        await createTask(testServer, member, { title: 'Service the pump', due_at: '2030-01-08T12:20:00Z' });
        // The toast of the reminder's push disappears by itself, so the click must not wait for both scans.
        const toastClick = getButton(page.getByRole('status'), 'Open').click();
        for (const scanTime of ['2030-01-08T12:05:00Z', '2030-01-08T12:10:00Z']) {
            testServer.clock.setTime(scanTime);
            await enqueueDueReminders(testServer.server);
            await drainDeliveryQueues(testServer);
            expect(smtp.messages).toEqual([
                { recipients: ['ben@example.test'], raw: expect.stringContaining('21:20 GMT+9 (Asia/Tokyo)') },
            ]);
            const { rows } = await testServer.pool.query(`SELECT status FROM reminder_logs WHERE channel = 'email'`);
            expect(rows).toEqual([{ status: 'sent' }]);
        }

        await toastClick;
        await expect(page.getByRole('heading', { name: 'Service the pump' })).toBeVisible();
    } finally {
        await smtp.close();
    }
});

test('acceptance check 12: with permission denied the app works, and Settings shows the hint', async ({
    testServer,
    openApp,
}) => {
    const [creator, member] = [await insertMember(testServer), await insertMember(testServer)];
    for (const title of ['Order tiles', 'Service the pump']) {
        await createTask(testServer, creator, { title, assignee_ids: [member.id] });
    }
    const page = await openApp(member, { beforeLoad: (newPage) => setPushPermission(newPage, 'denied') });
    await getButton(page, 'Notifications, 2 unread').click();
    await expect(getButton(page, /^Unread: /)).toContainText(['Service the pump', 'Order tiles']);
    await getButton(page, 'Mark all read').click();
    await expect(getButton(page, /^Unread: /)).toHaveCount(0);
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Notifications')).toBeVisible();

    await getButton(page, 'Settings').click();
    const hint = page.getByText('Notification permission is denied');
    await expect(hint).toBeVisible();
    await expect(page.getByText('Your profile has no email address')).toBeVisible();
    await expect(page.getByText('Your profile has no phone number')).toBeVisible();
    await expectAccessiblePage(page);
    await expectDeviceCount(testServer, member, 0);

    page.once('dialog', (dialog) => dialog.accept());
    await getButton(page, 'Open system settings').click();
    await expect(hint).toBeHidden();
    await expectDeviceCount(testServer, member, 1);
});

test('a tapped push opens its item, also from a cold start, or says that it was removed', async ({
    testServer,
    openApp,
}) => {
    const [creator, member] = [await insertMember(testServer), await insertMember(testServer)];
    const task = await createTask(testServer, creator, { assignee_ids: [member.id] });
    await testServer.callApi(creator, 'DELETE', `/tasks/${task.id}`);
    const meeting = await createMeeting(testServer, creator, { title: 'Site walk', attendee_ids: [member.id] });

    const launchPush = { target: { target_type: 'meeting', target_id: meeting.id }, wasTapped: true };
    const page = await openApp(member, {
        beforeLoad: (newPage) => newPage.addInitScript((push) => (window.crewdueLaunchPush = push), launchPush),
    });
    await expect(page.getByRole('heading', { name: 'Site walk' })).toBeVisible();
    await expectDeviceCount(testServer, member, 1);
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Notifications, 2 unread')).toBeVisible();

    await dispatchPush(page, task, { wasTapped: true });
    await expect(page.getByText('This item was removed')).toBeVisible();
});

test('a push token and a timezone that change while offline are reported after reconnecting', async ({
    testServer,
    openApp,
}) => {
    const member = await insertMember(testServer);
    const page = await openApp(member, { beforeLoad: (newPage) => setPushPermission(newPage, 'unavailable') });
    await getButton(page, 'Settings').click();
    await expect(page.getByText('Push is not set up on this phone')).toBeVisible();
    await expect(getButton(page, 'Open system settings')).toBeHidden();
    await expectPreferences(testServer, member, { timezone: 'UTC' });

    for (const timezone of ['Asia/Tokyo', 'UTC']) {
        await setAirplaneMode(page, true);
        await page.evaluate((timeZone) => {
            localStorage.removeItem('crewduePushPermission');
            Intl.DateTimeFormat.prototype.resolvedOptions = () => ({ timeZone });
            document.dispatchEvent(new Event('visibilitychange'));
        }, timezone);
        await expect(page.getByText('Push is not set up on this phone')).toBeHidden();
        await setAirplaneMode(page, false);
        await expectPreferences(testServer, member, { timezone });
    }
    await expectDeviceCount(testServer, member, 1);
});

test.describe('without an SMS gateway', () => {
    test.use({ serverOptions: { smsSender: null } });

    test('Settings reverts a change made offline, and sign-out warns about waiting changes and stops pushes', async ({
        testServer,
        openApp,
    }) => {
        const member = await insertMember(testServer, { phone: '+447700900123' });
        const page = await openApp(member);
        await getButton(page, 'Settings').click();
        await expect(page.getByText('+447700900123')).toBeVisible();
        await expect(page.getByText('SMS is not set up on your company’s server')).toBeVisible();
        await expectDeviceCount(testServer, member, 1);

        await setAirplaneMode(page, true);
        await getSwitch(page, 'Push').click();
        await expect(page.getByText('Setting not saved. No connection')).toBeVisible();
        await expect(getSwitch(page, 'Push')).toBeChecked();
        await getButton(page, 'Back').click();
        await getButton(page, 'New task').click();
        await page.getByRole('textbox', { name: 'Title' }).fill('Order tiles');
        await getButton(page, /^Save/).click();

        await getButton(page, 'Settings').click();
        await getButton(page, 'Sign out').click();
        const dialog = page.getByRole('dialog');
        await expect(dialog).toContainText('You have 1 change waiting to sync');
        await expectAccessiblePage(page);
        await getButton(dialog, 'Sign out').click();
        await expect(getButton(page, 'Sign in')).toBeVisible();
        await setAirplaneMode(page, false);
        await expectDeviceCount(testServer, member, 0);
    });
});
