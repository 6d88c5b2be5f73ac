import type { FakeDevice } from '../dev/fakes/nodeDevice';
import type { SqlReader } from '../src/database/database';
import type { ServiceContext } from '../src/services/context';
import { listReferencedPaths } from '../src/services/sweepFiles';

/** Returns the names in order of creation, so that a table follows those that it refers to. */
async function listTableNames(reader: SqlReader) {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid";
  return (await reader.queryRows<{ name: string }>(sql)).map((table) => table.name);
}

/** Returns one line per row. SQLite draws group ids at random, so each is replaced by the name of its group. */
async function readRowLines(reader: SqlReader) {
  const groups = await reader.queryRows<{ id: string; name: string }>('SELECT id, name FROM contact_groups');
  const groupNameById = new Map(groups.map(({ id, name }) => [id, name]));
  const lines: string[] = [];
  for (const tableName of await listTableNames(reader)) {
    for (const row of await reader.queryRows(`SELECT * FROM ${tableName}`)) {
      lines.push(`${tableName} ${JSON.stringify(row, (_, value) => groupNameById.get(value) ?? value)}`);
    }
  }
  return lines.sort();
}

/** Returns every row, and every file that a row refers to. It rejects when such a file is missing. */
export async function readStoredData(context: ServiceContext) {
  const contentByPath: Record<string, string> = {};
  for (const path of await listReferencedPaths(context)) {
    contentByPath[path] = Buffer.from(await context.files.readBytes(path)).toString('latin1');
  }
  return { rows: await readRowLines(context.database), contentByPath };
}

/** Returns a function that puts back the current rows, files and phone contacts. Call it once per device. */
export async function createCheckpoint({ database, files, deviceContacts }: FakeDevice) {
  const tableNames = await listTableNames(database);
  const savedCards = new Map(deviceContacts.cards);
  const savedFiles = await Promise.all(
    files.listAllPaths().map(async (path) => ({ path, bytes: await files.readBytes(path) })),
  );

  function executeForEachTable(buildSql: (tableName: string) => string) {
    return database.runTransaction((transaction) => transaction.executeScript(tableNames.map(buildSql).join(';')));
  }
  await executeForEachTable((name) => `CREATE TEMP TABLE saved_${name} AS SELECT * FROM ${name}`);

  return async function restoreCheckpoint() {
    await executeForEachTable((name) => `PRAGMA defer_foreign_keys = ON; DELETE FROM ${name}`);
    await executeForEachTable((name) => `INSERT INTO ${name} SELECT * FROM saved_${name}`);
    for (const path of files.listAllPaths()) await files.deletePath(path);
    for (const { path, bytes } of savedFiles) await files.writeBytes(path, bytes);
    deviceContacts.cards = new Map(savedCards);
  };
}

/** Returns a `createUuid` that yields the same ids in every run. */
export function createUuidSequence() {
  let uuidCount = 0;
  return () => `00000000-0000-4000-8000-${String((uuidCount += 1)).padStart(12, '0')}`;
}
