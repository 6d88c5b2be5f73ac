import { createEmitter, type Unsubscribe } from '../domain/emitter';
import { createSerialQueue } from '../domain/serialQueue';
import type { SqlDatabase, SqlValue } from '../platform/storage';

/** What a read needs. Both `Database` and `Transaction` provide it. */
export interface SqlReader {
  queryRows<TRow>(sql: string, parameters?: readonly SqlValue[]): Promise<TRow[]>;
}

export interface Transaction extends SqlReader {
  /** Returns the number of changed rows. */
  executeStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
  executeScript(sql: string): Promise<void>;
}

export interface Database extends SqlReader {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must read through its `transaction`: a call
   * to this object would wait for the transaction that is waiting for it.
   */
  runTransaction<TResult>(work: (transaction: Transaction) => Promise<TResult>): Promise<TResult>;
  onCommit(listener: () => void): Unsubscribe;
}

/** Puts all access to `connection` in one queue, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqlDatabase): Database {
  const enqueue = createSerialQueue();
  const commits = createEmitter();
  const transaction: Transaction = {
    queryRows: (sql, parameters = []) => connection.queryRows(sql, parameters),
    executeStatement: (sql, parameters = []) => connection.executeStatement(sql, parameters),
    executeScript: (sql) => connection.executeScript(sql),
  };

  async function commitWork<TResult>(work: (transaction: Transaction) => Promise<TResult>): Promise<TResult> {
    try {
      await connection.executeScript('BEGIN IMMEDIATE');
      const result = await work(transaction);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk, and ROLLBACK then fails.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    queryRows: (sql, parameters) => enqueue(() => transaction.queryRows(sql, parameters)),
    async runTransaction(work) {
      const result = await enqueue(() => commitWork(work));
      commits.emit();
      return result;
    },
    onCommit: commits.subscribe,
  };
}
