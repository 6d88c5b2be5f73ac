import { getBook } from '../database/books';
import { listScopeContactIds } from '../database/contactLists';
import { readContacts } from '../database/contactReads';
import { findGroup, listGroups } from '../database/groups';
import type { AddressBook, BookContent, ContactScope, PortableContact } from '../domain/book';
import type { Contact, ContactData } from '../domain/contact';
import { AppError } from '../domain/errors';
import type { JobOptions } from '../domain/jobs';
import type { ServiceContext } from './context';

export interface ScopeContent extends BookContent<Contact> {
  /** Read before the contacts. Pass its `revision` to `assertBookRevision` in a write that relies on them. */
  book: AddressBook;
}

/** Reads the live contacts of `scope` in list order. `name` is that of the group for a group, else that of the book. */
export async function readScopeContent(
  { database }: ServiceContext,
  scope: ContactScope,
  options?: JobOptions,
): Promise<ScopeContent> {
  const book = await getBook(database, scope.bookId);
  const contacts = await readContacts(database, await listScopeContactIds(database, scope), options);
  if (scope.kind === 'group') {
    const group = await findGroup(database, scope.groupId);
    if (!group) throw new AppError('notFound', `groupId ${scope.groupId} does not exist`);
    return { book, name: group.name, contacts, groups: [group.name] };
  }
  const groups = scope.kind === 'book' ? await listGroups(database, book.id) : [];
  return { book, name: book.name, contacts, groups: groups.map((group) => group.name) };
}

export function readBookContent(context: ServiceContext, bookId: string, options?: JobOptions): Promise<ScopeContent> {
  return readScopeContent(context, { kind: 'book', bookId }, options);
}

/** Removes the keys that only a snapshot keeps. Apply it to every contact that is transferred or exported. */
export function toOutgoingContact({ id, isReminderEnabled, ...contact }: PortableContact): ContactData {
  return contact;
}
