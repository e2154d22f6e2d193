import { defineConfig } from '@playwright/test';

import { buildLaunchOptions } from './browser/support/chromium.js';

export default defineConfig({
    testDir: 'browser',
    outputDir: 'test-results',
    globalSetup: './browser/support/globalSetup.js',
    fullyParallel: true,
    workers: 2,
    retries: 0,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: { launchOptions: buildLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
