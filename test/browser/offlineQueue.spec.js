import { randomUUID } from 'node:crypto';
import { API_MARKER_HEADER } from '@crewdue/domain/apiMarker';
import { insertColleagues, insertMember } from '../support/memberFixtures.js';
import { createTask } from '../support/taskFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';
import { setAirplaneMode } from './support/network.js';
import { submitCredentials } from './support/signInScreen.js';
import { getTaskRows, openTask, selectTaskState } from './support/taskScreens.js';

const SERVER_ERROR = {
    status: 500,
    headers: { 'access-control-allow-origin': '*', 'access-control-expose-headers': '*', [API_MARKER_HEADER]: '1' },
    json: { code: 'internal_error', message: 'Injected by the test' },
};

async function sendComment(page, text) {
    await page.getByLabel('Comment', { exact: true }).fill(text);
    await getButton(page, 'Send').click();
    await expect(page.getByRole('listitem').last()).toContainText(text);
}

test('a stuck write can be retried or discarded, and a rejected one keeps its text', async ({
    testServer,
    openApp,
}) => {
    const { ana } = await insertColleagues(testServer);
    const stuckTask = await createTask(testServer, ana, { title: 'Order tiles' });
    const deletedTask = await createTask(testServer, ana, { title: 'Service the lift' });
    const page = await openApp(ana);
    await page.route(`**/tasks/${stuckTask.id}/events`, (route) => route.fulfill(SERVER_ERROR));
    await selectTaskState(page, 'In progress', getTaskRows(page, 'Order tiles'));
    await openTask(page, 'Service the lift');
    await sendComment(page, 'The cable is frayed');
    await testServer.callApi(ana, 'DELETE', `/tasks/${deletedTask.id}`);

    await getButton(page, '2 changes waiting').click();
    await expect(getVisibleText(page, 'The server has a problem. Crewdue keeps trying.')).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(page, 'Retry now').click();
    await expect(page.getByRole('status')).toContainText(['Something went wrong']);
    await getButton(page, 'Dismiss message').click();

    await getButton(page, 'Discard: State change of “Order tiles”').click();
    await expect(page.getByRole('dialog', { name: 'Discard this change?' })).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(page, 'Discard').click();
    await expect(page.getByRole('status')).toContainText([
        'Comment on “Service the lift” was not saved. This item was removed',
    ]);

    await page.reload();
    await expect(getTaskRows(page)).toHaveText([/Order tiles.*To do/]);
    await getButton(page, '1 change not saved').click();
    await expect(getVisibleText(page, 'The cable is frayed')).toBeVisible();
    await expectAccessiblePage(page);
    await page.getByRole('button', { name: /^Edit again/ }).click();
    await expect(page.getByLabel('Description')).toHaveValue('The cable is frayed');
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
});

test('the editor stays open with its text when storage fails or the queue is full', async ({ testServer, openApp }) => {
    const { ana } = await insertColleagues(testServer);
    const task = await createTask(testServer, ana);
    const writes = Array.from({ length: 99 }, (_, index) => ({
        id: randomUUID(),
        targetType: 'task',
        targetId: task.id,
        action: 'comment',
        title: task.title,
        body: { kind: 'comment', text: `Reading ${index}` },
        createdAt: new Date().toISOString(),
    }));
    const page = await openApp(ana);
    await setAirplaneMode(page, true);
    await page.evaluate(
        ([key, queue]) => localStorage.setItem(key, JSON.stringify(queue)),
        [`crewdue/${ana.id}/queue`, { version: 1, writes, rejectedWrites: [], versionLinks: [] }],
    );
    await page.reload();

    await test.step('storage fails', async () => {
        await getButton(page, 'New task').click();
        await page.getByLabel('Title').fill('Write number 100');
        const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
        await page.evaluate(() => {
            Storage.prototype.setItem = () => {
                throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
            };
        });
        await getButton(page, 'Save').click();
        await expect(page.getByRole('alert')).toContainText('Could not save on this phone');
        await setItem.evaluate((originalSetItem) => {
            Storage.prototype.setItem = originalSetItem;
        });
        await getButton(page, 'Save').click();
        await expect(getTaskRows(page, 'Write number 100')).toContainText('Not synced');
    });

    await getButton(page, 'New task').click();
    await page.getByLabel('Title').fill('Write number 101');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Too many changes are waiting to sync (100 at most)');
    await expect(getButton(page, 'Offline · 100 changes waiting')).toBeVisible();
    await expect(page.getByLabel('Title')).toHaveValue('Write number 101');
});

test('waiting changes outlast an expired session, and signing out warns before it discards them', async ({
    testServer,
    openApp,
}) => {
    const account = { crm_id: '1', username: 'ana', display_name: 'Ana Ruiz' };
    testServer.accountDirectory.accounts.push({ ...account, password: 'correct password' });
    const ana = await insertMember(testServer, account);
    const task = await createTask(testServer, ana);
    const page = await openApp(ana);
    await expect(getTaskRows(page)).toHaveCount(1);
    await setAirplaneMode(page, true);
    await selectTaskState(page, 'Done');
    await testServer.callApi(ana, 'POST', '/auth/sign-out');

    await setAirplaneMode(page, false);
    await expect(page.getByRole('status')).toContainText(['You were signed out']);
    await submitCredentials(page, 'ana', 'correct password');
    await expect(getButton(page, 'Done, change state')).toBeVisible();
    await expect(getTaskRows(page)).not.toContainText('Not synced');
    expect((await testServer.pool.query('SELECT state FROM tasks WHERE id = $1', [task.id])).rows).toEqual([
        { state: 'done' },
    ]);

    await setAirplaneMode(page, true);
    await selectTaskState(page, 'Reopen');
    await getButton(page, 'Settings').click();
    await getButton(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText('You have 1 change waiting to sync');
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await expect(getButton(page, 'Sign in')).toBeDisabled();
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain(ana.id);
});
