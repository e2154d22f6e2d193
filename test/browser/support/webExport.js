import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BROWSER_PROJECT_DIRECTORY, runExpoCommand } from '@crewdue/dev/expoCli.js';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';

/** Builds the production bundle of the browser entry point, serves it on loopback, and returns `{ appUrl, close }`. */
export async function serveWebExport() {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'crewdue-web-'));
    const server = Fastify({ forceCloseConnections: true });
    server.register(staticFiles, { root: outputDirectory });
    server.addHook('onClose', () => rm(outputDirectory, { recursive: true, force: true }));
    try {
        await runExpoCommand(BROWSER_PROJECT_DIRECTORY, [
            'export',
            '--platform',
            'web',
            '--output-dir',
            outputDirectory,
        ]);
        return { appUrl: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
    } catch (error) {
        await server.close();
        throw error;
    }
}
