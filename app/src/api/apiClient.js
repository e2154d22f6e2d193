import axios from 'axios';
import { RequestError } from './RequestError.js';

const REQUEST_TIMEOUT_MS = 15_000;
const ERROR_CODE_PATTERN = /^[a-z]+(_[a-z]+)*$/;

/** Every successful body of the API is an object with at least one of these fields. */
const API_BODY_FIELDS = ['id', 'items', 'task', 'member', 'generated_at', 'lead_minutes'];

function isApiSuccess({ status, headers, data }) {
    return status === 204 ? !headers['content-type']?.includes('html') : API_BODY_FIELDS.some((field) => data?.[field]);
}

function isApiError(body) {
    return typeof body?.code === 'string' && ERROR_CODE_PATTERN.test(body.code) && typeof body.message === 'string';
}

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header) {
    const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
    return delayMs > 0 ? delayMs : undefined;
}

function convertAxiosError({ response, message }) {
    const retryAfterMs = parseRetryAfterMs(response?.headers['retry-after']);
    if (!isApiError(response?.data)) {
        return new RequestError('unreachable', message, { retryAfterMs });
    }
    const { status, data } = response;
    const details = { status, retryAfterMs, fieldErrors: data.field_errors, currentItem: data.current_item };
    return new RequestError(data.code, data.message, details);
}

/**
 * Returns an axios instance that rejects with RequestError. A timeout, a network error and an answer that is not the
 * API's (a captive portal's or a proxy's page, whatever its status) all have the code `unreachable`.
 * A client is bound to one `token`, so a late response cannot affect a later session.
 */
export function createApiClient({ httpConfig, connection, token, onUnauthenticated }) {
    const apiClient = axios.create({
        timeout: REQUEST_TIMEOUT_MS,
        paramsSerializer: { indexes: null },
        ...httpConfig,
    });

    function prepareRequest(request) {
        if (!connection.store.getState().hasNetwork) {
            throw new Error(`${request.url} was not requested: the device has no network`);
        }
        if (token) {
            request.headers.setAuthorization(`Bearer ${token}`);
        }
        return request;
    }

    function verifyResponse(response) {
        if (!isApiSuccess(response)) {
            throw new Error(`The ${response.status} response to ${response.config.url} has none of ${API_BODY_FIELDS}`);
        }
        connection.reportReachability(true);
        return response;
    }

    function handleFailure(axiosError) {
        if (axios.isCancel(axiosError)) {
            throw axiosError;
        }
        const error = convertAxiosError(axiosError);
        connection.reportReachability(error.code !== 'unreachable');
        if (error.status === 401) {
            onUnauthenticated?.();
        }
        throw error;
    }

    apiClient.interceptors.request.use(prepareRequest);
    apiClient.interceptors.response.use(verifyResponse);
    apiClient.interceptors.response.use(null, handleFailure);
    return apiClient;
}
