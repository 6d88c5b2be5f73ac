import { useTranslation } from 'react-i18next';
import { listBooks } from '../../database/books';
import type { AddressBook } from '../../domain/book';
import { useServices } from '../../store/services';
import { BookCover } from '../../ui/BookCover';
import type { SheetOption } from '../../ui/sheets/OptionSheet';
import { useSheets } from '../../ui/sheets/useSheets';
import { useNewBookPrompt } from './useNewBookPrompt';

const NEW_BOOK_VALUE = 'newBook';

interface BookPickerRequest {
  title: string;
  selectedBookId?: string;
  excludedBookId?: string;
  canCreateBook?: boolean;
}

/** Returns a function that shows the books and resolves with the chosen one, or undefined on cancel. */
export function useBookPicker(): (request: BookPickerRequest) => Promise<AddressBook | undefined> {
  const { t } = useTranslation();
  const { database } = useServices();
  const { chooseOption } = useSheets();
  const promptNewBook = useNewBookPrompt();

  return async function pickBook({ title, selectedBookId, excludedBookId, canCreateBook }) {
    const books = (await listBooks(database)).filter((book) => book.id !== excludedBookId);
    if (canCreateBook && books.length === 0) return promptNewBook();
    const options: SheetOption<string>[] = books.map((book) => ({
      value: book.id,
      label: book.name,
      description: t('common.contactCount', { count: book.contactCount }),
      leading: <BookCover book={book} width={40} />,
    }));
    if (canCreateBook) options.push({ value: NEW_BOOK_VALUE, label: t('books.newBook'), icon: 'add' });
    const value = await chooseOption({ title, options, selectedValue: selectedBookId });
    return value === NEW_BOOK_VALUE ? promptNewBook() : books.find((book) => book.id === value);
  };
}
