// Usage: node dev/start.js [browser|phone] [arguments of `expo start`]
import { fileURLToPath } from 'node:url';

import { loadCoreConfig } from '@crewdue/server/config';
import { openDatabase } from '@crewdue/server/database/openDatabase';
import { CommandError, runCommand } from '@crewdue/server/runCommand';

import { assertDatabaseOwnership, ensureDatabase, getDatabaseUrl } from './database.js';
import { DEMO_ACCOUNTS, DEMO_ORGANISATION_NAME, DEMO_PASSWORD } from './demo/accounts.js';
import { isSeedingRequired, seedDemoOrganisation } from './demo/seed.js';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli.js';
import { assertPortAvailable, waitForUrl } from './network.js';
import { runProcessGroup } from './processGroup.js';
import { DEV_TARGETS } from './targets.js';

const API_ENTRY_PATH = fileURLToPath(new URL('apiServer.js', import.meta.url));

const databaseName = process.env.DEV_DATABASE_NAME || 'crewdue_dev';
const appPort = process.env.APP_PORT || '8081';

function buildApiEnvironment(host) {
    return {
        ORGANISATION_NAME: DEMO_ORGANISATION_NAME,
        ORGANISATION_TIMEZONE: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        DEFAULT_PHONE_REGION: 'GB',
        LOG_LEVEL: 'warn',
        ...process.env,
        DATABASE_URL: getDatabaseUrl(databaseName),
        HOST: host,
    };
}

async function prepareDatabase(config) {
    await ensureDatabase(databaseName);
    const pool = await openDatabase(config).catch(async (error) => {
        await assertDatabaseOwnership(databaseName);
        throw error;
    });
    if (await isSeedingRequired(pool)) {
        console.log(`Seeding the demo organisation into ${databaseName}`);
        await seedDemoOrganisation({ pool, config, now: new Date() });
    }
    await pool.end();
}

function formatLogin({ username, display_name, description, second_factor_code }) {
    const codeNote = second_factor_code ? `; two-factor code ${second_factor_code}` : '';
    return `  ${username.padEnd(8)}${display_name.padEnd(17)}${description}${codeNote}`;
}

await runCommand(async () => {
    const [targetName = 'browser', ...expoArguments] = process.argv.slice(2);
    const target = DEV_TARGETS[targetName];
    const { apiHost, appHost } = target.resolveHosts();
    const apiEnvironment = buildApiEnvironment(apiHost);
    const config = loadCoreConfig(apiEnvironment);
    if (config.port === Number(appPort)) {
        throw new CommandError(`PORT and APP_PORT must differ, received ${appPort} for both`);
    }
    await assertPortAvailable(apiHost, config.port, 'PORT');
    await assertPortAvailable(appHost, appPort, 'APP_PORT');
    await prepareDatabase(config);

    const apiBaseUrl = `http://${apiHost}:${config.port}`;
    const appUrl = `http://${appHost}:${appPort}`;
    runProcessGroup([
        {
            nodeArguments: ['--watch', '--watch-preserve-output', API_ENTRY_PATH],
            env: apiEnvironment,
            stdio: ['ignore', 'inherit', 'inherit'],
        },
        {
            nodeArguments: [EXPO_CLI_PATH, 'start', '--port', appPort, ...target.expoArguments, ...expoArguments],
            cwd: target.projectDirectory,
            env: { ...process.env, ...EXPO_ENVIRONMENT, ...target.buildExpoEnvironment({ apiBaseUrl, appHost }) },
            stdio: target.expoStdio,
        },
    ]);

    await Promise.all([waitForUrl(`${apiBaseUrl}/health`), waitForUrl(`${appUrl}/status`)]);
    console.log(
        [
            `\n${target.describeUsage(appUrl)}`,
            `The API is at ${apiBaseUrl}. Press Ctrl-C to stop.`,
            `\nTest logins, each with the password "${DEMO_PASSWORD}":`,
            ...DEMO_ACCOUNTS.map(formatLogin),
            '',
        ].join('\n'),
    );
});
