import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../databaseFile';

export async function openExpoSqlConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    selectAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    run: async (sql, parameters = []) => (await database.runAsync(sql, parameters)).changes,
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
