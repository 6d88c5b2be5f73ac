import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../components/pickers/useBookPicker';
import type { AddressBook } from '../../../domain/book';
import { BookCover } from '../../../ui/BookCover';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { TextButton } from '../../../ui/TextButton';
import { useAction } from '../../../ui/useAction';

export interface MergeTargetCardProps {
  book: AddressBook;
  sourceDescription: string;
  onChangeBook: (bookId: string) => void;
}

export function MergeTargetCard({ book, sourceDescription, onChangeBook }: MergeTargetCardProps): ReactNode {
  const { t } = useTranslation();
  const pickBook = useBookPicker();
  const changeBook = useAction(async () => {
    const pickedBook = await pickBook({ title: t('merge.pickTarget'), selectedBookId: book.id, canCreateBook: true });
    if (pickedBook) onChangeBook(pickedBook.id);
  });
  return (
    <Card>
      <Row
        leading={<BookCover book={book} />}
        title={t('merge.target', { name: book.name })}
        subtitle={sourceDescription}
        maxLineCount={3}
        action={
          <TextButton
            label={t('common.change')}
            accessibilityLabel={t('merge.changeTarget')}
            onPress={changeBook.run}
          />
        }
      />
    </Card>
  );
}
