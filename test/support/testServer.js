import assert from 'node:assert/strict';
import { createTemporaryDatabase } from '@crewdue/dev/database.js';
import { createFakeAccountDirectory } from '@crewdue/dev/fakes/accountDirectory.js';
import { createFakeSenders } from '@crewdue/dev/fakes/senders.js';
import { buildServer } from '@crewdue/server/buildServer';
import { loadCoreConfig } from '@crewdue/server/config';
import { openDatabase } from '@crewdue/server/database/openDatabase';
import { getPrimaryOrganisation } from '@crewdue/server/members/organisationRepository';

export const TEST_ENV = {
    ORGANISATION_NAME: 'Test organisation',
    ORGANISATION_TIMEZONE: 'UTC',
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
};

/** Follows real time until `setTime` or `advanceTime` is called, and is fixed from then on. */
function createTestClock(initialTime) {
    let fixedTime = initialTime;
    const clock = {
        now: () => new Date(fixedTime ?? Date.now()),
        setTime(time) {
            fixedTime = time;
        },
        advanceTime(durationMs) {
            fixedTime = clock.now().getTime() + durationMs;
        },
    };
    return clock;
}

/** onSend hook: turns a successful response that differs from its declared schema, even by one field, into a 500. */
async function assertResponseMatchesSchema(request, reply, payload) {
    const { schema, method, url } = request.routeOptions;
    if (schema?.response && reply.statusCode < 300 && payload) {
        const body = JSON.parse(payload);
        const result = schema.response[reply.statusCode]?.safeParse(body);
        assert.ok(result?.success, `${method} ${url} ${reply.statusCode} violates its schema: ${result?.error}`);
        assert.deepEqual(body, result.data);
    }
}

/**
 * Builds the real server on a temporary database, with fakes for the outside systems and no background jobs.
 *
 * @param {object} [options] Any other option replaces the `buildServer` dependency of that name.
 * @param {object} [options.env] Environment variables that override TEST_ENV.
 * @param {object[]} [options.accounts] The accounts of the fake account directory.
 * @param {Date | string} [options.now] The initial time of the clock.
 * @param {Function} [options.configure] Receives the Fastify instance before it is ready.
 */
export async function createTestServer({ env, accounts, now, configure, ...overrides } = {}) {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    let pool;
    let server;

    async function closeServer() {
        await server?.close();
        await pool?.end();
        await dropDatabase();
    }

    /** Sends a request as `member`, or without a token when `member` is null. */
    async function callApi(member, method, url, { body, query, headers } = {}) {
        const authorization = member && { authorization: `Bearer ${member.token}` };
        const response = await server.inject({ method, url, query, body, headers: { ...authorization, ...headers } });
        return { status: response.statusCode, headers: response.headers, body: response.body ? response.json() : null };
    }

    try {
        const config = loadCoreConfig({ ...TEST_ENV, DATABASE_URL: databaseUrl, ...env });
        // Test files run in parallel and share the PostgreSQL server's connection limit.
        pool = await openDatabase(config, { max: 5 });
        const dependencies = {
            pool,
            config,
            clock: createTestClock(now),
            accountDirectory: createFakeAccountDirectory(accounts),
            ...createFakeSenders(),
            ...overrides,
        };
        server = buildServer(dependencies);
        server.addHook('onSend', assertResponseMatchesSchema);
        await configure?.(server);
        await server.ready();
        const organisation = await getPrimaryOrganisation(pool);
        const listenOnLoopback = () => server.listen({ host: '127.0.0.1', port: 0 });
        return { ...dependencies, server, organisation, callApi, listen: listenOnLoopback, close: closeServer };
    } catch (error) {
        await closeServer();
        throw error;
    }
}
