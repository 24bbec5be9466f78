import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';

import { createDevEnvironment } from '../dev/devEnvironment.js';
import { parseConfig } from '../src/config.js';

const environment = createDevEnvironment('postgres://localhost/pennyfern', 4001);

test.each([
  'DATABASE_URL',
  'JWT_SECRET',
  'TOKEN_ENCRYPTION_KEY',
  'GOOGLE_CLIENT_IDS',
  'GOOGLE_TOKEN_URL',
  'GOOGLE_CERTIFICATES_URL',
  'GOOGLE_DRIVE_URL',
  'TRUST_PROXY_HOPS',
])('%s has no default', (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/pennyfern'],
  ['JWT_SECRET', 'short'],
  ['TOKEN_ENCRYPTION_KEY', 'c2hvcnQ='],
  ['GOOGLE_CLIENT_IDS', 'first,,second'],
  ['GOOGLE_TOKEN_URL', 'http://oauth.example/token'],
  ['GOOGLE_DRIVE_URL', 'drive'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['PORT', '70000'],
  ['UPLOAD_RATE_LIMIT', '0'],
])('%s rejects "%s"', (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
});

test('GOOGLE_CLIENT_IDS is split at commas', () => {
  const config = parseConfig({ ...environment, GOOGLE_CLIENT_IDS: 'first, second' });

  expect(config.GOOGLE_CLIENT_IDS).toEqual(['first', 'second']);
});

test('an empty value selects the default', () => {
  expect(parseConfig({ ...environment, PORT: '' }).PORT).toBe(4000);
});

test('.env.example lists every variable', () => {
  const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));

  expect(Object.keys(example).sort()).toEqual(Object.keys(parseConfig(environment)).sort());
});
