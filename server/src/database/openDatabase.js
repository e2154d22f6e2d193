import { installJobSchema } from '../jobs/jobQueue.js';
import { upsertPrimaryOrganisation } from '../members/organisationRepository.js';
import { migrateDatabase } from './migrate.js';
import { createPool } from './pool.js';

/** Migrates the database, creates or updates the configured organisation, and returns a pool that the caller ends. */
export async function openDatabase(config, poolOptions) {
    await migrateDatabase(config.databaseUrl);
    const pool = createPool(config.databaseUrl, poolOptions);
    await installJobSchema(pool);
    await upsertPrimaryOrganisation(pool, config.organisation);
    return pool;
}
