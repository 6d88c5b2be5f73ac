import { getBook, insertBook } from '../database/books';
import { prepareContacts } from '../database/contactBatches';
import { writeContacts } from '../database/contactWrites';
import { insertMissingGroups } from '../database/groups';
import {
  normalizeBookName,
  type AddressBook,
  type BookContent,
  type BookSource,
  type PortableContact,
} from '../domain/book';
import type { ContactRecord } from '../domain/contact';
import { mapWithYield, type JobOptions } from '../domain/jobs';
import { assertContactCount } from '../domain/limits';
import type { ServiceContext } from './context';
import { storeIncomingPhotos } from './photos';

/** Gives `contact` a new id. Its reminder is off unless it carries one. */
export function createContactRecord(context: ServiceContext, contact: PortableContact): ContactRecord {
  return { ...contact, id: context.crypto.createUuid(), isReminderEnabled: contact.isReminderEnabled ?? false };
}

/** Creates a book that holds a copy of `content`. `content.name` must not be blank. */
export async function createBook(
  context: ServiceContext,
  content: BookContent,
  source: BookSource,
  options?: JobOptions,
): Promise<AddressBook> {
  assertContactCount(content.contacts.length);
  const contacts = await storeIncomingPhotos(context, content.contacts, options);
  const records = await mapWithYield(contacts, (contact) => createContactRecord(context, contact));
  const preparedContacts = await prepareContacts(records, options);
  const id = context.crypto.createUuid();
  const createdAt = context.system.getCurrentTime();
  return context.database.runTransaction(async (transaction) => {
    await insertBook(transaction, { id, name: normalizeBookName(content.name), source, createdAt });
    await insertMissingGroups(transaction, id, content.groups);
    await writeContacts(transaction, id, preparedContacts, createdAt);
    return getBook(transaction, id);
  });
}
