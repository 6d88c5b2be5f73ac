import type { AddressBook } from '../domain/book';
import { AppError } from '../domain/errors';
import { assertContactCount } from '../domain/limits';
import type { SqlReader, Transaction } from './database';
import type { SqlRow } from './rows';

const SELECT_BOOKS = `
  SELECT id, name, is_local AS isLocal, source, cover_index AS coverIndex, revision, contact_count AS contactCount,
    created_at AS createdAt, updated_at AS updatedAt
  FROM books WHERE deleted_at IS NULL`;

function toBook(row: SqlRow<AddressBook>): AddressBook {
  return { ...row, isLocal: row.isLocal === 1 };
}

/** Returns the local book first, then the others in order of creation. */
export async function listBooks(reader: SqlReader): Promise<AddressBook[]> {
  const rows = await reader.queryRows<SqlRow<AddressBook>>(`${SELECT_BOOKS} ORDER BY is_local DESC, cover_index`);
  return rows.map(toBook);
}

export async function findBook(reader: SqlReader, bookId: string): Promise<AddressBook | null> {
  const [row] = await reader.queryRows<SqlRow<AddressBook>>(`${SELECT_BOOKS} AND id = ?`, [bookId]);
  return row ? toBook(row) : null;
}

export async function findLocalBook(reader: SqlReader): Promise<AddressBook | null> {
  const [row] = await reader.queryRows<SqlRow<AddressBook>>(`${SELECT_BOOKS} AND is_local = 1`);
  return row ? toBook(row) : null;
}

export async function getBook(reader: SqlReader, bookId: string): Promise<AddressBook> {
  const book = await findBook(reader, bookId);
  if (!book) throw new AppError('notFound', `bookId ${bookId} does not exist`);
  return book;
}

/** Guards a transaction that relies on a snapshot or plan which was made at `expectedRevision`. */
export async function assertBookRevision(reader: SqlReader, bookId: string, expectedRevision: number): Promise<void> {
  const { revision } = await getBook(reader, bookId);
  if (revision !== expectedRevision) {
    throw new AppError('bookChanged', `bookId ${bookId} has revision ${revision}, expected ${expectedRevision}`);
  }
}

export async function insertBook(
  transaction: Transaction,
  { id, name, source, createdAt }: Pick<AddressBook, 'id' | 'name' | 'source' | 'createdAt'>,
): Promise<void> {
  await transaction.executeStatement(
    `INSERT INTO books (id, name, source, created_at, updated_at, cover_index)
     VALUES (?, ?, ?, ?, ?, (SELECT coalesce(max(cover_index) + 1, 0) FROM books))`,
    [id, name, source, createdAt, createdAt],
  );
}

export async function updateBookName(
  transaction: Transaction,
  bookId: string,
  name: string,
  time: number,
): Promise<void> {
  await transaction.executeStatement('UPDATE books SET name = ?, updated_at = ? WHERE id = ?', [name, time, bookId]);
}

export async function markBookLocal(transaction: Transaction, bookId: string): Promise<void> {
  await transaction.executeStatement('UPDATE books SET is_local = 0 WHERE is_local = 1');
  await transaction.executeStatement('UPDATE books SET is_local = 1 WHERE id = ?', [bookId]);
}

/**
 * Must follow every change to a book's contacts or groups, in the same transaction. It advances `revision`, recounts
 * the contacts, and rejects when they exceed `MAX_BOOK_CONTACT_COUNT`.
 */
export async function recordBookChange(transaction: Transaction, bookId: string, time: number): Promise<void> {
  await transaction.executeStatement(
    `UPDATE books SET revision = revision + 1, updated_at = ?,
       contact_count = (SELECT count(*) FROM contacts WHERE book_id = books.id AND deleted_at IS NULL)
     WHERE id = ?`,
    [time, bookId],
  );
  const { contactCount } = await getBook(transaction, bookId);
  assertContactCount(contactCount);
}

/** Deletes the book's live contacts and groups. Those in Trash stay there, and restoring one revives the book. */
export async function markBookDeleted(transaction: Transaction, bookId: string, time: number): Promise<void> {
  await transaction.executeStatement('DELETE FROM contact_groups WHERE book_id = ? AND deleted_at IS NULL', [bookId]);
  await transaction.executeStatement('DELETE FROM contacts WHERE book_id = ? AND deleted_at IS NULL', [bookId]);
  await transaction.executeStatement('UPDATE books SET deleted_at = ?, contact_count = 0 WHERE id = ?', [time, bookId]);
  await purgeDeletedBooks(transaction);
}

/** Removes the row of each deleted book that has nothing left in Trash. */
export async function purgeDeletedBooks(transaction: Transaction): Promise<void> {
  await transaction.executeStatement(
    `DELETE FROM books WHERE deleted_at IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM contacts WHERE book_id = books.id)
       AND NOT EXISTS (SELECT 1 FROM contact_groups WHERE book_id = books.id)`,
  );
}

export async function undeleteBook(transaction: Transaction, bookId: string): Promise<void> {
  await transaction.executeStatement('UPDATE books SET deleted_at = NULL WHERE id = ?', [bookId]);
}
