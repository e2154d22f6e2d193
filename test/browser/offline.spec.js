import { createMeeting } from '../support/meetingFixtures.js';
import { insertColleagues } from '../support/memberFixtures.js';
import { createTask, requestComment, requestTaskEdit } from '../support/taskFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { buildClockOptions, MEETING_DAY_MORNING } from './support/clock.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';
import { openCalendar } from './support/meetingScreens.js';
import { setAirplaneMode } from './support/network.js';
import { getTaskRows, openTask, selectTaskState } from './support/taskScreens.js';

/** The cache is stored shortly after a response; a restart before that would find less of it. */
async function waitForStoredQueries(page, queryKeyPrefixes) {
    await page.waitForFunction(
        (prefixes) =>
            prefixes.every((prefix) => Object.keys(localStorage).some((key) => key.includes(`cache/${prefix}`))),
        queryKeyPrefixes.map((prefix) => JSON.stringify(prefix).slice(0, -1)),
    );
}

test('acceptance check 11: a state change made in airplane mode survives a restart, syncs and reaches a second device', async ({
    testServer,
    openApp,
}) => {
    const { ana, ben } = await insertColleagues(testServer);
    const task = await createTask(testServer, ana, { title: 'Service the lift', assignee_ids: [ana.id, ben.id] });
    const [anaPage, benPage] = await Promise.all([openApp(ana, buildClockOptions(new Date())), openApp(ben)]);
    await waitForStoredQueries(benPage, [['pagedItemList']]);

    await setAirplaneMode(benPage, true);
    await expect(getVisibleText(benPage, 'Offline · showing saved data')).toBeVisible();
    await selectTaskState(benPage, 'Done');
    await expect(getTaskRows(benPage)).toContainText('Not synced');

    await benPage.reload();
    await expect(getButton(benPage, 'Done, change state')).toBeVisible();
    await expect(getTaskRows(benPage)).toContainText('Not synced');
    await expect(getButton(benPage, 'Offline · 1 change waiting')).toBeVisible();
    await expect(getButton(benPage, 'Done: 1')).toBeVisible();
    await expectAccessiblePage(benPage);
    await expect(getButton(anaPage, 'To do, change state')).toBeVisible();

    await setAirplaneMode(benPage, false);
    await expect(benPage.getByText(/Not synced|Offline|waiting/)).toHaveCount(0);
    await expect(getButton(benPage, 'Done: 1')).toBeVisible();
    await anaPage.clock.fastForward(30_000);
    await expect(getButton(anaPage, 'Done, change state')).toBeVisible();
    const { body } = await testServer.callApi(ana, 'GET', `/tasks/${task.id}`);
    expect(body.events.map(({ kind }) => kind)).toEqual(['created', 'state_changed']);
});

test('an offline start shows what was loaded, searches it, and says what needs a connection', async ({
    testServer,
    openApp,
}) => {
    testServer.clock.setTime(MEETING_DAY_MORNING);
    const { ana, ben } = await insertColleagues(testServer);
    const task = await createTask(testServer, ben, {
        title: 'Café signage',
        assignee_ids: [ana.id],
        project_name: 'Riverside',
    });
    await requestComment(testServer, ben, task, 'Proofs are approved');
    await createTask(testServer, ana, { title: 'Service the lift', due_at: '2030-03-04T16:00:00Z' });
    await createMeeting(testServer, ana, { title: 'Handover' });
    const page = await openApp(ana, buildClockOptions());
    await waitForStoredQueries(page, [
        ['members'],
        ['projects'],
        ['progress'],
        ['completeItemList', 'meeting'],
        ['completeItemList', 'task'],
    ]);
    await openTask(page, 'Café signage');
    await waitForStoredQueries(page, [['itemDetail']]);
    await setAirplaneMode(page, true);
    await page.reload();

    await test.step('search works on the saved tasks, and says so', async () => {
        await page.getByLabel('Search tasks').fill('boiler');
        await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
        await page.getByLabel('Search tasks').fill('CAFE');
        await expect(getTaskRows(page)).toHaveText([/Café signage.*Riverside/]);
        await expect(getVisibleText(page, 'Showing only tasks saved on this phone.')).toBeVisible();
    });

    await test.step('an opened task has its history', async () => {
        await openTask(page, 'Café signage');
        await expect(page.getByRole('listitem').last()).toContainText('Ben Müller commentedProofs are approved');
        await getButton(page, 'Back').click();
    });

    await test.step('progress and the current month are there without ever being opened', async () => {
        await page.getByRole('tab', { name: 'Progress' }).click();
        await expect(getVisibleText(page, '0 of 2 done').first()).toBeVisible();
        await openCalendar(page);
        await expect(getVisibleText(page, 'Handover')).toBeVisible();
        await expect(getTaskRows(page)).toHaveText([/Service the lift/]);
        await expect(page.getByText('some items may be missing')).toHaveCount(0);
        await getButton(page, 'Next month').click();
        await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
    });

    await setAirplaneMode(page, false);
    await expect(getVisibleText(page, 'Nothing planned')).toBeVisible();
});

test('a state change paints before the server answers, and returning to the foreground refreshes', async ({
    testServer,
    openApp,
}) => {
    const { ana } = await insertColleagues(testServer);
    const task = await createTask(testServer, ana);
    const page = await openApp(ana);
    const heldRoutes = [];
    await page.route('**/tasks/*/events', (route) => heldRoutes.push(route));

    await selectTaskState(page, 'In progress');
    await expect(getButton(page, 'In progress, change state')).toBeVisible();
    await requestTaskEdit(testServer, ana, task, { title: 'Renamed elsewhere' });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getTaskRows(page)).toHaveText([/Renamed elsewhere.*Not synced.*In progress/]);
    await expect(getButton(page, '1 change waiting')).toBeVisible();

    await heldRoutes[0].continue();
    await expect(page.getByText(/Not synced|waiting/)).toHaveCount(0);
    await expect(getButton(page, 'In progress, change state')).toBeVisible();
});
