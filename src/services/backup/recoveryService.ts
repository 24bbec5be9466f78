import { MOVED_DIRECTORY_PATH } from '../../adapters/backup/movedFiles';
import { createDatabase } from '../../database/database';
import { openDatabase } from '../../database/openDatabase';
import type { ServiceContext } from '../serviceContext';
import { getReceiptDirectoryUri, getReceiptUri } from '../storagePaths';
import type { ArchiveContext } from './archiveContext';
import type { OpenedArchive } from './openArchive';
import { replaceRecords, restoreArchive } from './restoreArchive';

type RecoveryContext = ArchiveContext & Pick<ServiceContext, 'databaseFile' | 'openMemoryDatabase'>;

const DATABASE_MIME_TYPE = 'application/octet-stream';

/** Closing checkpoints the write-ahead log into the file. A damaged file can fail to close. */
async function releaseDatabase({ database }: Pick<ServiceContext, 'database'>) {
  await database.close().catch(() => undefined);
}

export async function reopenDatabase(context: Pick<ServiceContext, 'database'>): Promise<void> {
  await releaseDatabase(context);
  await openDatabase(context.database);
}

export async function shareDatabaseFile(
  context: Pick<ServiceContext, 'database' | 'databaseFile' | 'fileSharer'>,
): Promise<void> {
  await releaseDatabase(context);
  await context.fileSharer.shareFile(context.databaseFile.getUri(), DATABASE_MIME_TYPE);
}

/** Keeps the unreadable database and its receipts aside, and opens an empty database. */
export async function replaceUnreadableDatabase(context: RecoveryContext): Promise<void> {
  const { database, databaseFile, fileStorage } = context;
  await releaseDatabase(context);
  await databaseFile.moveAside();
  // Left in the receipt directory, they would be deleted as unreferenced.
  for (const name of await fileStorage.listEntryNames(getReceiptDirectoryUri(fileStorage))) {
    const movedUri = fileStorage.getUri('documents', `${MOVED_DIRECTORY_PATH}/receipts/${name}`);
    await fileStorage.moveFile(getReceiptUri(fileStorage, name), movedUri);
  }
  await openDatabase(database);
}

async function assertRestorable(context: RecoveryContext, { document }: OpenedArchive) {
  const trialDatabase = createDatabase({ connect: () => context.openMemoryDatabase() });
  try {
    await openDatabase(trialDatabase);
    await trialDatabase.runInTransaction((executor) => replaceRecords(executor, document.tables));
  } finally {
    await trialDatabase.close();
  }
}

/** Moves the unreadable database only after a trial restore has passed every constraint. */
export async function recoverFromArchive(
  context: RecoveryContext,
  archive: OpenedArchive,
): Promise<void> {
  await assertRestorable(context, archive);
  await replaceUnreadableDatabase(context);
  await restoreArchive(context, archive);
}
