import { getGroupNameKey, normalizeGroupName, normalizeGroupNames, type Group } from '../domain/group';
import { sortByName } from '../domain/naturalOrder';
import { recordBookChange, undeleteBook } from './books';
import type { SqlReader, Transaction } from './database';
import { queryIds } from './queries';
import { JSON_LIST } from './rows';
import { purgeTrashIds } from './trash';

const SELECT_GROUPS = `
  SELECT id, book_id AS bookId, name,
    (SELECT count(*) FROM group_members WHERE group_id = contact_groups.id
      AND contact_id NOT IN (SELECT id FROM contacts WHERE deleted_at IS NOT NULL)) AS memberCount
  FROM contact_groups WHERE deleted_at IS NULL`;

/** A version 4 UUID, evaluated once per row. */
const RANDOM_UUID = `lower(printf('%s-%s-4%.3s-8%.3s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

/** Returns the live groups of a book, ordered by name. */
export async function listGroups(reader: SqlReader, bookId: string): Promise<Group[]> {
  return sortByName(await reader.queryRows<Group>(`${SELECT_GROUPS} AND book_id = ?`, [bookId]));
}

export async function findGroup(reader: SqlReader, groupId: string): Promise<Group | null> {
  const [group] = await reader.queryRows<Group>(`${SELECT_GROUPS} AND id = ?`, [groupId]);
  return group ?? null;
}

/** Creates each of `names` for which the book has no live group. The caller records the book change. */
export async function insertMissingGroups(
  transaction: Transaction,
  bookId: string,
  names: readonly string[],
): Promise<void> {
  const rows = normalizeGroupNames(names).map((name) => [name, getGroupNameKey(name)]);
  if (rows.length === 0) return;
  await transaction.executeStatement(
    `INSERT INTO contact_groups (id, book_id, name, name_key)
     SELECT ${RANDOM_UUID}, ?, value ->> 0, value ->> 1 FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [bookId, JSON.stringify(rows)],
  );
}

/** Rejects when the book has a live group of that name. The caller records the book change. */
export async function insertGroup(
  transaction: Transaction,
  { id, bookId, name }: Omit<Group, 'memberCount'>,
): Promise<void> {
  await transaction.executeStatement('INSERT INTO contact_groups (id, book_id, name, name_key) VALUES (?, ?, ?, ?)', [
    id,
    bookId,
    normalizeGroupName(name),
    getGroupNameKey(name),
  ]);
}

/** Rejects when the book has another live group of that name. The caller records the book change. */
export async function updateGroupName(transaction: Transaction, groupId: string, name: string): Promise<void> {
  await transaction.executeStatement('UPDATE contact_groups SET name = ?, name_key = ? WHERE id = ?', [
    normalizeGroupName(name),
    getGroupNameKey(name),
    groupId,
  ]);
}

/** Adds the live contacts of the group's book among `contactIds`, and returns the ids that were not members yet. */
export async function insertGroupMembers(
  transaction: Transaction,
  { id, bookId }: Pick<Group, 'id' | 'bookId'>,
  contactIds: readonly string[],
): Promise<string[]> {
  const addedIds = await queryIds(
    transaction,
    // The unary plus makes SQLite look up each id instead of scanning the book.
    `SELECT id FROM contacts WHERE id IN ${JSON_LIST} AND +book_id = ? AND deleted_at IS NULL
       AND id NOT IN (SELECT contact_id FROM group_members WHERE group_id = ?)`,
    [JSON.stringify(contactIds), bookId, id],
  );
  await transaction.executeStatement(
    'INSERT INTO group_members (group_id, contact_id) SELECT ?, value FROM json_each(?)',
    [id, JSON.stringify(addedIds)],
  );
  return addedIds;
}

export async function deleteGroupMembers(
  transaction: Transaction,
  groupId: string,
  contactIds: readonly string[],
): Promise<void> {
  await transaction.executeStatement(`DELETE FROM group_members WHERE group_id = ? AND contact_id IN ${JSON_LIST}`, [
    groupId,
    JSON.stringify(contactIds),
  ]);
}

/** Moves groups to Trash with their membership rows. The caller records the book change. */
export async function markGroupsDeleted(
  transaction: Transaction,
  groupIds: readonly string[],
  time: number,
): Promise<void> {
  await transaction.executeStatement(
    `UPDATE contact_groups SET deleted_at = ? WHERE id IN ${JSON_LIST} AND deleted_at IS NULL`,
    [time, JSON.stringify(groupIds)],
  );
}

/** Takes groups out of Trash, and revives their books. A group whose name is taken joins its live namesake. */
export async function undeleteGroups(
  transaction: Transaction,
  groupIds: readonly string[],
  time: number,
): Promise<void> {
  const parameters = [JSON.stringify(groupIds)];
  const bookIds = await queryIds(
    transaction,
    `SELECT DISTINCT book_id AS id FROM contact_groups WHERE contact_groups.id IN ${JSON_LIST}`,
    parameters,
  );
  // OR IGNORE skips each row that would violate `contact_groups_unique_name`.
  await transaction.executeStatement(
    `UPDATE OR IGNORE contact_groups SET deleted_at = NULL WHERE id IN ${JSON_LIST}`,
    parameters,
  );
  await transaction.executeStatement(
    `INSERT OR IGNORE INTO group_members (group_id, contact_id)
     SELECT namesake.id, contact_id FROM contact_groups AS skipped
       JOIN contact_groups AS namesake USING (book_id, name_key)
       JOIN group_members ON group_id = skipped.id
     WHERE skipped.id IN ${JSON_LIST} AND skipped.deleted_at IS NOT NULL AND namesake.deleted_at IS NULL`,
    parameters,
  );
  await purgeTrashIds(transaction, 'group', groupIds);
  for (const bookId of bookIds) {
    await undeleteBook(transaction, bookId);
    await recordBookChange(transaction, bookId, time);
  }
}
