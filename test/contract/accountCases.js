import assert from 'node:assert/strict';
import {
    memberListResponseSchema,
    profileResponseSchema,
    signInResponseSchema,
} from '@crewdue/domain/accounts/responses';
import { notificationPageSchema } from '@crewdue/domain/notifications/schemas';
import { preferencesSchema } from '@crewdue/domain/preferences/schemas';
import { createTask, requestStateChange } from '../support/taskFixtures.js';
import { expectBody, expectError } from './contractAssertions.js';

export const ACCOUNT_CASES = {
    async 'a token works from sign-in until sign-out'({ callApi, member }) {
        const signIn = (password) =>
            callApi(null, 'POST', '/auth/sign-in', { body: { username: member.username.toUpperCase(), password } });
        expectBody(await callApi(null, 'GET', '/health'), 204);
        expectError(await callApi(null, 'GET', '/me'), 401, 'unauthenticated');
        expectError(await signIn('wrong password'), 401, 'invalid_credentials');

        const session = expectBody(await signIn(member.password), 200, signInResponseSchema);
        assert.deepEqual(
            expectBody(await callApi(session, 'GET', '/me'), 200, profileResponseSchema).member,
            session.member,
        );
        const { items } = expectBody(await callApi(session, 'GET', '/members'), 200, memberListResponseSchema);
        assert.ok(items.some(({ id }) => id === member.id));

        expectBody(await callApi(session, 'POST', '/auth/sign-out', { body: {} }), 204);
        expectError(await callApi(session, 'GET', '/me'), 401, 'unauthenticated');
    },

    async 'preferences have defaults and are stored, and devices are validated'({ callApi, member }) {
        const readPreferences = async () =>
            expectBody(await callApi(member, 'GET', '/preferences'), 200, preferencesSchema);
        assert.deepEqual(await readPreferences(), {
            push: true,
            email: true,
            sms: false,
            lead_minutes: 30,
            timezone: null,
        });
        const body = { push: false, email: true, sms: true, lead_minutes: 60, timezone: 'Europe/Paris' };
        assert.deepEqual((await callApi(member, 'PUT', '/preferences', { body })).body, body);
        assert.deepEqual(await readPreferences(), body);

        const putDevice = (platform) => callApi(member, 'PUT', '/devices', { body: { push_token: 'abc', platform } });
        expectBody(await putDevice('ios'), 204);
        expectError(await putDevice('web'), 400, 'validation_failed', { field_errors: { platform: 'invalid' } });
    },

    async 'an assignment and a completion notify the other member'({ server, callApi, member, colleague }) {
        async function summariseNotifications(recipient) {
            const page = expectBody(await callApi(recipient, 'GET', '/notifications'), 200, notificationPageSchema);
            return [page.unread_count, ...page.items.map(({ kind, title }) => `${kind}: ${title}`)];
        }
        const task = await createTask(server, member, { title: 'Order tiles', assignee_ids: [colleague.id] });
        await requestStateChange(server, colleague, task, 'done');
        expectBody(await callApi(colleague, 'POST', '/notifications/read-all'), 204);

        assert.deepEqual(await summariseNotifications(member), [1, 'task_completed: Order tiles']);
        assert.deepEqual(await summariseNotifications(colleague), [0, 'task_assigned: Order tiles']);
    },
};
