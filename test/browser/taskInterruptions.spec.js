import { insertColleagues, insertMember } from '../support/memberFixtures.js';
import { createTask } from '../support/taskFixtures.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';
import { dispatchPush } from './support/push.js';
import { openTask } from './support/taskScreens.js';

test('typed text survives a tapped push, a double tap on Back and the removal of its task', async ({
    testServer,
    openApp,
}) => {
    const { ana } = await insertColleagues(testServer);
    const task = await createTask(testServer, ana, { title: 'Service the lift' });
    const pushedTask = await createTask(testServer, ana, { title: 'Return the van' });
    const page = await openApp(ana);
    await openTask(page, task.title);
    await page.getByLabel('Comment').fill('The key is at reception');
    await getButton(page, 'Edit task').click();
    await page.getByLabel('Description').fill('Bring the long ladder');
    await getButton(page, 'Assignees: Ana Ruiz').click();

    await dispatchPush(page, pushedTask, { wasTapped: true });
    await expect(page.getByRole('heading', { name: pushedTask.title })).toBeVisible();
    await expect(page.getByLabel('Search members')).toBeHidden();

    await getButton(page, 'Back').evaluate((button) => {
        button.click();
        button.click();
    });
    await getButton(page, 'Done (1)').click();
    await expect(page.getByLabel('Description')).toHaveValue('Bring the long ladder');
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();

    await testServer.callApi(ana, 'DELETE', `/tasks/${task.id}`);
    await dispatchPush(page, task, { wasTapped: false });
    await expect(page.getByText('This item was removed')).toBeVisible();
    await expect(page.getByLabel('Comment')).toHaveValue('The key is at reception');
    await expect(getButton(page, 'Send')).toBeDisabled();
});

test('an unbroken project name and many assignees fit a narrow screen', async ({ testServer, openApp }) => {
    const members = await Promise.all(
        Array.from({ length: 7 }, (_, index) => insertMember(testServer, { display_name: `Fitter ${index}` })),
    );
    const { ana } = await insertColleagues(testServer);
    const projectName = 'W'.repeat(60);
    const task = await createTask(testServer, ana, {
        assignee_ids: members.map(({ id }) => id),
        project_name: projectName,
    });
    const page = await openApp(ana, { viewport: { width: 320, height: 1200 } });
    await page.getByRole('radio', { name: 'Created by me' }).click();
    await expect(getVisibleText(page, projectName)).toBeInViewport({ ratio: 1 });

    await openTask(page, task.title);
    await expect(getVisibleText(page, /^Fitter/)).toHaveCount(5);
    await getButton(page, 'Show all 7').click();
    await expect(getVisibleText(page, /^Fitter/)).toHaveCount(7);
});
