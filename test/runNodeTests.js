// Runs the *.test.js files under the given directories. `node --test` takes directories only on Node 20, and glob
// patterns only on later versions, so this lists the files itself.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

// Fixed, not the core count: each test file opens its own pools, and PostgreSQL allows 100 connections by default.
const TEST_CONCURRENCY = 3;
const EXCLUDED_DIRECTORY_NAMES = ['node_modules', 'browser'];

function listTestFiles(directory) {
    return readdirSync(directory, { recursive: true })
        .filter((file) => file.endsWith('.test.js'))
        .filter((file) => !file.split(path.sep).some((name) => EXCLUDED_DIRECTORY_NAMES.includes(name)))
        .map((file) => path.join(directory, file));
}

const testFiles = process.argv.slice(2).flatMap(listTestFiles);
const { status } = spawnSync(
    process.execPath,
    ['--test', '--test-reporter=spec', `--test-concurrency=${TEST_CONCURRENCY}`, ...testFiles],
    { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
