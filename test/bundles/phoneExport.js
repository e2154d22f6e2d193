import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PHONE_PROJECT_DIRECTORY, runExpoCommand } from '@crewdue/dev/expoCli.js';

export const PHONE_PLATFORMS = ['ios', 'android'];

// The Hermes compiler has no Linux build for Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

async function readBundle(outputDirectory, platform) {
    const readOutput = (file) => readFile(path.join(outputDirectory, file));
    const { bundle, assets } = JSON.parse(await readOutput('metadata.json')).fileMetadata[platform];
    const assetDescriptors = Object.values(JSON.parse(await readOutput('assetmap.json')));

    async function readAsset(assetPath) {
        const { name, type } = assetDescriptors.find(({ fileHashes }) => fileHashes.includes(path.basename(assetPath)));
        return { fileName: `${name}.${type}`, byteCount: (await readOutput(assetPath)).length };
    }

    return {
        code: await readOutput(bundle),
        modulePaths: JSON.parse(await readOutput(`${bundle}.map`)).sources,
        assets: await Promise.all([...new Set(assets.map((asset) => asset.path))].map(readAsset)),
    };
}

/**
 * Exports the release bundles, and returns `{ code, modulePaths, assets }` for each platform. `modulePaths` come from
 * the source map and start at the repository root.
 */
export async function exportPhoneBundles() {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'crewdue-phone-'));
    const options = ['--source-maps', '--dump-assetmap', ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])];
    try {
        await runExpoCommand(PHONE_PROJECT_DIRECTORY, ['export', '--output-dir', outputDirectory, ...options], {
            APP_VARIANT: 'release',
            API_BASE_URL: 'https://crewdue.example.com',
        });
        const bundles = {};
        for (const platform of PHONE_PLATFORMS) {
            bundles[platform] = await readBundle(outputDirectory, platform);
        }
        return bundles;
    } finally {
        await rm(outputDirectory, { recursive: true, force: true });
    }
}
