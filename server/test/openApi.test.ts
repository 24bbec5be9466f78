import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { createOpenApiDocument } from '../scripts/openApiDocument.js';

test('openapi.json matches the zod schemas', () => {
  const committedText = readFileSync(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committedText)).toEqual(createOpenApiDocument());
});
