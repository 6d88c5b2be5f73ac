import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../../components/pickers/useBookPicker';
import { useContactPicker } from '../../../../components/pickers/useContactPicker';
import type { AddressBook, ContactScope } from '../../../../domain/book';
import { useActiveBook, useBooks } from '../../../../store/books';
import { ShelfMark } from '../../../../ui/BookCover';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryView } from '../../../../ui/QueryView';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { useAction } from '../../../../ui/useAction';
import { SendPanel } from './SendPanel';

function ScopeChooser({ activeBook }: { activeBook: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const { showActions } = useSheets();
  const pickBook = useBookPicker();
  const pickContacts = useContactPicker();
  const [chosenScope, setChosenScope] = useState<ContactScope | null>(null);
  // The chosen book can be deleted while this tab stays mounted.
  const chosenBook = useBooks().data?.find(({ id }) => id === chosenScope?.bookId);
  const book = chosenBook ?? activeBook;
  const scope: ContactScope = chosenBook && chosenScope ? chosenScope : { kind: 'book', bookId: book.id };

  async function chooseBook(): Promise<void> {
    const pickedBook = await pickBook({ title: t('transfer.scope.chooseBook'), selectedBookId: book.id });
    if (pickedBook) setChosenScope({ kind: 'book', bookId: pickedBook.id });
  }

  async function chooseContacts(): Promise<void> {
    const contactIds = await pickContacts({
      title: t('transfer.scope.chooseContacts'),
      confirmLabel: t('common.done'),
      filter: { bookId: book.id },
      initialIds: scope.kind === 'selection' ? scope.contactIds : [],
    });
    if (contactIds) setChosenScope({ kind: 'selection', bookId: book.id, contactIds });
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
  return (
    <QueryView query={useActiveBook()}>
      {(activeBook) =>
        activeBook ? (
          <ScopeChooser activeBook={activeBook} />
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
