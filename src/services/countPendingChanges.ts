import { findLocalBook } from '../database/books';
import { readContacts } from '../database/contactReads';
import { countLinks, listLinkRows, parseLinkRow } from '../database/deviceLinks';
import { hasChangedFields } from '../domain/deviceSync/contactChanges';
import { pickDeviceValues } from '../domain/deviceSync/deviceContact';
import { forEachWithYield, type JobOptions } from '../domain/jobs';
import type { ServiceContext } from './context';

/**
 * Counts the contacts that were added to, edited in or removed from the local book and not yet written to the device.
 * It reads neither the device nor the contacts whose links are clean.
 */
export async function countPendingChanges(
  { database, deviceContacts: { fieldNames } }: ServiceContext,
  options?: JobOptions,
): Promise<number> {
  const book = await findLocalBook(database);
  if (!book) return 0;
  const linkCount = await countLinks(database);
  const dirtyRowById = new Map((await listLinkRows(database, 'dirty')).map((row) => [row.contactId, row]));

  let removalCount = dirtyRowById.size;
  let updateCount = 0;
  await forEachWithYield(await readContacts(database, [...dirtyRowById.keys()], options), (contact) => {
    const row = dirtyRowById.get(contact.id);
    if (!row || contact.bookId !== book.id || contact.deletedAt !== null) return;
    removalCount -= 1;
    if (hasChangedFields(parseLinkRow(row, fieldNames).appBaseline, pickDeviceValues(contact, fieldNames))) {
      updateCount += 1;
    }
  });
  const additionCount = book.contactCount - (linkCount - removalCount);
  return additionCount + updateCount + removalCount;
}
