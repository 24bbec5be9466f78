import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createRandom } from '../../dev/sampleData/random';
import { loadDataSet } from '../../dev/sampleData/seedDatabase';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { createArchive } from '../../src/services/backup/createArchive';
import { getReceiptUri } from '../../src/services/storagePaths';
import { saveTransactions } from '../helpers/testContext';
import {
  ARCHIVE_FILE_NAME,
  computeStateDigest,
  CSV_FILE_NAME,
  openFileContext,
  OPERATIONS,
} from './operations';

const KILL_COUNT = 50;
const TEST_TIMEOUT_MS = 900_000;
const rootDirectory = mkdtempSync(join(tmpdir(), 'pennyfern-durability-'));
const templateDirectory = join(rootDirectory, 'template');

async function createPopulatedContext(directory, dataSet, receiptName) {
  const context = await openFileContext(directory, 'seed');
  await loadDataSet(context, { dataSet, currencyCode: 'EUR' });
  await context.fileStorage.writeFile(getReceiptUri(context.fileStorage, receiptName), receiptName);
  await saveTransactions(context, [{ receiptPaths: [receiptName] }]);
  return context;
}

beforeAll(async () => {
  const source = await createPopulatedContext(
    join(rootDirectory, 'source'),
    '2000',
    'restored.jpg',
  );
  const archive = await createArchive(source, DEFAULT_PREFERENCES, 'share');
  await source.database.close();

  const { database, fileStorage } = await createPopulatedContext(
    templateDirectory,
    '3000',
    'local.jpg',
  );
  const csvRows = Array.from(
    { length: 4500 },
    (_, index) => `2026-01-05,expense,${index + 1}.00,Imported,Cheque,`,
  );
  await fileStorage.copyFile(archive.uri, fileStorage.getUri('documents', ARCHIVE_FILE_NAME));
  await fileStorage.writeFile(
    fileStorage.getUri('documents', CSV_FILE_NAME),
    ['date,type,amount,category,payment_method,note', ...csvRows].join('\n'),
  );
  await database.close();
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function copyTemplate() {
  const directory = join(rootDirectory, 'run');
  rmSync(directory, { recursive: true, force: true });
  cpSync(templateDirectory, directory, { recursive: true });
  return directory;
}

/** The state before the operation and after each of its steps. */
async function listWholeStates(operationName) {
  const context = await openFileContext(copyTemplate());
  const digests = [await computeStateDigest(context)];
  for (const runStep of await OPERATIONS[operationName](context)) {
    await runStep();
    digests.push(await computeStateDigest(context));
  }
  await context.database.close();
  return digests;
}

/** Resolves with the state on reopening, and with how long the child ran after its start signal. */
async function runInChild(operationName, killDelayMs) {
  const directory = copyTemplate();
  const scriptArguments = [join(__dirname, 'runOperation.ts'), operationName, directory];
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', ...scriptArguments], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exit]);
  const startTime = performance.now();
  if (killDelayMs !== undefined) setTimeout(() => child.kill('SIGKILL'), killDelayMs);
  await exit;
  const durationMs = performance.now() - startTime;

  const context = await openFileContext(directory);
  const { integrity_check: integrity } = await context.database.selectOne('PRAGMA integrity_check');
  const digest = await computeStateDigest(context);
  await context.database.close();
  return { integrity, digest, durationMs };
}

test.each(Object.keys(OPERATIONS))(
  'a process killed during %s leaves the whole change or none of it',
  async (operationName) => {
    const wholeStates = await listWholeStates(operationName);
    const uninterruptedRun = await runInChild(operationName);
    expect(uninterruptedRun.digest).toBe(wholeStates.at(-1));
    const random = createRandom(20_260_518);

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const killDelayMs = random.getInteger(0, Math.floor(uninterruptedRun.durationMs));
      const { integrity, digest } = await runInChild(operationName, killDelayMs);

      expect(integrity).toBe('ok');
      expect(wholeStates).toContain(digest);
    }
  },
  TEST_TIMEOUT_MS,
);
