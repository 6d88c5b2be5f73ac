import type { ContactScope } from '../domain/book';
import type { ContactSummary } from '../domain/contact';
import { parseFilterTerms } from '../domain/listKeys';
import type { SqlValue } from '../platform/storage';
import type { SqlReader } from './database';
import { JSON_LIST, type SqlRow } from './rows';

/** Selects live contacts of one book. All given conditions apply. */
export interface ContactFilter {
  bookId: string;
  /** The quick filter's input. */
  text?: string;
  groupId?: string;
  excludedGroupId?: string;
  isFavoritesOnly?: boolean;
}

export interface ContactSection {
  /** Index into `SECTION_TITLES`. */
  sectionIndex: number;
  contactCount: number;
}

export interface ListedContact extends ContactSummary {
  sectionIndex: number;
}

const LIST_ORDER = 'ORDER BY section_index, sort_key, contacts.id';
const MEMBER_IDS = '(SELECT contact_id FROM group_members WHERE group_id = ?)';

/** The columns that `toListedContact` expects. */
export const LISTED_CONTACT_COLUMNS = `contacts.id, display_name AS displayName, subtitle, is_company AS isCompany,
  is_favorite AS isFavorite, photo_hash AS photoHash, section_index AS sectionIndex`;

export function toListedContact(row: SqlRow<ListedContact>): ListedContact {
  return { ...row, isCompany: row.isCompany === 1, isFavorite: row.isFavorite === 1 };
}

function buildFromClause(filter: ContactFilter): { sql: string; parameters: SqlValue[] } {
  const conditions = ['book_id = ?', 'deleted_at IS NULL'];
  const parameters: SqlValue[] = [filter.bookId];
  if (filter.isFavoritesOnly) conditions.push('is_favorite = 1');
  for (const spellings of parseFilterTerms(filter.text ?? '')) {
    conditions.push(`(${spellings.map(() => 'instr(search_key, ?)').join(' OR ')})`);
    parameters.push(...spellings);
  }
  if (filter.groupId) {
    conditions.push(`id IN ${MEMBER_IDS}`);
    parameters.push(filter.groupId);
  }
  if (filter.excludedGroupId) {
    conditions.push(`id NOT IN ${MEMBER_IDS}`);
    parameters.push(filter.excludedGroupId);
  }
  return { sql: `FROM contacts INDEXED BY contacts_in_list_order WHERE ${conditions.join(' AND ')}`, parameters };
}

export async function listContactPage(
  reader: SqlReader,
  filter: ContactFilter,
  offset: number,
  limit: number,
): Promise<ListedContact[]> {
  const { sql, parameters } = buildFromClause(filter);
  const rows = await reader.queryRows<SqlRow<ListedContact>>(
    `SELECT ${LISTED_CONTACT_COLUMNS} ${sql} ${LIST_ORDER} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map(toListedContact);
}

/** Returns the sections that have contacts, in list order. */
export function listContactSections(reader: SqlReader, filter: ContactFilter): Promise<ContactSection[]> {
  const { sql, parameters } = buildFromClause(filter);
  return reader.queryRows(
    `SELECT section_index AS sectionIndex, count(*) AS contactCount ${sql} GROUP BY section_index ORDER BY section_index`,
    parameters,
  );
}

/** Reads the `id` column of `sql` as one JSON array, which crosses the native bridge faster than a row per id. */
async function queryIds(reader: SqlReader, sql: string, parameters: readonly SqlValue[]): Promise<string[]> {
  const [row] = await reader.queryRows<{ ids: string }>(`SELECT json_group_array(id) AS ids FROM (${sql})`, parameters);
  return JSON.parse(row?.ids ?? '[]') as string[];
}

/** Returns the ids of all matching contacts, in list order. */
export function listContactIds(reader: SqlReader, filter: ContactFilter): Promise<string[]> {
  const { sql, parameters } = buildFromClause(filter);
  return queryIds(reader, `SELECT id ${sql} ${LIST_ORDER}`, parameters);
}

/** Returns the ids of the live contacts in `scope`, in list order. */
export function listScopeContactIds(reader: SqlReader, scope: ContactScope): Promise<string[]> {
  if (scope.kind !== 'selection') return listContactIds(reader, scope);
  return queryIds(
    reader,
    // The unary plus makes SQLite look up each id instead of scanning the book.
    `SELECT id FROM contacts WHERE id IN ${JSON_LIST} AND +book_id = ? AND deleted_at IS NULL ${LIST_ORDER}`,
    [JSON.stringify(scope.contactIds), scope.bookId],
  );
}

/** Returns list rows in the order of `contactIds`. Unknown ids are skipped. */
export async function listContactsByIds(reader: SqlReader, contactIds: readonly string[]): Promise<ListedContact[]> {
  const rows = await reader.queryRows<SqlRow<ListedContact>>(
    `SELECT ${LISTED_CONTACT_COLUMNS}
     FROM json_each(?) AS requested CROSS JOIN contacts ON contacts.id = requested.value ORDER BY requested.key`,
    [JSON.stringify(contactIds)],
  );
  return rows.map(toListedContact);
}
