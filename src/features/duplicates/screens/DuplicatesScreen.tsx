import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/navigation';
import { useBook } from '../../../store/books';
import { EmptyState } from '../../../ui/EmptyState';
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
      <QueryView query={bookQuery}>
        {(book) =>
          book ? (
            <ClusterList book={book} />
          ) : (
            <EmptyState picture="search-off" title={t('duplicates.tooFew.title')} message={t('errors.notFound')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
