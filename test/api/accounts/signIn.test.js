import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, test } from 'node:test';
import { createEspoCrmDirectory } from '@crewdue/server/integrations/espoCrm';
import { syncAccounts } from '@crewdue/server/members/accountSync';
import { buildCrmUser, startLoopbackCrm } from '../../support/loopbackCrm.js';
import { insertMember } from '../../support/memberFixtures.js';
import { createCrmTestServer } from './crmTestServer.js';

const testServer = await createCrmTestServer();
const { crm, pool, organisation, callApi, resetAccounts, signIn } = testServer;
after(testServer.close);

test('sign-in returns a working token and the member, and stores only the hash of the token', async () => {
    const user = buildCrmUser('ana', {
        name: 'Ana Ruiz',
        type: 'admin',
        emailAddress: 'ana@example.com',
        phoneNumber: '07911 123456',
    });
    await resetAccounts([user]);

    const { status, body } = await signIn(user);

    assert.equal(status, 200);
    assert.deepEqual(body.member, {
        id: body.member.id,
        org_id: organisation.id,
        username: 'ana',
        display_name: 'Ana Ruiz',
        email: 'ana@example.com',
        phone: '+447911123456',
        is_admin: true,
        active: true,
    });
    assert.match(body.token, /^[\w-]{43}$/);
    assert.deepEqual((await callApi(body, 'GET', '/me')).body.member, body.member);
    const { rows } = await pool.query('SELECT token_hash FROM sessions');
    assert.deepEqual(rows, [{ token_hash: createHash('sha256').update(body.token).digest() }]);
});

test('a username ignores case and surrounding spaces, and a password is sent as typed', async () => {
    const user = buildCrmUser('zoë', { password: ' pä:ss 🔑 ' });
    await resetAccounts([user]);

    assert.equal((await signIn(user, { username: '  ZOË ' })).status, 200);
    assert.equal((await signIn(user, { password: user.password.trim() })).status, 401);
});

test('the CRM checks the password at each sign-in', async () => {
    const user = buildCrmUser('ana', { password: 'first' });
    await resetAccounts([user]);
    assert.equal((await signIn(user)).status, 200);

    user.password = 'second';

    assert.equal((await signIn(user, { password: 'first' })).status, 401);
    assert.equal((await signIn(user)).status, 200);
});

test('a wrong password and an unknown, disabled or portal account get the same answer', async () => {
    const [user, disabledUser, portalUser] = ['ana', 'ben', 'cleo'].map((name) => buildCrmUser(name));
    await resetAccounts([user, disabledUser, portalUser]);
    disabledUser.isActive = false;
    portalUser.type = 'portal';

    const expected = await signIn(user, { password: 'wrong' });

    assert.deepEqual([expected.status, expected.body.code], [401, 'invalid_credentials']);
    for (const otherUser of [buildCrmUser('unknown'), disabledUser, portalUser]) {
        const { status, body } = await signIn(otherUser);
        assert.deepEqual([status, body], [401, expected.body], otherUser.userName);
    }
});

test('an unknown or imported username reaches the CRM only until a sync has succeeded', async () => {
    const user = buildCrmUser('ana');
    await resetAccounts([user], { isSynced: false });
    assert.equal((await signIn(user)).status, 200);

    await resetAccounts([user]);
    await insertMember(testServer, { username: 'imported' });

    assert.equal((await signIn(buildCrmUser('unknown'))).status, 401);
    assert.equal((await signIn(buildCrmUser('imported'))).status, 401);
    assert.deepEqual(crm.requests, []);
});

test('a username that EspoCRM cannot process is rejected without asking it', async () => {
    const user = buildCrmUser('ana', { password: 'first:second' });
    await resetAccounts([user], { isSynced: false });

    assert.equal((await signIn(user, { username: 'a'.repeat(51) })).status, 401);
    assert.equal((await signIn(user, { username: 'ana:first', password: 'second' })).status, 401);
    assert.deepEqual(crm.requests, []);
});

test("sign-in trusts the CRM's id when another account has taken a username since the last sync", async () => {
    const oldUser = buildCrmUser('ana', { type: 'admin' });
    await resetAccounts([oldUser]);
    const { body: oldSession } = await signIn(oldUser);
    crm.users = [buildCrmUser('ana')];

    const { body: newSession } = await signIn(crm.users[0]);

    assert.notEqual(newSession.member.id, oldSession.member.id);
    assert.equal(newSession.member.is_admin, false);
    assert.equal((await callApi(oldSession, 'GET', '/me')).status, 401);
});

test('a sign-in with a username swapped since the last sync leaves the other member signed in', async () => {
    const users = [buildCrmUser('ana'), buildCrmUser('ben')];
    await resetAccounts(users);
    const sessions = [(await signIn(users[0])).body, (await signIn(users[1])).body];
    [users[0].userName, users[1].userName] = ['ben', 'ana'];

    assert.equal((await signIn(users[0])).body.member.id, sessions[0].member.id);
    assert.equal((await callApi(sessions[1], 'GET', '/me')).status, 200);
});

test('a sign-in that the CRM accepted just before a deactivation does not reactivate the member', async () => {
    const user = buildCrmUser('ana');
    await resetAccounts([user, buildCrmUser('ben')]);
    crm.intercept = async (crmRequest, reply) => {
        crm.intercept = null;
        crm.users.shift();
        await syncAccounts(testServer);
        return reply.send({ user });
    };

    assert.equal((await signIn(user)).body.code, 'invalid_credentials');
    assert.equal((await testServer.listMirroredMembers())[0].active, false);
});

test('a two-factor account gets a token only with its password and its code', async () => {
    const user = buildCrmUser('ana', { secondFactorCode: '123456' });
    await resetAccounts([user]);
    const cases = [
        [{}, 'second_factor_required'],
        [{ second_factor_code: null }, 'second_factor_required'],
        [{ second_factor_code: ' ' }, 'second_factor_required'],
        [{ second_factor_code: '654321' }, 'invalid_credentials'],
        [{ password: 'wrong' }, 'invalid_credentials'],
        [{ password: 'wrong', second_factor_code: '123456' }, 'invalid_credentials'],
    ];

    for (const [fields, expectedCode] of cases) {
        const { status, body } = await signIn(user, fields);
        assert.deepEqual([status, body.code], [401, expectedCode], JSON.stringify(fields));
    }

    assert.equal((await pool.query('SELECT FROM sessions')).rowCount, 0);
    assert.equal((await signIn(user, { second_factor_code: '123 456' })).status, 200);
});

test('bad input names its field and does not reach the CRM', async () => {
    const user = buildCrmUser('ana');
    await resetAccounts([user]);
    const cases = [
        [
            { username: ' ', password: '' },
            { username: 'required', password: 'required' },
        ],
        [
            { username: undefined, password: null },
            { username: 'required', password: 'required' },
        ],
        [
            { username: 'a\u0000', password: '\ud800' },
            { username: 'invalid_characters', password: 'invalid_characters' },
        ],
        [
            { username: ['ana'], password: 1234 },
            { username: 'invalid', password: 'invalid' },
        ],
        [{ password: 'a'.repeat(1025) }, { password: 'too_long' }],
        [{ second_factor_code: '１２３' }, { second_factor_code: 'invalid_characters' }],
        [{ second_factor_code: 123456 }, { second_factor_code: 'invalid' }],
        [{ is_admin: true }, { is_admin: 'unknown_field' }],
    ];

    for (const [fields, expectedErrors] of cases) {
        const { status, body } = await signIn(user, fields);
        assert.deepEqual([status, body.field_errors], [400, expectedErrors]);
    }
    assert.deepEqual(crm.requests, []);
});

const CRM_FAULTS = {
    'maintenance mode': (crmRequest, reply) => reply.code(503).send(),
    'a server error': (crmRequest, reply) => reply.code(500).send(),
    'a lockout': (crmRequest, reply) => reply.code(403).send(),
    'an HTML page': (crmRequest, reply) => reply.type('text/html').send('<html></html>'),
    'a body without a user': (crmRequest, reply) => reply.send({}),
    'a reset connection': (crmRequest, reply) => void reply.hijack().raw.destroy(),
};

for (const [name, intercept] of Object.entries(CRM_FAULTS)) {
    test(`${name} at the CRM gives 503, uses no quota and leaves signed-in members working`, async () => {
        const user = buildCrmUser('ana');
        await resetAccounts([user]);
        const { body: session } = await signIn(user);
        crm.intercept = intercept;

        for (let attemptCount = 0; attemptCount < 11; attemptCount += 1) {
            const { status, body } = await signIn(user);
            assert.deepEqual([status, body.code], [503, 'directory_unavailable']);
        }

        assert.equal((await callApi(session, 'GET', '/members')).status, 200);
        crm.intercept = null;
        assert.equal((await signIn(user)).status, 200);
    });
}

test('a password never follows a redirect', async (context) => {
    const user = buildCrmUser('ana');
    await resetAccounts([user]);
    const redirectTarget = await startLoopbackCrm({ users: [user] });
    context.after(redirectTarget.close);

    for (const statusCode of [301, 302, 307, 308]) {
        crm.intercept = (crmRequest, reply) => reply.redirect(`${redirectTarget.url}/api/v1/App/user`, statusCode);
        assert.equal((await signIn(user)).status, 503);
    }
    assert.deepEqual(redirectTarget.requests, []);
});

test("CRM_URL can be copied from the browser's address bar", async () => {
    await resetAccounts([buildCrmUser('ana')]);

    for (const suffix of ['', '/', '/#', '/?l=en_GB#Admin/users']) {
        const accounts = await createEspoCrmDirectory({ ...crm, url: `${crm.url}${suffix}` }).listAccounts();
        assert.equal(accounts[0].username, 'ana');
    }
});
