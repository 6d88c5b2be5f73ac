import { getGroupNameKey } from '../domain/group';
import { insertBook } from './books';
import type { SqlReader, Transaction } from './database';
import { queryIds } from './queries';
import { JSON_LIST } from './rows';

/** Returns those of `contactIds` that belong to a book other than `bookId`, live or in Trash. */
export function listContactIdsOutsideBook(
  reader: SqlReader,
  bookId: string,
  contactIds: readonly string[],
): Promise<string[]> {
  return queryIds(reader, `SELECT id FROM contacts WHERE id IN ${JSON_LIST} AND book_id <> ?`, [
    JSON.stringify(contactIds),
    bookId,
  ]);
}

export function listTrashedContactIds(reader: SqlReader, bookId: string): Promise<string[]> {
  return queryIds(reader, 'SELECT id FROM contacts WHERE book_id = ? AND deleted_at IS NOT NULL', [bookId]);
}

/** Moves to Trash each live group of the book that `keptNames` does not name. The caller records the book change. */
export async function markOtherGroupsDeleted(
  transaction: Transaction,
  bookId: string,
  keptNames: readonly string[],
  time: number,
): Promise<void> {
  await transaction.executeStatement(
    `UPDATE contact_groups SET deleted_at = ? WHERE book_id = ? AND deleted_at IS NULL AND name_key NOT IN ${JSON_LIST}`,
    [time, bookId, JSON.stringify(keptNames.map(getGroupNameKey))],
  );
}

/** Recreates a deleted book under its old `id`, to which its Trash items and its snapshots refer. */
export async function recreateBook(transaction: Transaction, id: string, name: string, time: number): Promise<void> {
  const changedRowCount = await transaction.executeStatement(
    "UPDATE books SET deleted_at = NULL, name = ?, source = 'restored' WHERE id = ?",
    [name, id],
  );
  if (changedRowCount > 0) return;
  await insertBook(transaction, { id, name, source: 'restored', createdAt: time });
  // Caches and the daily snapshot treat equal revisions of one book id as equal content, so none may be reused.
  await transaction.executeStatement(
    `UPDATE books SET revision = (SELECT coalesce(max(book_revision), 0) FROM snapshots WHERE book_id = books.id)
     WHERE id = ?`,
    [id],
  );
}
