// Runs the *.test.js files under the given directories. `node --test` takes directories only on Node 20, and glob
// patterns only on later versions, so this lists the files itself.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';

// Fixed, not the core count: each test file opens its own pools, and PostgreSQL allows 100 connections by default.
const TEST_CONCURRENCY = 3;
// Starts first, so that it overlaps the other files.
const LONGEST_TEST_FILE_NAME = 'phoneBundles.test.js';
const EXCLUDED_DIRECTORY_NAMES = ['node_modules', 'browser'];

function listTestFiles(directory) {
    return readdirSync(directory, { recursive: true })
        .filter((file) => file.endsWith('.test.js'))
        .filter((file) => !file.split(path.sep).some((name) => EXCLUDED_DIRECTORY_NAMES.includes(name)))
        .map((file) => path.join(directory, file));
}

function getStartRank(file) {
    return path.basename(file) === LONGEST_TEST_FILE_NAME ? 0 : 1;
}

const files = process.argv.slice(2).flatMap(listTestFiles);
files.sort((left, right) => getStartRank(left) - getStartRank(right));

run({ files, concurrency: TEST_CONCURRENCY })
    .on('test:fail', () => {
        process.exitCode = 1;
    })
    .compose(new spec())
    .pipe(process.stdout);
