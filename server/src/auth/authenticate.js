import { UnauthenticatedError } from '../errors.js';
import { resumeSession } from './sessions.js';

const BEARER_TOKEN = /^Bearer +(\S+)$/i;

/** Hook that sets `request.actor` and `request.sessionId`. A route opts out with `config: { isPublic: true }`. */
export async function authenticateRequest(request) {
    if (request.routeOptions.config.isPublic) {
        return;
    }
    const { pool, clock } = request.server;
    const token = BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await resumeSession(pool, token, clock.now()));
    if (!session) {
        throw new UnauthenticatedError();
    }
    request.actor = session.actor;
    request.sessionId = session.sessionId;
}
