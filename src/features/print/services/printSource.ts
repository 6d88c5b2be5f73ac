import { getBook } from '../../../database/books';
import { listScopeContactIds } from '../../../database/contactLists';
import { findGroup } from '../../../database/groups';
import type { AddressBook, ContactScope } from '../../../domain/book';
import { splitIntoBatches } from '../../../domain/collections';
import { AppError } from '../../../domain/errors';
import type { ServiceContext } from '../../../services/context';

/** Bounds one document, which a web view lays out whole and in memory. */
export const MAX_PART_CONTACT_COUNT = 5000;

export interface PrintSource {
  scope: ContactScope;
  book: AddressBook;
  /** The name of the group for a group, else that of the book. */
  title: string;
  contactCount: number;
  /** The contact ids of each document, in list order. */
  parts: string[][];
}

export async function readPrintSource({ database }: ServiceContext, scope: ContactScope): Promise<PrintSource> {
  const book = await getBook(database, scope.bookId);
  const bookOrGroup = scope.kind === 'group' ? await findGroup(database, scope.groupId) : book;
  if (!bookOrGroup) throw new AppError('notFound', `The group of scope ${JSON.stringify(scope)} does not exist`);
  const contactIds = await listScopeContactIds(database, scope);
  return {
    scope,
    book,
    title: bookOrGroup.name,
    contactCount: contactIds.length,
    parts: splitIntoBatches(contactIds, MAX_PART_CONTACT_COUNT),
  };
}
