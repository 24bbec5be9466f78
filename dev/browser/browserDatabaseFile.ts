import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '../../src/adapters/databaseFile';
import { openExpoSqlConnection } from '../../src/adapters/expo/expoSqlConnection';
import type { FileStorage } from '../../src/adapters/fileStorage';
import { previewOptions } from './previewOptions';

const FILE_NAME = 'pennyfern.db';

/**
 * The browser's SQLite files cannot be read or renamed, so `moveAside` deletes the database and
 * there is no file at `getUri`. `simulate=database-corrupt` fails every connection until then.
 */
export function createBrowserDatabaseFile(fileStorage: FileStorage): DatabaseFile {
  let isCorrupt = previewOptions.isSimulated('database-corrupt');
  return {
    async connect() {
      if (isCorrupt) throw new Error('file is not a database');
      return openExpoSqlConnection(FILE_NAME);
    },
    getUri: () => fileStorage.getUri('documents', FILE_NAME),
    async moveAside() {
      isCorrupt = false;
      await deleteDatabaseAsync(FILE_NAME);
    },
    deleteMovedFiles: async () => undefined,
  };
}
