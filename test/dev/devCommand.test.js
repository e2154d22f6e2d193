import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { createTemporaryDatabase } from '@crewdue/dev/database.js';

import { assertScriptFails, findFreePort, spawnScript } from '../support/serverProcess.js';
import { waitUntil } from '../support/waitUntil.js';

const SCRIPT_PATH = 'dev/start.js';

async function findFreePorts() {
    const apiPort = await findFreePort();
    const appPort = await findFreePort();
    return apiPort === appPort ? findFreePorts() : { PORT: String(apiPort), APP_PORT: String(appPort) };
}

async function startDevCommand(context, env) {
    const script = spawnScript(SCRIPT_PATH, env);
    context.after(() => script.child.kill());
    await waitUntil(() => script.output.includes('Test logins') || script.child.exitCode !== null, {
        timeoutMs: 240_000,
    });
    assert.equal(script.child.exitCode, null, script.output);
    return script;
}

test('npm run dev seeds once, prints working logins, stops on SIGINT and keeps its data', async (context) => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    context.after(dropDatabase);
    const ports = await findFreePorts();
    const env = { ...ports, DATABASE_URL: databaseUrl, DEV_DATABASE_NAME: new URL(databaseUrl).pathname.slice(1) };
    const apiBaseUrl = `http://127.0.0.1:${ports.PORT}`;
    const appUrl = `http://localhost:${ports.APP_PORT}`;

    const firstRun = await startDevCommand(context, env);
    assert.match(firstRun.output, /Seeding the demo organisation/);
    assert.ok(firstRun.output.includes(`Open ${appUrl}`));
    assert.match(await (await fetch(appUrl)).text(), /<title>Crewdue<\/title>/);
    const [, password, username] = firstRun.output.match(/password "(.+)":\s+(\w+)/);
    const signInResponse = await fetch(`${apiBaseUrl}/auth/sign-in`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ username, password }),
    });
    const { token, member } = await signInResponse.json();
    assert.equal(member.display_name, 'Maya Okafor');

    firstRun.child.kill('SIGINT');
    assert.equal(await firstRun.exitCode, 0);
    await assert.rejects(fetch(apiBaseUrl));
    await assert.rejects(fetch(appUrl));

    const secondRun = await startDevCommand(context, env);
    assert.doesNotMatch(secondRun.output, /Seeding/);
    const profileResponse = await fetch(`${apiBaseUrl}/me`, { headers: { authorization: `Bearer ${token}` } });
    assert.deepEqual((await profileResponse.json()).member, member);
    secondRun.child.kill('SIGTERM');
    assert.equal(await secondRun.exitCode, 0);
});

for (const [variableName, host] of Object.entries({ PORT: '127.0.0.1', APP_PORT: 'localhost' })) {
    test(`npm run dev names ${variableName} when its port is in use`, async (context) => {
        const listener = createServer().listen(0, host);
        context.after(() => listener.close());
        await once(listener, 'listening');

        await assertScriptFails(
            SCRIPT_PATH,
            { ...(await findFreePorts()), [variableName]: String(listener.address().port) },
            new RegExp(`already in use.* set ${variableName} `),
        );
    });
}

test('npm run dev names DATABASE_URL when PostgreSQL is unreachable', async () => {
    await assertScriptFails(
        SCRIPT_PATH,
        { ...(await findFreePorts()), DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/postgres` },
        /Cannot connect to PostgreSQL.*ECONNREFUSED.*DATABASE_URL/,
    );
});
