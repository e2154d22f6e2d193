import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { routeRequest } from './router.js';
import { createAxiosAdapter, createHttpServer } from './transports.js';

const DEFAULT_SWITCHES = {
    /** Slow: each response is delayed, after its request has taken effect. */
    delayMs: 0,
    /** Connections end before the request is read. */
    isUnreachable: false,
    /** Refusing: `{ status, headers?, body }` answers every request. A string body is sent as HTML. */
    refusal: null,
    /** Writes are committed, and their connections end without a response. */
    dropsWriteResponses: false,
};

function createDatabase() {
    return {
        organisation: {
            id: randomUUID(),
            name: 'Test organisation',
            timezone: 'UTC',
            week_start_day: 'monday',
            phone_region: null,
        },
        members: new Map(),
        passwords: new Map(),
        sessions: new Map(),
        preferences: new Map(),
        projects: new Map(),
        tasks: new Map(),
        taskEvents: [],
        meetings: new Map(),
        notifications: [],
        idempotencyRecords: new Map(),
    };
}

/** An in-memory implementation of the API. The tests in test/contract hold it equal to the real server. */
export function createFakeServer() {
    const database = createDatabase();
    let switches = DEFAULT_SWITCHES;
    let httpServer = null;

    async function answerRequest(incomingRequest) {
        const { delayMs, isUnreachable, refusal, dropsWriteResponses } = switches;
        if (isUnreachable) {
            return null;
        }
        const response = refusal ?? routeRequest(database, incomingRequest);
        if (delayMs > 0) {
            await sleep(delayMs, undefined, { ref: false });
        }
        return dropsWriteResponses && incomingRequest.method !== 'GET' ? null : response;
    }

    /** Has the signature of a test server's `callApi`, is synchronous, and ignores the switches. */
    function callApi(member, method, path, { body, query, headers } = {}) {
        const authorization = member && `Bearer ${member.token}`;
        return routeRequest(database, { method, path, query, body, headers: { authorization, ...headers } });
    }

    /** Adds a member, and returns it with its `password` and a session `token`. */
    function addMember({ username, password = 'correct password', ...fields }) {
        const identity = { id: randomUUID(), org_id: database.organisation.id, username, display_name: username };
        const member = { ...identity, email: null, phone: null, is_admin: false, active: true, ...fields };
        database.members.set(member.id, member);
        database.passwords.set(member.id, password);
        const { token } = callApi(null, 'POST', '/auth/sign-in', { body: { username, password } }).body;
        return { ...member, password, token };
    }

    async function listenOnLoopback() {
        httpServer = createHttpServer(answerRequest).listen(0, '127.0.0.1');
        await once(httpServer, 'listening');
        return `http://127.0.0.1:${httpServer.address().port}`;
    }

    function closeServer() {
        httpServer?.close().closeAllConnections();
    }

    /** Replaces all switches: those that `newSwitches` omits return to their defaults. */
    function setSwitches(newSwitches) {
        switches = { ...DEFAULT_SWITCHES, ...newSwitches };
    }

    return {
        database,
        addMember,
        callApi,
        setSwitches,
        listen: listenOnLoopback,
        close: closeServer,
        axiosAdapter: createAxiosAdapter(answerRequest),
    };
}
