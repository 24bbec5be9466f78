import type { DatabaseFile } from '../databaseFile';
import { expoFileStorage } from './expoFileStorage';
import { openExpoSqlConnection } from './expoSqlConnection';

const FILE_NAME = 'pennyfern.db';
// expo-sqlite keeps databases in this subdirectory of the documents directory on both platforms.
const DIRECTORY_PATH = 'SQLite';
const MOVED_DIRECTORY_PATH = 'unreadable-databases';

function getUri(relativePath: string): string {
  return expoFileStorage.getUri('documents', relativePath);
}

export const expoDatabaseFile: DatabaseFile = {
  connect: () => openExpoSqlConnection(FILE_NAME),
  getUri: () => getUri(`${DIRECTORY_PATH}/${FILE_NAME}`),
  async moveAside() {
    const destinationPath = `${MOVED_DIRECTORY_PATH}/${Date.now()}`;
    // The main file moves last, so that a new database never starts beside a stale write-ahead log.
    for (const fileName of [`${FILE_NAME}-shm`, `${FILE_NAME}-wal`, FILE_NAME]) {
      const sourceUri = getUri(`${DIRECTORY_PATH}/${fileName}`);
      if ((await expoFileStorage.getFileSize(sourceUri)) === null) continue;
      await expoFileStorage.moveFile(sourceUri, getUri(`${destinationPath}/${fileName}`));
    }
  },
  deleteMovedFiles: () => expoFileStorage.deleteEntry(getUri(MOVED_DIRECTORY_PATH)),
};
