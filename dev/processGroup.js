import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs each `{ nodeArguments, ...spawnOptions }` as a Node process. When one of them exits, or this process receives a
 * termination signal, it stops the others and then exits.
 */
export async function runProcessGroup(commands) {
    const children = commands.map(({ nodeArguments, ...options }) => spawn(process.execPath, nodeArguments, options));
    const exitCodes = children.map(async (child) => (await once(child, 'exit'))[0]);
    const signalExitCode = new Promise((resolve) => {
        // The handlers stay attached, since a terminal and npm can each deliver the same signal.
        ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve(0)));
    });

    const exitCode = await Promise.race([signalExitCode, ...exitCodes]);
    children.forEach((child) => child.kill());
    await Promise.all(exitCodes);
    process.exit(exitCode ?? 1);
}
