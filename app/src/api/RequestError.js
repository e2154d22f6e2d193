const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * A failed request or a write that was not queued. `code` is the API's error code, or one of the app's own, which have
 * no `status`: `unreachable`, `queue_full`, `storage_failed`.
 */
export class RequestError extends Error {
    constructor(code, message, { status, fieldErrors, currentItem, retryAfterMs, cause } = {}) {
        super(message, { cause });
        this.name = 'RequestError';
        Object.assign(this, { code, status, fieldErrors, currentItem, retryAfterMs });
    }
}

/** Returns whether the API rejected a request permanently. After any other failure a retry can succeed. */
export function isRejection({ status }) {
    return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
