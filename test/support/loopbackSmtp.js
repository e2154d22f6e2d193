import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP listener on loopback, and resolves to `{ url, messages, close }`. A message is
 * `{ recipients, raw }`. `options` override smtp-server's.
 */
export async function startLoopbackSmtp(options) {
    const messages = [];
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        async onData(stream, { envelope }, callback) {
            messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
            callback();
        },
        ...options,
    });
    // A client that times out or refuses the certificate resets its connection.
    server.on('error', () => {});
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    return {
        url: `smtp://127.0.0.1:${server.server.address().port}`,
        messages,
        close: () => new Promise((resolve) => server.close(resolve)),
    };
}
