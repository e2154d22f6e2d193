import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE_URL, buildOpenApiDocument } from './openApi.js';

await writeFile(OPENAPI_FILE_URL, JSON.stringify(await buildOpenApiDocument()));
