import { buildServer } from './buildServer.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { openDatabase } from './database/openDatabase.js';
import { readEnvironment } from './environment.js';
import { createEspoCrmDirectory } from './integrations/espoCrm.js';
import { createSenders } from './integrations/senders.js';
import { runCommand } from './runCommand.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
    const config = loadConfig(readEnvironment());
    const server = buildServer({
        config,
        pool: await openDatabase(config),
        accountDirectory: createEspoCrmDirectory(config.crm),
        ...createSenders(config),
        clock: systemClock,
    });
    await startServer(server);
});
