import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../../domain/book';
import type { ScreenProps } from '../../../navigation/navigation';
import type { BookCluster } from '../../../services/findBookDuplicates';
import { useBook } from '../../../store/books';
import { useDuplicateClusters } from '../../../store/duplicates';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { ClusterReview } from '../components/merge/ClusterReview';
import { NothingToMergeState } from '../components/merge/NothingToMergeState';

function ClusterLoader({ book, onLoad }: { book: AddressBook; onLoad: (clusters: BookCluster[]) => void }): ReactNode {
  const clustersQuery = useDuplicateClusters(book);
  const clusters = clustersQuery.data;
  useEffect(() => {
    if (clusters) onLoad(clusters);
  }, [clusters, onLoad]);
  return <QueryView query={clustersQuery}>{() => null}</QueryView>;
}

/** Steps through the clusters that the book had on opening. They are disjoint, so no decision needs a new search. */
export function MergeDuplicatesScreen({ navigation, route }: ScreenProps<'MergeDuplicates'>): ReactNode {
  const { t } = useTranslation();
  const { bookId, contactId } = route.params;
  const bookQuery = useBook(bookId);
  const [clusters, setClusters] = useState<BookCluster[]>();
  const [stepCount, setStepCount] = useState(0);
  const startIndex = clusters?.findIndex(({ contactIds }) => contactIds.includes(contactId)) ?? -1;
  const clusterIndex = startIndex + stepCount;
  const cluster = clusters?.[clusterIndex];
  const title = t('duplicates.merge.clusterTitle');

  function showNextCluster(): void {
    if (clusters?.[clusterIndex + 1]) setStepCount(stepCount + 1);
    else if (navigation.isFocused()) navigation.goBack();
  }

  if (!clusters || !cluster) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <QueryView query={bookQuery}>
          {(book) =>
            book && !clusters ? (
              <ClusterLoader book={book} onLoad={setClusters} />
            ) : (
              <NothingToMergeState onContinue={navigation.goBack} />
            )
          }
        </QueryView>
      </Screen>
    );
  }

  const position = (
    <Text variant="secondary" color="textSecondary">
      {t('common.progress', { position: clusterIndex + 1, total: clusters.length })}
    </Text>
  );
  return (
    <ClusterReview
      key={clusterIndex}
      header={<StackHeader title={title} actions={position} />}
      bookId={bookId}
      cluster={cluster}
      onDone={showNextCluster}
      onUndone={() => setStepCount(stepCount)}
    />
  );
}
