import { API_MARKER_HEADER } from '@crewdue/domain/apiMarker';
import { collectFieldErrors } from '@crewdue/domain/validation/fieldErrors';
import { idParamsSchema } from '@crewdue/domain/validation/fields';
import {
    ApiError,
    IdempotencyKeyReusedError,
    NotFoundError,
    UnauthenticatedError,
    ValidationError,
} from '@crewdue/server/errors';
import { ACCOUNT_ROUTES } from './accountRoutes.js';
import { MEETING_ROUTES } from './meetingRoutes.js';
import { NOTIFICATION_ROUTES } from './notificationRoutes.js';
import { PROGRESS_ROUTES } from './progressRoutes.js';
import { TASK_ROUTES } from './taskRoutes.js';

/** A route's `handle(database, { actor, token, id, query, body, now })` returns `[status, body]` or throws an ApiError. */
const ROUTES = { ...ACCOUNT_ROUTES, ...TASK_ROUTES, ...MEETING_ROUTES, ...NOTIFICATION_ROUTES, ...PROGRESS_ROUTES };

function parseInput(schema, input) {
    const { data, error } = schema?.safeParse(input) ?? {};
    if (error) {
        throw new ValidationError('The request has invalid fields', collectFieldErrors(error));
    }
    return data;
}

function runIdempotently({ idempotencyRecords }, recordKey, fingerprint, runWrite) {
    const record = idempotencyRecords.get(recordKey) ?? { fingerprint, response: runWrite() };
    if (record.fingerprint !== fingerprint) {
        throw new IdempotencyKeyReusedError(`Idempotency-Key ${recordKey} was used for a different request`);
    }
    idempotencyRecords.set(recordKey, record);
    return record.response;
}

function runRoute(database, { method, path, query = {}, headers, body = null }) {
    const id = path.match(/^\/(?:tasks|meetings)\/([^/]+)/)?.[1];
    const route = ROUTES[`${method} ${id ? path.replace(`/${id}`, '/:id') : path}`];
    const token = headers.authorization?.replace('Bearer ', '');
    const actor = database.members.get(database.sessions.get(token)?.memberId);
    if (!route?.isPublic && !actor?.active) {
        throw new UnauthenticatedError();
    }
    if (!route) {
        throw new NotFoundError(`The fake server has no route ${method} ${path}`);
    }
    const request = {
        actor,
        token,
        ...(id && parseInput(idParamsSchema, { id })),
        query: parseInput(route.querySchema, query),
        body: parseInput(route.bodySchema, body),
        now: new Date(),
    };
    const runHandler = () => route.handle(database, request);
    const key = headers['idempotency-key'];
    const fingerprint = JSON.stringify([method, path, request.body]);
    return key ? runIdempotently(database, `${actor.id}/${key}`, fingerprint, runHandler) : runHandler();
}

/** Answers `{ method, path, query, headers, body }` with `{ status, headers, body }`. Header names are in lower case. */
export function routeRequest(database, request) {
    const headers = { [API_MARKER_HEADER]: '1' };
    try {
        const [status, body = null] = runRoute(database, request);
        return { status, headers, body: JSON.parse(JSON.stringify(body)) };
    } catch (error) {
        if (!(error instanceof ApiError)) {
            throw error;
        }
        return { status: error.statusCode, headers, body: JSON.parse(JSON.stringify(error)) };
    }
}
