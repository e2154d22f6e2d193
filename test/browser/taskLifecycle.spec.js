import { insertColleagues } from '../support/memberFixtures.js';
import { createTask, requestTaskEdit } from '../support/taskFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { pickDateTime } from './support/dateTimePicker.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';
import { getTaskRows, openTask, selectTaskState } from './support/taskScreens.js';

function pollTasks(testServer, member) {
    return expect.poll(async () => (await testServer.callApi(member, 'GET', '/tasks')).body.items);
}

test('acceptance check 5: the assignee completes a task, and its creator is told', async ({ testServer, openApp }) => {
    const { ana, ben } = await insertColleagues(testServer);
    const title = 'Order <b>100%</b> "fire" doors';
    const anaPage = await openApp(ana);

    await test.step('Ana assigns a task in a new project, tapping Save twice', async () => {
        await getButton(anaPage, 'New task').click();
        await anaPage.getByLabel('Title').fill(`  ${title} `);
        await getButton(anaPage, 'Assignees: Ana Ruiz').click();
        await anaPage.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
        await anaPage.getByLabel('Search members').fill('MULLER');
        await expect(anaPage.getByRole('checkbox')).toHaveCount(1);
        await anaPage.getByRole('checkbox', { name: 'Ben Müller' }).click();
        await expectAccessiblePage(anaPage);
        await getButton(anaPage, 'Done (1)').click();
        await anaPage.getByRole('radio', { name: 'Next week' }).click();
        await anaPage.getByRole('radio', { name: 'High' }).click();
        await getButton(anaPage, 'Project: No project').click();
        await anaPage.getByLabel('Search or add a project').fill('Depot  refit');
        await expectAccessiblePage(anaPage);
        await anaPage.getByLabel('Add “Depot refit”').click();
        await getButton(anaPage, 'Save').evaluate((button) => {
            button.click();
            button.click();
        });

        await expect(anaPage.getByRole('status')).toContainText(['Task created']);
        await expect(anaPage.getByRole('radio', { name: 'Created by me' })).toBeChecked();
        await expect(getTaskRows(anaPage, title)).toContainText('Depot refit');
        await expect(getButton(anaPage, 'Open: 1')).toBeVisible();
        await pollTasks(testServer, ana).toMatchObject([{ title, priority: 'high', assignee_ids: [ben.id] }]);
    });

    await test.step('Ben opens it from his notifications, comments and completes it', async () => {
        const benPage = await openApp(ben);
        await getButton(benPage, 'Notifications, 1 unread').click();
        await benPage.getByRole('button', { name: 'Ana Ruiz assigned you' }).click();
        await expect(benPage.getByRole('heading', { name: title })).toBeVisible();
        await expect(benPage.getByRole('button', { name: /^(Edit|Delete) task$/ })).toHaveCount(0);
        await benPage.getByLabel('Comment').fill('Ordered, arriving Monday');
        await getButton(benPage, 'Send').click();
        await selectTaskState(benPage, 'Done');
        await expect(benPage.getByRole('listitem')).toContainText([
            'Ana Ruiz created the task',
            'Ben Müller commentedOrdered, arriving Monday',
            'Ben Müller completed itTo do → Done',
        ]);
        await expectAccessiblePage(benPage);
        await pollTasks(testServer, ana).toMatchObject([{ state: 'done', completed_at: expect.any(String) }]);
    });

    await anaPage.getByRole('button', { name: /^Notifications/ }).click();
    await anaPage.getByRole('button', { name: 'Ben Müller completed' }).click();
    await expect(getButton(anaPage, 'Done, change state')).toBeVisible();
    await expect(getVisibleText(anaPage, 'Completed')).toBeVisible();
});

test('acceptance check 6: Reopen sets a done task in progress and clears completed_at', async ({
    testServer,
    openApp,
}) => {
    const { ana } = await insertColleagues(testServer);
    await createTask(testServer, ana);
    const page = await openApp(ana);
    await selectTaskState(page, 'Done');
    await pollTasks(testServer, ana).toMatchObject([{ state: 'done', completed_at: expect.any(String) }]);

    await getButton(page, 'Done, change state').click();
    await expect(getButton(page, 'Reopen')).toBeInViewport();
    await expect(page.getByRole('dialog').getByRole('button', { name: /To do|Done|Cancelled/ })).toHaveCount(0);
    await expectAccessiblePage(page);
    await getButton(page, 'Reopen').click();
    await expect(getButton(page, 'In progress, change state')).toBeVisible();
    await pollTasks(testServer, ana).toMatchObject([{ state: 'in_progress', completed_at: null }]);
});

test('acceptance check 3: a due time that is not after the start blocks Save', async ({ testServer, openApp }) => {
    const { ana } = await insertColleagues(testServer);
    const page = await openApp(ana, { timezoneId: 'Asia/Kathmandu' });
    await getButton(page, 'New task').click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('Enter a title')).toBeVisible();
    await page.getByLabel('Title').fill('Backdated inspection');
    await pickDateTime(page, 'Start', { date: '2020-03-02', time: '10:00' });

    for (const time of ['09:00', '10:00']) {
        await pickDateTime(page, 'Due', { date: '2020-03-02', time });
        await getButton(page, 'Save').click();
        await expect(page.getByText('Due must be after start')).toBeVisible();
    }
    await expectAccessiblePage(page);
    await pollTasks(testServer, ana).toEqual([]);

    await test.step('leaving asks first', async () => {
        await getButton(page, 'Back').click();
        await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
        await expectAccessiblePage(page);
        await getButton(page, 'Keep editing').click();
    });

    await test.step('a past date warns and saves', async () => {
        await pickDateTime(page, 'Start', { time: '08:00' });
        await expect(page.getByText('This time is in the past')).toHaveCount(2);
        await getButton(page, 'Save').click();
        await expect(getTaskRows(page)).toContainText('Overdue · Mon 2 Mar 2020 10:00');
        await pollTasks(testServer, ana).toMatchObject([
            { start_at: '2020-03-02T02:15:00.000Z', due_at: '2020-03-02T04:15:00.000Z' },
        ]);
    });
});

test("an edit that conflicts with a colleague's can be recovered, and Delete asks first", async ({
    testServer,
    openApp,
}) => {
    const { ana } = await insertColleagues(testServer);
    const task = await createTask(testServer, ana, { title: 'Service the lift', due_at: '2099-01-05T17:00:00Z' });
    const page = await openApp(ana);
    await openTask(page, 'Service the lift');
    await getButton(page, 'Edit task').click();
    await page.getByLabel('Description').fill('Bring the long ladder');
    await pickDateTime(page, 'Due', { date: '2099-01-07', time: '12:00' });
    await requestTaskEdit(testServer, ana, task, { title: 'Service both lifts' });
    await getButton(page, 'Save').click();

    await expect(page.getByRole('status').filter({ hasText: 'This item changed; reloaded' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Service both lifts' })).toBeVisible();
    await getButton(page, 'Edit again').click();
    await expect(page.getByLabel('Title')).toHaveValue('Service both lifts');
    await expect(page.getByLabel('Description')).toHaveValue('Bring the long ladder');
    await getButton(page, 'Save').click();
    await pollTasks(testServer, ana).toMatchObject([
        { title: 'Service both lifts', description: 'Bring the long ladder' },
    ]);
    await expect(page.getByText('Due: Mon 5 Jan 2099 17:00 → Wed 7 Jan 2099 12:00')).toBeVisible();

    await getButton(page, 'Delete task').click();
    await getButton(page, 'Cancel').click();
    await pollTasks(testServer, ana).toHaveLength(1);
    await getButton(page, 'Delete task').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByText('No tasks yet — tap + to create one')).toBeVisible();
    await pollTasks(testServer, ana).toEqual([]);
});
