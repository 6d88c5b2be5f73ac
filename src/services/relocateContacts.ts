import { assertBookRevision, getBook, recordBookChange } from '../database/books';
import { prepareContacts } from '../database/contactBatches';
import { listScopeContactIds } from '../database/contactLists';
import { markContactsDeleted, writeContacts } from '../database/contactWrites';
import type { Transaction } from '../database/database';
import { listGroups, markGroupsDeleted } from '../database/groups';
import { purgeTrashIds } from '../database/trash';
import type { ContactScope } from '../domain/book';
import { mapWithYield, type JobOptions } from '../domain/jobs';
import { assertContactCount } from '../domain/limits';
import type { ServiceContext } from './context';
import { createContactRecord } from './createBook';
import { readScopeContent } from './scopeContent';

export type RelocationMode = 'move' | 'copy';

interface Relocation {
  contactCount: number;
  /** Also removes the groups that were created. It rejects with `bookChanged` once the target book has changed again. */
  undo: () => Promise<void>;
}

async function listGroupIds(transaction: Transaction, bookId: string): Promise<string[]> {
  return (await listGroups(transaction, bookId)).map((group) => group.id);
}

/** Moves or copies contacts to another book with their photos, groups and reminders. A move keeps their ids. */
export async function relocateContacts(
  context: ServiceContext,
  mode: RelocationMode,
  scope: ContactScope,
  targetBookId: string,
  options?: JobOptions,
): Promise<Relocation> {
  const { database, system } = context;
  const targetBook = await getBook(database, targetBookId);
  assertContactCount(targetBook.contactCount + (await listScopeContactIds(database, scope)).length);
  const { book: sourceBook, contacts } = await readScopeContent(context, scope, options);
  const records =
    mode === 'move' ? contacts : await mapWithYield(contacts, (contact) => createContactRecord(context, contact));
  const writtenIds = records.map((record) => record.id);
  const preparedContacts = await prepareContacts(records, options);

  const { targetRevision, createdGroupIds } = await database.runTransaction(async (transaction) => {
    const time = system.getCurrentTime();
    await assertBookRevision(transaction, sourceBook.id, sourceBook.revision);
    const existingGroupIds = new Set(await listGroupIds(transaction, targetBookId));
    await writeContacts(transaction, targetBookId, preparedContacts, time);
    if (mode === 'move') await recordBookChange(transaction, sourceBook.id, time);
    return {
      targetRevision: (await getBook(transaction, targetBookId)).revision,
      createdGroupIds: (await listGroupIds(transaction, targetBookId)).filter((id) => !existingGroupIds.has(id)),
    };
  });

  async function revertRelocation(transaction: Transaction): Promise<void> {
    const time = system.getCurrentTime();
    await assertBookRevision(transaction, targetBookId, targetRevision);
    if (mode === 'move') {
      await writeContacts(transaction, sourceBook.id, preparedContacts, time);
    } else {
      await markContactsDeleted(transaction, writtenIds, time);
      await purgeTrashIds(transaction, 'contact', writtenIds);
    }
    await markGroupsDeleted(transaction, createdGroupIds, time);
    await purgeTrashIds(transaction, 'group', createdGroupIds);
    await recordBookChange(transaction, targetBookId, time);
  }

  return { contactCount: writtenIds.length, undo: () => database.runTransaction(revertRelocation) };
}
