import supertest from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';

import { reserveTemporaryDatabase } from '../dev/databaseAdmin.js';
import { signInRequestSchema } from '../src/schemas.js';
import { EMAIL, createApiClient, signInWithTokens } from './helpers/apiClient.js';
import { startEntryPoint, startUnavailableDatabase } from './helpers/childProcess.js';
import { setUpTestDatabase, startTestServer } from './helpers/testServer.js';

const database = setUpTestDatabase();

describe('src/main.ts', () => {
  test('exits with status 1 and names the missing configuration', async () => {
    const child = startEntryPoint('src/main.ts', {});

    expect(await child.exitCode).toBe(1);
    expect(child.getOutput()).toMatch(/^Invalid configuration\..*JWT_SECRET: is required.*\n$/);
  });

  test('exits with status 0 on SIGTERM', async () => {
    const { environment } = await startTestServer(database);
    const child = startEntryPoint('src/main.ts', { ...environment, PORT: '0' });
    const [, port] = await child.waitForOutput(/"port":(\d+)/);
    await supertest(`http://127.0.0.1:${port}`).get('/health').expect(200);

    expect(await child.stopProcess()).toBe(0);
  });
});

describe('dev/main.ts', () => {
  async function startDevServer(databaseUrl: string) {
    const environment = { DATABASE_URL: databaseUrl, PORT: '0', GOOGLE_FAKE_PORT: '0' };
    const child = startEntryPoint('dev/main.ts', environment);
    const [, serverUrl = '', fakeUrl = ''] = await child.waitForOutput(
      /server on (\S+), Google fake on (\S+)\n/,
    );

    async function signInWithTestLogin() {
      const response = await supertest(fakeUrl).post('/test-login').send({ email: EMAIL });
      return signInWithTokens(serverUrl, signInRequestSchema.parse(response.body));
    }
    return { child, serverUrl, fakeUrl, signInWithTestLogin };
  }

  test('creates and migrates a missing database', async () => {
    const missingDatabase = reserveTemporaryDatabase();
    onTestFinished(() => missingDatabase.drop());

    const devServer = await startDevServer(missingDatabase.url);

    expect(await (await devServer.signInWithTestLogin()).listBackups()).toEqual([]);
  });

  test('reports an unavailable database in one line', async () => {
    const DATABASE_URL = await startUnavailableDatabase();

    const child = startEntryPoint('dev/main.ts', { DATABASE_URL });

    expect(await child.exitCode).toBe(1);
    expect(child.getOutput()).toMatch(/^The backup server did not start: .*DATABASE_URL\n$/);
  });

  test('answers CORS preflight requests on both ports', async () => {
    const { serverUrl, fakeUrl } = await startDevServer(database.url);

    for (const url of [serverUrl, fakeUrl]) {
      const response = await supertest(url).options('/').set('Origin', 'http://localhost:8081');
      expect(response.get('Access-Control-Allow-Origin')).toBe('*');
    }
  });

  test('after a restart answers 401 until the user signs in again', async () => {
    const firstRun = await startDevServer(database.url);
    const { token } = await firstRun.signInWithTestLogin();
    await firstRun.child.stopProcess();

    const secondRun = await startDevServer(database.url);

    await createApiClient(secondRun.serverUrl, token).http.get('/backups').expect(401);
    expect(await (await secondRun.signInWithTestLogin()).listBackups()).toEqual([]);
  });
});
