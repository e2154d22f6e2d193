import { systemClock } from '../clock.js';
import { loadCoreConfig } from '../config.js';
import { openDatabase } from '../database/openDatabase.js';
import { readEnvironment } from '../environment.js';
import { createSenders } from '../integrations/senders.js';
import { enqueueDueReminders } from '../reminders/scan.js';
import { runCommand } from '../runCommand.js';

await runCommand(async () => {
    const config = loadCoreConfig(readEnvironment());
    const pool = await openDatabase(config);
    const reminderCount = await enqueueDueReminders({ pool, clock: systemClock, ...createSenders(config) });
    await pool.end();
    console.log(`Reminders enqueued: ${reminderCount}`);
});
