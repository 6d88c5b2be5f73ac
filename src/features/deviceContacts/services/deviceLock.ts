import type { Database } from '../../../database/database';
import { createSerialQueue, type SerialQueue } from '../../../domain/serialQueue';
import type { ServiceContext } from '../../../services/context';

const queueByDatabase = new WeakMap<Database, SerialQueue>();

/** Runs one sync or write at a time, so that no sync sees a write in progress. The lock is not reentrant. */
export function runWithDeviceLock<TResult>(
  { database }: ServiceContext,
  task: () => Promise<TResult>,
): Promise<TResult> {
  const enqueue = queueByDatabase.get(database) ?? createSerialQueue();
  queueByDatabase.set(database, enqueue);
  return enqueue(task);
}
