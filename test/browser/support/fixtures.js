import { test as baseTest, expect } from '@playwright/test';

import { startApiServer } from './apiServer.js';
import { createAppContext } from './appContext.js';

/** Chromium logs each 4xx, 5xx and network failure itself. Unlike a console.error call, its line has no arguments. */
function isFailedRequestMessage(message) {
    return message.args().length === 0 && message.text().startsWith('Failed to load resource:');
}

function collectErrors(context, errors) {
    context.on('weberror', (webError) => errors.push(webError.error().stack || webError.error().message));
    context.on('console', (message) => {
        if (message.type() === 'error' && !isFailedRequestMessage(message)) {
            errors.push(message.text());
        }
    });
}

export const test = baseTest.extend({
    /** Options of createTestServer. Set them with test.use. */
    serverOptions: [{}, { option: true }],

    /** The real server on a temporary database of this test's own. */
    async testServer({ serverOptions }, use) {
        const testServer = await startApiServer(serverOptions);
        await use(testServer);
        await testServer.close();
    },

    /**
     * `openApp(member, options)` loads the app in a new browser context and returns its page. `options` are Playwright's
     * context options, plus `beforeLoad(page)`. A console error or an uncaught exception fails the test.
     */
    async openApp({ browser, testServer }, use) {
        const contexts = [];
        const errors = [];
        await use(async (member, { beforeLoad, ...contextOptions } = {}) => {
            const context = await createAppContext(browser, testServer, member, contextOptions);
            contexts.push(context);
            collectErrors(context, errors);
            const page = await context.newPage();
            await beforeLoad?.(page);
            await page.goto(process.env.APP_URL);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
});

export { expect };
