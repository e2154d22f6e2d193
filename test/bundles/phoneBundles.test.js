import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportPhoneBundles, PHONE_PLATFORMS } from './phoneExport.js';

const bundles = await exportPhoneBundles();

for (const platform of PHONE_PLATFORMS) {
    const { code, modulePaths, assets } = bundles[platform];
    const listModules = (pattern) => modulePaths.filter((modulePath) => pattern.test(modulePath)).sort();

    test(`the ${platform} bundle holds the phone entry point and its platform modules`, () => {
        assert.deepEqual(listModules(/^\/app\/(index\.js|src\/platform\/)/), [
            '/app/index.js',
            '/app/src/platform/DateTimePicker.jsx',
            '/app/src/platform/networkMonitor.js',
            '/app/src/platform/pushGateway.js',
            '/app/src/platform/tokenStorage.js',
        ]);
    });

    test(`the ${platform} bundle holds nothing from dev, test, bench or server`, () => {
        assert.deepEqual(listModules(/^\/(node_modules\/@crewdue\/)?(dev|test|bench|server|app\/jest)\//), []);
        assert.deepEqual(listModules(/\.test\.jsx?$|\/(react-dom|react-native-web)\//), []);
        assert.equal(code.includes('northgate.example'), false);
    });

    test(`the ${platform} bundle holds only the fonts, icons and date locales that the app uses`, () => {
        const fontNames = assets.map((asset) => asset.fileName).filter((fileName) => /\.[ot]tf$/.test(fileName));
        assert.deepEqual(fontNames.sort(), [
            'Feather.ttf',
            'Poppins_400Regular.ttf',
            'Poppins_500Medium.ttf',
            'Poppins_600SemiBold.ttf',
            'Poppins_700Bold.ttf',
        ]);
        assert.deepEqual(listModules(/\/glyphmaps\/(?!Feather\.)/), []);
        assert.deepEqual(listModules(/\/date-fns\/locale\/(?!en-US|_lib)/), []);
    });
}
