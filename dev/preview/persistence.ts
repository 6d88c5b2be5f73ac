import { get, del, keys, set, type UseStore } from 'idb-keyval';
import sqliteWasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import type { FlagStore, SqlDatabase } from '../../src/platform/storage';
import type { FakeFileStore } from '../fakes/fileStore';
import { createWasmSqlDatabase, initializeSqlite } from '../fakes/sqlDatabase';

const DATABASE_KEY = 'database';
const FILE_KEY_PREFIX = 'file:';

export async function openPersistentDatabase(storage: UseStore): Promise<SqlDatabase> {
  const response = await fetch(sqliteWasmUrl);
  const sqlite = await initializeSqlite(new Uint8Array(await response.arrayBuffer()));
  const connection = createWasmSqlDatabase(sqlite, await get<Uint8Array>(DATABASE_KEY, storage));
  return {
    ...connection,
    async executeScript(sql) {
      await connection.executeScript(sql);
      if (sql === 'COMMIT') await set(DATABASE_KEY, connection.exportBytes(), storage);
    },
  };
}

/** Loads the stored files into `files`, and stores every later change. */
export async function persistFiles(files: FakeFileStore, storage: UseStore): Promise<void> {
  for (const key of await keys<string>(storage)) {
    const bytes = key.startsWith(FILE_KEY_PREFIX) && (await get<Uint8Array>(key, storage));
    if (bytes) await files.writeBytes(key.slice(FILE_KEY_PREFIX.length), bytes);
  }
  files.onChange((path) => {
    const bytes = files.findBytes(path);
    void (bytes ? set(FILE_KEY_PREFIX + path, bytes, storage) : del(FILE_KEY_PREFIX + path, storage));
  });
}

export function createPersistentFlagStore(storage: UseStore): FlagStore {
  return {
    getFlag: async (key) => (await get<string>(`flag:${key}`, storage)) ?? null,
    setFlag: (key, value) => set(`flag:${key}`, value, storage),
  };
}
