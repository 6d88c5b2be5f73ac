import { getGroupNameKey } from '../domain/group';
import type { TrashItem, TrashItemKind, TrashSummary } from '../domain/trash';
import { purgeDeletedBooks } from './books';
import type { SqlReader, Transaction } from './database';
import { queryIds, type SqlFragment } from './queries';
import { buildQuickFilterCondition } from './quickFilter';
import { JSON_LIST, type SqlRow } from './rows';

const TABLE_BY_KIND: Record<TrashItemKind, string> = { contact: 'contacts', group: 'contact_groups' };

/** Selects the deleted contacts and groups that match `filterText`. A group's `section_index` sorts it first. */
function buildItemQuery(filterText: string): SqlFragment {
  const textCondition = buildQuickFilterCondition(filterText);
  return {
    sql: `SELECT 'contact' AS kind, id, book_id, deleted_at, display_name, subtitle, is_company, photo_hash,
            section_index, sort_key
          FROM contacts WHERE deleted_at IS NOT NULL AND ${textCondition.sql}
          UNION ALL
          SELECT 'group', id, book_id, deleted_at, name, '', 0, NULL, -1, name_key
          FROM contact_groups WHERE deleted_at IS NOT NULL AND instr(name_key, ?)`,
    parameters: [...textCondition.parameters, getGroupNameKey(filterText)],
  };
}

export async function summarizeTrash(reader: SqlReader, filterText = ''): Promise<TrashSummary> {
  const { sql, parameters } = buildItemQuery(filterText);
  const [summary] = await reader.queryRows<TrashSummary>(
    `SELECT count(*) AS itemCount, sum(kind = 'contact') AS contactCount, max(deleted_at) AS latestDeletedAt
     FROM (${sql}) HAVING itemCount > 0`,
    parameters,
  );
  return summary ?? { itemCount: 0, contactCount: 0, latestDeletedAt: 0 };
}

/** Returns the latest deletion first. Items that were deleted together are in list order. */
export async function listTrashPage(
  reader: SqlReader,
  filterText: string,
  offset: number,
  limit: number,
): Promise<TrashItem[]> {
  const { sql, parameters } = buildItemQuery(filterText);
  const rows = await reader.queryRows<SqlRow<TrashItem>>(
    `SELECT kind, item.id, display_name AS displayName, subtitle, is_company AS isCompany, photo_hash AS photoHash,
       item.deleted_at AS deletedAt, books.name AS bookName, books.deleted_at IS NOT NULL AS isBookDeleted
     FROM (${sql}) AS item CROSS JOIN books ON books.id = book_id
     ORDER BY item.deleted_at DESC, section_index, sort_key, item.id LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map((row) => ({ ...row, isCompany: row.isCompany === 1, isBookDeleted: row.isBookDeleted === 1 }));
}

export function listTrashIds(reader: SqlReader, kind: TrashItemKind): Promise<string[]> {
  return queryIds(reader, `SELECT id FROM ${TABLE_BY_KIND[kind]} WHERE deleted_at IS NOT NULL`);
}

/** Counts the items that were deleted at or before `cutoffTime`. */
export async function countTrashUntil(reader: SqlReader, cutoffTime: number): Promise<number> {
  const [row] = await reader.queryRows<{ itemCount: number }>(
    `SELECT (SELECT count(*) FROM contacts WHERE deleted_at <= ?)
       + (SELECT count(*) FROM contact_groups WHERE deleted_at <= ?) AS itemCount`,
    [cutoffTime, cutoffTime],
  );
  return row?.itemCount ?? 0;
}

/** Removes the items that were deleted at or before `cutoffTime`. A purge changes no live data, and so no revision. */
export async function purgeTrashUntil(transaction: Transaction, cutoffTime: number): Promise<void> {
  for (const table of Object.values(TABLE_BY_KIND)) {
    await transaction.executeStatement(`DELETE FROM ${table} WHERE deleted_at <= ?`, [cutoffTime]);
  }
  await purgeDeletedBooks(transaction);
}

/** Removes those of `ids` that are in Trash. */
export async function purgeTrashIds(
  transaction: Transaction,
  kind: TrashItemKind,
  ids: readonly string[],
): Promise<void> {
  await transaction.executeStatement(
    `DELETE FROM ${TABLE_BY_KIND[kind]} WHERE id IN ${JSON_LIST} AND deleted_at IS NOT NULL`,
    [JSON.stringify(ids)],
  );
  await purgeDeletedBooks(transaction);
}
