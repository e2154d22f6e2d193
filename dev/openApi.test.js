import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { OPENAPI_FILE_URL, buildOpenApiDocument } from './openApi.js';

it('docs/openapi.json equals what `npm run openapi` generates from the route schemas', async () => {
    const expectedDocument = JSON.parse(JSON.stringify(await buildOpenApiDocument()));
    assert.deepEqual(JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8')), expectedDocument);
});
