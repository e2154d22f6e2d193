import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { createSession } from '@crewdue/server/auth/sessions';
import fc from 'fast-check';
import { assertWritesNothing, readDatabaseFingerprint } from '../../support/databaseFingerprint.js';
import { buildTimeRange, createMeeting } from '../../support/meetingFixtures.js';
import { insertMember, insertOrganisation } from '../../support/memberFixtures.js';
import { createTask, insertProject } from '../../support/taskFixtures.js';
import { createTestServer } from '../../support/testServer.js';
import { buildInputArbitrary, malformedValues } from './inputArbitraries.js';

const SEED = 20300304;
const NOW = '2030-03-01T12:00:00.000Z';

// A failed sign-in is a 4xx that must be recorded.
const THROTTLE_TABLE = 'sign_in_attempts';

const routes = [];
const testServer = await createTestServer({
    now: NOW,
    accounts: [{ crm_id: '1', username: 'ana', password: 'correct horse', display_name: 'Ana Ruiz' }],
    configure(server) {
        server.addHook('onRoute', (route) => route.method !== 'HEAD' && routes.push(route));
    },
});
after(testServer.close);

const { pool, callApi } = testServer;
const admin = await insertMember(testServer, { is_admin: true });
const member = await insertMember(testServer);
const inactiveMember = await insertMember(testServer, { active: false });
const foreignMember = await insertMember(testServer, { org_id: (await insertOrganisation(testServer)).id });
const callers = [admin, member, admin, member, foreignMember];

/** By the first segment of a route's URL: creates an item that `admin` owns and `member` takes part in. */
const TARGET_FACTORIES = {
    tasks: () => createTask(testServer, admin, { assignee_ids: [member.id] }),
    meetings: () => createMeeting(testServer, admin, { attendee_ids: [member.id], location: 'Room 4' }),
    projects: () => insertProject(testServer, { name: randomUUID() }),
    async notifications() {
        const task = await TARGET_FACTORIES.tasks();
        return (await pool.query('SELECT id FROM notifications WHERE target_id = $1', [task.id])).rows[0];
    },
};

const [task, meeting, project] = await Promise.all(
    Object.values(TARGET_FACTORIES).map((createTarget) => createTarget()),
);
const samples = {
    ids: [admin, member, inactiveMember, foreignMember, task, meeting, project].map(({ id }) => id),
    timestamps: [NOW, meeting.start_at, meeting.end_at],
    valuesByField: {
        id: [null],
        username: ['ana'],
        password: ['correct horse'],
        updated_at: [NOW],
        start_at: [meeting.start_at, buildTimeRange(9).start_at],
        end_at: [meeting.end_at],
        due_at: [meeting.end_at],
        project_id: [project.id, null],
        assignee_ids: [[member.id], [admin.id, member.id]],
        attendee_ids: [[], [admin.id, member.id]],
    },
};

function formatParameter(value) {
    return (typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed();
}

function formatQuery(query) {
    const entries = Object.entries(typeof query === 'object' ? (query ?? {}) : { query }).filter(
        ([, value]) => value != null,
    );
    return new URLSearchParams(
        entries.flatMap(([name, value]) => [value].flat().map((item) => [name, formatParameter(item)])),
    );
}

/** A part that the route has no schema for is usually absent. An absent `id` stands for the current target's. */
function buildRequestArbitrary({ schema }) {
    const buildOptionalArbitrary = (values) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, values);
    const buildPart = (partSchema) =>
        partSchema ? buildInputArbitrary(partSchema, samples) : buildOptionalArbitrary(malformedValues);
    return fc.noBias(
        fc.record({
            callerIndex: fc.nat(callers.length - 1),
            id: buildOptionalArbitrary(fc.oneof(fc.constantFrom(...samples.ids), malformedValues)),
            query: buildPart(schema.querystring),
            body: buildPart(schema.body),
            idempotencyKey: buildOptionalArbitrary(fc.oneof(fc.uuid(), fc.constantFrom(task.id, 'key'))),
        }),
    );
}

function sendJson(caller, method, url, body, headers) {
    return callApi(caller, method, url, { body, headers: { 'content-type': 'application/json', ...headers } });
}

describe('generated requests cause no 5xx, and no write with a 4xx', () => {
    for (const route of routes) {
        it(`${route.method} ${route.url}`, async () => {
            const createTarget = route.schema.params && TARGET_FACTORIES[route.url.split('/')[1]];
            let target;
            let expectedFingerprint;
            let successCount = 0;

            /** Replaces what a successful write may have used up: the target and, after a sign-out, the session. */
            async function resetFixtures(caller) {
                caller.token = await createSession(pool, caller.id, new Date(NOW));
                target = await createTarget?.();
                expectedFingerprint = await readDatabaseFingerprint(pool, [THROTTLE_TABLE]);
            }

            async function checkRequest({ callerIndex, id = target?.id, query, body, idempotencyKey }) {
                const caller = callers[callerIndex];
                const url = `${route.url.replace(':id', encodeURIComponent(formatParameter(id)))}?${formatQuery(query)}`;
                const headers = idempotencyKey && { 'idempotency-key': idempotencyKey };
                const response = await sendJson(caller, route.method, url, JSON.stringify(body), headers);

                assert.ok(response.status < 500, `Received ${response.status}`);
                if (response.status >= 400) {
                    assert.match(response.body.code, /^[a-z_]+$/);
                    assert.deepEqual(await readDatabaseFingerprint(pool, [THROTTLE_TABLE]), expectedFingerprint);
                    await pool.query(`DELETE FROM ${THROTTLE_TABLE}`);
                    return;
                }
                successCount += 1;
                if (route.method !== 'GET') {
                    await resetFixtures(caller);
                }
            }

            await resetFixtures(admin);
            const runCount = (route.schema.body ?? route.schema.querystring) ? 60 : 20;
            const property = fc.asyncProperty(buildRequestArbitrary(route), checkRequest);
            await fc.assert(property, { seed: SEED, numRuns: runCount });
            assert.ok(successCount >= 3, `Only ${successCount} of ${runCount} generated requests succeeded`);
        });
    }
});

describe('oversized and deeply nested bodies are refused', () => {
    const nestedArray = `${'['.repeat(30_000)}${']'.repeat(30_000)}`;
    const unknownFields = Object.fromEntries(Array.from({ length: 6000 }, (_, index) => [index, 0]));

    for (const { method, url, schema } of routes.filter((route) => route.schema.body)) {
        it(`${method} ${url}`, async () => {
            const fields = new Set(
                fc
                    .sample(buildInputArbitrary(schema.body, samples), { seed: SEED })
                    .filter((body) => body?.constructor === Object)
                    .flatMap(Object.keys),
            );
            const cases = [
                [JSON.stringify({ title: 'a'.repeat(64 * 1024) }), 413],
                [JSON.stringify(unknownFields), 400],
                [`${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`, 400],
                [nestedArray, 400],
                ...[...fields].map((field) => [`{${JSON.stringify(field)}:${nestedArray}}`, 400]),
            ];
            await assertWritesNothing(pool, async () => {
                for (const [body, expectedStatus] of cases) {
                    const response = await sendJson(admin, method, url.replace(':id', task.id), body);
                    assert.equal(response.status, expectedStatus);
                    assert.ok(response.headers['content-length'] < 2000);
                }
            });
        });
    }
});
