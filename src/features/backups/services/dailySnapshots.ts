import { isSameDay } from 'date-fns/isSameDay';
import { listBooks } from '../../../database/books';
import { deleteSnapshotRows, listSnapshots } from '../../../database/snapshots';
import type { AddressBook } from '../../../domain/book';
import type { JobOptions } from '../../../domain/jobs';
import type { Snapshot } from '../../../domain/snapshot';
import { discardBookDocument } from '../../../services/bookDocuments';
import type { ServiceContext } from '../../../services/context';
import { commitWithSnapshot } from '../../../services/createSnapshot';
import { readBookContent } from '../../../services/scopeContent';

export const MAX_DAILY_SNAPSHOT_COUNT = 7;

/** A `beforeDeviceWrite` snapshot does not count, because it holds the phone's contacts instead of the book's. */
function isCurrentSnapshot({ bookId, bookRevision, reason }: Snapshot, book: AddressBook): boolean {
  return bookId === book.id && bookRevision === book.revision && reason !== 'beforeDeviceWrite';
}

/** Returns the non-empty books whose current revision is in no snapshot. */
export function listChangedBooks(books: readonly AddressBook[], snapshots: readonly Snapshot[]): AddressBook[] {
  return books.filter(
    (book) => book.contactCount > 0 && !snapshots.some((snapshot) => isCurrentSnapshot(snapshot, book)),
  );
}

async function createDailySnapshot(
  context: ServiceContext,
  bookId: string,
  expiredSnapshots: readonly Snapshot[],
  options?: JobOptions,
): Promise<void> {
  const content = await readBookContent(context, bookId, options);
  const expiredIds = expiredSnapshots.map((snapshot) => snapshot.id);
  await commitWithSnapshot(context, { ...options, content, reason: 'daily' }, (transaction) =>
    deleteSnapshotRows(transaction, expiredIds),
  );
  for (const { filePath } of expiredSnapshots) await discardBookDocument(context, filePath);
}

/** Snapshots each changed book that has no daily snapshot from today, and drops its oldest ones past the maximum. */
export async function createDailySnapshots(context: ServiceContext, options?: JobOptions): Promise<void> {
  const snapshots = await listSnapshots(context.database);
  const currentTime = context.system.getCurrentTime();
  for (const book of listChangedBooks(await listBooks(context.database), snapshots)) {
    const dailySnapshots = snapshots.filter(({ bookId, reason }) => bookId === book.id && reason === 'daily');
    if (dailySnapshots.some(({ createdAt }) => isSameDay(createdAt, currentTime))) continue;
    await createDailySnapshot(context, book.id, dailySnapshots.slice(MAX_DAILY_SNAPSHOT_COUNT - 1), options);
  }
}
