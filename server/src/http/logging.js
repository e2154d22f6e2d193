import { LogController } from 'fastify';
import pg from 'pg';

/** Logs one line for each response, with the route pattern in place of the URL, so that no query string is logged. */
export class RequestLogController extends LogController {
    incomingRequest() {}

    requestCompleted(error, request, reply) {
        const level = error || reply.statusCode >= 400 ? 'info' : 'debug';
        if (reply.log.isLevelEnabled(level)) {
            const fields = {
                method: request.method,
                route: request.routeOptions.url,
                statusCode: reply.statusCode,
                durationMs: Math.round(reply.elapsedTime),
                clientAddress: request.ip,
                memberId: request.actor?.id,
                err: error ?? undefined,
            };
            reply.log[level](fields, 'Request completed');
        }
    }
}

/** Keeps an allow-list of fields: others, such as PostgreSQL's `detail`, quote rows, addresses or credentials. */
function serialiseError(error) {
    // The message of a data exception (SQLSTATE class 22) quotes the offending value.
    const isDataException = error instanceof pg.DatabaseError && error.code.startsWith('22');
    const message = isDataException ? `Data exception in ${error.routine}` : error.message;
    return {
        type: error.constructor.name,
        code: error.code,
        message,
        stack: error.stack?.replace(error.message, () => message),
        cause: error.cause instanceof Error ? serialiseError(error.cause) : undefined,
    };
}

export function buildLoggerOptions(logLevel) {
    return { level: logLevel, serializers: { err: serialiseError } };
}
