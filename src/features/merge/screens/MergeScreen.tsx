import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewBookPrompt } from '../../../components/pickers/useNewBookPrompt';
import type { ScreenProps } from '../../../navigation/navigation';
import { useBooks } from '../../../store/books';
import { ShelfMark } from '../../../ui/BookCover';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { useAction } from '../../../ui/useAction';
import { MergeReview } from '../components/MergeReview';

export function MergeScreen({ route }: ScreenProps<'Merge'>): ReactNode {
  const { documentPath, sourceDescription, targetBookId } = route.params;
  const { t } = useTranslation();
  const booksQuery = useBooks();
  const addBook = useAction(useNewBookPrompt());
  const [bookId, setBookId] = useState(targetBookId);
  // The local book, if there is one, is listed first.
  const book = booksQuery.data?.find(({ id }) => id === bookId) ?? booksQuery.data?.[0];

  if (book) {
    return (
      <MergeReview
        book={book}
        documentPath={documentPath}
        sourceDescription={sourceDescription}
        onChangeBook={setBookId}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('merge.title')} />}>
      <QueryView query={booksQuery}>
        {() => (
          <EmptyState picture={<ShelfMark />} title={t('merge.noBooks.title')} message={t('merge.noBooks.message')}>
            <Button icon="add" label={t('books.newBook')} onPress={addBook.run} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
