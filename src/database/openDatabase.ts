import { AppError } from '../domain/errors';
import type { SqlDatabase } from '../platform/storage';
import { createDatabase, type Database } from './database';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = FAST;
  PRAGMA cache_size = -16000;`;

/** Applies the pending migrations, each in one transaction. A database from a newer app is refused before any write. */
export async function openDatabase(connection: SqlDatabase, migrations: readonly string[]): Promise<Database> {
  const [versionRow] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version ${storedVersion} exceeds supported version ${migrations.length}`,
    );
  }

  await connection.executeScript(CONNECTION_PRAGMAS);
  const database = createDatabase(connection);
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    const script = `${migrations[version - 1]}\nPRAGMA user_version = ${version};`;
    await database.runTransaction((transaction) => transaction.executeScript(script));
  }
  return database;
}
