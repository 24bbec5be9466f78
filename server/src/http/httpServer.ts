import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

// Node's default of 5 minutes would cut off a large upload on a slow connection.
const REQUEST_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;
// Longer than the 60 s after which load balancers commonly close idle connections.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and waits up to `timeoutMs` for active requests. */
  close(timeoutMs?: number): Promise<void>;
}

/** Listens on all interfaces unless `host` is given. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close(timeoutMs = SHUTDOWN_TIMEOUT_MS) {
      // close() ends only the connections that are idle now, not those that become idle later.
      const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(interval);
      clearTimeout(timeout);
    },
  };
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
