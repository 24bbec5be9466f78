import axios from 'axios';

import type { DriveBackupConfig } from '../../src/adapters/backup/backupAdapters';
import type { GoogleTokens } from '../../src/adapters/backup/googleAuthenticator';

const DEFAULT_API_PORT = '4000';
const DEFAULT_GOOGLE_PORT = '4001';

const TEST_EMAIL = 'alex@example.com';
const LOGIN_TIMEOUT_MS = 10_000;

/** The development server, and the test login of its Google fake in place of Google's page. */
export function createDevDriveBackup(
  hostname: string,
  apiPort = DEFAULT_API_PORT,
  googlePort = DEFAULT_GOOGLE_PORT,
): DriveBackupConfig {
  return {
    apiUrl: `http://${hostname}:${apiPort}`,
    googleAuthenticator: {
      async requestTokens() {
        const { data } = await axios.post<GoogleTokens>(
          `http://${hostname}:${googlePort}/test-login`,
          { email: TEST_EMAIL },
          { timeout: LOGIN_TIMEOUT_MS },
        );
        return { idToken: data.idToken, refreshToken: data.refreshToken };
      },
    },
  };
}
