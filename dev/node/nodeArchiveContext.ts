import { mkdirSync } from 'node:fs';

import { createDatabaseFileOperations } from '../../src/adapters/backup/movedFiles';
import type { Clock } from '../../src/adapters/clock';
import { createNodeFileStorage } from './nodeFileStorage';
import { createNodeRecordContext } from './nodeRecordContext';
import { openNodeSqlConnection } from './nodeSqlConnection';
import { nodeZipArchiver } from './nodeZipArchiver';

/**
 * The dependencies of backup, restore and recovery, on real files below `rootDirectory`.
 * Call `openDatabase` on the result before use.
 */
export function createNodeArchiveContext(rootDirectory: string, clock?: Clock) {
  const fileStorage = createNodeFileStorage(rootDirectory);
  const fileOperations = createDatabaseFileOperations(fileStorage, 'pennyfern.db');
  const databasePath = fileOperations.getUri();
  mkdirSync(fileStorage.getUri('documents', ''), { recursive: true });
  return {
    ...createNodeRecordContext(databasePath, clock),
    databaseFile: { ...fileOperations, connect: async () => openNodeSqlConnection(databasePath) },
    fileStorage,
    openMemoryDatabase: async () => openNodeSqlConnection(':memory:'),
    zipArchiver: nodeZipArchiver,
  };
}
