import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { authenticateRequest } from './auth/authenticate.js';
import { registerApiRoutes } from './http/apiRoutes.js';
import { handleClientError, handleError, handleUnknownRoute } from './http/errorHandler.js';
import { addJsonBodyParser } from './http/jsonBody.js';
import { buildLoggerOptions, RequestLogController } from './http/logging.js';
import { buildRateLimitOptions } from './http/rateLimit.js';
import { setSecurityHeaders } from './http/securityHeaders.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

async function registerProtectedApi(server) {
    // preParsing runs before the body is read, but after the onRequest hooks that an entry point adds, such as CORS.
    server.addHook('preParsing', authenticateRequest);
    await server.register(rateLimit, buildRateLimitOptions(server.config.rateLimitPerMinute));
    await server.register(registerApiRoutes);
}

/**
 * Returns a Fastify instance that is not yet ready, decorated with each dependency. It performs no I/O. A sender is
 * null when its channel is off, and `clock.now()` supplies the time to every rule.
 */
export function buildServer({ pool, config, accountDirectory, pushSender, emailSender, smsSender, clock }) {
    const server = Fastify({
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        // Node swaps the two timeouts if this one, by default 60 s, is the longer.
        http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1_000 },
        trustProxy: config.trustProxy,
        logger: buildLoggerOptions(config.logLevel),
        logController: new RequestLogController(),
        // No hook runs for a URL that the router cannot parse.
        frameworkErrors: (error, request, reply) =>
            setSecurityHeaders(request, reply, () => handleError(error, request, reply)),
        clientErrorHandler: handleClientError,
        // A request that reaches an open connection during shutdown is still served.
        return503OnClosing: false,
    });

    const dependencies = { pool, config, accountDirectory, pushSender, emailSender, smsSender, clock };
    for (const [name, dependency] of Object.entries(dependencies)) {
        server.decorate(name, dependency);
    }
    server.decorateRequest('actor', null);
    server.decorateRequest('sessionId', null);

    addJsonBodyParser(server);
    server.addHook('onRequest', setSecurityHeaders);
    server.setErrorHandler(handleError);
    server.setNotFoundHandler(handleUnknownRoute);
    server.register(registerProtectedApi);
    return server;
}
