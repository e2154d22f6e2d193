import { buildTimeRange, createMeeting, sendMeetingPatch, sendMeetingResponse } from '../support/meetingFixtures.js';
import { insertMember } from '../support/memberFixtures.js';
import { insertTasks } from '../support/taskFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { buildClockOptions, MEETING_DAY_MORNING } from './support/clock.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';
import { getDayCell, getMeetingRows, openCalendar } from './support/meetingScreens.js';
import { setAirplaneMode } from './support/network.js';
import { getTaskRows } from './support/taskScreens.js';

test.use({ serverOptions: { now: MEETING_DAY_MORNING, env: { WEEK_START_DAY: 'sunday' } } });

function expectMarkedDays(page, expectedLabels) {
    const markedCells = page.getByRole('radio').filter({ has: page.getByTestId(/-dot$/) });
    return expect
        .poll(() => markedCells.evaluateAll((cells) => cells.map((cell) => cell.ariaLabel)))
        .toEqual(expectedLabels);
}

test("the grid marks all of an admin's own items, except cancelled and declined ones", async ({
    testServer,
    openApp,
}) => {
    const admin = await insertMember(testServer, { is_admin: true });
    const colleague = await insertMember(testServer);
    await insertTasks(testServer, [
        // More than one page.
        ...Array.from({ length: 205 }, () => ({ creator_id: admin.id, due_at: '2030-03-20T12:00:00Z' })),
        { creator_id: admin.id, due_at: '2030-04-06T23:59:00Z' },
        { creator_id: admin.id, due_at: '2030-03-05T12:00:00Z', title: 'Order cable', state: 'cancelled' },
        { creator_id: colleague.id, due_at: '2030-03-07T12:00:00Z' },
    ]);
    await createMeeting(testServer, admin, { title: 'Planning' });
    const cancelledMeeting = await createMeeting(testServer, admin, { title: 'Audit', ...buildTimeRange(34) });
    await sendMeetingPatch(testServer, admin, cancelledMeeting, { state: 'cancelled' });
    const invitation = { title: 'Lunch', ...buildTimeRange(36), attendee_ids: [admin.id] };
    await sendMeetingResponse(testServer, admin, await createMeeting(testServer, colleague, invitation), 'declined');

    const page = await openApp(admin, { ...buildClockOptions(), viewport: { width: 320, height: 844 } });
    await openCalendar(page);
    await expectMarkedDays(page, [
        'Monday 4 March, today, 1 meeting',
        'Wednesday 20 March, 205 tasks',
        'Saturday 6 April, 1 task',
    ]);
    const firstCell = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').first();
    await expect(firstCell).toHaveAccessibleName('Sunday 24 February');
    await expect(firstCell).toBeInViewport({ ratio: 1 });
    expect(await firstCell.boundingBox()).toMatchObject({ width: 44, height: 44 });

    await getDayCell(page, '5 March').click();
    await expect(getMeetingRows(page, 'Audit')).toContainText('Cancelled');
    await expect(getMeetingRows(page, 'Lunch')).toContainText('Declined');
    await expect(getTaskRows(page, 'Order cable')).toContainText('Cancelled');
    await expectAccessiblePage(page);

    await setAirplaneMode(page, true);
    await getButton(page, 'Next month').click();
    await expect(page.getByRole('heading', { name: 'April 2030' })).toBeVisible();
    await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
    await getButton(page, 'Today').click();
    await expect(getMeetingRows(page, 'Planning')).toBeVisible();
});

// The first meeting runs from 23:00 to 01:00 into the day of a clock change (Kathmandu has none), and the second from
// 23:00 to midnight on that day.
const TIMEZONE_CASES = [
    {
        timezoneId: 'Pacific/Auckland',
        ranges: [
            { start_at: '2030-04-06T23:00:00+13:00', end_at: '2030-04-07T01:00:00+13:00' },
            { start_at: '2030-04-07T23:00:00+12:00', end_at: '2030-04-08T00:00:00+12:00' },
        ],
        expectedLabels: ['Saturday 6 April, today, 1 meeting', 'Sunday 7 April, 2 meetings'],
    },
    {
        timezoneId: 'Asia/Kathmandu',
        ranges: [
            { start_at: '2030-03-09T23:00:00+05:45', end_at: '2030-03-10T01:00:00+05:45' },
            { start_at: '2030-03-10T23:00:00+05:45', end_at: '2030-03-11T00:00:00+05:45' },
        ],
        expectedLabels: ['Saturday 9 March, today, 1 meeting', 'Sunday 10 March, 2 meetings'],
    },
    {
        timezoneId: 'America/Los_Angeles',
        ranges: [
            { start_at: '2030-03-09T23:00:00-08:00', end_at: '2030-03-10T01:00:00-08:00' },
            { start_at: '2030-03-10T23:00:00-07:00', end_at: '2030-03-11T00:00:00-07:00' },
        ],
        expectedLabels: ['Saturday 9 March, today, 1 meeting', 'Sunday 10 March, 2 meetings'],
    },
];

for (const { timezoneId, ranges, expectedLabels } of TIMEZONE_CASES) {
    test(`a meeting marks each day that it overlaps in ${timezoneId}`, async ({ testServer, openApp }) => {
        const member = await insertMember(testServer);
        await Promise.all(ranges.map((range) => createMeeting(testServer, member, range)));
        const page = await openApp(member, { ...buildClockOptions(ranges[0].start_at), timezoneId });
        await openCalendar(page);
        await expectMarkedDays(page, expectedLabels);
        await expect(getMeetingRows(page)).toContainText('Today 23:00 – Tomorrow 01:00');
    });
}
