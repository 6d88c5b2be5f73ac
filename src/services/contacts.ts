import { prepareContacts } from '../database/contactBatches';
import { markContactsDeleted, undeleteContacts, updateContactFlag, writeContacts } from '../database/contactWrites';
import type { ContactRecord } from '../domain/contact';
import type { JobOptions } from '../domain/jobs';
import type { ServiceContext } from './context';

/** Adds `records` to a book, replacing the contacts that have their ids. Their photos must be stored. */
export async function saveContacts(
  { database, system }: ServiceContext,
  bookId: string,
  records: readonly ContactRecord[],
  options?: JobOptions,
): Promise<void> {
  const contacts = await prepareContacts(records, options);
  await database.runTransaction((transaction) => writeContacts(transaction, bookId, contacts, system.getCurrentTime()));
}

export function trashContacts({ database, system }: ServiceContext, contactIds: readonly string[]): Promise<void> {
  return database.runTransaction((transaction) =>
    markContactsDeleted(transaction, contactIds, system.getCurrentTime()),
  );
}

export function restoreContacts({ database, system }: ServiceContext, contactIds: readonly string[]): Promise<void> {
  return database.runTransaction((transaction) => undeleteContacts(transaction, contactIds, system.getCurrentTime()));
}

export function setFavorite(
  { database, system }: ServiceContext,
  contactId: string,
  isFavorite: boolean,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateContactFlag(transaction, [contactId], 'is_favorite', isFavorite, system.getCurrentTime()),
  );
}

export function setRemindersEnabled(
  { database, system }: ServiceContext,
  contactIds: readonly string[],
  isEnabled: boolean,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateContactFlag(transaction, contactIds, 'is_reminder_enabled', isEnabled, system.getCurrentTime()),
  );
}
