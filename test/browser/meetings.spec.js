import { buildTimeRange, createMeeting } from '../support/meetingFixtures.js';
import { insertColleagues } from '../support/memberFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { buildClockOptions, MEETING_DAY_MORNING } from './support/clock.js';
import { pickDateTime } from './support/dateTimePicker.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox, getVisibleText } from './support/locators.js';
import {
    expectSavedMeetings,
    getDayCell,
    getMeetingRows,
    openCalendar,
    openMeeting,
} from './support/meetingScreens.js';

test.use({ serverOptions: { now: MEETING_DAY_MORNING } });

test('acceptance check 8: a meeting with a location and an attendee gives a dot and an invite', async ({
    testServer,
    openApp,
}) => {
    const { ana, ben } = await insertColleagues(testServer);
    const page = await openApp(ana, buildClockOptions());
    await openCalendar(page);
    await getDayCell(page, '12 March').click();
    await expect(getVisibleText(page, 'Nothing planned')).toBeVisible();
    await expect(getDayCell(page, '12 March').getByTestId('meeting-dot')).toHaveCount(0);

    await getButton(page, 'New meeting').click();
    await getTextbox(page, 'Title').fill('Site review');
    await getTextbox(page, 'Location').fill('Room 4');
    await getButton(page, /^Attendees/).click();
    await page.getByRole('checkbox', { name: 'Ben Müller' }).click();
    await getButton(page, 'Done (1)').click();
    await getButton(page, 'Save').click();

    await expect(getDayCell(page, '12 March').getByTestId('meeting-dot')).toBeVisible();
    await expect(getMeetingRows(page, 'Site review')).toContainText('Room 4');
    await expectSavedMeetings(testServer, ben, [{ start_at: '2030-03-12T09:00:00.000Z', location: 'Room 4' }]);

    const attendeePage = await openApp(ben, buildClockOptions());
    await getButton(attendeePage, 'Notifications, 1 unread').click();
    await getButton(attendeePage, /Site review, Ana Ruiz invited you.*Room 4/).click();
    await getButton(attendeePage, 'Accept').click();
    await expect(getVisibleText(attendeePage, 'You accepted')).toBeVisible();
    await expectSavedMeetings(testServer, ana, [{ attendees: [{ member_id: ben.id, response: 'accepted' }] }]);
    await expect(getButton(attendeePage, /^(Edit meeting|Delete meeting|Change state)$/)).toHaveCount(0);
    await expectAccessiblePage(attendeePage);

    await getButton(attendeePage, 'Decline').click();
    await expectSavedMeetings(testServer, ana, [{ attendees: [{ member_id: ben.id, response: 'declined' }] }]);
});

test('acceptance check 9: postponing is refused without new times, and returns to scheduled with them', async ({
    testServer,
    openApp,
}) => {
    const { ana, ben } = await insertColleagues(testServer);
    await createMeeting(testServer, ana, { title: 'Planning', ...buildTimeRange(10, 11.5), attendee_ids: [ben.id] });
    const page = await openApp(ana, buildClockOptions());
    await openCalendar(page);
    await openMeeting(page, 'Planning');
    await getButton(page, 'Change state').click();
    await expect(getButton(page, 'Postpone')).toBeInViewport();
    await expectAccessiblePage(page);
    await getButton(page, 'Postpone').click();

    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Choose new times to postpone this meeting')).toBeVisible();
    await expectSavedMeetings(testServer, ana, [{ ...buildTimeRange(10, 11.5), previous_start_at: null }]);

    await pickDateTime(page, 'Start', { date: '2030-03-05', time: '14:00' });
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Postponed from Today 10:00')).toBeVisible();
    await expect(getVisibleText(page, 'Scheduled')).toBeVisible();
    await expect(getVisibleText(page, 'Tomorrow 14:00–15:30')).toBeVisible();
    await expectSavedMeetings(testServer, ana, [{ ...buildTimeRange(38, 39.5), state: 'scheduled' }]);
    const { body } = await testServer.callApi(ben, 'GET', '/notifications');
    expect(body.items.filter((item) => item.body.startsWith('Ana Ruiz postponed'))).toHaveLength(1);
});

test('a personal appointment lasts up to 24 hours, and once cancelled only takes notes or a deletion', async ({
    testServer,
    openApp,
}) => {
    const { ana } = await insertColleagues(testServer);
    const page = await openApp(ana, buildClockOptions());
    await openCalendar(page);
    await getButton(page, 'New meeting').click();
    await getTextbox(page, 'Title').fill('On call');
    await pickDateTime(page, 'End', { date: '2030-04-17', time: '08:30' });
    await expect(getVisibleText(page, 'A meeting can last at most 24 hours')).toBeVisible();
    await pickDateTime(page, 'Start', { date: '2030-04-16' });
    await getButton(page, 'Save').click();
    await expectSavedMeetings(testServer, ana, [
        { start_at: '2030-04-16T08:30:00.000Z', end_at: '2030-04-17T08:30:00.000Z' },
    ]);

    await expect(getDayCell(page, '16 April')).toBeChecked();
    await openMeeting(page, 'On call');
    await expect(getVisibleText(page, 'Personal appointment')).toBeVisible();
    await getButton(page, 'Change state').click();
    await getButton(page, 'Cancel meeting').click();
    const dialog = page.getByRole('dialog', { name: 'Cancel meeting?' });
    await expect(dialog).toBeVisible();
    await expectAccessiblePage(page);
    await getButton(dialog, 'Cancel meeting').click();
    await expectSavedMeetings(testServer, ana, [{ state: 'cancelled' }]);

    await getButton(page, 'Edit meeting').click();
    await getTextbox(page, 'Notes').fill('Ben covers it');
    await expect(getTextbox(page, 'Title')).toHaveCount(0);
    await getButton(page, 'Save').click();
    await expectSavedMeetings(testServer, ana, [{ notes: 'Ben covers it' }]);

    await getButton(page, 'Delete meeting').click();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, 'Nothing planned')).toBeVisible();
    await expectSavedMeetings(testServer, ana, []);
});
