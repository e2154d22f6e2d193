import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { TEST_ENV } from './testServer.js';
import { waitUntil } from './waitUntil.js';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export async function findFreePort() {
    const listener = createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { port } = listener.address();
    await once(listener.close(), 'close');
    return port;
}

/** Returns the variables of a production server that uses `databaseUrl` and the loopback `crm`. */
export function buildProductionEnv(databaseUrl, crm) {
    return { ...TEST_ENV, DATABASE_URL: databaseUrl, CRM_URL: crm.url, CRM_API_KEY: crm.apiKey, LOG_LEVEL: 'info' };
}

/** Runs a command with only `env` and the variables that npm and pg need. `output` grows; `exitCode` is a promise. */
function spawnCommand([command, ...commandArguments], env, directory) {
    const inheritedEnv = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|PATH$)/.test(name));
    const child = spawn(command, commandArguments, {
        cwd: directory,
        env: { ...Object.fromEntries(inheritedEnv), ...env },
    });
    const script = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
    for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text) => {
            script.output += text;
        });
    }
    return script;
}

/** Starts the Node script at `scriptPath`, relative to the repository. */
export function spawnScript(scriptPath, env, nodeOptions = []) {
    // This working directory has no .env file, unlike a developer's repository root.
    return spawnCommand(
        [process.execPath, ...nodeOptions, join(REPOSITORY_DIRECTORY, scriptPath)],
        env,
        import.meta.dirname,
    );
}

/** Runs a Node script to its end, and returns `{ exitCode, output }`. */
export async function runScript(scriptPath, env) {
    const script = spawnScript(scriptPath, env);
    return { exitCode: await script.exitCode, output: script.output };
}

/** Asserts that the script exits with status 1 and that its only line of output matches `expectedMessage`. */
export async function assertScriptFails(scriptPath, env, expectedMessage) {
    const { exitCode, output } = await runScript(scriptPath, env);
    assert.match(output, expectedMessage);
    assert.deepEqual({ exitCode, lineCount: output.trim().split('\n').length }, { exitCode: 1, lineCount: 1 });
}

/** Returns the options that `npm start` passes to Node. */
function readStartOptions() {
    const { scripts } = JSON.parse(readFileSync(join(REPOSITORY_DIRECTORY, 'package.json'), 'utf8'));
    return scripts.start.split(' ').filter((argument) => argument.startsWith('--'));
}

/**
 * Starts the production server on a free port: directly, or with `npm start` if `installDirectory` is given.
 * `stopServer()` sends SIGTERM and resolves to the exit code.
 */
export async function startServerProcess(env, installDirectory) {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const serverEnv = { ...env, PORT: String(port) };
    const script = installDirectory
        ? spawnCommand(['npm', 'start', '--no-update-notifier'], serverEnv, installDirectory)
        : spawnScript('server/src/main.js', serverEnv, readStartOptions());

    function stopServer() {
        script.child.kill('SIGTERM');
        return script.exitCode;
    }

    /** Has the signature and the result of a test server's `callApi`. */
    async function callApi(member, method, path, { body, query } = {}) {
        const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
            method,
            headers: { 'content-type': 'application/json', ...(member && { authorization: `Bearer ${member.token}` }) },
            body: body && JSON.stringify(body),
        });
        const text = await response.text();
        return {
            status: response.status,
            headers: Object.fromEntries(response.headers),
            body: text ? JSON.parse(text) : null,
        };
    }

    const isListening = () => script.output.includes(`Server listening at ${url}`);
    await waitUntil(() => isListening() || script.child.exitCode !== null, { timeoutMs: 60_000 }).catch(stopServer);
    if (!isListening()) {
        throw new Error(`The server did not start:\n${script.output}`);
    }
    return Object.assign(script, { url, callApi, stopServer });
}
