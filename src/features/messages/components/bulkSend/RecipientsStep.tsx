import { useState, type Dispatch, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../../components/pickers/useBookPicker';
import type { AddressBook, ContactScope } from '../../../../domain/book';
import { showTab, useAppNavigation } from '../../../../navigation/navigation';
import { useActiveBook } from '../../../../store/books';
import { Banner } from '../../../../ui/Banner';
import { BookCover, ShelfMark } from '../../../../ui/BookCover';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryView } from '../../../../ui/QueryView';
import { Row } from '../../../../ui/Row';
import { Screen, ScrollBody } from '../../../../ui/Screen';
import { TextButton } from '../../../../ui/TextButton';
import { useAction } from '../../../../ui/useAction';
import type { FlowEvent } from '../../services/flowState';
import { FlowHeader } from './FlowHeader';
import { ScopeOptions } from './ScopeOptions';

interface RecipientsStepProps {
  previousScope: ContactScope | undefined;
  dispatch: Dispatch<FlowEvent>;
}

interface RecipientsBodyProps extends RecipientsStepProps {
  book: AddressBook;
  onChangeBook: (bookId: string) => void;
}

function RecipientsBody({ book, onChangeBook, previousScope, dispatch }: RecipientsBodyProps): ReactNode {
  const { t } = useTranslation();
  const pickBook = useBookPicker();
  const changeBook = useAction(async () => {
    const chosenBook = await pickBook({ title: t('messages.recipients.changeBook'), selectedBookId: book.id });
    if (chosenBook) onChangeBook(chosenBook.id);
  });

  const bookCard = (
    <Card>
      <Row
        leading={<BookCover book={book} width={40} />}
        title={book.name}
        subtitle={t('common.contactCount', { count: book.contactCount })}
        action={
          <TextButton
            label={t('common.change')}
            accessibilityLabel={t('messages.recipients.changeBook')}
            onPress={changeBook.run}
          />
        }
      />
    </Card>
  );
  if (book.contactCount === 0) {
    return (
      <ScrollBody>
        {bookCard}
        <Banner message={t('messages.recipients.emptyBook')} />
      </ScrollBody>
    );
  }
  return (
    <ScopeOptions
      book={book}
      header={bookCard}
      previousScope={previousScope}
      onChoose={(scope) => dispatch({ type: 'scopeChosen', scope })}
    />
  );
}

export function RecipientsStep(props: RecipientsStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [chosenBookId, setChosenBookId] = useState(props.previousScope?.bookId);
  const bookQuery = useActiveBook(chosenBookId);
  const emptyState = (
    <EmptyState
      picture={<ShelfMark />}
      title={t('messages.recipients.noBooksTitle')}
      message={t('messages.recipients.noBooksMessage')}
    >
      <Button label={t('messages.recipients.openBooks')} onPress={() => showTab(navigation, 'Books')} />
    </EmptyState>
  );
  return (
    <Screen header={<FlowHeader step="recipients" />}>
      <QueryView query={bookQuery}>
        {(book) => (book ? <RecipientsBody book={book} onChangeBook={setChosenBookId} {...props} /> : emptyState)}
      </QueryView>
    </Screen>
  );
}
