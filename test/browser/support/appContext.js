import assert from 'node:assert/strict';

import { TOKEN_KEY } from '@crewdue/dev/browser/storageKeys.js';

const DEFAULT_CONTEXT_OPTIONS = {
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    locale: 'en-GB',
    colorScheme: 'light',
};

async function buildStoredCredentials(testServer, member) {
    const { status, body: profile } = await testServer.callApi(member, 'GET', '/me');
    assert.equal(status, 200, `GET /me as ${member.username} answered ${status}`);
    return JSON.stringify({ version: 1, session: { token: member.token, profile }, signedOutTokens: [] });
}

/** Runs in the page before each load. It stores the credentials only once, so that a sign-out survives a reload. */
function initialisePage({ apiBaseUrl, tokenKey, credentials }) {
    window.crewdueApiBaseUrl = apiBaseUrl;
    if (credentials && location.protocol === 'http:' && !sessionStorage.getItem('isInitialised')) {
        sessionStorage.setItem('isInitialised', 'true');
        sessionStorage.setItem(tokenKey, credentials);
    }
}

/** Creates a browser context that acts as one phone, signed in as `member` or, when that is null, signed out. */
export async function createAppContext(browser, testServer, member, contextOptions) {
    const credentials = member ? await buildStoredCredentials(testServer, member) : null;
    const context = await browser.newContext({ ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions });
    await context.addInitScript(initialisePage, {
        apiBaseUrl: testServer.apiBaseUrl,
        tokenKey: TOKEN_KEY,
        credentials,
    });
    // When APP_URL names a development server, its hot reloading must not restart a page during a test.
    await context.routeWebSocket(/.*/, () => {});
    return context;
}
