// A child process: runs one operation, and signals its start on stdout.
import { writeSync } from 'node:fs';

import { openFileContext, OPERATIONS } from './operations';

async function runOperation(operationName, directory) {
  const context = await openFileContext(directory);
  const steps = await OPERATIONS[operationName](context);
  writeSync(process.stdout.fd, 'started\n');
  for (const runStep of steps) await runStep();
  await context.database.close();
}

void runOperation(process.argv[2], process.argv[3]);
