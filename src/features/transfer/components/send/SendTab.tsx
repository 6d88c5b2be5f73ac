import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../../components/pickers/useBookPicker';
import { useContactPicker } from '../../../../components/pickers/useContactPicker';
import type { AddressBook, ContactScope } from '../../../../domain/book';
import { useActiveBook } from '../../../../store/books';
import { ShelfMark } from '../../../../ui/BookCover';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryView } from '../../../../ui/QueryView';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { useAction } from '../../../../ui/useAction';
import { SendPanel } from './SendPanel';

interface ScopeChooserProps {
  book: AddressBook;
  scope: ContactScope;
  onChange: (scope: ContactScope) => void;
}

function ScopeChooser({ book, scope, onChange }: ScopeChooserProps): ReactNode {
  const { t } = useTranslation();
  const { showActions } = useSheets();
  const pickBook = useBookPicker();
  const pickContacts = useContactPicker();

  async function chooseBook(): Promise<void> {
    const pickedBook = await pickBook({ title: t('transfer.scope.chooseBook'), selectedBookId: book.id });
    if (pickedBook) onChange({ kind: 'book', bookId: pickedBook.id });
  }

  async function chooseContacts(): Promise<void> {
    const contactIds = await pickContacts({
      title: t('contactList.choose'),
      confirmLabel: t('common.done'),
      filter: { bookId: book.id },
      initialIds: scope.kind === 'selection' ? scope.contactIds : [],
    });
    if (contactIds) onChange({ kind: 'selection', bookId: book.id, contactIds });
  }

  const changeScope = useAction(() =>
    showActions({
      title: t('transfer.send.what'),
      actions: [
        {
          icon: 'collections-bookmark',
          label: t('transfer.scope.book'),
          description: t('transfer.scope.bookDescription'),
          run: chooseBook,
        },
        {
          icon: 'checklist',
          tone: 'indigo',
          label: t('transfer.scope.contacts'),
          description: t('transfer.send.fromBook', { name: book.name }),
          run: chooseContacts,
        },
      ],
    }),
  );

  return <SendPanel book={book} scope={scope} onChangeScope={changeScope.run} />;
}

/** The Send half of the Transfer tab. It starts with the active book. */
export function SendTab({ onReceive }: { onReceive: () => void }): ReactNode {
  const { t } = useTranslation();
  const [chosenScope, setChosenScope] = useState<ContactScope>();
  const bookQuery = useActiveBook(chosenScope?.bookId);

  /** The book of `chosenScope` can be deleted while this tab stays mounted. */
  function getScope(bookId: string): ContactScope {
    return chosenScope?.bookId === bookId ? chosenScope : { kind: 'book', bookId };
  }

  return (
    <QueryView query={bookQuery}>
      {(book) =>
        book ? (
          <ScopeChooser book={book} scope={getScope(book.id)} onChange={setChosenScope} />
        ) : (
          <EmptyState
            picture={<ShelfMark />}
            title={t('transfer.noBooks.title')}
            message={t('transfer.noBooks.message')}
          >
            <Button label={t('transfer.noBooks.receive')} onPress={onReceive} />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
