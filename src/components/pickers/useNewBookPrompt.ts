import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../domain/book';
import { createBook } from '../../services/createBook';
import { useServices } from '../../store/services';
import { useSheets } from '../../ui/sheets/useSheets';
import { validateBookName } from './nameValidation';

/** Returns a function that asks for a name and resolves with the new, empty book, or undefined on cancel. */
export function useNewBookPrompt(): () => Promise<AddressBook | undefined> {
  const { t } = useTranslation();
  const services = useServices();
  const { promptText } = useSheets();
  return async function promptNewBook() {
    let book: AddressBook | undefined;
    await promptText({
      title: t('books.newBook'),
      label: t('books.bookName'),
      confirmLabel: t('common.create'),
      validate: validateBookName,
      async onSubmit(name) {
        book = await createBook(services, { name, contacts: [], groups: [] }, 'created');
      },
    });
    return book;
  };
}
