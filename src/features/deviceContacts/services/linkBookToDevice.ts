import { assertBookRevision, markBookLocal } from '../../../database/books';
import { prepareContacts } from '../../../database/contactBatches';
import { writeContacts } from '../../../database/contactWrites';
import { deleteAllLinks, deletePendingRemovals, toLinkRow, writeLinkRows } from '../../../database/deviceLinks';
import { clearJournal } from '../../../database/deviceWriteJournal';
import type { AddressBook } from '../../../domain/book';
import type { DeviceWritePlan } from '../../../domain/deviceSync/planDeviceWrite';
import { mapWithYield } from '../../../domain/jobs';
import type { ServiceContext } from '../../../services/context';

/** Commits the app's side of `plan`: `book` becomes the local book, gains what is kept, and is linked to the device. */
export async function linkBookToDevice(
  { database, system }: ServiceContext,
  book: AddressBook,
  { keptRecords, newLinks }: DeviceWritePlan,
): Promise<void> {
  const keptContacts = await prepareContacts(keptRecords);
  const linkRows = await mapWithYield(newLinks, toLinkRow);
  await database.runTransaction(async (transaction) => {
    await assertBookRevision(transaction, book.id, book.revision);
    await (book.isLocal ? deletePendingRemovals(transaction, book.id) : deleteAllLinks(transaction));
    await markBookLocal(transaction, book.id);
    if (keptRecords.length > 0) await writeContacts(transaction, book.id, keptContacts, system.getCurrentTime());
    await writeLinkRows(transaction, linkRows);
    await clearJournal(transaction);
  });
}
