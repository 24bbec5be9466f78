import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { onTestFinished, vi } from 'vitest';

import type { Environment } from '../../src/config.js';
import { LOOPBACK_ADDRESS } from './testServer.js';

/** Runs a TypeScript entry point with only `environment`, until the end of the current test. */
export function startEntryPoint(entryPath: string, environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);

  function stopProcess(): Promise<number | null> {
    child.kill('SIGTERM');
    return exitCode;
  }
  onTestFinished(async () => void (await stopProcess()));

  return {
    exitCode,
    stopProcess,
    getOutput: () => output,
    waitForOutput: (pattern: RegExp) => vi.waitUntil(() => output.match(pattern), 45_000),
  };
}

/** Returns the URL of a local port that closes every connection, as a failed database does. */
export async function startUnavailableDatabase(): Promise<string> {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  return `postgres://postgres:database-password@${LOOPBACK_ADDRESS}:${port}/pennyfern`;
}
