import { buildTimeRange, createMeeting, sendMeetingPatch } from '../support/meetingFixtures.js';
import { insertColleagues, insertMember } from '../support/memberFixtures.js';
import { expectAccessiblePage } from './support/accessibility.js';
import { buildClockOptions, MEETING_DAY_MORNING } from './support/clock.js';
import { pickDateTime } from './support/dateTimePicker.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextbox, getVisibleText } from './support/locators.js';
import { expectSavedMeetings, openCalendar, openMeeting } from './support/meetingScreens.js';
import { setAirplaneMode } from './support/network.js';

test.use({ serverOptions: { now: MEETING_DAY_MORNING } });

async function startMeetingDraft(page, title) {
    await openCalendar(page);
    await getButton(page, 'New meeting').click();
    await getTextbox(page, 'Title').fill(title);
}

/** Records the URLs that the page opens and the texts that it shares, in place of leaving the app. */
function recordExternalCalls(page) {
    return page.evaluateHandle(() => {
        const calls = [];
        window.open = (url) => calls.push(['open', url]);
        navigator.share = async ({ text }) => calls.push(['share', text]);
        return calls;
    });
}

test('two organisers book one room, and the second resolves the warning in one tap', async ({
    testServer,
    openApp,
}) => {
    const { ana, ben } = await insertColleagues(testServer);
    async function draftRoomBooking(organiser, title, location) {
        const page = await openApp(organiser, buildClockOptions());
        await startMeetingDraft(page, title);
        await pickDateTime(page, 'Start', { time: '10:00' });
        await getTextbox(page, 'Location').fill(location);
        await getTextbox(page, 'Location').press('Enter');
        return page;
    }

    const firstPage = await draftRoomBooking(ana, 'Salary review', 'room 4');
    await getButton(firstPage, 'Save').click();
    await expectSavedMeetings(testServer, ana, [buildTimeRange(10)]);

    const secondPage = await draftRoomBooking(ben, 'Stand-up', 'Room 4 / https://meet.example.com/a?pwd=x');
    await expect(getVisibleText(secondPage, 'Room 4 has another meeting 10:00–11:00')).toBeVisible();
    await expect(secondPage.getByText('Salary review')).toHaveCount(0);
    await expectAccessiblePage(secondPage);

    await getButton(secondPage, 'Move to 11:00–12:00').click();
    await expect(getVisibleText(secondPage, 'No other meeting here then')).toBeVisible();
    await getButton(secondPage, 'Save').click();
    await expectSavedMeetings(testServer, ben, [buildTimeRange(11)]);
});

test('a double booking can be saved, and Meeting detail then offers three free shared rooms', async ({
    testServer,
    openApp,
}) => {
    const { ana, ben } = await insertColleagues(testServer);
    const organisers = [ana, ben, await insertMember(testServer)];
    // Earlier rooms were used more recently, which ranks them higher.
    for (const [index, location] of ['Room 4', 'Room 5', 'Room 6', 'Room 7', 'Room 8', 'Room 9', 'Loft'].entries()) {
        const fields = { location, ...buildTimeRange(-48 * (index + 1)) };
        await Promise.all(organisers.map((organiser) => createMeeting(testServer, organiser, fields)));
    }
    await createMeeting(testServer, ben, {
        title: 'Audit',
        location: 'Room 4',
        ...buildTimeRange(8, 10),
        attendee_ids: [ana.id],
    });
    for (const location of ['Room 5', 'Room 7']) {
        await createMeeting(testServer, ben, { location, ...buildTimeRange(9) });
    }

    const page = await openApp(ana, buildClockOptions());
    await startMeetingDraft(page, 'Stand-up');
    await getTextbox(page, 'Location').fill('Room 4 / meet.example.com/a');
    await expect(getButton(page, 'Location taken. You can still save.')).toBeInViewport();
    await getButton(page, 'Save').click();

    await openMeeting(page, 'Stand-up');
    const locationCard = page.getByRole('region', { name: 'Where' });
    await expect(locationCard).toContainText('Room 4 has another meeting 08:00–10:00: Audit');
    await expect(getButton(locationCard, /^Use /)).toHaveText([/Room 6$/, /Room 8$/, /Room 9$/]);
    await getButton(locationCard, 'Use Room 8').click();
    await expect(getTextbox(page, 'Location')).toHaveValue('Room 8 / meet.example.com/a');
    await getButton(page, 'Save').click();
    await expect(locationCard).toContainText('Moved from Room 4');
    await expect(locationCard).not.toContainText('another meeting');
});

test('suggestions narrow offline, where the field says that it could not check', async ({ testServer, openApp }) => {
    const { ana, ben } = await insertColleagues(testServer);
    await createMeeting(testServer, ana, { location: 'Room 4' });
    await createMeeting(testServer, ana, { location: 'Café Müller', ...buildTimeRange(-200) });
    await createMeeting(testServer, ben, { location: 'https://meet.example.com/private' });
    const page = await openApp(ana, buildClockOptions());
    const locationInput = getTextbox(page, 'Location');
    const suggestions = page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
    await startMeetingDraft(page, 'Coffee');
    await locationInput.focus();
    await expect(suggestions).toHaveText([/Room 4$/, /Café Müller$/]);
    await expectAccessiblePage(page);

    await setAirplaneMode(page, true);
    await locationInput.fill('cafe');
    await expect(suggestions).toHaveText([/Café Müller$/]);
    await suggestions.click();
    await expect(locationInput).toHaveValue('Café Müller');
    await expect(getVisibleText(page, 'Could not check for double booking while offline')).toBeVisible();

    await locationInput.fill('Roof terrace');
    await getButton(page, 'Save').click();
    await expect(locationInput).toHaveCount(0);
    await startMeetingDraft(page, 'Lunch');
    await locationInput.focus();
    await expect(suggestions).toHaveText([/Roof terrace$/, /Room 4$/, /Café Müller$/]);
});

test('a link over 200 characters moves whole into the notes, and is still joined, copied and shared', async ({
    testServer,
    openApp,
}) => {
    const { ana } = await insertColleagues(testServer);
    const link = `https://meet.example.com/${'a1B2'.repeat(60)}?pwd=x`;
    const page = await openApp(ana, { ...buildClockOptions(), permissions: ['clipboard-read', 'clipboard-write'] });
    await startMeetingDraft(page, 'Supplier call');
    await getTextbox(page, 'Location').fill(`Room 4 / ${link}`);
    await expect(getVisibleText(page, 'Location can have at most 200 characters')).toBeVisible();
    await expect(getTextbox(page, 'Location')).toHaveValue(`Room 4 / ${link}`);
    await getButton(page, 'Move link to notes').click();
    await getButton(page, 'Save').click();
    await expectSavedMeetings(testServer, ana, [{ location: 'Room 4', notes: link }]);

    await openMeeting(page, 'Supplier call');
    const externalCalls = await recordExternalCalls(page);
    await getButton(page, 'Join meet.example.com').click();
    await getButton(page, 'Share location').click();
    await getButton(page, 'Copy location').click();
    await expect(getVisibleText(page, 'Location copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`Room 4\n${link}`);
    expect(await externalCalls.jsonValue()).toEqual([
        ['open', link],
        ['share', `Room 4\n${link}`],
    ]);
});

test('Home shows the next meeting with its room, move and action until it ends', async ({ testServer, openApp }) => {
    const { ana, ben } = await insertColleagues(testServer);
    const fields = { title: 'Stand-up', location: 'Room 4', ...buildTimeRange(7.5), attendee_ids: [ben.id] };
    const meeting = await createMeeting(testServer, ana, fields);
    await sendMeetingPatch(testServer, ana, meeting, { location: 'Room 7 / meet.example.com/a' });
    await createMeeting(testServer, ben, {
        title: 'Haulier',
        location: '+1 202-555-0100,,4321#',
        ...buildTimeRange(15),
    });
    await createMeeting(testServer, ben, { title: 'Next day', ...buildTimeRange(24) });

    const page = await openApp(ben, buildClockOptions());
    const card = page.getByRole('region', { name: 'Next meeting' });
    await expect(card).toContainText(/Now, until 08:30.*Stand-up.*Room 7.*Moved from Room 4/);
    await expect(getButton(card, 'Join meet.example.com')).toBeVisible();
    await expectAccessiblePage(page);

    await page.clock.fastForward('01:00:00');
    await expect(card).toContainText(/At 15:00.*Haulier/);
    await expect(getButton(card, 'Call +1 202 555 0100')).toBeVisible();
    await page.clock.fastForward('07:00:00');
    await expect(card).toHaveCount(0);
});
