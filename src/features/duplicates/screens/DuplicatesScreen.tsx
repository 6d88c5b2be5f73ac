import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingBookState } from '../../../components/MissingBookState';
import type { ScreenProps } from '../../../navigation/navigation';
import { useBook } from '../../../store/books';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { IconButton } from '../../../ui/IconButton';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { ClusterList } from '../components/list/ClusterList';

export function DuplicatesScreen({ navigation, route }: ScreenProps<'Duplicates'>): ReactNode {
  const { t } = useTranslation();
  const bookQuery = useBook(route.params.bookId);
  const settingsButton = (
    <IconButton
      icon="tune"
      color="accent"
      label={t('duplicates.matchingSettings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen header={<StackHeader title={t('duplicates.title')} actions={settingsButton} />}>
      <QueryView query={bookQuery}>{(book) => (book ? <ClusterList book={book} /> : <MissingBookState />)}</QueryView>
    </Screen>
  );
}
