import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createTemporaryDatabase } from '@crewdue/dev/database.js';
import { startDatabaseProxy } from '../../support/databaseProxy.js';
import { buildCrmUser, startLoopbackCrm } from '../../support/loopbackCrm.js';
import { assertScriptFails, buildProductionEnv, runScript } from '../../support/serverProcess.js';

const START_SCRIPT = 'server/src/main.js';
const SYNC_SCRIPT = 'server/src/commands/syncAccounts.js';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const crm = await startLoopbackCrm({ users: [buildCrmUser('ana'), buildCrmUser('ben')] });
const env = { ...buildProductionEnv(databaseUrl, crm), LOG_LEVEL: 'error' };
after(() => Promise.all([crm.close(), dropDatabase()]));

describe('production commands', { concurrency: 2 }, () => {
    test('start names a missing variable', () =>
        assertScriptFails(START_SCRIPT, { ...env, DATABASE_URL: '' }, /^DATABASE_URL is not set/));

    test('start names DATABASE_URL when the database is unreachable', async () => {
        const proxy = await startDatabaseProxy(databaseUrl);
        proxy.stopProxy();
        await assertScriptFails(
            START_SCRIPT,
            { ...env, DATABASE_URL: proxy.databaseUrl },
            /DATABASE_URL.*ECONNREFUSED/,
        );
    });

    test('start names PORT when it is taken', () =>
        assertScriptFails(START_SCRIPT, { ...env, PORT: new URL(crm.url).port }, /PORT \d+.*EADDRINUSE/));

    test('sync-accounts reports its counts', async () => {
        const { exitCode, output } = await runScript(SYNC_SCRIPT, env);
        assert.match(output, /^Accounts synced: 2 listed, \d created, 0 updated, 0 deactivated\n$/);
        assert.equal(exitCode, 0);
    });

    test('sync-accounts fails with the cause', () =>
        assertScriptFails(SYNC_SCRIPT, { ...env, CRM_API_KEY: 'wrong' }, /EspoCRM rejected CRM_API_KEY/));
});
