import type { UseQueryResult } from '@tanstack/react-query';
import { listBooks } from '../database/books';
import type { AddressBook } from '../domain/book';
import { showTab, useAppNavigation } from '../navigation/navigation';
import { useDatabaseQuery } from './queries';
import { useScreenState } from './screenState';

function useBookSelection<TSelected>(select: (books: AddressBook[]) => TSelected): UseQueryResult<TSelected> {
  return useDatabaseQuery(['books'], ({ database }) => listBooks(database), { select });
}

export function useBooks(): UseQueryResult<AddressBook[]> {
  return useBookSelection((books) => books);
}

export function useBook(bookId: string): UseQueryResult<AddressBook | null> {
  return useBookSelection((books) => books.find((book) => book.id === bookId) ?? null);
}

/**
 * Returns the book that the Contacts tab and the tools work on, or the book `overrideBookId` while that exists. It is
 * null only when there are no books.
 */
export function useActiveBook(overrideBookId?: string): UseQueryResult<AddressBook | null> {
  const activeBookId = useScreenState((state) => state.activeBookId);
  return useBookSelection(
    (books) =>
      books.find(({ id }) => id === overrideBookId) ?? books.find(({ id }) => id === activeBookId) ?? books[0] ?? null,
  );
}

/** Returns a function that closes every flow and shows a book in the Contacts tab. */
export function useOpenBook(): (bookId: string) => void {
  const navigation = useAppNavigation();
  const setActiveBookId = useScreenState((state) => state.setActiveBookId);
  return function openBook(bookId) {
    setActiveBookId(bookId);
    showTab(navigation, 'Contacts');
  };
}
