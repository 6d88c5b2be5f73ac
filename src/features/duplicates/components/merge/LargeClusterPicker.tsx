import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ContactList } from '../../../../components/contactList/ContactList';
import { MAX_MERGE_CONTACT_COUNT } from '../../../../domain/duplicates/mergeRules';
import type { BookCluster } from '../../../../services/findBookDuplicates';
import { createIdSource, useContactList } from '../../../../store/contactList';
import { useSelectionStore } from '../../../../store/selection';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { Columns } from '../../../../ui/Columns';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { ClusterSummary } from '../ClusterSummary';

interface LargeClusterPickerProps {
  header: ReactNode;
  cluster: BookCluster;
  /** The members of `cluster` that are still in the book. */
  liveIds: readonly string[];
  secondaryButton: ReactNode;
  skipButton: ReactNode;
  onReview: (contactIds: string[]) => void;
}

/** Lets the user pick the members to merge from a cluster that is too large for one preview. */
export function LargeClusterPicker({
  header,
  cluster,
  liveIds,
  secondaryButton,
  skipButton,
  onReview,
}: LargeClusterPickerProps): ReactNode {
  const { t } = useTranslation();
  const list = useContactList(createIdSource(['cluster', cluster.contactIds[0], liveIds.length], liveIds));
  const selectionStore = useSelectionStore([]);
  const selectedIds = useStore(selectionStore, (state) => state.selectedIds);
  const isOverLimit = selectedIds.size > MAX_MERGE_CONTACT_COUNT;

  const listHeader = (
    <>
      <Card variant="padded">
        <ClusterSummary
          variant="card"
          contacts={list.firstPageQuery.data?.contacts ?? []}
          title={t('common.contactCount', { count: liveIds.length })}
          cluster={cluster}
        />
      </Card>
      <Section title={t('common.selectedCount', { count: selectedIds.size })} trailing={skipButton} />
    </>
  );
  const footer = (
    <>
      <Banner
        tone={isOverLimit ? 'warning' : 'primary'}
        message={t('duplicates.largeCluster.message', { limit: MAX_MERGE_CONTACT_COUNT })}
      />
      <Columns>
        {secondaryButton}
        <Button
          label={t('duplicates.largeCluster.review')}
          isDisabled={selectedIds.size < 2 || isOverLimit}
          onPress={() => onReview([...selectedIds])}
        />
      </Columns>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ContactList list={list} selectionStore={selectionStore} header={listHeader} emptyState={null} />
    </Screen>
  );
}
