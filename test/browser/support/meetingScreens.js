import { expect } from './fixtures.js';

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

/** Waits until the server's list of the meetings of `member` matches `expectedMeetings`. */
export function expectSavedMeetings(testServer, member, expectedMeetings) {
    return expect
        .poll(async () => (await testServer.callApi(member, 'GET', '/meetings')).body.items)
        .toMatchObject(expectedMeetings);
}
