import { expect } from './fixtures.js';

/** 08:00 UTC on Monday 4 March 2030, the day of the meeting fixtures. */
export const MEETING_DAY_MORNING = new Date('2030-03-04T08:00:00Z');

/** Returns openApp's options for a device whose clock starts at `time` and keeps running. */
export function buildClockOptions(time = MEETING_DAY_MORNING) {
    return { beforeLoad: (page) => page.clock.install({ time }) };
}

export function openCalendar(page) {
    return page.getByRole('tab', { name: 'Calendar' }).click();
}

/** `day` is as in "4 March". */
export function getDayCell(page, day) {
    return page.getByRole('radio', { name: `day ${day}` });
}

export function getMeetingRows(page, title) {
    return page.getByTestId('meeting-list-item').filter({ hasText: title, visible: true });
}

export async function openMeeting(page, title) {
    await getMeetingRows(page, title).getByText(title).click();
    await page.getByRole('heading', { name: title }).waitFor();
}

export function getTextbox(page, name) {
    return page.getByRole('textbox', { name, exact: true });
}

/** Waits until the server's list of the meetings of `member` matches `expectedMeetings`. */
export function expectSavedMeetings(testServer, member, expectedMeetings) {
    return expect
        .poll(async () => (await testServer.request(member, 'GET', '/meetings')).body.items)
        .toMatchObject(expectedMeetings);
}
