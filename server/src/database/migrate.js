import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CommandError } from '../runCommand.js';
import { describeDatabaseError } from './availability.js';
import { CONNECTION_TIMEOUT_MS, ignoreConnectionError } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MINIMUM_MAJOR_VERSION = 15;

async function assertDatabaseIsSupported(client) {
    const { rows } = await client.query(`
        SELECT current_setting('server_version_num')::int / 10000 AS version,
            current_setting('server_encoding') AS encoding`);
    const [{ version, encoding }] = rows;
    if (version < MINIMUM_MAJOR_VERSION || encoding !== 'UTF8') {
        throw new Error(
            `expected PostgreSQL ${MINIMUM_MAJOR_VERSION} or later with encoding UTF8, found ${version} with ${encoding}`,
        );
    }
}

/** Applies the pending migrations in one transaction. An advisory lock serialises instances that start together. */
export async function migrateDatabase(databaseUrl) {
    // Not a pooled client: a migration may outlast the pool's statement timeout.
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    client.on('error', ignoreConnectionError);
    try {
        await client.connect();
        await assertDatabaseIsSupported(client);
        await runner({
            dbClient: client,
            dir: MIGRATIONS_DIRECTORY,
            direction: 'up',
            migrationsTable: 'schema_migrations',
            advisoryLockMode: 'wait',
            singleTransaction: true,
            log: () => {},
        });
    } catch (error) {
        throw new CommandError(`Cannot open or migrate the database at DATABASE_URL: ${describeDatabaseError(error)}`, {
            cause: error,
        });
    } finally {
        await client.end();
    }
}
