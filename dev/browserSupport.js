import { API_MARKER_HEADER } from '@crewdue/domain/apiMarker';
import cors from '@fastify/cors';

import { registerPushInboxRoutes } from './fakes/pushInbox.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Adds what a browser needs from the API and a phone does not: CORS for loopback pages, and the fake push inbox. */
export function registerBrowserSupport(server) {
    server.register(cors, {
        origin: LOOPBACK_ORIGIN,
        methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['Retry-After', API_MARKER_HEADER],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
    server.register(registerPushInboxRoutes);
}
