import { API_MARKER_HEADER } from '@crewdue/domain/apiMarker';
import axios from 'axios';
import { RequestError } from './RequestError.js';

const REQUEST_TIMEOUT_MS = 15_000;

/** axios leaves a truncated JSON body as a string. */
function isApiResponse({ status, headers, data }) {
    return headers.has(API_MARKER_HEADER) && (status === 204 || typeof data === 'object');
}

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header) {
    const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
    return delayMs > 0 ? delayMs : undefined;
}

function convertAxiosError({ response, message }) {
    const retryAfterMs = response?.status === 429 ? parseRetryAfterMs(response.headers['retry-after']) : undefined;
    if (!response || !isApiResponse(response)) {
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
        if (!isApiResponse(response)) {
            throw new Error(`The ${response.status} response to ${response.config.url} is not a complete API response`);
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
