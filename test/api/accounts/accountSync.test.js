import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { syncAccounts } from '@crewdue/server/members/accountSync';
import { buildCrmUser } from '../../support/loopbackCrm.js';
import { insertMember, insertOrganisation } from '../../support/memberFixtures.js';
import { createTask } from '../../support/taskFixtures.js';
import { createCrmTestServer } from './crmTestServer.js';

const testServer = await createCrmTestServer();
const { crm, pool, callApi, resetAccounts, signIn, listMirroredMembers } = testServer;
after(testServer.close);

/** Returns `count` users whose ids, and so whose positions in the listing, ascend. */
function buildUsers(count) {
    return Array.from({ length: count }, (_, index) =>
        buildCrmUser(`user${index}`, { id: index.toString(16).padStart(17, '0') }),
    );
}

async function signInAsMember(user) {
    const { body } = await signIn(user);
    return { ...body.member, token: body.token };
}

/** Runs `action(reply)` once, when the CRM is asked for the second page of its listing. */
function interceptSecondPage(action) {
    crm.intercept = (crmRequest, reply) => {
        if (crmRequest.query.offset === '200') {
            crm.intercept = null;
            return action(reply);
        }
    };
}

test('new, renamed, promoted and demoted accounts follow at the next sync, and keep their tasks and tokens', async () => {
    const [renamedUser, demotedUser] = [buildCrmUser('ana'), buildCrmUser('ben', { type: 'admin' })];
    await resetAccounts([renamedUser, demotedUser]);
    const [renamedMember, demotedMember] = [await signInAsMember(renamedUser), await signInAsMember(demotedUser)];
    const task = await createTask(testServer, renamedMember);
    Object.assign(renamedUser, {
        userName: 'ana.ruiz',
        name: 'Ana Ruiz',
        type: 'admin',
        emailAddress: 'ar@example.com',
    });
    demotedUser.type = 'regular';
    crm.users.push(buildCrmUser('cleo'), buildCrmUser('customer', { type: 'portal' }));

    const counts = await syncAccounts(testServer);

    assert.deepEqual(counts, { accountCount: 3, createdCount: 1, updatedCount: 2, deactivatedCount: 0 });
    const { member } = (await callApi(renamedMember, 'GET', '/me')).body;
    assert.deepEqual(
        [member.id, member.username, member.display_name, member.email],
        [renamedMember.id, 'ana.ruiz', 'Ana Ruiz', 'ar@example.com'],
    );
    assert.deepEqual((await callApi(renamedMember, 'GET', '/tasks?scope=assigned')).body.items, [task]);
    assert.equal((await callApi(renamedMember, 'GET', '/tasks?scope=all')).status, 200);
    assert.equal((await callApi(demotedMember, 'GET', '/tasks?scope=all')).status, 403);
    assert.equal((await signIn(crm.users[2])).status, 200);
});

test('a disabled member loses tokens and devices, stays named, and returns without them', async () => {
    const [user, otherUser] = buildUsers(2);
    await resetAccounts([user, otherUser]);
    const [member, otherMember] = [await signInAsMember(user), await signInAsMember(otherUser)];
    const countDevices = async () =>
        (await pool.query('SELECT FROM devices WHERE member_id = $1', [member.id])).rowCount;
    await callApi(member, 'PUT', '/devices', { body: { push_token: 'push-token', platform: 'ios' } });
    assert.equal(await countDevices(), 1);

    user.isActive = false;
    await syncAccounts(testServer);

    assert.equal((await callApi(member, 'GET', '/me')).body.code, 'unauthenticated');
    assert.equal(await countDevices(), 0);
    const { items } = (await callApi(otherMember, 'GET', '/members')).body;
    assert.deepEqual(
        items.find(({ id }) => id === member.id),
        { id: member.id, username: 'user0', display_name: 'Name of user0', is_admin: false, active: false },
    );

    user.isActive = true;
    await syncAccounts(testServer);

    assert.equal((await callApi(member, 'GET', '/me')).status, 401);
    assert.equal((await signInAsMember(user)).id, member.id);
});

test('accounts can swap usernames, and a new account that takes one over inherits nothing', async () => {
    const users = buildUsers(3);
    await resetAccounts(users);
    const replacedMember = await signInAsMember(users[2]);
    await createTask(testServer, replacedMember);
    [users[0].userName, users[1].userName] = ['user1', 'user0'];
    const newUser = buildCrmUser('user2');
    crm.users = [users[0], users[1], newUser];

    await syncAccounts(testServer);

    assert.deepEqual(
        (await listMirroredMembers()).map(({ username, crm_id, active }) => [username, crm_id, active]),
        [
            ['user0', users[1].id, true],
            ['user1', users[0].id, true],
            ['user2', users[2].id, false],
            ['user2', newUser.id, true],
        ],
    );
    assert.deepEqual((await callApi(await signInAsMember(newUser), 'GET', '/tasks')).body.items, []);
});

test('a sync leaves imported members and other organisations alone', async () => {
    const [user] = buildUsers(1);
    await resetAccounts([user]);
    const { id: orgId } = await insertOrganisation(testServer);
    const members = [
        await insertMember(testServer),
        await insertMember(testServer, { org_id: orgId, username: user.userName, crm_id: 'another-crm-id' }),
    ];

    await syncAccounts(testServer);

    for (const member of members) {
        assert.equal((await callApi(member, 'GET', '/me')).status, 200);
    }
});

test("an imported member becomes an account's by crm_id, and is deactivated if only the username matches", async () => {
    const users = buildUsers(2);
    await resetAccounts(users, { isSynced: false });
    const linkedMember = await insertMember(testServer, { crm_id: users[0].id });
    const unlinkedMember = await insertMember(testServer, { username: 'User1' });

    await syncAccounts(testServer);

    assert.equal((await signInAsMember(users[0])).id, linkedMember.id);
    assert.notEqual((await signInAsMember(users[1])).id, unlinkedMember.id);
    assert.equal((await callApi(unlinkedMember, 'GET', '/me')).status, 401);
});

const LISTING_FAULTS = [
    ['a CRM in maintenance mode', /status 503/, () => (crm.intercept = (crmRequest, reply) => reply.code(503).send())],
    ['a rejected key', /CRM_API_KEY/, () => (crm.intercept = (crmRequest, reply) => reply.code(401).send())],
    ['a key without a role', /read level "all" for Users, found "no"/, () => (crm.userReadLevel = null)],
    ['a key that reads only its team', /found "team"/, () => (crm.userReadLevel = 'team')],
    ['an empty listing', /listing is empty/, () => (crm.users = [])],
    ['a failed second page', /status 500/, () => interceptSecondPage((reply) => reply.code(500).send())],
    ['a malformed second page', /format/, () => interceptSecondPage((reply) => reply.send({ total: 205, list: [{}] }))],
    [
        'an empty second page',
        /listed 200 distinct users but reported a total of 205/,
        () => interceptSecondPage((reply) => reply.send({ total: 205, list: [] })),
    ],
    ['a removal between pages', /total of 205 then 204/, () => interceptSecondPage(() => crm.users.shift())],
    [
        'a removal and an addition between pages',
        /present in a second listing/,
        () => interceptSecondPage(() => crm.users.splice(0, 1, buildCrmUser('new', { id: 'f'.repeat(17) }))),
    ],
    ['a repeated username', /username "user1"/, () => (crm.users[0].userName = 'USER1')],
];

for (const [name, expectedMessage, injectFault] of LISTING_FAULTS) {
    test(`${name} fails the sync with its cause and changes no member`, async () => {
        await resetAccounts(buildUsers(205));
        const expectedMembers = await listMirroredMembers();
        injectFault();

        await assert.rejects(syncAccounts(testServer), expectedMessage);

        assert.deepEqual(await listMirroredMembers(), expectedMembers);
    });
}

test('an empty second listing confirms no absence', async () => {
    await resetAccounts(buildUsers(2));
    const listings = [(await testServer.accountDirectory.listAccounts()).slice(1), []];
    const accountDirectory = { listAccounts: async () => listings.shift() };

    await assert.rejects(syncAccounts({ ...testServer, accountDirectory }), /listing is empty/);
});

test('an older listing does not overwrite the result of a newer one', async () => {
    const users = buildUsers(2);
    await resetAccounts(users);
    const listings = [await testServer.accountDirectory.listAccounts()];
    async function listAccounts() {
        users[0].isActive = false;
        await syncAccounts(testServer);
        return listings.pop() ?? testServer.accountDirectory.listAccounts();
    }

    await syncAccounts({ ...testServer, accountDirectory: { listAccounts } });

    assert.deepEqual(
        (await listMirroredMembers()).map((member) => member.active),
        [false, true],
    );
});

test('2,000 accounts are mirrored across 10 pages, and a sync of them unchanged writes no member row', async () => {
    await resetAccounts(
        buildUsers(2_000).map((user) => ({ ...user, emailAddress: 'a@example.com', phoneNumber: '07911 123456' })),
    );
    const expectedMembers = await listMirroredMembers();

    const counts = await syncAccounts(testServer);

    assert.deepEqual(counts, { accountCount: 2_000, createdCount: 0, updatedCount: 0, deactivatedCount: 0 });
    assert.equal(crm.requests.filter(({ url }) => url.includes('/User?')).length, 10);
    assert.equal(expectedMembers.length, 2_000);
    assert.deepEqual(await listMirroredMembers(), expectedMembers);
});
