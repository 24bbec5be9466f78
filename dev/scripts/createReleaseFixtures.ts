import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expo as appConfig } from '../../app.json';
import { upsertRecordCurrency } from '../../src/database/currencyRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { createArchive } from '../../src/services/backup/createArchive';
import { exportCsvFiles } from '../../src/services/csvExportService';
import { getReceiptUri } from '../../src/services/storagePaths';
import { EVERY_RECORD_SQL, RECEIPT_NAMES } from '../backup/everyRecordSql';
import { createNodeArchiveContext } from '../node/nodeArchiveContext';

const OUTPUT_DIRECTORY = join(__dirname, '../../test/fixtures', appConfig.version);
const CLOCK = { getNow: () => new Date('2026-05-18T08:30:00Z') };
const SETTINGS = { themeMode: 'dark', accentColor: '#A78BFA' } as const;

async function writeFixtures(workDirectory: string): Promise<void> {
  const context = createNodeArchiveContext(workDirectory, CLOCK);
  const { database, databaseFile, fileStorage } = context;
  await openDatabase(database);
  await upsertRecordCurrency(database, { code: 'EUR', decimalCount: 2 });
  await database.runScript(EVERY_RECORD_SQL);
  for (const name of RECEIPT_NAMES) {
    await fileStorage.writeFile(getReceiptUri(fileStorage, name), `content of ${name}`);
  }

  const archive = await createArchive(context, SETTINGS, 'share');
  copyFileSync(archive.uri, join(OUTPUT_DIRECTORY, 'backup.zip'));
  for (const { uri } of await exportCsvFiles(context, {})) {
    copyFileSync(uri, join(OUTPUT_DIRECTORY, 'transactions.csv'));
  }
  await database.close();
  copyFileSync(databaseFile.getUri(), join(OUTPUT_DIRECTORY, 'pennyfern.db'));
}

// Throws when the directory exists, because the fixtures of a released version never change.
mkdirSync(OUTPUT_DIRECTORY);
const workDirectory = mkdtempSync(join(tmpdir(), 'pennyfern-fixtures-'));
void writeFixtures(workDirectory).finally(() => rmSync(workDirectory, { recursive: true }));
