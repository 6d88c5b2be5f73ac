import { readFileSync } from 'node:fs';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { OperatingSystem } from '../../src/platform/system';
import { createServiceContext, type ServiceContext } from '../../src/services/context';
import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';
import { createWasmSqlDatabase, initializeSqlite, type WasmSqlDatabase } from './sqlDatabase';

/** A fake phone with its database open. Pass it to services as their `context`. */
export type FakeDevice = FakeAdapters & ServiceContext;

let sqlitePromise: Promise<Sqlite3Static> | undefined;

export async function createNodeSqlDatabase(storedBytes?: Uint8Array): Promise<WasmSqlDatabase> {
  sqlitePromise ??= initializeSqlite(readFileSync(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')));
  return createWasmSqlDatabase(await sqlitePromise, storedBytes);
}

/** Creates a freshly installed fake phone for tests, scripts and benchmarks. */
export async function createFakeDevice(operatingSystem: OperatingSystem = 'ios'): Promise<FakeDevice> {
  return createServiceContext(createFakeAdapters(operatingSystem, await createNodeSqlDatabase()));
}
