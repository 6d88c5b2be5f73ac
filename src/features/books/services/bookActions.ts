import { getBook, markBookDeleted, updateBookName } from '../../../database/books';
import { normalizeBookName, type AddressBook } from '../../../domain/book';
import { AppError } from '../../../domain/errors';
import type { JobOptions } from '../../../domain/jobs';
import type { Snapshot } from '../../../domain/snapshot';
import type { ServiceContext } from '../../../services/context';
import { createBook } from '../../../services/createBook';
import { commitWithSnapshot } from '../../../services/createSnapshot';
import { readBookContent } from '../../../services/scopeContent';

export function renameBook({ database, system }: ServiceContext, bookId: string, name: string): Promise<void> {
  return database.runTransaction((transaction) =>
    updateBookName(transaction, bookId, normalizeBookName(name), system.getCurrentTime()),
  );
}

export async function duplicateBook(
  context: ServiceContext,
  bookId: string,
  name: string,
  options?: JobOptions,
): Promise<AddressBook> {
  const content = await readBookContent(context, bookId, options);
  return createBook(context, { ...content, name }, 'created', options);
}

/** Returns the snapshot from which the book can be restored. */
export async function deleteBook(context: ServiceContext, bookId: string, options?: JobOptions): Promise<Snapshot> {
  const content = await readBookContent(context, bookId, options);
  return commitWithSnapshot(context, { ...options, content, reason: 'beforeDelete' }, async (transaction) => {
    const { isLocal } = await getBook(transaction, bookId);
    if (isLocal) throw new AppError('localBookProtected', `bookId ${bookId} is the local book`);
    await markBookDeleted(transaction, bookId, context.system.getCurrentTime());
  });
}
