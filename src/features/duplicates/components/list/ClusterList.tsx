import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../../../domain/book';
import { useAppNavigation } from '../../../../navigation/navigation';
import { useDuplicateClusters } from '../../../../store/duplicates';
import { Button } from '../../../../ui/Button';
import { CardList } from '../../../../ui/CardList';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryView } from '../../../../ui/QueryView';
import { Section } from '../../../../ui/Section';
import { SkeletonList } from '../../../../ui/Skeleton';
import { ClusterRow } from './ClusterRow';
import { DismissalNote } from './DismissalNote';
import { IdenticalContactsCard } from './IdenticalContactsCard';

function NoClustersState({ book }: { book: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      picture="done-all"
      tone="success"
      title={t('duplicates.empty.title')}
      message={t('duplicates.empty.message', { name: book.name })}
    >
      <Button variant="tonal" label={t('duplicates.changeMatching')} onPress={() => navigation.navigate('Settings')} />
      <DismissalNote bookId={book.id} />
    </EmptyState>
  );
}

export function ClusterList({ book }: { book: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const clustersQuery = useDuplicateClusters(book);
  const isSearching = clustersQuery.isPlaceholderData;

  function openCluster(contactId: string): void {
    navigation.navigate('MergeDuplicates', { bookId: book.id, contactId });
  }

  if (clustersQuery.data?.length === 0) return isSearching ? <SkeletonList /> : <NoClustersState book={book} />;
  return (
    <QueryView query={clustersQuery}>
      {(clusters) => (
        <CardList
          items={clusters}
          getKey={(cluster) => String(cluster.contactIds[0])}
          renderItem={(cluster) => <ClusterRow cluster={cluster} onOpen={openCluster} />}
          header={
            <>
              <IdenticalContactsCard bookId={book.id} clusters={clusters} isSearching={isSearching} />
              <Section
                title={
                  isSearching
                    ? t('duplicates.searching')
                    : t('duplicates.clusterCount', { count: clusters.length, name: book.name })
                }
              />
            </>
          }
          footer={<DismissalNote bookId={book.id} />}
        />
      )}
    </QueryView>
  );
}
