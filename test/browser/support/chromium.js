import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const { CHROMIUM_PATH, PATH } = process.env;
    if (CHROMIUM_PATH) {
        if (!existsSync(CHROMIUM_PATH)) {
            throw new Error(`CHROMIUM_PATH must name an existing file, received "${CHROMIUM_PATH}"`);
        }
        return CHROMIUM_PATH;
    }
    const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
    ).find((candidatePath) => existsSync(candidatePath));
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`);
    }
    return executablePath;
}

/** Playwright's launch options for the system's Chromium. */
export function buildLaunchOptions() {
    return {
        executablePath: findChromium(),
        args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    };
}
