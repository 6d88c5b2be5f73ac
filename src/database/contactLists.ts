import type { ContactScope } from '../domain/book';
import type { ContactSummary } from '../domain/contact';
import type { SqlReader } from './database';
import { queryIds, queryJsonArray, type SqlFragment } from './queries';
import { buildQuickFilterCondition } from './quickFilter';
import { FROM_REQUESTED_CONTACTS, JSON_LIST, toJsonBoolean } from './rows';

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

const LISTED_COLUMNS = 'contacts.id, display_name, subtitle, is_company, is_favorite, photo_hash, section_index';
const LISTED_CONTACT_JSON = `json_object(
  'id', id, 'displayName', display_name, 'subtitle', subtitle, 'photoHash', photo_hash, 'sectionIndex', section_index,
  'isCompany', ${toJsonBoolean('is_company')}, 'isFavorite', ${toJsonBoolean('is_favorite')})`;

function buildFromClause(filter: ContactFilter): SqlFragment {
  const textCondition = buildQuickFilterCondition(filter.text ?? '');
  const conditions = ['book_id = ?', 'deleted_at IS NULL', textCondition.sql];
  const parameters = [filter.bookId, ...textCondition.parameters];
  if (filter.isFavoritesOnly) conditions.push('is_favorite = 1');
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

export function listContactPage(
  reader: SqlReader,
  filter: ContactFilter,
  offset: number,
  limit: number,
): Promise<ListedContact[]> {
  const { sql, parameters } = buildFromClause(filter);
  const pageSql = `SELECT ${LISTED_COLUMNS} ${sql} ${LIST_ORDER} LIMIT ? OFFSET ?`;
  return queryJsonArray(reader, LISTED_CONTACT_JSON, pageSql, [...parameters, limit, offset]);
}

/** Returns the sections that have contacts, in list order. */
export function listContactSections(reader: SqlReader, filter: ContactFilter): Promise<ContactSection[]> {
  const { sql, parameters } = buildFromClause(filter);
  return reader.queryRows(
    `SELECT section_index AS sectionIndex, count(*) AS contactCount ${sql} GROUP BY section_index ORDER BY section_index`,
    parameters,
  );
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
export function listContactsByIds(reader: SqlReader, contactIds: readonly string[]): Promise<ListedContact[]> {
  const sql = `SELECT ${LISTED_COLUMNS} ${FROM_REQUESTED_CONTACTS}`;
  return queryJsonArray(reader, LISTED_CONTACT_JSON, sql, [JSON.stringify(contactIds)]);
}
