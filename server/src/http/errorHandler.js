import { STATUS_CODES } from 'node:http';
import { collectFieldErrors } from '@crewdue/domain/validation/fieldErrors';
import { ZodError } from 'zod';
import { isDatabaseUnavailable } from '../database/availability.js';
import {
    ApiError,
    DatabaseUnavailableError,
    InternalError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ValidationError,
} from '../errors.js';

function convertToApiError(error, request) {
    if (error instanceof ApiError) {
        return error;
    }
    if (error instanceof ZodError) {
        const fieldErrors = collectFieldErrors(error);
        const errorMessages = Object.entries(fieldErrors).map(([field, code]) => `${field}: ${code}`);
        return new ValidationError(`Invalid request (${errorMessages.join(', ')})`, fieldErrors);
    }
    if (error.statusCode === 413) {
        return new PayloadTooLargeError(`The request body exceeds ${request.routeOptions.bodyLimit} bytes`);
    }
    // Fastify's own client errors: malformed JSON or URL, an unsupported content type, an aborted upload.
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new ValidationError(error.message);
    }
    return isDatabaseUnavailable(error) ? new DatabaseUnavailableError(error) : new InternalError(error);
}

export function handleError(error, request, reply) {
    const apiError = convertToApiError(error, request);
    if (apiError.statusCode >= 500) {
        request.log.error({ err: apiError.cause }, apiError.code);
    }
    if (apiError instanceof RateLimitedError) {
        reply.header('retry-after', apiError.retryAfterSeconds);
    }
    reply.code(apiError.statusCode).send(apiError.toJSON());
}

export function handleUnknownRoute(request, reply) {
    handleError(new NotFoundError(`No route matches ${request.method} ${request.url.split('?')[0]}`), request, reply);
}

/** Answers a request that Node's HTTP parser rejected, which therefore has no Fastify reply. */
export function handleClientError(error, socket) {
    if (socket.writable) {
        const apiError =
            error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
                ? new ApiError(408, 'request_timeout', 'The request was not received in time')
                : new ValidationError(`Malformed HTTP request (${error.code})`);
        const body = JSON.stringify(apiError);
        const head = [
            `HTTP/1.1 ${apiError.statusCode} ${STATUS_CODES[apiError.statusCode]}`,
            'Connection: close',
            'Content-Type: application/json; charset=utf-8',
            `Content-Length: ${Buffer.byteLength(body)}`,
        ];
        socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
    }
    socket.destroy();
}
