import type { DuplicateCandidate } from '../domain/duplicates/findDuplicateClusters';
import type { JobOptions } from '../domain/jobs';
import { KIND_BY_LIST_FIELD, selectEntryValues } from './contactColumns';
import { listContactIds } from './contactLists';
import type { SqlReader, Transaction } from './database';
import { queryContactJson, queryIds } from './queries';
import { JSON_LIST } from './rows';

const CANDIDATE_JSON = `json_object(
  'id', contacts.id, 'firstName', first_name, 'middleName', middle_name, 'lastName', last_name, 'company', company,
  'phones', ${selectEntryValues(KIND_BY_LIST_FIELD.phones)},
  'emails', ${selectEntryValues(KIND_BY_LIST_FIELD.emails)},
  'dismissalIds', (SELECT json_group_array(dismissal_id) FROM duplicate_dismissals WHERE contact_id = contacts.id))`;

/** One contact of a cluster that was marked "Not duplicates". */
export interface DismissalRow {
  dismissalId: string;
  contactId: string;
}

/** Returns the compared values of a book's live contacts, in list order. */
export async function readDuplicateCandidates(
  reader: SqlReader,
  bookId: string,
  { signal }: JobOptions = {},
): Promise<DuplicateCandidate[]> {
  const contactIds = await listContactIds(reader, { bookId });
  return queryContactJson(reader, contactIds, { expression: CANDIDATE_JSON, parseJson: JSON.parse }, { signal });
}

/** Returns the dismissals that still have at least two live contacts in the book. */
export function listDismissalIds(reader: SqlReader, bookId: string): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT dismissal_id AS id FROM duplicate_dismissals CROSS JOIN contacts ON contacts.id = contact_id
     WHERE book_id = ? AND deleted_at IS NULL GROUP BY dismissal_id HAVING count(*) > 1 ORDER BY dismissal_id`,
    [bookId],
  );
}

export async function insertDismissalRows(transaction: Transaction, rows: readonly DismissalRow[]): Promise<void> {
  await transaction.executeStatement(
    `INSERT INTO duplicate_dismissals (dismissal_id, contact_id)
     SELECT value ->> 'dismissalId', value ->> 'contactId' FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Returns the deleted rows. */
export function deleteDismissals(transaction: Transaction, dismissalIds: readonly string[]): Promise<DismissalRow[]> {
  return transaction.queryRows(
    `DELETE FROM duplicate_dismissals WHERE dismissal_id IN ${JSON_LIST}
     RETURNING dismissal_id AS dismissalId, contact_id AS contactId`,
    [JSON.stringify(dismissalIds)],
  );
}

/** Returns those of `contactIds` that are linked to one of the phone's own contacts. */
export async function filterLinkedIds(reader: SqlReader, contactIds: readonly string[]): Promise<Set<string>> {
  const sql = `SELECT contact_id AS id FROM device_links WHERE contact_id IN ${JSON_LIST}`;
  return new Set(await queryIds(reader, sql, [JSON.stringify(contactIds)]));
}
