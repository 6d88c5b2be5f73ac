import { listContactIds } from '../../../database/contactLists';
import { readSearchValues } from '../../../database/searchValues';
import { normalizeSearchValues, type SearchFieldName, type SearchIndex } from '../../../domain/advancedSearch';
import { splitIntoBatches } from '../../../domain/collections';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../../../domain/jobs';
import type { ServiceContext } from '../../../services/context';

const READ_BATCH_SIZE = 2000;

/** Reads only `fieldNames` of a book's live contacts, in list order. SQLite cannot fold Unicode case itself. */
export async function loadSearchIndex(
  { database }: ServiceContext,
  bookId: string,
  fieldNames: readonly SearchFieldName[],
  { signal }: JobOptions = {},
): Promise<SearchIndex> {
  const contactIds = await listContactIds(database, { bookId });
  const valuesByField = new Map<SearchFieldName, string[][]>();
  for (const fieldName of fieldNames) {
    const valuesByContact: string[][] = [];
    for (const batchIds of splitIntoBatches(contactIds, READ_BATCH_SIZE)) {
      await yieldIfDue();
      throwIfCancelled(signal);
      for (const values of await readSearchValues(database, batchIds, fieldName)) {
        valuesByContact.push(normalizeSearchValues(values));
      }
    }
    valuesByField.set(fieldName, valuesByContact);
  }
  return { contactIds, valuesByField };
}
