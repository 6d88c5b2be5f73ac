import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpcomingBirthdays } from '../../../components/birthdays/UpcomingBirthdays';
import { ContactAccessBanner } from '../../../components/deviceSync/ContactAccessBanner';
import { useImportFile } from '../../../components/fileImport/useImportFile';
import { useNewBookPrompt } from '../../../components/pickers/useNewBookPrompt';
import type { AddressBook } from '../../../domain/book';
import { showTab, useAppNavigation } from '../../../navigation/navigation';
import { useBooks } from '../../../store/books';
import { useContactAccess } from '../../../store/deviceContacts';
import { Button } from '../../../ui/Button';
import { Columns } from '../../../ui/Columns';
import { TabHeader } from '../../../ui/headers/TabHeader';
import { IconButton } from '../../../ui/IconButton';
import { QueryView } from '../../../ui/QueryView';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';
import { BookCard } from '../components/BookCard';
import { NewPhoneCard } from '../components/NewPhoneCard';
import { NoBooksState } from '../components/NoBooksState';
import { Welcome } from '../components/Welcome';

function BooksHeader({ books }: { books: AddressBook[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function getSubtitle(): string {
    if (!books) return t('common.loading');
    if (books.length === 0) return t('books.noBooks');
    const contactCount = books.reduce((sum, book) => sum + book.contactCount, 0);
    // No-break spaces keep each number on the line of its noun.
    return [t('books.bookCount', { count: books.length }), t('common.contactCount', { count: contactCount })]
      .map((text) => text.replaceAll(' ', '\u00a0'))
      .join(' • ');
  }

  const actions = (
    <>
      <IconButton
        variant="round"
        color="text"
        icon="swap-horiz"
        label={t('common.tabs.Transfer')}
        onPress={() => showTab(navigation, 'Transfer')}
      />
      <IconButton
        variant="round"
        color="text"
        icon="history"
        label={t('backups.title')}
        onPress={() => navigation.navigate('Backups')}
      />
      <IconButton
        variant="round"
        color="text"
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return <TabHeader title={t('common.tabs.Books')} subtitle={getSubtitle()} actions={actions} />;
}

export function BooksScreen(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToasts();
  const booksQuery = useBooks();
  const access = useContactAccess().data;
  const promptNewBook = useNewBookPrompt();
  const importFile = useAction(useImportFile());
  const addBook = useAction(async () => {
    const book = await promptNewBook();
    if (book) showToast(t('common.created', { name: book.name }));
  });

  if (booksQuery.data?.length === 0 && access === 'undetermined') return <Welcome />;
  return (
    <Screen header={<BooksHeader books={booksQuery.data} />}>
      <QueryView query={booksQuery}>
        {(books) =>
          books.length === 0 ? (
            <NoBooksState onAddBook={addBook.run} onImportFile={importFile.run} />
          ) : (
            <ScrollBody>
              <ContactAccessBanner />
              {books.map((book) => (
                <BookCard key={book.id} book={book} />
              ))}
              <Columns>
                <Button icon="add" label={t('books.newBook')} onPress={addBook.run} />
                <Button variant="tonal" icon="file-open" label={t('books.importFile')} onPress={importFile.run} />
              </Columns>
              {books.every((book) => book.contactCount === 0) && <NewPhoneCard />}
              <UpcomingBirthdays />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
