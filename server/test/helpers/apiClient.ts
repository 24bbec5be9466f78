import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { z } from 'zod';

import {
  backupFileSchema,
  errorResponseSchema,
  signInResponseSchema,
  type SignInRequest,
} from '../../src/schemas.js';
import type { TestServer } from './testServer.js';

export const EMAIL = 'ada@example.com';
export const SMALL_ARCHIVE = Buffer.from('PK small archive');
export const UNUSED_BACKUP_NAME = 'pennyfern-20270110T093000Z-1a2b3c4d.zip';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(serverUrl: string, token: string) {
  const http = supertest.agent(serverUrl).auth(token, { type: 'bearer' });

  const upload = (archive: Buffer = SMALL_ARCHIVE, schemaVersion: number | string = 1) =>
    http.post('/backups').query({ schemaVersion }).type('application/zip').send(archive);

  return {
    token,
    http,
    upload,
    download: (name: string) => http.get(`/backups/${name}`).responseType('blob'),

    async createBackup(archive?: Buffer, schemaVersion?: number) {
      return backupFileSchema.parse((await upload(archive, schemaVersion).expect(201)).body);
    },

    async listBackups() {
      return z.array(backupFileSchema).parse((await http.get('/backups').expect(200)).body);
    },

    /** Starts an upload whose body the test writes itself. Without `size` it is chunked. */
    openUpload(size?: number) {
      const clientRequest = request(`${serverUrl}/backups?schemaVersion=1`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': 'application/zip',
          ...(size === undefined ? { 'Transfer-Encoding': 'chunked' } : { 'Content-Length': size }),
        },
      });
      // Resolves to null if the connection ends without a response.
      const response = once(clientRequest, 'response').then(
        async ([message]: IncomingMessage[]) =>
          message ? { status: message.statusCode, body: await json(message) } : null,
        () => null,
      );
      clientRequest.on('error', () => undefined).flushHeaders();
      onTestFinished(() => void clientRequest.destroy());
      return { request: clientRequest, response };
    },
  };
}

export async function signInWithTokens(
  serverUrl: string,
  tokens: SignInRequest,
): Promise<ApiClient> {
  const response = await supertest(serverUrl).post('/auth/google').send(tokens).expect(200);
  return createApiClient(serverUrl, signInResponseSchema.parse(response.body).token);
}

export async function signIn(server: TestServer, email = EMAIL): Promise<ApiClient> {
  return signInWithTokens(server.url, await server.google.accounts.signIn(email));
}

/** Returns "<status> <code>", and throws unless the body has the shared error shape. */
export function describeError(response: { status?: number; body: unknown } | null): string {
  return `${response?.status} ${errorResponseSchema.parse(response?.body).error.code}`;
}

/** Large buffers are compared by digest, because a deep comparison takes seconds. */
export function calculateDigest(content: unknown): string {
  return createHash('sha256').update(z.instanceof(Buffer).parse(content)).digest('hex');
}
