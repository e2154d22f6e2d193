import { randomUUID } from 'node:crypto';
import { createFakeServer } from '../fakeServer/fakeServer.js';
import { createTestServer } from '../support/testServer.js';

function buildAccount(fields) {
    const username = `member-${randomUUID().slice(0, 8)}`;
    return { username, display_name: username, password: 'correct password', ...fields };
}

async function startRealServer() {
    const { callApi, close, accountDirectory } = await createTestServer();

    async function addMember(fields) {
        const { username, password, ...otherFields } = buildAccount(fields);
        accountDirectory.accounts.push({ crm_id: username, username, password, ...otherFields });
        const { body } = await callApi(null, 'POST', '/auth/sign-in', { body: { username, password } });
        return { ...body.member, password, token: body.token };
    }

    return { callApi, close, addMember };
}

function startFakeServer() {
    const { callApi, close, addMember } = createFakeServer();
    return { callApi, close, addMember: (fields) => addMember(buildAccount(fields)) };
}

/** Each function resolves to `{ callApi, addMember, close }`. */
export const SERVER_FACTORIES = { 'real server': startRealServer, 'fake server': startFakeServer };
