/** Recurring jobs: `{ name, cron, run(server) }`. One instance runs each occurrence; `cron` is in UTC. */
export const SCHEDULED_JOBS = [];
