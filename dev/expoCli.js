import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** The web-only Expo project that hands the stand-ins to the app. */
export const BROWSER_PROJECT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
export const PHONE_PROJECT_DIRECTORY = fileURLToPath(new URL('../app/', import.meta.url));

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's hosts and from opening windows. */
export const EXPO_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
};

/** Runs an Expo CLI command to completion and returns its standard output. Rejects with its standard error. */
export async function runExpoCommand(projectDirectory, cliArguments, environment = {}) {
    const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
        cwd: projectDirectory,
        env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
        maxBuffer: Infinity,
    });
    return stdout;
}
