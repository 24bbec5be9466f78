import { mkdir, writeFile } from 'node:fs/promises';
import openapiTypeScript, { COMMENT_HEADER, astToString } from 'openapi-typescript';

import { createOpenApiDocument } from './openApiDocument.js';

const DOCUMENT_URL = new URL('../openapi.json', import.meta.url);
const APP_TYPES_URL = new URL('../../src/api/schema.generated.ts', import.meta.url);

await writeFile(DOCUMENT_URL, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
await mkdir(new URL('.', APP_TYPES_URL), { recursive: true });
await writeFile(APP_TYPES_URL, COMMENT_HEADER + astToString(await openapiTypeScript(DOCUMENT_URL)));
