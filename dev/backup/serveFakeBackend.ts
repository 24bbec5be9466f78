import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { FakeBackend } from './fakeBackend';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};
const TEST_LOGIN_BODY = JSON.stringify({ idToken: 'id-token', refreshToken: 'refresh-token' });

/** Serves `backend`, and a test login for the browser preview, on a free loopback port. */
export async function serveFakeBackend(backend: FakeBackend) {
  const server = createServer(async (request, response) => {
    const { method = 'GET', url = '/', headers } = request;
    if (method === 'OPTIONS') return response.writeHead(204, CORS_HEADERS).end();
    if (url === '/test-login') return response.writeHead(200, CORS_HEADERS).end(TEST_LOGIN_BODY);

    const controller = new AbortController();
    response.on('close', () => controller.abort());
    // Reading rejects when the client aborts its upload.
    const body = await buffer(request).catch(() => null);
    if (body === null) return;
    const result = await backend.handleRequest(
      { method, url, authorization: headers.authorization, body },
      controller.signal,
    );
    response.writeHead(result.status, CORS_HEADERS).end(result.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
