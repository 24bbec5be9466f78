import { systemClock, type Clock } from '../../src/adapters/clock';
import { createDatabase } from '../../src/database/database';
import type { RecordContext } from '../../src/services/serviceContext';
import { nodeCrypto } from './nodeCrypto';
import { openNodeSqlConnection } from './nodeSqlConnection';

/** Call `openDatabase` on the result before use. */
export function createNodeRecordContext(path: string, clock: Clock = systemClock): RecordContext {
  const database = createDatabase({ connect: async () => openNodeSqlConnection(path) });
  return { database, clock, crypto: nodeCrypto };
}
