import type { DatabaseFile } from '../databaseFile';
import type { FileStorage } from '../fileStorage';

/** Holds what the recovery screen keeps aside. Relative to the documents directory. */
export const MOVED_DIRECTORY_PATH = 'unreadable-databases';

/** The file operations of a database at `relativePath` in the documents directory. */
export function createDatabaseFileOperations(
  fileStorage: FileStorage,
  relativePath: string,
): Omit<DatabaseFile, 'connect'> {
  const getUri = (path: string) => fileStorage.getUri('documents', path);
  return {
    getUri: () => getUri(relativePath),
    async moveAside() {
      const destinationPath = `${MOVED_DIRECTORY_PATH}/${Date.now()}/${relativePath}`;
      // The main file moves last, so that a new database never starts beside a stale write-ahead log.
      for (const suffix of ['-shm', '-wal', '']) {
        const sourceUri = getUri(`${relativePath}${suffix}`);
        if ((await fileStorage.getFileSize(sourceUri)) === null) continue;
        await fileStorage.moveFile(sourceUri, getUri(`${destinationPath}${suffix}`));
      }
    },
    deleteMovedFiles: () => fileStorage.deleteEntry(getUri(MOVED_DIRECTORY_PATH)),
  };
}
