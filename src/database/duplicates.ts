import { splitIntoBatches } from '../domain/collections';
import type { DuplicateCandidate } from '../domain/duplicates/findDuplicateClusters';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { listContactIds } from './contactLists';
import type { SqlReader, Transaction } from './database';
import { JSON_LIST } from './rows';

const READ_BATCH_SIZE = 2000;

const CANDIDATE_JSON = `json_object(
  'id', contacts.id, 'firstName', first_name, 'middleName', middle_name, 'lastName', last_name, 'company', company,
  'phones', (SELECT json_group_array(value) FROM contact_fields WHERE contact_id = contacts.id AND kind = 'phone'),
  'emails', (SELECT json_group_array(value) FROM contact_fields WHERE contact_id = contacts.id AND kind = 'email'),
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
  const candidates: DuplicateCandidate[] = [];
  for (const batchIds of splitIntoBatches(await listContactIds(reader, { bookId }), READ_BATCH_SIZE)) {
    if (candidates.length > 0) await yieldIfDue();
    throwIfCancelled(signal);
    const rows = await reader.queryRows<{ candidateJson: string }>(
      `SELECT ${CANDIDATE_JSON} AS candidateJson
       FROM json_each(?) AS requested CROSS JOIN contacts ON contacts.id = requested.value ORDER BY requested.key`,
      [JSON.stringify(batchIds)],
    );
    for (const row of rows) candidates.push(JSON.parse(row.candidateJson) as DuplicateCandidate);
  }
  return candidates;
}

/** Returns the dismissals that still have at least two live contacts in the book. */
export async function listDismissalIds(reader: SqlReader, bookId: string): Promise<string[]> {
  const rows = await reader.queryRows<{ dismissalId: string }>(
    `SELECT dismissal_id AS dismissalId FROM duplicate_dismissals CROSS JOIN contacts ON contacts.id = contact_id
     WHERE book_id = ? AND deleted_at IS NULL GROUP BY dismissal_id HAVING count(*) > 1 ORDER BY dismissal_id`,
    [bookId],
  );
  return rows.map((row) => row.dismissalId);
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
  const rows = await reader.queryRows<{ contactId: string }>(
    `SELECT contact_id AS contactId FROM device_links WHERE contact_id IN ${JSON_LIST}`,
    [JSON.stringify(contactIds)],
  );
  return new Set(rows.map((row) => row.contactId));
}
