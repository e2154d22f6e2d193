import { insertColleagues, insertMember } from '../support/memberFixtures.js';
import { insertProject, insertTasks } from '../support/taskFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { buildClockOptions } from './support/clock.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { getTaskRows } from './support/taskScreens.js';

/** The list recycles rows, so their order in the document is not their order on the screen. */
function pollSectionTitles(page) {
    return expect.poll(() =>
        page
            .getByRole('heading', { level: 2 })
            .evaluateAll((headings) =>
                headings
                    .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
                    .map((heading) => heading.textContent),
            ),
    );
}

test('Home groups tasks into sections, and a task turns overdue while it is open', async ({ testServer, openApp }) => {
    const { ana } = await insertColleagues(testServer);
    const now = '2030-06-03T10:00:00.000Z';
    testServer.clock.setTime(now);
    await insertTasks(
        testServer,
        [
            { title: 'Call the supplier', due_at: '2030-06-03T10:05:00.000Z' },
            { title: 'Sign the lease', due_at: '2030-06-04T00:00:00.000Z' },
            { title: 'Plan the audit', due_at: '2030-06-05T00:00:00.000Z' },
            { title: 'Pay the invoice', due_at: '2030-06-01T00:00:00.000Z', state: 'done' },
        ].map((fields) => ({ ...fields, creator_id: ana.id })),
    );
    const page = await openApp(ana, {
        viewport: { width: 320, height: 1200 },
        ...buildClockOptions(now),
    });
    await pollSectionTitles(page).toEqual(['Today', 'Tomorrow', 'Later', 'Closed']);
    await expect(page.getByRole('radio')).toHaveText(['Assigned to me', 'Created by me']);
    await expect(getButton(page, 'Overdue: 0')).toBeVisible();
    await expect(getButton(page, '25 % done, open Progress')).toBeVisible();

    testServer.clock.setTime('2030-06-03T10:06:00.000Z');
    await page.clock.fastForward('06:00');
    await pollSectionTitles(page).toEqual(['Overdue', 'Tomorrow', 'Later', 'Closed']);
    await expectAccessiblePage(page);
    await getButton(page, 'Overdue: 1').click();
    await expect(page.getByRole('heading', { name: '1 task' })).toBeVisible();
    await expect(getTaskRows(page)).toContainText(['Overdue · Today 10:05']);
    await expectAccessiblePage(page);
});

test('an admin searches, filters and scrolls through every task', async ({ testServer, openApp }) => {
    const { ana, ben } = await insertColleagues(testServer);
    const admin = await insertMember(testServer, { is_admin: true });
    const inactiveMember = await insertMember(testServer, { active: false });
    const project = await insertProject(testServer, { name: 'Depot refit' });
    await insertTasks(testServer, [
        { creator_id: ben.id, title: 'Measure the café', priority: 'urgent', project_id: project.id },
        { creator_id: ben.id, title: 'Return the van', assignee_ids: [inactiveMember.id] },
        { creator_id: ana.id, title: 'Close the books', state: 'done' },
        ...Array.from({ length: 70 }, (_, index) => ({ creator_id: ana.id, title: `Meter reading ${index}` })),
    ]);
    const page = await openApp(admin);
    await page.getByRole('radio', { name: 'All' }).click();

    async function applyFilter(selectFilter) {
        await page.getByRole('button', { name: /^Filters/ }).click();
        await selectFilter();
        await getButton(page, 'Show tasks').click();
    }

    await page.getByLabel('Search tasks').fill(' CAFE ');
    await expect(getTaskRows(page)).toHaveText([/Measure the café.*Depot refit/]);
    await applyFilter(async () => {
        await page.getByRole('checkbox', { name: 'Low' }).click();
        await expectAccessiblePage(page);
    });
    await expect(page.getByText('No tasks match')).toBeVisible();
    await getButton(page, 'Clear filters').click();
    await expect(page.getByLabel('Search tasks')).toHaveValue('');

    await applyFilter(() => page.getByRole('checkbox', { name: 'Needs reassigning' }).click());
    await expect(getTaskRows(page)).toHaveText([/Return the van/]);
    await getButton(page, 'Remove filter Needs reassigning').click();

    await applyFilter(async () => {
        await getButton(page, 'Creator: Anyone').click();
        await page.getByRole('radio', { name: 'Ben Müller' }).click();
        await getButton(page, 'Project: Any project').click();
        await page.getByRole('radio', { name: 'No project' }).click();
    });
    await expect(getTaskRows(page)).toHaveText([/Return the van/]);
    await applyFilter(() => getButton(page, 'Clear all').click());

    await expect(async () => {
        await page.mouse.move(200, 500);
        await page.mouse.wheel(0, 20_000);
        await expect(getTaskRows(page, 'Close the books')).toBeInViewport({ timeout: 500 });
    }).toPass();

    await test.step('a hidden list keeps its scroll position, and does not mount its other rows', async () => {
        await page.getByRole('tab', { name: 'Calendar' }).click();
        await expect(page.getByText('Nothing planned')).toBeVisible();
        expect(await page.getByTestId('task-list-item').count()).toBeLessThan(40);
        await page.getByRole('tab', { name: 'Tasks' }).click();
        await expect(getTaskRows(page, 'Close the books')).toBeInViewport();
    });
});
