import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
// The package's ESM entry loads in neither Metro nor Jest. This classic build defines `sqlite3InitModule`.
import '../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';
import type { SqlDatabase, SqlValue } from '../../src/platform/storage';

declare const sqlite3InitModule: (options: { wasmBinary: Uint8Array }) => Promise<Sqlite3Static>;

export interface WasmSqlDatabase extends SqlDatabase {
  exportBytes(): Uint8Array;
  closeConnection(): void;
}

/** Call it once per process. */
export function initializeSqlite(wasmBinary: Uint8Array): Promise<Sqlite3Static> {
  // The library otherwise warns about browser storage back ends that are not used here.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });
  return sqlite3InitModule({ wasmBinary });
}

function toBindings(parameters: readonly SqlValue[]): SqlValue[] | undefined {
  return parameters.length > 0 ? [...parameters] : undefined;
}

/** Opens an in-memory database of the SQLite version that expo-sqlite ships, from `storedBytes` when given. */
export function createWasmSqlDatabase({ oo1, capi, wasm }: Sqlite3Static, storedBytes?: Uint8Array): WasmSqlDatabase {
  const connection = new oo1.DB();
  if (storedBytes) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(storedBytes);
    connection.checkRc(
      capi.sqlite3_deserialize(connection, 'main', pointer, storedBytes.length, storedBytes.length, flags),
    );
  }
  return {
    executeScript: async (sql) => void connection.exec(sql),
    executeStatement: async (sql, parameters) => connection.exec(sql, { bind: toBindings(parameters) }).changes(),
    queryRows: async <TRow>(sql: string, parameters: readonly SqlValue[]) =>
      connection.selectObjects(sql, toBindings(parameters)) as TRow[],
    exportBytes: () => capi.sqlite3_js_db_export(connection),
    closeConnection: () => connection.close(),
  };
}
