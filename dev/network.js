import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { CommandError } from '@crewdue/server/runCommand';

const PRIVATE_IPV4_ADDRESS = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
const POLLING_INTERVAL_MS = 200;

/** Returns this computer's first private IPv4 address. The test logins must never be served on a public one. */
export function findLocalNetworkAddress() {
    const addresses = Object.values(networkInterfaces()).flat();
    const address = addresses.find((entry) => PRIVATE_IPV4_ADDRESS.test(entry.address))?.address;
    if (!address) {
        throw new CommandError(
            'This computer has no private IPv4 address. Join the same network as the phone, or set HOST to an address that the phone can reach.',
        );
    }
    return address;
}

/** Throws a CommandError that names `variableName` unless a server can listen on `host` and `port`. */
export async function assertPortAvailable(host, port, variableName) {
    if (!/^[1-9]\d*$/.test(port) || Number(port) > 65535) {
        throw new CommandError(`${variableName} must be an integer from 1 to 65535, received "${port}"`);
    }
    const server = createServer().listen(Number(port), host);
    try {
        await once(server, 'listening');
    } catch (error) {
        throw new CommandError(
            error.code === 'EADDRINUSE'
                ? `Port ${port} is already in use on ${host}. Stop the process that uses it, or set ${variableName} to a free port.`
                : `Cannot listen on HOST ${host} and ${variableName} ${port}: ${error.message}`,
        );
    }
    await once(server.close(), 'close');
}

/** Polls `url` until it answers with a 2xx status. */
export async function waitForUrl(url) {
    while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))?.ok) {
        await sleep(POLLING_INTERVAL_MS);
    }
}
