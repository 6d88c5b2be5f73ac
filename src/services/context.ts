import type { Database } from '../database/database';
import { MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import type { DeviceAdapters } from '../platform/adapters';

/** The first parameter of every service: the adapters and the open database of one run of the app. */
export interface ServiceContext extends DeviceAdapters {
  database: Database;
  /** Paths written during this run. A file precedes the row that refers to it, so the sweep skips these. */
  retainedPaths: Set<string>;
}

export async function createServiceContext<TAdapters extends DeviceAdapters>(
  adapters: TAdapters,
): Promise<TAdapters & ServiceContext> {
  const database = await openDatabase(await adapters.openSqlDatabase(), MIGRATIONS);
  return { ...adapters, database, retainedPaths: new Set() };
}
