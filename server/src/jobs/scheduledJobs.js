import { pruneSessionsAndAttempts } from '../auth/service.js';
import { pruneIdempotencyRecords } from '../idempotency/repository.js';
import { backfillLocationColumns } from '../locations/backfill.js';
import { syncAccountsAndLog } from '../members/accountSync.js';
import { compactProgressCounters, recountOverdueTasks } from '../progress/counters.js';
import { enqueueDueReminders } from '../reminders/scan.js';

/** Recurring jobs: `{ name, cron, run(server) }`. One instance runs each occurrence; `cron` is in UTC. */
export const SCHEDULED_JOBS = [
    { name: 'sync-accounts', cron: '* * * * *', run: syncAccountsAndLog },
    { name: 'backfill-location-columns', cron: '* * * * *', run: backfillLocationColumns },
    { name: 'compact-progress-counters', cron: '* * * * *', run: compactProgressCounters },
    { name: 'prune-sessions', cron: '*/10 * * * *', run: pruneSessionsAndAttempts },
    { name: 'prune-idempotency-records', cron: '*/10 * * * *', run: pruneIdempotencyRecords },
    { name: 'recount-overdue-tasks', cron: '7 * * * *', run: recountOverdueTasks },
    { name: 'reminder-scan', cron: '*/5 * * * *', run: enqueueDueReminders },
];
