import { after } from 'node:test';
import { insertMember } from '../../support/memberFixtures.js';
import { createTestServer } from '../../support/testServer.js';

/** Creates the test file's server, with its clock at the start of the day that `buildTimeRange` counts from. */
export async function createMeetingTestServer(env) {
    const testServer = await createTestServer({ now: '2030-03-04T00:00:00.000Z', env });
    after(() => testServer.close());
    return testServer;
}

export function insertMembers(testServer, memberCount, fields) {
    return Promise.all(Array.from({ length: memberCount }, () => insertMember(testServer, fields)));
}

/** Returns the status of a response, followed by its error code and field errors if it has them. */
export function summariseResponse({ status, body }) {
    return [status, body?.code, body?.field_errors].filter(Boolean);
}

export function getResponsesByMemberId(meeting) {
    return Object.fromEntries(meeting.attendees.map((attendee) => [attendee.member_id, attendee.response]));
}
