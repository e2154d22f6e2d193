import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { insertMember } from '../../support/memberFixtures.js';
import { buildTaskBody } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';

const JSON_HEADERS = { 'content-type': 'application/json' };

const routes = [];
const testServer = await createTestServer({
    env: { RATE_LIMIT_PER_MINUTE: '20', LOG_LEVEL: 'silent' },
    configure(server) {
        server.get('/faulty', async () => {
            throw new TypeError('internal detail');
        });
        server.addHook('onRoute', (route) => routes.push(route));
        server.server.connectionsCheckingInterval = 50;
    },
});
const { callApi } = testServer;
const { port } = new URL(await testServer.listen());
after(testServer.close);

/** Writes `text` to a new connection, and returns the status and the error code of the response. */
async function sendRawRequest(text) {
    const socket = connect(port, '127.0.0.1');
    socket.write(text);
    const [head, body] = (await readText(socket)).split('\r\n\r\n');
    return [Number(head.split(' ')[1]), JSON.parse(body).code];
}

test('every route but sign-in and health refuses a missing token before it reads the body', async () => {
    const publicRoutes = [];
    for (const { method, url } of routes) {
        const path = url.replace(/:\w+/g, randomUUID());
        const { status, body } = await callApi(null, method, path, { body: '{', headers: JSON_HEADERS });
        if (status !== 401 || (method !== 'HEAD' && body.code !== 'unauthenticated')) {
            publicRoutes.push(`${method} ${url}`);
        }
    }

    assert.ok(routes.some(({ method, url }) => method === 'DELETE' && url === '/tasks/:id'));
    assert.deepEqual(publicRoutes.sort(), ['GET /health', 'HEAD /health', 'POST /auth/sign-in']);
});

test('successes and errors carry the security headers, and no CORS header', async () => {
    const member = await insertMember(testServer);

    for (const [caller, path] of [
        [member, '/me'],
        [null, '/me'],
        [null, '/unknown'],
        [null, '/%zz'],
    ]) {
        const { headers } = await callApi(caller, 'GET', path, { headers: { origin: 'https://example.com' } });
        assert.equal(headers['content-security-policy'], "default-src 'none';frame-ancestors 'none'", path);
        assert.equal(headers['x-content-type-options'], 'nosniff');
        assert.equal(headers['cache-control'], 'no-store');
        assert.match(headers['strict-transport-security'], /^max-age=31536000/);
        assert.equal(headers['access-control-allow-origin'], undefined);
    }
});

test("Fastify's own errors have the API's error shape", async () => {
    const member = await insertMember(testServer);
    const cases = [
        ['GET', '/unknown', {}, 404, 'not_found'],
        ['PUT', '/tasks', {}, 404, 'not_found'],
        ['GET', '/tasks/%zz', {}, 400, 'validation_failed'],
        ['GET', `/tasks/${'a'.repeat(200)}`, {}, 400, 'validation_failed'],
        ['POST', '/tasks', { body: '{', headers: JSON_HEADERS }, 400, 'validation_failed'],
        ['POST', '/tasks', { body: '{"__proto__":{}}', headers: JSON_HEADERS }, 400, 'validation_failed'],
        ['POST', '/tasks', { body: '{}', headers: { 'content-type': 'text/plain' } }, 400, 'validation_failed'],
        ['GET', '/faulty', {}, 500, 'internal_error'],
    ];

    for (const [method, path, options, expectedStatus, expectedCode] of cases) {
        const { status, body } = await callApi(member, method, path, options);
        assert.deepEqual([status, body], [expectedStatus, { code: expectedCode, message: body.message }]);
        assert.doesNotMatch(body.message, /internal detail/);
    }
});

test("malformed HTTP and a stalled request are answered in the API's error shape", async (context) => {
    const httpServer = testServer.server.server;
    const { requestTimeout, headersTimeout } = httpServer;
    assert.deepEqual([requestTimeout, headersTimeout], [30_000, 30_000]);
    assert.deepEqual(await sendRawRequest('NOT HTTP\r\n\r\n'), [400, 'validation_failed']);

    Object.assign(httpServer, { requestTimeout: 100, headersTimeout: 100 });
    context.after(() => Object.assign(httpServer, { requestTimeout, headersTimeout }));
    const head = 'POST /auth/sign-in HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 9';

    assert.deepEqual(await sendRawRequest(`${head}\r\n\r\n{`), [408, 'request_timeout']);
});

test('a body can be empty or up to 64 KiB', async () => {
    const member = await insertMember(testServer);
    const sendBody = (body) => callApi(member, 'POST', '/notifications/read-all', { body, headers: JSON_HEADERS });

    assert.equal((await sendBody('')).status, 204);
    assert.equal((await sendBody('{}'.padEnd(65_536))).status, 204);
    const { status, body } = await sendBody('{}'.padEnd(65_537));
    assert.deepEqual([status, body.code], [413, 'payload_too_large']);
});

test('a body that is not UTF-8 is refused', async () => {
    const member = await insertMember(testServer);
    const bytes = Buffer.from(JSON.stringify(buildTaskBody(member, { title: 'Café' })), 'latin1');

    const { status, body } = await callApi(member, 'POST', '/tasks', { body: bytes, headers: JSON_HEADERS });

    assert.deepEqual([status, body.field_errors], [400, { body: 'invalid_characters' }]);
});

test('the rate limit counts each member across routes, and spares other members and the health check', async () => {
    const [member, otherMember] = [await insertMember(testServer), await insertMember(testServer)];
    for (let requestCount = 0; requestCount < 20; requestCount += 1) {
        assert.equal((await callApi(member, 'GET', '/me')).status, 200);
        await callApi(null, 'GET', '/health');
    }

    const { status, body, headers } = await callApi(member, 'GET', '/members');

    assert.deepEqual([status, body.code], [429, 'rate_limited']);
    assert.ok(headers['retry-after'] >= 1 && headers['retry-after'] <= 60);
    assert.equal((await callApi(otherMember, 'GET', '/me')).status, 200);
    assert.equal((await callApi(null, 'GET', '/health')).status, 204);
});
