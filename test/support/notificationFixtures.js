import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES } from '@crewdue/domain/preferences/rules';

/** Registers a device for the session of `member`, and returns its push token. */
export async function registerDevice(testServer, member, pushToken = randomUUID()) {
    const body = { push_token: pushToken, platform: 'android' };
    const response = await testServer.callApi(member, 'PUT', '/devices', { body });
    assert.equal(response.status, 204);
    return pushToken;
}

/** Saves the default preferences with `fields` changed. */
export async function savePreferences(testServer, member, fields) {
    const body = { ...DEFAULT_PREFERENCES, ...fields };
    const response = await testServer.callApi(member, 'PUT', '/preferences', { body });
    assert.equal(response.status, 200);
}

export async function getNotificationPage(testServer, member, query) {
    const response = await testServer.callApi(member, 'GET', '/notifications', { query });
    assert.equal(response.status, 200);
    return response.body;
}

export function listPushes({ pushSender }, pushToken) {
    return pushSender.sentMessages.filter(({ token }) => token === pushToken);
}

export function listEmails({ emailSender }, member) {
    return emailSender.sentMessages.filter(({ to }) => to.address === member.email);
}
