import { BROWSER_PROJECT_DIRECTORY, PHONE_PROJECT_DIRECTORY } from './expoCli.js';
import { findLocalNetworkAddress } from './network.js';

/** What differs between `npm run dev` and `npm run dev:phone`. */
export const DEV_TARGETS = {
    browser: {
        projectDirectory: BROWSER_PROJECT_DIRECTORY,
        expoArguments: ['--localhost'],
        expoStdio: ['ignore', 'inherit', 'inherit'],
        resolveHosts: () => ({ apiHost: '127.0.0.1', appHost: 'localhost' }),
        buildExpoEnvironment: ({ apiBaseUrl }) => ({ EXPO_PUBLIC_API_BASE_URL: apiBaseUrl }),
        describeUsage: (appUrl) =>
            `Open ${appUrl} (the first load takes about half a minute). Each tab can sign in as another member.`,
    },
    phone: {
        projectDirectory: PHONE_PROJECT_DIRECTORY,
        expoArguments: ['--lan'],
        expoStdio: 'inherit',
        resolveHosts() {
            const host = process.env.HOST || findLocalNetworkAddress();
            return { apiHost: host, appHost: host };
        },
        buildExpoEnvironment: ({ apiBaseUrl, appHost }) => ({
            APP_VARIANT: 'development',
            API_BASE_URL: apiBaseUrl,
            REACT_NATIVE_PACKAGER_HOSTNAME: appHost,
            // In a terminal, Expo's interactive mode prints the QR code.
            EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        }),
        describeUsage: (appUrl) =>
            `On the phone, scan the QR code or enter ${appUrl}. Anyone on this network can use the test logins.`,
    },
};
