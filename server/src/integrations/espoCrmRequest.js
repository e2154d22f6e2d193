const LIKELY_CAUSES_BY_STATUS = {
    403: "it has locked out this server's address, or denies access",
    404: 'CRM_URL is not the site URL',
    503: 'it is in maintenance mode or overloaded',
};

function buildRequestError(message, isTimeout) {
    return Object.assign(new Error(message), { isTimeout });
}

function describeStatus(status) {
    const isRedirect = status >= 300 && status < 400;
    const cause = isRedirect
        ? 'redirects are not followed, so set CRM_URL to the final URL'
        : LIKELY_CAUSES_BY_STATUS[status];
    return `status ${status}${cause ? `: ${cause}` : ''}`;
}

/**
 * Sends one GET to the API under `siteUrl`, and never follows a redirect. Returns the response's `status`, `headers`
 * and `parseBody(schema)`, which throws unless the status is 200. No error quotes a header, a query or a body.
 */
export async function requestEspoCrm(siteUrl, path, { query, headers, signal }) {
    const { origin, pathname } = new URL(siteUrl);
    const url = new URL(`${origin}${pathname.replace(/\/+$/, '')}/api/v1/${path}`);
    url.search = new URLSearchParams(query);

    let response;
    let text;
    try {
        response = await fetch(url, { headers, signal, redirect: 'manual' });
        text = await response.text();
    } catch (error) {
        const reason = error.cause?.code ?? error.cause?.message ?? error.name;
        throw buildRequestError(`EspoCRM at CRM_URL did not answer GET ${path}: ${reason}`, signal.aborted);
    }

    const { status } = response;
    function parseBody(schema) {
        if (status !== 200) {
            throw buildRequestError(`EspoCRM answered GET ${path} with ${describeStatus(status)}`, status === 504);
        }
        try {
            return schema.parse(JSON.parse(text));
        } catch {
            throw new Error(`The body that CRM_URL returned for GET ${path} is not in EspoCRM's format`);
        }
    }
    return { status, headers: response.headers, parseBody };
}
