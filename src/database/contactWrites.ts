import { recordBookChange, undeleteBook } from './books';
import { CONTACT_ROW_COLUMNS, type ContactBatch, type PreparedContacts } from './contactBatches';
import type { Transaction } from './database';
import { insertMissingGroups } from './groups';
import { queryIds } from './queries';
import { JSON_LIST, JSONB_ROWS } from './rows';

// `WHERE true` resolves the parser's ambiguity between a join constraint and `ON CONFLICT`.
const UPSERT_CONTACTS = `
  INSERT INTO contacts (book_id, updated_at, ${CONTACT_ROW_COLUMNS.join(', ')})
  SELECT ?, ?, ${CONTACT_ROW_COLUMNS.map((_, index) => `value ->> ${index}`).join(', ')} FROM ${JSONB_ROWS} WHERE true
  ON CONFLICT (id) DO UPDATE SET deleted_at = NULL, book_id = excluded.book_id, updated_at = excluded.updated_at,
    ${CONTACT_ROW_COLUMNS.filter((column) => column !== 'id')
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;

const INSERT_FIELDS = `
  INSERT INTO contact_fields (contact_id, position, kind, label, value)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM ${JSONB_ROWS}`;

// A group in Trash keeps its members for as long as they stay in its book.
const DELETE_MEMBERS = `
  DELETE FROM group_members WHERE contact_id IN ${JSON_LIST}
    AND group_id NOT IN (SELECT id FROM contact_groups WHERE book_id = ? AND deleted_at IS NOT NULL)`;

const INSERT_MEMBERS = `
  INSERT INTO group_members (contact_id, group_id)
  SELECT value ->> 0, contact_groups.id FROM json_each(?) CROSS JOIN contact_groups
  WHERE book_id = ? AND name_key = value ->> 1 AND deleted_at IS NULL`;

async function writeBatch(transaction: Transaction, bookId: string, batch: ContactBatch, time: number): Promise<void> {
  await transaction.executeStatement(UPSERT_CONTACTS, [bookId, time, batch.contactRows]);
  await transaction.executeStatement(`DELETE FROM contact_fields WHERE contact_id IN ${JSON_LIST}`, [batch.contactIds]);
  await transaction.executeStatement(INSERT_FIELDS, [batch.fieldRows]);
  await transaction.executeStatement(DELETE_MEMBERS, [batch.contactIds, bookId]);
  await transaction.executeStatement(INSERT_MEMBERS, [batch.memberRows, bookId]);
}

/**
 * The one write path for contact content. It inserts each contact into `bookId`, or replaces the stored contact that
 * has its id, taking that one out of Trash or out of another book. Missing groups are created.
 */
export async function writeContacts(
  transaction: Transaction,
  bookId: string,
  contacts: PreparedContacts,
  time: number,
): Promise<void> {
  await insertMissingGroups(transaction, bookId, contacts.groupNames);
  for (const batch of contacts.batches) await writeBatch(transaction, bookId, batch, time);
  await recordBookChange(transaction, bookId, time);
}

function listBookIds(transaction: Transaction, contactIdsJson: string): Promise<string[]> {
  const sql = `SELECT DISTINCT book_id AS id FROM contacts WHERE contacts.id IN ${JSON_LIST}`;
  return queryIds(transaction, sql, [contactIdsJson]);
}

export async function markContactsDeleted(
  transaction: Transaction,
  contactIds: readonly string[],
  time: number,
): Promise<void> {
  const contactIdsJson = JSON.stringify(contactIds);
  await transaction.executeStatement(
    `UPDATE contacts SET deleted_at = ? WHERE id IN ${JSON_LIST} AND deleted_at IS NULL`,
    [time, contactIdsJson],
  );
  for (const bookId of await listBookIds(transaction, contactIdsJson))
    await recordBookChange(transaction, bookId, time);
}

/** Takes contacts out of Trash. A deleted book returns with the contacts that are restored into it. */
export async function undeleteContacts(
  transaction: Transaction,
  contactIds: readonly string[],
  time: number,
): Promise<void> {
  const contactIdsJson = JSON.stringify(contactIds);
  await transaction.executeStatement(`UPDATE contacts SET deleted_at = NULL WHERE id IN ${JSON_LIST}`, [
    contactIdsJson,
  ]);
  for (const bookId of await listBookIds(transaction, contactIdsJson)) {
    await undeleteBook(transaction, bookId);
    await recordBookChange(transaction, bookId, time);
  }
}

export async function updateContactFlag(
  transaction: Transaction,
  contactIds: readonly string[],
  column: 'is_favorite' | 'is_reminder_enabled',
  isEnabled: boolean,
  time: number,
): Promise<void> {
  const contactIdsJson = JSON.stringify(contactIds);
  await transaction.executeStatement(`UPDATE contacts SET ${column} = ?, updated_at = ? WHERE id IN ${JSON_LIST}`, [
    Number(isEnabled),
    time,
    contactIdsJson,
  ]);
  for (const bookId of await listBookIds(transaction, contactIdsJson))
    await recordBookChange(transaction, bookId, time);
}
