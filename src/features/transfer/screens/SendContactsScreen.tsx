import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingBookState } from '../../../components/MissingBookState';
import type { ScreenProps } from '../../../navigation/navigation';
import { useBook } from '../../../store/books';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { SendPanel } from '../components/send/SendPanel';

export function SendContactsScreen({ route }: ScreenProps<'SendContacts'>): ReactNode {
  const { scope } = route.params;
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('transfer.send.title')} leading="close" />}>
      <QueryView query={useBook(scope.bookId)}>
        {(book) => (book ? <SendPanel book={book} scope={scope} /> : <MissingBookState />)}
      </QueryView>
    </Screen>
  );
}
