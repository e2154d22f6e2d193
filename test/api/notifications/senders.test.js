import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import { createGorushSender, UnregisteredDeviceError } from '@crewdue/server/integrations/gorushSender';
import { createSenders } from '@crewdue/server/integrations/senders';
import { createSmsGatewaySender } from '@crewdue/server/integrations/smsGatewaySender';
import { createSmtpSender } from '@crewdue/server/integrations/smtpSender';
import { startLoopbackSmtp } from '../../support/loopbackSmtp.js';

/** Starts an HTTP server that records each request and then calls `sendResponse(response, request)`. */
async function startLoopbackGateway(context, sendResponse) {
    const requests = [];
    const server = createServer(async (incoming, response) => {
        const { method, headers } = incoming;
        const request = { method, headers, url: new URL(incoming.url, 'http://127.0.0.1'), body: await text(incoming) };
        requests.push(request);
        sendResponse(response, request);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    context.after(() => server.close().closeAllConnections());
    return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

test('a channel without its variables has no sender', () => {
    assert.deepEqual(createSenders({ push: null, email: null, sms: null }), {
        pushSender: null,
        emailSender: null,
        smsSender: null,
    });
});

describe('EmailSender', { concurrency: true }, () => {
    const message = { to: { name: 'Ben', address: 'ben@example.test' }, subject: 'Task due', text: 'Soon' };

    async function createSmtpFixture(context, { listenerOptions, buildUrl = (url) => url, timeoutMs } = {}) {
        const smtp = await startLoopbackSmtp(listenerOptions);
        context.after(smtp.close);
        const from = 'Crewdue <reminders@example.test>';
        return { smtp, sender: createSmtpSender({ smtpUrl: buildUrl(smtp.url), from, timeoutMs }) };
    }

    async function createAuthenticationFixture(context, { disabledCommands, query = '' }) {
        const logins = [];
        function onAuth({ username, password }, session, callback) {
            logins.push({ username, password, isSecure: session.secure });
            callback(null, { user: username });
        }
        const { sender } = await createSmtpFixture(context, {
            listenerOptions: { disabledCommands, allowInsecureAuth: true, onAuth },
            buildUrl: (url) => url.replace('//', '//mailer:p%40ss@') + query,
        });
        return { sender, logins };
    }

    test("users' text adds no recipient, header or command", async (context) => {
        const { smtp, sender } = await createSmtpFixture(context);
        await sender.send({
            to: { name: 'Ben, other@example.test\r\nCc: other@example.test', address: 'ben@example.test' },
            subject: 'Pump\r\nBcc: other@example.test',
            text: '<b>Pump</b>\r\n.\r\nRCPT TO:<other@example.test>',
        });
        const [{ recipients, raw }] = smtp.messages;
        const [headers, body] = raw.split('\r\n\r\n');
        assert.deepEqual(recipients, ['ben@example.test']);
        assert.doesNotMatch(headers, /^(Cc|Bcc):/m);
        assert.match(headers, /^From: Crewdue <reminders@example.test>/m);
        assert.match(headers, /^Content-Type: text\/plain/m);
        assert.equal(body, '<b>Pump</b>\r\n.\r\nRCPT TO:<other@example.test>\r\n');
    });

    test('a subject that looks like an encoded word is itself encoded', async (context) => {
        const { smtp, sender } = await createSmtpFixture(context);
        await sender.send({ ...message, subject: '=?utf-8?Q?x?=' });
        assert.match(smtp.messages[0].raw, /^Subject: =\?UTF-8\?Q\?=3D=3Futf-8=3FQ=3Fx=3F=3D\?=/m);
    });

    test('a refused recipient rejects', async (context) => {
        const onRcptTo = (address, session, callback) => callback(new Error('No such mailbox'));
        const { sender } = await createSmtpFixture(context, { listenerOptions: { onRcptTo } });
        await assert.rejects(sender.send(message), { responseCode: 550 });
    });

    test('a server that sends no greeting times out', async (context) => {
        const { sender } = await createSmtpFixture(context, { listenerOptions: { onConnect() {} }, timeoutMs: 100 });
        await assert.rejects(sender.send(message), { code: 'ETIMEDOUT' });
    });

    for (const [description, options] of Object.entries({
        'the server has no STARTTLS': { disabledCommands: ['STARTTLS'] },
        'the URL tries to turn TLS off': { disabledCommands: ['STARTTLS'], query: '?requireTLS=false&ignoreTLS=true' },
        'the certificate is not trusted': { disabledCommands: [] },
    })) {
        test(`credentials are withheld when ${description}`, async (context) => {
            const { sender, logins } = await createAuthenticationFixture(context, options);
            await assert.rejects(sender.send(message), /STARTTLS|certificate/);
            assert.deepEqual(logins, []);
        });
    }

    test('credentials are sent after STARTTLS', async (context) => {
        const options = { disabledCommands: [], query: '?tls.rejectUnauthorized=false' };
        const { sender, logins } = await createAuthenticationFixture(context, options);
        await sender.send(message);
        assert.deepEqual(logins, [{ username: 'mailer', password: 'p@ss', isSecure: true }]);
    });
});

describe('SmsSender', { concurrency: true }, () => {
    const message = { to: '+4915112345678', text: 'Größe 100% {to} $& &to=+1#x\n🙂' };

    function createSender(url, timeoutMs) {
        const urlTemplate = `${url}/cgi-bin/sendsms?password=secret&text={text}&to={to}`;
        return createSmsGatewaySender({ urlTemplate, timeoutMs });
    }

    test('the recipient and the text arrive unchanged, and a 202 is accepted', async (context) => {
        const { url, requests } = await startLoopbackGateway(context, (response) => response.writeHead(202).end());
        await createSender(url).send(message);
        assert.equal(requests[0].method, 'GET');
        assert.deepEqual(
            [...requests[0].url.searchParams],
            [
                ['password', 'secret'],
                ['text', message.text],
                ['to', message.to],
            ],
        );
    });

    test("the template's username and password become Basic authentication", async (context) => {
        const { url, requests } = await startLoopbackGateway(context, (response) => response.end());
        await createSender(url.replace('//', '//user:p%40ss@')).send(message);
        assert.equal(requests[0].headers.authorization, `Basic ${btoa('user:p@ss')}`);
    });

    for (const [expectedMessage, sendResponse, timeoutMs] of [
        ['responded with status 403', (response) => response.writeHead(403).end('password=secret')],
        ['responded with status 503', (response) => response.writeHead(503).end()],
        ['responded with status 302', (response) => response.writeHead(302, { location: '/sign-in' }).end()],
        ['request failed: UND_ERR_SOCKET', (response) => response.destroy()],
        ['request failed: TimeoutError', () => {}, 100],
    ]) {
        test(`rejects, without the password, when the gateway ${expectedMessage}`, async (context) => {
            const { url } = await startLoopbackGateway(context, sendResponse);
            await assert.rejects(createSender(url, timeoutMs).send(message), (error) => {
                assert.equal(error.message, `SMS gateway ${expectedMessage}`);
                return !inspect(error).includes('secret');
            });
        });
    }
});

describe('PushSender', { concurrency: true }, () => {
    const target = { target_type: 'task', target_id: 'a8098c1a-f86e-11da-bd1a-00112444be1e' };
    const message = { token: 'token-1', platform: 'ios', title: 'Pump', body: 'Ana assigned you this task', target };

    async function createRelayFixture(context, error) {
        const { url, requests } = await startLoopbackGateway(context, (response, { body }) => {
            const [{ notif_id }] = JSON.parse(body).notifications;
            const logs = error ? [{ type: 'failed-push', notif_id, token: '*******', error }] : [];
            response.end(JSON.stringify({ counts: 1, logs, success: 'ok' }));
        });
        return { requests, sender: createGorushSender({ relayUrl: `${url}/relay/`, iosTopic: 'com.example.crewdue' }) };
    }

    test('each platform gets the fields that expo-notifications reads', async (context) => {
        const { requests, sender } = await createRelayFixture(context);
        await sender.send(message);
        await sender.send({ ...message, platform: 'android' });

        assert.equal(`${requests[0].method} ${requests[0].url.pathname}`, 'POST /relay/api/push');
        const notifications = requests.flatMap(({ body }) => JSON.parse(body).notifications);
        const content = { title: 'Pump', message: 'Ana assigned you this task' };
        assert.deepEqual(
            notifications.map(({ notif_id, ...fields }) => fields),
            [
                {
                    platform: 1,
                    tokens: ['token-1'],
                    ...content,
                    topic: 'com.example.crewdue',
                    sound: 'default',
                    data: { body: target },
                },
                {
                    platform: 2,
                    tokens: ['token-1'],
                    android: { priority: 'high' },
                    data: { ...content, channelId: 'default', body: JSON.stringify(target) },
                },
            ],
        );
    });

    for (const [reason, ExpectedError] of [
        ['Unregistered', UnregisteredDeviceError],
        ['ExpiredToken', UnregisteredDeviceError],
        ['Requested entity was not found.', UnregisteredDeviceError],
        ['BadDeviceToken', Error],
    ]) {
        test(`a 200 that logs "${reason}" rejects with ${ExpectedError.name}`, async (context) => {
            const { sender } = await createRelayFixture(context, reason);
            await assert.rejects(sender.send(message), (error) => error.constructor === ExpectedError);
        });
    }

    test('a 200 that counts no target, as for a disabled platform, rejects', async (context) => {
        const { url } = await startLoopbackGateway(context, (response) =>
            response.end('{"counts":0,"logs":[],"success":"ok"}'),
        );
        await assert.rejects(createGorushSender({ relayUrl: url, iosTopic: 'topic' }).send(message), {
            message: 'Push relay dropped the push: its ios.enabled setting is false',
        });
    });

    test("a 200 that is not the relay's JSON rejects", async (context) => {
        const { url } = await startLoopbackGateway(context, (response) => response.end('<html>'));
        await assert.rejects(createGorushSender({ relayUrl: url, iosTopic: 'topic' }).send(message), SyntaxError);
    });
});
