// The development entry point of the server: the real server with a fake CRM and fake senders. start.js runs it.
import { buildServer } from '@crewdue/server/buildServer';
import { systemClock } from '@crewdue/server/clock';
import { loadCoreConfig } from '@crewdue/server/config';
import { openDatabase } from '@crewdue/server/database/openDatabase';
import { runCommand } from '@crewdue/server/runCommand';
import { startServer } from '@crewdue/server/startServer';

import { registerBrowserSupport } from './browserSupport.js';
import { DEMO_ACCOUNTS } from './demo/accounts.js';
import { createFakeAccountDirectory } from './fakes/accountDirectory.js';
import { createFakeSenders } from './fakes/senders.js';

await runCommand(async () => {
    const config = loadCoreConfig(process.env);
    const server = buildServer({
        config,
        pool: await openDatabase(config),
        accountDirectory: createFakeAccountDirectory(DEMO_ACCOUNTS),
        ...createFakeSenders({ log: console.log }),
        clock: systemClock,
    });
    registerBrowserSupport(server);
    await startServer(server);
});
