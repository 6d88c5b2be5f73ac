import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from '../storage';

export async function openNativeSqlDatabase(): Promise<SqlDatabase> {
  const connection = await openDatabaseAsync('cardshelf.db');
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeStatement: async (sql, parameters) => (await connection.runAsync(sql, [...parameters])).changes,
    queryRows: (sql, parameters) => connection.getAllAsync(sql, [...parameters]),
  };
}
