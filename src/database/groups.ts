import { getGroupNameKey, normalizeGroupNames, type Group } from '../domain/group';
import type { SqlReader, Transaction } from './database';

const SELECT_GROUPS = `
  SELECT id, book_id AS bookId, name,
    (SELECT count(*) FROM group_members WHERE group_id = contact_groups.id
      AND contact_id NOT IN (SELECT id FROM contacts WHERE deleted_at IS NOT NULL)) AS memberCount
  FROM contact_groups WHERE deleted_at IS NULL`;

/** A version 4 UUID, evaluated once per row. */
const RANDOM_UUID = `lower(printf('%s-%s-4%.3s-8%.3s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

/** Returns the live groups of a book, ordered by name. */
export function listGroups(reader: SqlReader, bookId: string): Promise<Group[]> {
  return reader.queryRows(`${SELECT_GROUPS} AND book_id = ? ORDER BY name_key`, [bookId]);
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
