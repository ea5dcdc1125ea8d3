import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/services/SqlDatabase';

const DATABASE_NAME = 'trilobite-way.db';

export async function openSqlDatabase(): Promise<SqlDatabase> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
