import { createServer } from 'node:http';
import { parse as parseQueryString } from 'node:querystring';
import { text as readText } from 'node:stream/consumers';
import axios, { AxiosError, AxiosHeaders } from 'axios';

// `answerRequest(request)` resolves to a response, or to null when the connection must end without one.

function buildRequest(method, url, headers, bodyText) {
    const [path, queryString] = url.split('?');
    return {
        method,
        path,
        query: parseQueryString(queryString),
        headers,
        body: bodyText ? JSON.parse(bodyText) : null,
    };
}

function encodeResponse({ status, headers, body }) {
    if (typeof body === 'string') {
        return { status, headers: { 'content-type': 'text/html', ...headers }, data: body };
    }
    return {
        status,
        headers: { 'content-type': 'application/json', ...headers },
        data: body ? JSON.stringify(body) : '',
    };
}

export function createHttpServer(answerRequest) {
    return createServer(async (request, reply) => {
        const response = await answerRequest(
            buildRequest(request.method, request.url, request.headers, await readText(request)),
        );
        if (response) {
            const { status, headers, data } = encodeResponse(response);
            reply.writeHead(status, headers).end(data);
        } else {
            reply.destroy();
        }
    });
}

/** Returns an axios adapter that needs no socket, for tests that make many requests or control the timers. */
export function createAxiosAdapter(answerRequest) {
    return async function dispatchRequest(config) {
        const headers = Object.fromEntries([...config.headers].map(([name, value]) => [name.toLowerCase(), value]));
        const { url, params, paramsSerializer } = config;
        const uri = params ? axios.getUri({ url, params, paramsSerializer }) : url;
        const answer = await answerRequest(buildRequest(config.method.toUpperCase(), uri, headers, config.data));
        if (!answer) {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        const encodedResponse = encodeResponse(answer);
        const response = { ...encodedResponse, headers: new AxiosHeaders(encodedResponse.headers), config };
        if (!config.validateStatus(response.status)) {
            throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
        }
        return response;
    };
}
