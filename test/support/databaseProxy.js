import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/**
 * Starts a TCP proxy in front of the database at `targetUrl`, so that a test can break only its own connections.
 * `sentChunkCount` counts the writes that arrived from clients.
 */
export async function startDatabaseProxy(targetUrl) {
    const { host, port } = new pg.Client(targetUrl);
    const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const clientSockets = new Set();

    const listener = createServer({ noDelay: true }, (clientSocket) => {
        const databaseSocket = connect({ ...target, noDelay: true });
        clientSockets.add(clientSocket);
        clientSocket.on('data', () => (proxy.sentChunkCount += 1));
        for (const [source, destination] of [
            [clientSocket, databaseSocket],
            [databaseSocket, clientSocket],
        ]) {
            source.pipe(destination);
            source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
        }
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');

    const url = new URL(targetUrl);
    url.host = `127.0.0.1:${listener.address().port}`;
    url.searchParams.delete('host');

    const proxy = {
        databaseUrl: url.href,
        sentChunkCount: 0,
        /** Drops every connection and refuses new ones. */
        stopProxy() {
            listener.close();
            clientSockets.forEach((socket) => socket.destroy());
        },
        restartProxy: () => once(listener.listen(url.port, '127.0.0.1'), 'listening'),
    };
    return proxy;
}
