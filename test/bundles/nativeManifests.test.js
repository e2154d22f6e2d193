import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { PHONE_PROJECT_DIRECTORY, runExpoCommand } from '@crewdue/dev/expoCli.js';

import { REPOSITORY_DIRECTORY } from '../support/serverProcess.js';

async function introspectConfig(environment) {
    const unsetVariables = { API_BASE_URL: '', APP_ID: '', APP_VARIANT: '', GOOGLE_SERVICES_FILE: '' };
    const output = await runExpoCommand(PHONE_PROJECT_DIRECTORY, ['config', '--type', 'introspect', '--json'], {
        ...unsetVariables,
        ...environment,
    });
    const config = JSON.parse(output);
    const { android, ios } = config._internal.modResults;
    return { config, androidManifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

/** Gradle merges each library's manifest into the app's, which introspection does not show. */
function listLibraryPermissions() {
    const { packages } = JSON.parse(readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json')));
    return Object.keys(packages)
        .map((packagePath) => path.join(REPOSITORY_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
        .filter((manifestPath) => existsSync(manifestPath))
        .flatMap((manifestPath) => [
            ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]+name="(.+?)"/g),
        ])
        .map(([, permission]) => permission);
}

const release = await introspectConfig({ API_BASE_URL: ' https://Crewdue.example.com/api/ ' });

test('a release takes its API address from API_BASE_URL, normalised', () => {
    assert.equal(release.config.extra.apiBaseUrl, 'https://crewdue.example.com/api');
});

test('the Android manifests request only the permissions that the app uses', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of release.androidManifest['uses-permission']) {
        permissions[attributes['tools:node'] === 'remove' ? 'delete' : 'add'](attributes['android:name']);
    }
    assert.deepEqual([...permissions].sort(), [
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.VIBRATE',
    ]);
});

test('the Android manifest allows neither backup nor plain HTTP', () => {
    const [{ $: attributes }] = release.androidManifest.application;
    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(attributes['android:usesCleartextTraffic'], undefined);
});

test('Info.plist allows no plain HTTP, asks only to reach a local server, and follows dark mode', () => {
    const { infoPlist } = release;
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: false,
    });
    assert.deepEqual(
        Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
        ['NSLocalNetworkUsageDescription'],
    );
    assert.equal(infoPlist.UIBackgroundModes, undefined);
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
});

for (const apiBaseUrl of ['', 'http://crewdue.example.com', 'https://crewdue.example.com/?tenant=1']) {
    test(`a release refuses API_BASE_URL "${apiBaseUrl}"`, async () => {
        await assert.rejects(introspectConfig({ API_BASE_URL: apiBaseUrl }), /API_BASE_URL must be an https:\/\/ URL/);
    });
}

test('a development build accepts plain HTTP on the local network, and APP_ID names it', async () => {
    const { config, infoPlist } = await introspectConfig({
        APP_VARIANT: 'development',
        API_BASE_URL: 'http://127.0.0.1:3000',
        APP_ID: 'com.example.crewdue',
    });
    assert.equal(config.extra.apiBaseUrl, 'http://127.0.0.1:3000');
    assert.deepEqual(
        [config.ios.bundleIdentifier, config.android.package],
        ['com.example.crewdue', 'com.example.crewdue'],
    );
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
    });
});
