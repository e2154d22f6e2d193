import { registerBrowserSupport } from '@crewdue/dev/browserSupport.js';
import { registerJobRunner } from '@crewdue/server/jobs/jobRunner';

import { createTestServer } from '../../support/testServer.js';

/** Starts a test server for browsers: it listens at `apiBaseUrl` and delivers messages, but runs no scheduled job. */
export async function startApiServer({ configure, ...options } = {}) {
    const testServer = await createTestServer({
        ...options,
        async configure(server) {
            registerBrowserSupport(server);
            server.register(registerJobRunner, { scheduledJobs: [] });
            await configure?.(server);
        },
    });
    return { ...testServer, apiBaseUrl: await testServer.listen() };
}
