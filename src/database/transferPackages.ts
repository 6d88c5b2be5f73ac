import type { TransferPackage } from '../domain/transferPackage';
import type { SqlReader, Transaction } from './database';
import type { SqlRow } from './rows';

const SELECT_PACKAGES = `
  SELECT id, direction, peer_name AS peerName, book_name AS bookName, state, item_count AS itemCount, bytes,
    include_photos AS includePhotos, payload_path AS payloadPath, is_unread AS isUnread, created_at AS createdAt
  FROM transfer_packages`;

function toPackage(row: SqlRow<TransferPackage>): TransferPackage {
  return { ...row, includePhotos: row.includePhotos === 1, isUnread: row.isUnread === 1 };
}

/** Returns the newest package first. */
export async function listPackages(
  reader: SqlReader,
  direction: TransferPackage['direction'],
): Promise<TransferPackage[]> {
  const rows = await reader.queryRows<SqlRow<TransferPackage>>(
    `${SELECT_PACKAGES} WHERE direction = ? ORDER BY created_at DESC, rowid DESC`,
    [direction],
  );
  return rows.map(toPackage);
}

export async function findPackage(reader: SqlReader, packageId: string): Promise<TransferPackage | null> {
  const [row] = await reader.queryRows<SqlRow<TransferPackage>>(`${SELECT_PACKAGES} WHERE id = ?`, [packageId]);
  return row ? toPackage(row) : null;
}

export async function insertPackage(
  transaction: Transaction,
  record: TransferPackage,
  photoHashes: readonly string[],
): Promise<void> {
  const { id, direction, peerName, bookName, state, itemCount, bytes, payloadPath, createdAt } = record;
  await transaction.executeStatement(
    `INSERT INTO transfer_packages
       (id, direction, peer_name, book_name, state, item_count, bytes, payload_path, created_at, include_photos, is_unread)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      direction,
      peerName,
      bookName,
      state,
      itemCount,
      bytes,
      payloadPath,
      createdAt,
      Number(record.includePhotos),
      Number(record.isUnread),
    ],
  );
  await transaction.executeStatement(
    'INSERT INTO package_photos (package_id, photo_hash) SELECT ?, value FROM json_each(?)',
    [id, JSON.stringify(photoHashes)],
  );
}
