import { after } from 'node:test';
import { createTestServer } from '../../support/testServer.js';

/** Creates the test file's server, with its clock at the start of the day that `buildTimeRange` counts from. */
export async function createMeetingTestServer(env) {
    const testServer = await createTestServer({ now: '2030-03-04T00:00:00.000Z', env });
    after(() => testServer.close());
    return testServer;
}
