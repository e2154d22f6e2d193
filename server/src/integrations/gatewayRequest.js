import { urlToHttpOptions } from 'node:url';

const REQUEST_TIMEOUT_MS = 15_000;

/** Moves the username and password of `url`, which fetch refuses, into a Basic authorization header. */
function extractCredentials(url) {
    const requestUrl = new URL(url);
    const { auth } = urlToHttpOptions(requestUrl);
    requestUrl.username = '';
    requestUrl.password = '';
    return { requestUrl, authHeaders: auth ? { authorization: `Basic ${Buffer.from(auth).toString('base64')}` } : {} };
}

/**
 * Sends one HTTP request and resolves to its 2xx response. Errors name `gatewayName` and never `url`,
 * which can hold a password, and redirects are not followed.
 */
export async function requestGateway(gatewayName, url, { timeoutMs = REQUEST_TIMEOUT_MS, ...requestOptions }) {
    const { requestUrl, authHeaders } = extractCredentials(url);
    const response = await fetch(requestUrl, {
        ...requestOptions,
        headers: { ...requestOptions.headers, ...authHeaders },
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
    }).catch((error) => {
        throw new Error(`${gatewayName} request failed: ${error.cause?.code ?? error.name}`);
    });
    if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`${gatewayName} responded with status ${response.status}`);
    }
    return response;
}
