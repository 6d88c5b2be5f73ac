import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookCluster } from '../../../../services/findBookDuplicates';
import { useServices } from '../../../../store/services';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { IconCircle } from '../../../../ui/Icon';
import { RowContent } from '../../../../ui/RowContent';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { SPACING } from '../../../../ui/theme/metrics';
import { useToasts } from '../../../../ui/toasts/ToastProvider';
import { useAction } from '../../../../ui/useAction';
import { mergeIdenticalContacts, undoMerge } from '../../services/mergeContacts';

interface IdenticalContactsCardProps {
  bookId: string;
  clusters: readonly BookCluster[];
  isSearching: boolean;
}

/** Offers "Merge all identical". It renders nothing when no cluster holds exact copies. */
export function IdenticalContactsCard({ bookId, clusters, isSearching }: IdenticalContactsCardProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { askConfirmation, runWithProgress } = useSheets();
  const { showToast } = useToasts();
  const idSets = clusters.flatMap((cluster) => cluster.identicalIdSets);
  const copyCount = idSets.reduce((sum, idSet) => sum + idSet.length - 1, 0);

  const mergeAll = useAction(async () => {
    const isConfirmed = await askConfirmation({
      icon: 'merge',
      title: t('duplicates.identical.confirmTitle', { count: copyCount }),
      message: t('duplicates.identical.confirmMessage'),
      confirmLabel: t('duplicates.merge.action'),
    });
    if (!isConfirmed) return;
    const result = await runWithProgress(t('duplicates.identical.progress'), (options) =>
      mergeIdenticalContacts(services, bookId, idSets.flat(), options),
    );
    showToast(t('duplicates.identical.done', { count: result.trashedIds.length }), {
      undo: () => undoMerge(services, result),
    });
  });

  if (copyCount === 0) return null;
  return (
    <Card variant="padded">
      <View style={styles.heading}>
        <RowContent
          leading={<IconCircle name="done-all" tone="success" />}
          title={t('duplicates.identical.title', { count: copyCount })}
          subtitle={t('duplicates.identical.message')}
        />
      </View>
      <Button
        variant="tonal"
        icon="merge"
        label={t('duplicates.identical.mergeAll')}
        isBusy={isSearching}
        onPress={mergeAll.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md } });
