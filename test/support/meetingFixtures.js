import assert from 'node:assert/strict';

/** Returns `{ start_at, end_at }` from hours after midnight UTC on 4 March 2030. Hours may be negative or over 24. */
export function buildTimeRange(startHour, endHour = startHour + 1) {
    const [startAt, endAt] = [startHour, endHour].map((hour) => new Date(Date.UTC(2030, 2, 4, 0, hour * 60)));
    return { start_at: startAt.toISOString(), end_at: endAt.toISOString() };
}

export function buildMeetingBody(fields) {
    return { title: 'Planning', ...buildTimeRange(10), ...fields };
}

/** Creates a meeting through the API, so its attendees are invited, and returns it. */
export async function createMeeting(testServer, organiser, fields) {
    const response = await testServer.callApi(organiser, 'POST', '/meetings', { body: buildMeetingBody(fields) });
    assert.equal(response.status, 201, JSON.stringify(response.body));
    return response.body;
}

export function sendMeetingPatch(testServer, member, meeting, fields) {
    const body = { updated_at: meeting.updated_at, ...fields };
    return testServer.callApi(member, 'PATCH', `/meetings/${meeting.id}`, { body });
}

export function sendMeetingResponse(testServer, member, meeting, response, fields) {
    return testServer.callApi(member, 'POST', `/meetings/${meeting.id}/response`, { body: { response, ...fields } });
}
