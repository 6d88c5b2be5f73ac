import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../../components/pickers/useBookPicker';
import type { AddressBook, ContactScope } from '../../../../domain/book';
import { showTab, useAppNavigation } from '../../../../navigation/navigation';
import { useActiveBook } from '../../../../store/books';
import { useScreenState } from '../../../../store/screenState';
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

function RecipientsBody({ book, previousScope, dispatch }: RecipientsStepProps & { book: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const pickBook = useBookPicker();
  const setActiveBookId = useScreenState((state) => state.setActiveBookId);
  const changeBook = useAction(async () => {
    const chosenBook = await pickBook({ title: t('messages.recipients.changeBook'), selectedBookId: book.id });
    if (chosenBook) setActiveBookId(chosenBook.id);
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
  const activeBookQuery = useActiveBook();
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
      <QueryView query={activeBookQuery}>
        {(book) => (book ? <RecipientsBody book={book} {...props} /> : emptyState)}
      </QueryView>
    </Screen>
  );
}
