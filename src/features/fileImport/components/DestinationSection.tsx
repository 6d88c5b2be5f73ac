import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { validateBookName } from '../../../components/pickers/nameValidation';
import { useBookPicker } from '../../../components/pickers/useBookPicker';
import type { AddressBook } from '../../../domain/book';
import { useBooks } from '../../../store/books';
import { BookCover } from '../../../ui/BookCover';
import { Card } from '../../../ui/Card';
import { ChoiceRow } from '../../../ui/ChoiceRow';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAction } from '../../../ui/useAction';

const COVER_WIDTH = 24;

export interface Destination {
  newBookName: string;
  /** Undefined when the contacts become a new book. */
  mergeTarget: AddressBook | undefined;
}

interface DestinationSectionProps {
  destination: Destination;
  onChange: (destination: Destination) => void;
}

export function DestinationSection({ destination, onChange }: DestinationSectionProps): ReactNode {
  const { t } = useTranslation();
  const { promptText } = useSheets();
  const pickBook = useBookPicker();
  const { data: books = [] } = useBooks();
  const { newBookName, mergeTarget } = destination;
  const defaultTarget = books.find((book) => book.isLocal) ?? books[0];

  const changeName = useAction(async () => {
    const name = await promptText({
      title: t('books.newBook'),
      label: t('books.bookName'),
      confirmLabel: t('common.save'),
      initialText: newBookName,
      validate: validateBookName,
    });
    if (name) onChange({ ...destination, newBookName: name });
  });
  const changeTarget = useAction(async () => {
    const book = await pickBook({ title: t('merge.pickTarget'), selectedBookId: mergeTarget?.id });
    if (book) onChange({ ...destination, mergeTarget: book });
  });

  return (
    <Section title={t('fileImport.review.destination')}>
      <Card>
        <ChoiceRow
          role="radio"
          title={t('fileImport.review.newBook')}
          subtitle={t('fileImport.review.newBookHint')}
          isChecked={!mergeTarget}
          onPress={() => onChange({ ...destination, mergeTarget: undefined })}
        />
        <ChoiceRow
          role="radio"
          title={t('merge.action')}
          subtitle={t(defaultTarget ? 'fileImport.review.mergeHint' : 'fileImport.review.mergeUnavailable')}
          isChecked={Boolean(mergeTarget)}
          isDisabled={!defaultTarget}
          onPress={() => onChange({ ...destination, mergeTarget: mergeTarget ?? defaultTarget })}
        />
      </Card>
      <Card>
        <Row
          leading={<BookCover book={mergeTarget} width={COVER_WIDTH} />}
          overline={t(mergeTarget ? 'merge.pickTarget' : 'books.bookName')}
          title={mergeTarget?.name ?? newBookName}
          trailing={<Icon name={mergeTarget ? 'expand-more' : 'edit'} size={20} color="accent" />}
          onPress={mergeTarget ? changeTarget.run : changeName.run}
        />
      </Card>
    </Section>
  );
}
