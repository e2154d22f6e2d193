import { normalizeIP } from '@fastify/rate-limit';
import { RateLimitedError } from '../errors.js';

/** Returns the client's address, or for IPv6 its /64 network, all of which one client can use. */
export function getClientAddress(request) {
    // request.ip is undefined once the client has disconnected.
    return normalizeIP(request.ip ?? '');
}

/** Options of @fastify/rate-limit: one counter for each member, or for each client address on a public route. */
export function buildRateLimitOptions(limitPerMinute) {
    return {
        max: limitPerMinute,
        timeWindow: 60_000,
        hook: 'preParsing',
        keyGenerator: (request) => request.actor?.id ?? getClientAddress(request),
        addHeadersOnExceeding: {
            'x-ratelimit-limit': false,
            'x-ratelimit-remaining': false,
            'x-ratelimit-reset': false,
        },
        errorResponseBuilder: (request, { ttl }) =>
            new RateLimitedError(`More than ${limitPerMinute} requests in a minute`, ttl),
    };
}
