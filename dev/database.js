import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { describeDatabaseError } from '@crewdue/server/database/availability';
import { CommandError } from '@crewdue/server/runCommand';
import pg from 'pg';

const INSUFFICIENT_PRIVILEGE = '42501';

// Linux packages trust the operating system's user on this socket, but ask for a password over TCP.
const SOCKET_DIRECTORY = '/var/run/postgresql';

const EXAMPLE_URL = 'postgres://user:password@127.0.0.1:5432/postgres';

/** Returns DATABASE_URL, or the local server as the operating system's user. */
function getServerUrl() {
    const socketQuery = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIRECTORY}` : '';
    const text = process.env.DATABASE_URL?.trim() || `postgres://127.0.0.1:5432/postgres${socketQuery}`;
    // A URL without a host can hold no username.
    const textWithHost = text.replace(/^(\w+:\/\/([^/]*@)?)\//, '$1localhost/');
    if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(textWithHost)) {
        throw new CommandError(`DATABASE_URL must be a URL such as ${EXAMPLE_URL}`);
    }
    const url = new URL(textWithHost);
    url.username ||= process.env.PGUSER ?? userInfo().username;
    return url;
}

/** Runs one statement on the database that DATABASE_URL names, which is only read. */
async function queryServer(text, values) {
    const client = new pg.Client({ connectionString: getServerUrl().href, connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
    } catch (error) {
        throw new CommandError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ` +
                `${describeDatabaseError(error)}. Start PostgreSQL, or set DATABASE_URL, such as ${EXAMPLE_URL}`,
        );
    }
    try {
        return await client.query(text, values);
    } catch (error) {
        if (error.code === INSUFFICIENT_PRIVILEGE) {
            throw new CommandError(
                `PostgreSQL role "${client.user}" may not create databases. Run ALTER ROLE "${client.user}" CREATEDB ` +
                    'as a superuser, or set DATABASE_URL to a role that may.',
            );
        }
        throw error;
    } finally {
        await client.end();
    }
}

async function createDatabase(name) {
    await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
}

export function getDatabaseUrl(name) {
    const url = getServerUrl();
    url.pathname = name;
    return url.href;
}

/** Creates the database `name` unless it exists. */
export async function ensureDatabase(name) {
    const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
        await createDatabase(name);
    }
}

/** Throws a CommandError unless the role of DATABASE_URL has the privileges of the owner of the database `name`. */
export async function assertDatabaseOwnership(name) {
    const { rows } = await queryServer(
        `SELECT current_user AS role, pg_get_userbyid(datdba) AS owner
         FROM pg_database WHERE datname = $1 AND NOT pg_has_role(datdba, 'USAGE')`,
        [name],
    );
    if (rows.length > 0) {
        const [{ role, owner }] = rows;
        throw new CommandError(
            `PostgreSQL role "${role}" does not own database "${name}". ` +
                `Set DEV_DATABASE_NAME to a new name, or set DATABASE_URL to its owner, "${owner}".`,
        );
    }
}

/** Creates an empty database with a unique name, and returns `{ databaseUrl, dropDatabase }`. */
export async function createTemporaryDatabase(prefix = 'crewdue_test') {
    const name = `${prefix}_${randomBytes(6).toString('hex')}`;
    await createDatabase(name);
    return {
        databaseUrl: getDatabaseUrl(name),
        async dropDatabase() {
            await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
        },
    };
}
