import { registerJobRunner } from './jobs/jobRunner.js';
import { syncAccountsAndLog } from './members/accountSync.js';
import { CommandError } from './runCommand.js';

// Longer than a sign-in or a statement can take.
const DRAIN_TIMEOUT_MS = 15_000;

async function shutDownServer(server, signal) {
    server.log.info({ signal }, 'Shutting down after the requests in flight');
    // close() ends only the keep-alive connections that are idle at that moment, and would wait for the others.
    setInterval(() => server.server.closeIdleConnections(), 50).unref();
    setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    await server.close();
    await server.pool.end();
}

async function listenOnConfiguredAddress(server) {
    const { host, port } = server.config;
    try {
        await server.listen({ host, port });
    } catch (error) {
        throw new CommandError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
    }
}

/**
 * Mirrors the accounts once, starts the background jobs and listens. SIGINT and SIGTERM then finish the requests and
 * jobs in flight, and close the server and its pool.
 */
export async function startServer(server) {
    server.pool.on('error', (error) => server.log.warn({ err: error }, 'An idle database connection was lost'));
    await syncAccountsAndLog(server);
    server.register(registerJobRunner);
    await server.ready();

    // A terminal and npm can each deliver the same signal.
    let shutdown;
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => {
            shutdown ??= shutDownServer(server, signal);
        });
    }
    await listenOnConfiguredAddress(server);
}
