import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = join(__dirname, '..', 'server');
const READY_PATTERN = /^Backup server on \S+:(\d+), Google fake on \S+:(\d+)/;

async function readPorts(output: NodeJS.ReadableStream) {
  for await (const line of createInterface(output)) {
    const [, apiPort, googlePort] = READY_PATTERN.exec(line) ?? [];
    if (apiPort && googlePort) return { apiPort, googlePort };
  }
  throw new Error('server/dev/main.ts exited before it was ready; run `npm ci --prefix server`');
}

/** Starts the server and its Google fake on free loopback ports, with a database of their own. */
export async function startDevServer() {
  // The server is an ES module package, which this CommonJS file can only import dynamically.
  const { reserveTemporaryDatabase } = await import('../server/dev/databaseAdmin');
  const database = reserveTemporaryDatabase();
  const settings = { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings, GOOGLE_FAKE_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const ports = await readPorts(child.stdout);
  // An unread pipe would block the server's log.
  child.stdout.resume();

  return {
    ports,
    async stop() {
      child.kill('SIGTERM');
      await exit;
      await database.drop();
    },
  };
}
