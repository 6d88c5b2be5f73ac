import type { Snapshot } from '../domain/snapshot';
import type { SqlReader, Transaction } from './database';
import { JSON_LIST } from './rows';

const SELECT_SNAPSHOTS = `
  SELECT id, book_id AS bookId, book_name AS bookName, book_revision AS bookRevision, reason, label,
    contact_count AS contactCount, byte_count AS byteCount, file_path AS filePath, created_at AS createdAt
  FROM snapshots`;

/** Returns the newest snapshot first. */
export function listSnapshots(reader: SqlReader): Promise<Snapshot[]> {
  return reader.queryRows(`${SELECT_SNAPSHOTS} ORDER BY created_at DESC, rowid DESC`);
}

export async function insertSnapshot(
  transaction: Transaction,
  snapshot: Snapshot,
  photoHashes: readonly string[],
): Promise<void> {
  const { id, bookId, bookName, bookRevision, reason, label, contactCount, byteCount, filePath, createdAt } = snapshot;
  await transaction.executeStatement(
    `INSERT INTO snapshots
       (id, book_id, book_name, book_revision, reason, label, contact_count, byte_count, file_path, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, bookId, bookName, bookRevision, reason, label, contactCount, byteCount, filePath, createdAt],
  );
  await transaction.executeStatement(
    'INSERT INTO snapshot_photos (snapshot_id, photo_hash) SELECT ?, value FROM json_each(?)',
    [id, JSON.stringify(photoHashes)],
  );
}

export async function deleteSnapshotRows(transaction: Transaction, snapshotIds: readonly string[]): Promise<void> {
  await transaction.executeStatement(`DELETE FROM snapshots WHERE id IN ${JSON_LIST}`, [JSON.stringify(snapshotIds)]);
}
