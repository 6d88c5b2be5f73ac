import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../store/settings';
import { useTrashListing, type TrashListing } from '../../../store/trash';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { Columns } from '../../../ui/Columns';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useAction } from '../../../ui/useAction';
import { TrashRow } from '../components/TrashRow';
import { useTrashActions } from '../hooks/useTrashActions';

function TrashList({ listing, onClearFilter }: { listing: TrashListing; onClearFilter: () => void }): ReactNode {
  const { itemCount, filterText } = listing;
  const { t } = useTranslation();
  const dayCount = useSettings().trashRetentionDays;
  const openItemMenu = useAction(useTrashActions().showItemMenu);
  const itemIndexes = useMemo(() => Array.from({ length: itemCount }, (_, index) => index), [itemCount]);

  if (itemCount === 0 && filterText === '') {
    return (
      <EmptyState
        picture="delete-outline"
        title={t('trash.empty.title')}
        message={t('trash.empty.message', { dayCount })}
      />
    );
  }
  if (itemCount === 0) {
    return (
      <EmptyState
        picture="search-off"
        title={t('trash.noMatches.title')}
        message={t('trash.noMatches.message', { text: filterText })}
      >
        <Button variant="tonal" label={t('trash.noMatches.action')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <CardList
      // Another filter starts at the top.
      key={filterText}
      header={
        <>
          {filterText === '' && <Banner message={t('trash.retentionNote', { dayCount })} />}
          <Section title={t('trash.itemCount', { count: itemCount })} />
        </>
      }
      items={itemIndexes}
      getKey={String}
      renderItem={(itemIndex) => <TrashRow listing={listing} itemIndex={itemIndex} onPress={openItemMenu.run} />}
    />
  );
}

function TrashFooter(): ReactNode {
  const { t } = useTranslation();
  const { confirmEmptyTrash, confirmRestoreAll } = useTrashActions();
  const emptyTrash = useAction(confirmEmptyTrash);
  const restoreAll = useAction(confirmRestoreAll);
  const isDisabled = emptyTrash.isRunning || restoreAll.isRunning;
  return (
    <Columns>
      <Button variant="dangerOutline" label={t('trash.emptyTrash')} isDisabled={isDisabled} onPress={emptyTrash.run} />
      <Button label={t('trash.restoreAll')} isDisabled={isDisabled} onPress={restoreAll.run} />
    </Columns>
  );
}

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const listingQuery = useTrashListing(text.trim());
  const isFiltered = text !== '' || Boolean(listingQuery.data?.filterText);
  const hasItems = Boolean(listingQuery.data?.itemCount);

  const header = (
    <StackHeader title={t('trash.title')}>
      {(hasItems || isFiltered) && (
        <SearchField placeholder={t('trash.searchPlaceholder')} value={text} onChangeText={setText} />
      )}
    </StackHeader>
  );
  // The footer acts on all of Trash, so it is hidden while the list shows only a part.
  return (
    <Screen header={header} footer={hasItems && !isFiltered && <TrashFooter />}>
      <QueryView query={listingQuery}>
        {(listing) => <TrashList listing={listing} onClearFilter={() => setText('')} />}
      </QueryView>
    </Screen>
  );
}
