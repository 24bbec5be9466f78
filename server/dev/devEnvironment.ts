import { randomBytes } from 'node:crypto';

import type { Environment } from '../src/config.js';
import { FAKE_CLIENT_IDS } from './googleFake/fakeAccounts.js';

/** Returns a complete server environment that points at the Google fake, with random secrets. */
export function createDevEnvironment(databaseUrl: string, googleFakePort: number): Environment {
  const googleFakeUrl = `http://127.0.0.1:${googleFakePort}`;
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('base64'),
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    GOOGLE_CLIENT_IDS: FAKE_CLIENT_IDS.join(','),
    GOOGLE_TOKEN_URL: `${googleFakeUrl}/token`,
    GOOGLE_CERTIFICATES_URL: `${googleFakeUrl}/oauth2/v1/certs`,
    GOOGLE_DRIVE_URL: googleFakeUrl,
    TRUST_PROXY_HOPS: '0',
  };
}
