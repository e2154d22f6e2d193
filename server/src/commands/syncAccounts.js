import { systemClock } from '../clock.js';
import { loadConfig } from '../config.js';
import { openDatabase } from '../database/openDatabase.js';
import { readEnvironment } from '../environment.js';
import { createEspoCrmDirectory } from '../integrations/espoCrm.js';
import { syncAccounts } from '../members/accountSync.js';
import { CommandError, runCommand } from '../runCommand.js';

await runCommand(async () => {
    const config = loadConfig(readEnvironment());
    const pool = await openDatabase(config);
    try {
        const counts = await syncAccounts({
            pool,
            accountDirectory: createEspoCrmDirectory(config.crm),
            clock: systemClock,
        });
        console.log(
            `Accounts synced: ${counts.accountCount} listed, ${counts.createdCount} created, ` +
                `${counts.updatedCount} updated, ${counts.deactivatedCount} deactivated`,
        );
    } catch (error) {
        throw new CommandError(`Account sync failed; no member was changed: ${error.message}`);
    } finally {
        await pool.end();
    }
});
