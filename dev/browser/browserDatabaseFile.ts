import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '../../src/adapters/databaseFile';
import { openExpoSqlConnection } from '../../src/adapters/expo/expoSqlConnection';
import type { FileStorage } from '../../src/adapters/fileStorage';

const FILE_NAME = 'pennyfern.db';

/** The browser's SQLite files cannot be read or renamed, so `moveAside` deletes the database. */
export function createBrowserDatabaseFile(fileStorage: FileStorage): DatabaseFile {
  return {
    connect: () => openExpoSqlConnection(FILE_NAME),
    getUri: () => fileStorage.getUri('documents', FILE_NAME),
    moveAside: () => deleteDatabaseAsync(FILE_NAME),
    deleteMovedFiles: async () => undefined,
  };
}
