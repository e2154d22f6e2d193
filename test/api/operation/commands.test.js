import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createTemporaryDatabase } from '@crewdue/dev/database.js';
import { buildCrmUser, startLoopbackCrm } from '../../support/loopbackCrm.js';
import { buildProductionEnv, runScript } from '../../support/serverProcess.js';
import { startDatabaseProxy } from './databaseProxy.js';

const START_SCRIPT = 'server/src/main.js';
const SYNC_SCRIPT = 'server/src/commands/syncAccounts.js';

const { databaseUrl, drop } = await createTemporaryDatabase();
const crm = await startLoopbackCrm({ users: [buildCrmUser('ana'), buildCrmUser('ben')] });
const env = buildProductionEnv(databaseUrl, crm);
after(() => Promise.all([crm.close(), drop()]));

async function assertFailsWithOneLine(scriptPath, envOverrides, expectedMessage) {
    const { exitCode, output } = await runScript(scriptPath, { ...env, LOG_LEVEL: 'error', ...envOverrides });
    assert.match(output, expectedMessage);
    assert.deepEqual([exitCode, output.trim().split('\n').length], [1, 1]);
}

describe('production commands', { concurrency: 2 }, () => {
    test('start names a missing variable', () =>
        assertFailsWithOneLine(START_SCRIPT, { DATABASE_URL: '' }, /^DATABASE_URL is not set/));

    test('start names DATABASE_URL when the database is unreachable', async () => {
        const proxy = await startDatabaseProxy(databaseUrl);
        proxy.stop();
        await assertFailsWithOneLine(START_SCRIPT, { DATABASE_URL: proxy.databaseUrl }, /DATABASE_URL.*ECONNREFUSED/);
    });

    test('start names PORT when it is taken', () =>
        assertFailsWithOneLine(START_SCRIPT, { PORT: new URL(crm.url).port }, /PORT \d+.*EADDRINUSE/));

    test('sync-accounts reports its counts', async () => {
        const { exitCode, output } = await runScript(SYNC_SCRIPT, env);
        assert.match(output, /^Accounts synced: 2 listed, \d created, 0 updated, 0 deactivated\n$/);
        assert.equal(exitCode, 0);
    });

    test('sync-accounts fails with the cause', () =>
        assertFailsWithOneLine(SYNC_SCRIPT, { CRM_API_KEY: 'wrong' }, /EspoCRM rejected CRM_API_KEY/));
});
