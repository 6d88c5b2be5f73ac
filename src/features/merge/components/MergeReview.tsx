import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../../navigation/navigation';
import { hasMergeChanges } from '../../../services/mergeContent';
import { useOpenBook } from '../../../store/books';
import { useSelectionStore } from '../../../store/selection';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { ConfirmButtons } from '../../../ui/sheets/ConfirmButtons';
import { READABLE_COLUMN, SPACING } from '../../../ui/theme/metrics';
import { useMerge } from '../hooks/useMerge';
import { MergePlanList } from './MergePlanList';
import { MergeTargetCard, type MergeTargetCardProps } from './MergeTargetCard';

export function MergeReview({
  documentPath,
  ...targetProps
}: MergeTargetCardProps & { documentPath: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openBook = useOpenBook();
  const { book } = targetProps;
  const { planQuery, applyPlan, isApplying } = useMerge(book, documentPath);
  const { selectedIds: keepBothIds, toggleId: toggleKeepBoth } = useStore(useSelectionStore());
  const header = <StackHeader title={t('merge.title')} />;
  const targetCard = <MergeTargetCard {...targetProps} />;
  const plan = planQuery.data;

  if (!plan || !hasMergeChanges(plan)) {
    return (
      <Screen header={header}>
        <View style={styles.target}>{targetCard}</View>
        <QueryView query={planQuery}>
          {() => (
            <EmptyState
              picture="done-all"
              tone="success"
              title={t('merge.noChanges.title')}
              message={t('merge.noChanges.message', { name: book.name })}
            >
              <Button label={t('common.done')} onPress={() => openBook(book.id)} />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }

  const footer = (
    <ConfirmButtons
      label={t('merge.confirm')}
      isBusy={isApplying || planQuery.isPlaceholderData}
      onPress={() => applyPlan(plan, keepBothIds)}
      onCancel={navigation.goBack}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <MergePlanList plan={plan} keepBothIds={keepBothIds} onToggleKeepBoth={toggleKeepBoth} header={targetCard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  target: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
