import { after, before, describe, test } from 'node:test';
import { ACCOUNT_CASES } from './accountCases.js';
import { SERVER_FACTORIES } from './contractServers.js';
import { MEETING_CASES } from './meetingCases.js';
import { TASK_CASES } from './taskCases.js';

for (const [serverName, startServer] of Object.entries(SERVER_FACTORIES)) {
    describe(`API contract: ${serverName}`, () => {
        let server;
        before(async () => {
            server = await startServer();
        });
        after(() => server.close());

        for (const [title, runCase] of Object.entries({ ...ACCOUNT_CASES, ...TASK_CASES, ...MEETING_CASES })) {
            test(title, async () =>
                runCase({ ...server, server, member: await server.addMember(), colleague: await server.addMember() }),
            );
        }
    });
}
