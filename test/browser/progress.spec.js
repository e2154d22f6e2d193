import { insertMember } from '../support/memberFixtures.js';
import { insertProject, insertTasks } from '../support/taskFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { setAirplaneMode } from './support/network.js';
import { expectFigureTasks, getCard, listRowNames, openProgressTab, selectOption } from './support/progressScreens.js';

// A Wednesday, in the first week of daylight saving time in New York.
const NOW = '2027-03-17T15:00:00.000Z';

test.use({ serverOptions: { now: NOW, env: { ORGANISATION_TIMEZONE: 'America/New_York' } } });

async function openProgress(openApp, member, options) {
    const page = await openApp(member, { beforeLoad: (newPage) => newPage.clock.setSystemTime(NOW), ...options });
    await openProgressTab(page);
    return page;
}

async function insertTeam(testServer) {
    const admin = await insertMember(testServer, { display_name: 'Maya', is_admin: true });
    const engineer = await insertMember(testServer, { display_name: 'Tomáš' });
    const formerMember = await insertMember(testServer, { display_name: 'Oliver', active: false });
    const fitOut = await insertProject(testServer, { name: 'Fit-out' });
    const audit = await insertProject(testServer, { name: 'Audit', archived: true });
    const rows = [
        ['Order tiles', engineer, fitOut, 'todo', '03-01T12:00'],
        ['Fit the doors', engineer, fitOut, 'in_progress', '03-17T09:00'],
        ['Survey the site', engineer, fitOut, 'done', '03-20T12:00', '03-15T03:30'],
        ['Sign the lease', admin, fitOut, 'done', '02-01T12:00', '03-09T12:00'],
        ['File the report', formerMember, audit, 'done', '03-05T12:00', '03-04T12:00'],
        ['Book the van', engineer, null, 'todo', '04-20T12:00'],
    ];
    await insertTasks(
        testServer,
        rows.map(([title, assignee, project, state, dueTime, completedTime]) => ({
            title,
            creator_id: admin.id,
            assignee_ids: [assignee.id],
            project_id: project?.id,
            state,
            due_at: `2027-${dueTime}Z`,
            completed_at: completedTime && `2027-${completedTime}Z`,
        })),
    );
    return { admin, engineer };
}

test('acceptance check 10: 2 done, 1 cancelled and 1 to do show 67 %', async ({ testServer, openApp }) => {
    const member = await insertMember(testServer);
    const page = await openProgress(openApp, member);
    const overview = getCard(page, 'Overview');
    await expect(overview.getByText('—', { exact: true })).toBeVisible();
    await expect(overview).toContainText('Tasks assigned to or created by you');

    const tasks = ['done', 'done', 'cancelled', 'todo'].map((state) => ({ creator_id: member.id, state }));
    await insertTasks(testServer, tasks);
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await openProgressTab(page);

    await expect(overview.getByText('67 %', { exact: true })).toBeVisible();
    await expect(overview).toContainText('2 of 3 done');
    await expect(getButton(overview, 'Cancelled: 1')).toBeVisible();
    await expect(page.getByText('Nothing is overdue')).toBeVisible();
});

test('finishing an overdue task changes the figures, and offline they say what they lack', async ({
    testServer,
    openApp,
}) => {
    const { engineer } = await insertTeam(testServer);
    const page = await openProgress(openApp, engineer);
    const overview = getCard(page, 'Overview');
    const longestOverdue = getCard(page, 'Longest overdue').getByRole('button');
    await expect(longestOverdue).toHaveText([/^Order tiles16 days late · Tomáš/, /^Fit the doors6 h late · Tomáš/]);

    async function markDoneAndGoBack() {
        await getButton(page, 'Mark done').click();
        await getButton(page, 'Back').click();
    }

    await getButton(page, 'Overdue: 2').click();
    await expect(page.getByRole('heading', { name: '2 tasks' })).toBeVisible();
    await getButton(page, /^Order tiles/).click();
    await markDoneAndGoBack();
    await expect(page.getByRole('heading', { name: '1 task' })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(overview, '50 %, 2 of 4 done')).toBeVisible();
    await expect(getButton(overview, '1 overdue. With Tomáš')).toBeVisible();
    await expect(getButton(page, 'This week so far: 1 done')).toBeVisible();

    await setAirplaneMode(page, true);
    await longestOverdue.click();
    await markDoneAndGoBack();
    await expect(overview).toContainText(
        /Figures from (just now|\d min ago)\. 1 change on this phone is not counted yet/,
    );
    await expect(overview).toContainText('2 of 4 done');

    await setAirplaneMode(page, false);
    await expect(overview).toContainText('3 of 4 done');
    await expect(overview).not.toContainText('not counted');
});

test('counts, bars and rows open the tasks that they count', async ({ testServer, openApp }) => {
    const { admin } = await insertTeam(testServer);
    const page = await openProgress(openApp, admin, {
        timezoneId: 'Pacific/Honolulu',
        viewport: { width: 320, height: 2200 },
    });
    const overview = getCard(page, 'Overview');
    await expect(overview).toContainText('All tasks in Test organisation');
    await expect(page.getByText('Weeks follow America/New_York time.')).toBeVisible();
    await expectAccessiblePage(page);

    await expectFigureTasks(getButton(page, 'Week of 8 Mar: 2 done'), ['Survey the site', 'Sign the lease']);
    await expectFigureTasks(getButton(page, 'Up to a day: 1'), ['Fit the doors']);
    await expectFigureTasks(getButton(getCard(page, 'No project'), 'To do: 1'), ['Book the van']);

    for (const weekCount of [4, 8, 12, 26]) {
        await selectOption(page, `${weekCount} weeks`);
        await expect(getButton(page, /: \d+ done$/)).toHaveCount(weekCount);
        const boxes = await page
            .getByTestId('week-axis-label')
            .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
        expect(boxes.length).toBeGreaterThanOrEqual(8);
        // A week's label has two lines, so each box is compared with the same line of the previous label.
        expect(boxes.slice(2).filter((box, index) => box.left <= boxes[index].right)).toEqual([]);
    }

    await selectOption(page, '4 weeks');
    await getButton(page, 'Show as a list').click();
    await expect(getButton(page, /: \d+ done$/)).toHaveText([/so far0/, /8 Mar2/, /1 Mar1/, /22 Feb0/]);

    await getButton(page, 'Fit-out, 2 of 4 done, 50 %').click();
    await expect.poll(() => listRowNames(page)).toEqual(['Tomáš', 'Maya']);
    await getButton(page, 'Tomáš, 1 of 3 done, 33 %').click();
    await expect(page.getByRole('heading', { name: 'Tomáš · Fit-out' })).toBeVisible();
    await expect(getButton(page, 'Archive project')).toBeHidden();
    await expectFigureTasks(getButton(overview, /^100 % on time/), ['Survey the site']);
});

test('a list shows no size while it holds only the cached part of its tasks', async ({ testServer, openApp }) => {
    const { admin } = await insertTeam(testServer);
    const page = await openProgress(openApp, admin);
    await expect(getCard(page, 'Longest overdue')).toContainText('Order tiles');
    const listRoute = new Promise((resolve) => page.route(/\/tasks\?.*state=todo(&|$)/, resolve, { times: 1 }));

    await getButton(getCard(page, 'Overview'), 'To do: 2').click();

    await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
    await expect(getButton(page.getByTestId('task-list-item'), /^Order tiles/)).toBeVisible();
    await (await listRoute).fallback();
    await expect(page.getByRole('heading', { name: '2 tasks' })).toBeVisible();
});

test('an admin sorts and searches rows, and renames and archives a project', async ({ testServer, openApp }) => {
    const { admin } = await insertTeam(testServer);
    const newMemberNames = ['Ana', 'Ben', 'Cai', 'Dev'];
    await Promise.all(newMemberNames.map((name) => insertMember(testServer, { display_name: name })));
    const page = await openProgress(openApp, admin, { viewport: { width: 390, height: 2200 } });
    await expect.poll(() => listRowNames(page)).toEqual(['Fit-out', 'Audit', 'No project']);
    await expect(getCard(page, 'Audit')).toContainText('Archived');

    await getButton(page, /^Fit-out,/).click();
    await getButton(page, 'Rename project').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('audit');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Another project has this name')).toBeVisible();
    await expectAccessiblePage(page);
    await page.getByRole('textbox', { name: 'Name' }).fill(' Riverside  fit-out ');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Riverside fit-out' })).toBeVisible();
    await getButton(page, 'Archive project').click();
    await expect(getButton(page, 'Archive')).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(page, 'Archive').click();
    await expect(getButton(page, 'Restore project')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getCard(page, 'Riverside fit-out')).toContainText('Archived');

    await selectOption(page, 'By member');
    await selectOption(page, 'Percent done');
    await expect.poll(() => listRowNames(page)).toEqual(['Maya', 'Oliver', 'Tomáš', ...newMemberNames]);
    await expect(getCard(page, 'Oliver')).toContainText('Inactive');
    await expect(getCard(page, 'Ana')).toContainText('No tasks');
    await selectOption(page, 'Name');
    await expect.poll(() => listRowNames(page)).toEqual([...newMemberNames, 'Maya', 'Oliver', 'Tomáš']);
    await page.getByRole('textbox', { name: 'Search members' }).fill('tomas');
    await expect.poll(() => listRowNames(page)).toEqual(['Tomáš']);
    await getButton(page, /^Tomáš,/).click();
    await expect.poll(() => listRowNames(page)).toEqual(['Riverside fit-out', 'No project']);
});

test('filters are remembered, and the copied summary has the filtered figures', async ({ testServer, openApp }) => {
    const { admin } = await insertTeam(testServer);
    const page = await openProgress(openApp, admin, { permissions: ['clipboard-read', 'clipboard-write'] });
    await getButton(page, 'Filters').click();
    await selectOption(page, 'Created by me');
    await selectOption(page, 'This week');
    await expectAccessiblePage(page);
    await getButton(page, 'Show progress').click();

    await page.reload();
    await openProgressTab(page);
    await expect(getCard(page, 'Overview')).toContainText('Tasks created by you, due this week');
    await expect(page.getByText('The chart ignores “due this week”.')).toBeVisible();
    await getButton(page, 'Copy summary').click();

    await expect(page.getByText('Summary copied')).toBeVisible();
    expect((await page.evaluate(() => navigator.clipboard.readText())).split(/\r?\n/)).toEqual([
        'Progress, 17 Mar 2027 15:00',
        'Tasks created by Maya, due this week',
        '',
        '1 of 2 done (50 %)',
        '1 done, 1 in progress, 0 to do, 0 cancelled',
        'Finished on time: 100 %',
        'Overdue: 1 (1 up to a day, 0 up to a week, 0 older)',
        '',
        'Done last week (any due date): 2, 1 more than the week before',
        'Average of the last 7 full weeks: 0.4',
        '',
        'By project:',
        '- Fit-out: 1 of 2 done (50 %), 1 overdue',
    ]);
});
