import { createRequire } from 'node:module';

import expoPreset from 'jest-expo/jest-preset.js';

const require = createRequire(import.meta.url);

/** Packages that ship only ES modules or untranspiled source, besides those that the Expo preset lists. */
const UNTRANSPILED_PACKAGES = ['@shopify/flash-list', '@gorhom'];

function defineProject(platform) {
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
        // NAME.ios.test.jsx and NAME.android.test.jsx run on that platform only.
        testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.`],
        setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
        transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
        ),
        moduleNameMapper: {
            // Jest has no XMLHttpRequest, which axios's React Native build needs.
            '^axios$': require.resolve('axios'),
            // The entry that Metro bundles. Jest ignores the "react-native" field of package.json.
            '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        },
    };
}

export default {
    projects: ['ios', 'android'].map(defineProject),
    // With an empty cache, a test's first render includes transpiling React Native's lazily required modules.
    testTimeout: 120_000,
};
