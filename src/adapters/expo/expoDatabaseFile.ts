import { createDatabaseFileOperations } from '../backup/movedFiles';
import type { DatabaseFile } from '../databaseFile';
import { expoFileStorage } from './expoFileStorage';
import { openExpoSqlConnection } from './expoSqlConnection';

const FILE_NAME = 'pennyfern.db';
// expo-sqlite keeps databases in this subdirectory of the documents directory on both platforms.
const DIRECTORY_PATH = 'SQLite';

export const expoDatabaseFile: DatabaseFile = {
  ...createDatabaseFileOperations(expoFileStorage, `${DIRECTORY_PATH}/${FILE_NAME}`),
  connect: () => openExpoSqlConnection(FILE_NAME),
};
