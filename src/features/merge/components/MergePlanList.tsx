import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContactPreviewRow } from '../../../components/contactPreview/ContactPreviewRow';
import type { Contact, ContactData } from '../../../domain/contact';
import type { ContactUpdate } from '../../../domain/merge/planMerge';
import { formatNumber } from '../../../i18n/formatValues';
import type { BookMergePlan } from '../../../services/mergeContent';
import { Banner } from '../../../ui/Banner';
import { CardSegment } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { StatisticsCard } from '../../../ui/StatisticsCard';
import { READABLE_COLUMN, SPACING } from '../../../ui/theme/metrics';
import { UpdateCard } from './UpdateCard';

type PlanItem =
  | { kind: 'heading'; section: 'updated' | 'new' }
  | { kind: 'update'; update: ContactUpdate<Contact> }
  | { kind: 'addition'; contact: ContactData; index: number }
  | { kind: 'notice' };

function listPlanItems({ updates, additions }: BookMergePlan): PlanItem[] {
  const updateItems = updates.map((update): PlanItem => ({ kind: 'update', update }));
  const additionItems = additions.map((contact, index): PlanItem => ({ kind: 'addition', contact, index }));
  if (updates.length > 0) updateItems.unshift({ kind: 'heading', section: 'updated' });
  if (additions.length > 0) additionItems.unshift({ kind: 'heading', section: 'new' });
  return [...updateItems, { kind: 'notice' }, ...additionItems];
}

interface MergePlanListProps {
  plan: BookMergePlan;
  keepBothIds: ReadonlySet<string>;
  onToggleKeepBoth: (contactId: string) => void;
  header: ReactNode;
}

function PlanStatistics({ plan, keepBothIds }: Pick<MergePlanListProps, 'plan' | 'keepBothIds'>): ReactNode {
  const { t } = useTranslation();
  const keepBothCount = plan.updates.filter((update) => keepBothIds.has(update.existing.id)).length;
  return (
    <StatisticsCard
      statistics={[
        { value: formatNumber(plan.additions.length + keepBothCount), label: t('merge.new'), color: 'success' },
        { value: formatNumber(plan.updates.length - keepBothCount), label: t('merge.updated'), color: 'primary' },
        { value: formatNumber(plan.unchangedCount), label: t('merge.unchanged') },
      ]}
    />
  );
}

export function MergePlanList({ plan, keepBothIds, onToggleKeepBoth, header }: MergePlanListProps): ReactNode {
  const { t } = useTranslation();
  const items = useMemo(() => listPlanItems(plan), [plan]);

  function renderItemContent(item: PlanItem): ReactNode {
    switch (item.kind) {
      case 'heading':
        return <Section title={t(`merge.${item.section}`)} />;
      case 'update': {
        const isKeepingBoth = keepBothIds.has(item.update.existing.id);
        return <UpdateCard update={item.update} isKeepingBoth={isKeepingBoth} onToggleKeepBoth={onToggleKeepBoth} />;
      }
      case 'addition':
        return (
          <CardSegment isFirst={item.index === 0} isLast={item.index === plan.additions.length - 1}>
            <ContactPreviewRow contact={item.contact} />
          </CardSegment>
        );
      case 'notice':
        return (
          <>
            <Banner tone="success" message={t('merge.snapshotNotice', { name: plan.target.name })} />
            {plan.newGroupNames.length > 0 && (
              <Banner icon="group-add" message={t('merge.newGroups', { count: plan.newGroupNames.length })} />
            )}
          </>
        );
    }
  }

  return (
    <FlashList
      data={items}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <View style={[styles.column, styles[item.kind]]}>{renderItemContent(item)}</View>}
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>
          {header}
          <PlanStatistics plan={plan} keepBothIds={keepBothIds} />
        </View>
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  column: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, gap: SPACING.md },
  header: { paddingBottom: SPACING.md },
  heading: { paddingBottom: SPACING.sm },
  update: { paddingBottom: SPACING.md },
  addition: { paddingBottom: 0 },
  notice: { paddingBottom: SPACING.md },
});
