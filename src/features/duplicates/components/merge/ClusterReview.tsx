import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MERGE_CONTACT_COUNT } from '../../../../domain/duplicates/mergeRules';
import { useAppNavigation } from '../../../../navigation/navigation';
import type { BookCluster } from '../../../../services/findBookDuplicates';
import { useServices } from '../../../../store/services';
import { Button } from '../../../../ui/Button';
import { QueryView } from '../../../../ui/QueryView';
import { Screen } from '../../../../ui/Screen';
import { TextButton } from '../../../../ui/TextButton';
import { useToasts } from '../../../../ui/toasts/ToastProvider';
import { useAction } from '../../../../ui/useAction';
import { useMergeAction } from '../../hooks/useMergeAction';
import { useMergeMembers } from '../../hooks/useMergeMembers';
import { dismissCluster, removeDismissal } from '../../services/dismissals';
import { LargeClusterPicker } from './LargeClusterPicker';
import { MergePreview } from './MergePreview';
import { NothingToMergeState } from './NothingToMergeState';

interface ClusterReviewProps {
  header: ReactNode;
  bookId: string;
  cluster: BookCluster;
  /** Called when the cluster is merged, dismissed or skipped. */
  onDone: () => void;
  onUndone: () => void;
}

export function ClusterReview({ header, bookId, cluster, onDone, onUndone }: ClusterReviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const { showToast } = useToasts();
  const merge = useMergeAction(onDone, onUndone);
  const membersQuery = useMergeMembers(bookId, cluster.contactIds, merge.isRunning);
  const { liveIds = [], members = [] } = membersQuery.data ?? {};
  const dismiss = useAction(async () => {
    const dismissalId = await dismissCluster(services, liveIds);
    showToast(t('duplicates.dismissal.done'), { undo: () => removeDismissal(services, dismissalId).then(onUndone) });
    onDone();
  });
  const isDisabled = merge.isRunning || dismiss.isRunning;

  if (liveIds.length < 2) {
    return (
      <Screen header={header}>
        <QueryView query={membersQuery}>{() => <NothingToMergeState onContinue={onDone} />}</QueryView>
      </Screen>
    );
  }

  const skipButton = <TextButton label={t('duplicates.merge.skip')} onPress={onDone} />;
  const dismissButton = (
    <Button
      variant="secondary"
      label={t('duplicates.dismissal.action')}
      isDisabled={isDisabled}
      onPress={dismiss.run}
    />
  );
  return liveIds.length > MAX_MERGE_CONTACT_COUNT ? (
    <LargeClusterPicker
      key={liveIds.length}
      header={header}
      cluster={cluster}
      liveIds={liveIds}
      secondaryButton={dismissButton}
      skipButton={skipButton}
      onReview={(contactIds) => navigation.navigate('MergeSelection', { bookId, contactIds })}
    />
  ) : (
    <MergePreview
      header={header}
      members={members}
      cluster={cluster}
      secondaryButton={dismissButton}
      isDisabled={isDisabled}
      onMerge={(includedMembers, choices) => merge.run({ bookId, members: includedMembers, choices })}
    >
      {skipButton}
    </MergePreview>
  );
}
