import { findBook } from '../database/books';
import { prepareContacts } from '../database/contactBatches';
import { readContacts } from '../database/contactReads';
import { markContactsDeleted, writeContacts } from '../database/contactWrites';
import type { Transaction } from '../database/database';
import { insertMissingGroups } from '../database/groups';
import {
  listContactIdsOutsideBook,
  listTrashedContactIds,
  markOtherGroupsDeleted,
  recreateBook,
} from '../database/snapshotRestore';
import { normalizeBookName, type BookContent } from '../domain/book';
import type { ContactData, ContactRecord } from '../domain/contact';
import { AppError } from '../domain/errors';
import { forEachWithYield, mapWithYield, type JobOptions } from '../domain/jobs';
import { getContentTokens, getMergeKey, hasAllTokens } from '../domain/merge/mergeKeys';
import type { Snapshot } from '../domain/snapshot';
import { readBookDocument } from './bookDocuments';
import type { ServiceContext } from './context';
import { createContactRecord } from './createBook';
import { commitWithSnapshot } from './createSnapshot';
import { storeIncomingPhotos } from './photos';
import { readBookContent } from './scopeContent';

/** Each contact keeps its id, unless another book now holds that id. */
async function readSnapshotRecords(
  context: ServiceContext,
  { bookId, filePath }: Snapshot,
  options?: JobOptions,
): Promise<BookContent<ContactRecord>> {
  const content = await readBookDocument(context, filePath, options);
  const contacts = await storeIncomingPhotos(context, content.contacts, options);
  const contactIds = contacts.flatMap((contact) => contact.id ?? []);
  const movedIds = new Set(await listContactIdsOutsideBook(context.database, bookId, contactIds));
  const records = await mapWithYield(contacts, (contact) =>
    contact.id && !movedIds.has(contact.id)
      ? { ...contact, id: contact.id, isReminderEnabled: contact.isReminderEnabled ?? false }
      : createContactRecord(context, contact),
  );
  return { ...content, contacts: records };
}

function hasAllValues(contact: ContactData, other: ContactData): boolean {
  return (
    getMergeKey(contact) === getMergeKey(other) && hasAllTokens(getContentTokens(contact), getContentTokens(other))
  );
}

/**
 * A restored record replaces the contact in Trash that has its id, and no snapshot covers Trash. Returns a copy, under
 * a new id, of each such contact that has a value which its record lacks.
 */
async function copyEditedTrashContacts(
  context: ServiceContext,
  bookId: string,
  recordById: ReadonlyMap<string, ContactRecord>,
): Promise<ContactRecord[]> {
  const replacedIds = (await listTrashedContactIds(context.database, bookId)).filter((id) => recordById.has(id));
  const copies: ContactRecord[] = [];
  await forEachWithYield(await readContacts(context.database, replacedIds), (contact) => {
    const record = recordById.get(contact.id);
    if (record && !hasAllValues(record, contact)) copies.push(createContactRecord(context, contact));
  });
  return copies;
}

/**
 * Makes the book of `snapshot` hold exactly the snapshot's contacts and groups; its other ones go to Trash. A deleted
 * book is recreated under `snapshot.bookId`. Returns the snapshot taken first, or null when the book was recreated.
 */
export async function restoreSnapshot(
  context: ServiceContext,
  snapshot: Snapshot,
  options?: JobOptions,
): Promise<Snapshot | null> {
  const { database, system } = context;
  const { bookId } = snapshot;
  const current = (await findBook(database, bookId)) && (await readBookContent(context, bookId, options));
  const restored = await readSnapshotRecords(context, snapshot, options);
  const recordById = new Map(restored.contacts.map((record) => [record.id, record]));
  const trashCopies = await copyEditedTrashContacts(context, bookId, recordById);
  const trashCopyIds = trashCopies.map((contact) => contact.id);
  const removedIds = current?.contacts.map((contact) => contact.id).filter((id) => !recordById.has(id)) ?? [];
  const preparedCopies = await prepareContacts(trashCopies);
  const preparedContacts = await prepareContacts(restored.contacts, options);

  async function replaceContent(transaction: Transaction): Promise<void> {
    const time = system.getCurrentTime();
    // The removals come first, so that the book is within its limit at every step.
    await markContactsDeleted(transaction, removedIds, time);
    await writeContacts(transaction, bookId, preparedCopies, time);
    await markContactsDeleted(transaction, trashCopyIds, time);
    await markOtherGroupsDeleted(transaction, bookId, [...restored.groups, ...preparedContacts.groupNames], time);
    await insertMissingGroups(transaction, bookId, restored.groups);
    await writeContacts(transaction, bookId, preparedContacts, time);
  }

  if (current) {
    return commitWithSnapshot(context, { ...options, content: current, reason: 'beforeRestore' }, replaceContent);
  }
  await database.runTransaction(async (transaction) => {
    if (await findBook(transaction, bookId)) throw new AppError('bookChanged', `bookId ${bookId} exists again`);
    await recreateBook(transaction, bookId, normalizeBookName(snapshot.bookName), system.getCurrentTime());
    await replaceContent(transaction);
  });
  return null;
}
