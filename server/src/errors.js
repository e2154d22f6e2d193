/** An error that the API reports to its client. `details` holds the response fields besides `code` and `message`. */
export class ApiError extends Error {
    constructor(statusCode, code, message, { details, cause } = {}) {
        super(message, { cause });
        this.name = new.target.name;
        this.statusCode = statusCode;
        this.code = code;
        this.details = details;
    }

    toJSON() {
        return { code: this.code, message: this.message, ...this.details };
    }
}

export class ValidationError extends ApiError {
    constructor(message, fieldErrors) {
        super(400, 'validation_failed', message, { details: { field_errors: fieldErrors } });
    }
}

export class InvalidTransitionError extends ApiError {
    constructor(message) {
        super(400, 'invalid_transition', message);
    }
}

export class InvalidCredentialsError extends ApiError {
    constructor() {
        super(401, 'invalid_credentials', 'username, password or second_factor_code is incorrect');
    }
}

export class SecondFactorRequiredError extends ApiError {
    constructor() {
        super(401, 'second_factor_required', 'The account requires second_factor_code');
    }
}

export class UnauthenticatedError extends ApiError {
    constructor() {
        super(401, 'unauthenticated', 'The Authorization header holds no valid bearer token');
    }
}

export class ForbiddenError extends ApiError {
    constructor(message) {
        super(403, 'forbidden', message);
    }
}

export class NotFoundError extends ApiError {
    constructor(message) {
        super(404, 'not_found', message);
    }
}

export class ConflictError extends ApiError {
    constructor(message, currentItem) {
        super(409, 'conflict', message, { details: { current_item: currentItem } });
    }
}

export class AlreadyExistsError extends ApiError {
    constructor(message, fieldErrors) {
        super(409, 'already_exists', message, { details: { field_errors: fieldErrors } });
    }
}

export class PayloadTooLargeError extends ApiError {
    constructor(message) {
        super(413, 'payload_too_large', message);
    }
}

export class IdempotencyKeyReusedError extends ApiError {
    constructor(message) {
        super(422, 'idempotency_key_reused', message);
    }
}

export class RateLimitedError extends ApiError {
    constructor(message, retryDelayMs) {
        super(429, 'rate_limited', message);
        this.retryAfterSeconds = Math.max(1, Math.ceil(retryDelayMs / 1000));
    }
}

export class InternalError extends ApiError {
    constructor(cause) {
        super(500, 'internal_error', 'Internal server error; the server log has the details', { cause });
    }
}

export class DirectoryUnavailableError extends ApiError {
    constructor(cause) {
        super(503, 'directory_unavailable', 'The account directory is unavailable', { cause });
    }
}

export class DatabaseUnavailableError extends ApiError {
    constructor(cause) {
        super(503, 'database_unavailable', 'The database is unavailable', { cause });
    }
}
