import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactList } from '../../../components/contactList/ContactList';
import { MissingBookState } from '../../../components/MissingBookState';
import { SelectButton } from '../../../components/selection/SelectButton';
import { SelectionScreen } from '../../../components/selection/SelectionScreen';
import type { SearchQuery } from '../../../domain/advancedSearch';
import type { AddressBook } from '../../../domain/book';
import { useAppNavigation, type ScreenProps } from '../../../navigation/navigation';
import { useBook } from '../../../store/books';
import { useSelectionStore } from '../../../store/selection';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SkeletonList } from '../../../ui/Skeleton';
import { Spinner } from '../../../ui/Spinner';
import { TextButton } from '../../../ui/TextButton';
import { MIN_TARGET_SIZE } from '../../../ui/theme/metrics';
import { BLANK_QUERY, QueryEditor } from '../components/QueryEditor';
import { useSearchResults, type SearchStatus } from '../hooks/useSearchResults';

function SearchEmptyState({ status, bookName }: { status: SearchStatus; bookName: string }): ReactNode {
  const { t } = useTranslation();
  switch (status.kind) {
    case 'idle':
      return <EmptyState picture="manage-search" title={t('search.start.title')} message={t('search.start.message')} />;
    case 'searching':
      return <SkeletonList />;
    case 'failed':
      return <ErrorState error={status.error} onRetry={status.retry} />;
    case 'done':
      return (
        <EmptyState
          picture="search-off"
          title={t('search.noResults.title')}
          message={t('search.noResults.message', { name: bookName })}
        />
      );
  }
}

function BookSearch({ book }: { book: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState(BLANK_QUERY);
  const { list, status } = useSearchResults(book, query);
  const selectionStore = useSelectionStore();
  const resultCount = list.contactCount ?? 0;
  const openContact = useCallback(
    (contactId: string) => navigation.navigate('ContactDetail', { contactId }),
    [navigation],
  );

  function changeQuery(newQuery: SearchQuery): void {
    selectionStore.getState().endSelection();
    setQuery(newQuery);
  }

  const clearButton = query !== BLANK_QUERY && (
    <TextButton size="large" label={t('search.clear')} onPress={() => changeQuery(BLANK_QUERY)} />
  );
  const resultsAccessory =
    status.kind === 'searching' ? (
      <Spinner label={t('search.searching')} size="small" style={styles.indicator} />
    ) : (
      <SelectButton selectionStore={selectionStore} />
    );
  const listHeader = (
    <>
      <QueryEditor query={query} onChange={changeQuery} />
      {resultCount > 0 && (
        <Section
          variant="heading"
          title={t('search.resultCount', { count: resultCount })}
          trailing={resultsAccessory}
        />
      )}
    </>
  );
  return (
    <SelectionScreen
      bookId={book.id}
      list={list}
      selectionStore={selectionStore}
      header={<StackHeader title={t('search.title')} actions={clearButton} />}
    >
      <ContactList
        list={list}
        selectionStore={selectionStore}
        header={listHeader}
        hasHeaderInputs
        onOpenContact={openContact}
        emptyState={<SearchEmptyState status={status} bookName={book.name} />}
      />
    </SelectionScreen>
  );
}

export function AdvancedSearchScreen({ route }: ScreenProps<'AdvancedSearch'>): ReactNode {
  const { t } = useTranslation();
  const bookQuery = useBook(route.params.bookId);

  if (bookQuery.data) return <BookSearch book={bookQuery.data} />;
  return (
    <Screen header={<StackHeader title={t('search.title')} />}>
      <QueryView query={bookQuery}>{() => <MissingBookState />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ indicator: { height: MIN_TARGET_SIZE } });
