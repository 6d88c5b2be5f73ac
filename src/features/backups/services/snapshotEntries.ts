import type { AddressBook } from '../../../domain/book';
import { groupBy } from '../../../domain/collections';
import type { Snapshot } from '../../../domain/snapshot';

/** A snapshot together with the present state of its book. */
export interface SnapshotEntry {
  snapshot: Snapshot;
  /** Undefined when the book was deleted. */
  book: AddressBook | undefined;
  /** The book's present name, or the name in the snapshot when the book was deleted. */
  bookName: string;
  isLastCopy: boolean;
}

export function createSnapshotEntries(snapshots: readonly Snapshot[], books: readonly AddressBook[]): SnapshotEntry[] {
  const bookById = new Map(books.map((book) => [book.id, book]));
  const snapshotsByBookId = groupBy(snapshots, (snapshot) => snapshot.bookId);
  return snapshots.map((snapshot) => {
    const book = bookById.get(snapshot.bookId);
    const isLastCopy = !book && snapshotsByBookId.get(snapshot.bookId)?.length === 1;
    return { snapshot, book, bookName: book?.name ?? snapshot.bookName, isLastCopy };
  });
}
