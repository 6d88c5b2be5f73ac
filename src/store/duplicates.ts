import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { listDismissalIds } from '../database/duplicates';
import type { AddressBook } from '../domain/book';
import { findBookDuplicates, type BookCluster } from '../services/findBookDuplicates';
import { useBookQuery, useDatabaseQuery } from './queries';
import { useSettings } from './settings';

/** Returns one id for each cluster of the book that is marked "Not duplicates". */
export function useDismissalIds(bookId: string): UseQueryResult<string[]> {
  return useDatabaseQuery(['dismissalIds', bookId], ({ database }) => listDismissalIds(database, bookId));
}

/** Searches only while the calling screen is focused. The book's previous clusters are the placeholder meanwhile. */
export function useDuplicateClusters(book: Pick<AddressBook, 'id' | 'revision'>): UseQueryResult<BookCluster[]> {
  const isFocused = useIsFocused();
  const { duplicateKeys } = useSettings();
  // A dismissal changes the result without advancing the book's revision.
  const dismissalsQuery = useDismissalIds(book.id);
  return useBookQuery<BookCluster[]>(
    book,
    ['duplicateClusters', duplicateKeys, dismissalsQuery.data],
    (context, options) => findBookDuplicates(context, book.id, duplicateKeys, options),
    {
      enabled: isFocused && !dismissalsQuery.isPending,
      placeholderData: (clusters, previousQuery) => (previousQuery?.queryKey.includes(book.id) ? clusters : undefined),
    },
  );
}
