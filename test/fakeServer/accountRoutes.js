import { randomUUID } from 'node:crypto';
import { signInSchema } from '@crewdue/domain/accounts/schemas';
import { deviceSchema } from '@crewdue/domain/notifications/schemas';
import { DEFAULT_PREFERENCES } from '@crewdue/domain/preferences/rules';
import { preferencesSchema } from '@crewdue/domain/preferences/schemas';
import { InvalidCredentialsError } from '@crewdue/server/errors';

function signIn({ members, passwords, sessions }, { body }) {
    const member = [...members.values()].find(({ username }) => username === body.username);
    if (!member?.active || passwords.get(member.id) !== body.password) {
        throw new InvalidCredentialsError();
    }
    const token = randomUUID();
    sessions.set(token, { memberId: member.id });
    return [200, { token, member }];
}

function signOut({ sessions }, { token }) {
    sessions.delete(token);
    return [204];
}

function getProfile({ organisation }, { actor }) {
    return [200, { member: actor, organisation, configured_channels: { push: true, email: true, sms: true } }];
}

function listMembers({ members }) {
    return [200, { items: [...members.values()].map(({ org_id, email, phone, ...publicFields }) => publicFields) }];
}

function getPreferences({ preferences }, { actor }) {
    return [200, preferences.get(actor.id) ?? DEFAULT_PREFERENCES];
}

function putPreferences(database, request) {
    const [, storedPreferences] = getPreferences(database, request);
    database.preferences.set(request.actor.id, { ...storedPreferences, ...request.body });
    return getPreferences(database, request);
}

function putDevice({ sessions }, { token, body }) {
    sessions.get(token).device = body;
    return [204];
}

export const ACCOUNT_ROUTES = {
    'GET /health': { isPublic: true, handle: () => [204] },
    'POST /auth/sign-in': { isPublic: true, bodySchema: signInSchema, handle: signIn },
    'POST /auth/sign-out': { handle: signOut },
    'GET /me': { handle: getProfile },
    'GET /members': { handle: listMembers },
    'GET /preferences': { handle: getPreferences },
    'PUT /preferences': { bodySchema: preferencesSchema, handle: putPreferences },
    'PUT /devices': { bodySchema: deviceSchema, handle: putDevice },
};
