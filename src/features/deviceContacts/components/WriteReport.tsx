import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContactAvatar } from '../../../components/ContactAvatar';
import { summarizeContact } from '../../../domain/names';
import { formatTimestamp } from '../../../i18n/formatDates';
import { formatDisplayName, formatNumber } from '../../../i18n/formatValues';
import { useAppNavigation } from '../../../navigation/navigation';
import { useOpenBook } from '../../../store/books';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { playHaptic } from '../../../ui/haptics';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { StatisticsCard } from '../../../ui/StatisticsCard';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { DeviceWriteReport, DeviceWriteRequest, StepReport } from '../services/applyDeviceWrite';
import { summarizeReport } from '../services/summarizeReport';

const APPEARANCE_BY_OUTCOME = {
  completed: { icon: 'mobile-friendly', tone: 'success' },
  incomplete: { icon: 'sync-problem', tone: 'warning' },
  stopped: { icon: 'pause', tone: 'warning' },
} as const;

function ProblemRow({ report: { step, status, unstoredFieldNames = [] } }: { report: StepReport }): ReactNode {
  const { t } = useTranslation();
  const summary = summarizeContact({
    ...(step.kind === 'remove' ? step.deviceContact : step.values),
    id: step.contactId,
  });
  const fields = unstoredFieldNames.map((name) => t(`fields.names.${name}`)).join(t('deviceContacts.report.separator'));
  return (
    <Row
      leading={<ContactAvatar contact={summary} />}
      title={formatDisplayName(summary.displayName)}
      subtitle={
        status === 'written'
          ? t('deviceContacts.report.unstored', { fields })
          : t(`deviceContacts.report.reasons.${status}`)
      }
    />
  );
}

interface WriteReportProps {
  request: DeviceWriteRequest;
  report: DeviceWriteReport;
  onReviewRemaining: () => void;
}

export function WriteReport({
  request: { preview, snapshot },
  report,
  onReviewRemaining,
}: WriteReportProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openBook = useOpenBook();
  const { outcome, countByStatus, writtenCountByKind, problems } = summarizeReport(report);
  const { icon, tone } = APPEARANCE_BY_OUTCOME[outcome];
  const isCompleted = outcome === 'completed';
  const hasBecomeLocal = isCompleted && !preview.book.isLocal;
  const titleByOutcome = {
    completed: preview.book.isLocal
      ? t('deviceContacts.preview.upToDateTitle')
      : t('deviceContacts.report.setAsLocalTitle', { name: preview.book.name }),
    incomplete: t('deviceContacts.report.problemTitle'),
    stopped: t('deviceContacts.report.stoppedTitle'),
  };
  const statusCounts = (['written', 'failed', 'skipped', 'remaining'] as const)
    .filter((status) => status === 'written' || countByStatus[status] > 0)
    .map((status) => t(`deviceContacts.report.${status}`, { value: countByStatus[status] }))
    .join(t('deviceContacts.report.separator'));
  const summary = isCompleted ? t('deviceContacts.report.completedMessage') : statusCounts;

  useAnnouncement(`${titleByOutcome[outcome]}. ${summary}`);
  useEffect(() => playHaptic(isCompleted ? 'success' : 'error'), [isCompleted]);

  function closeReport(): void {
    if (hasBecomeLocal) openBook(preview.book.id);
    else navigation.goBack();
  }

  const header = (
    <>
      <View style={styles.summary}>
        <IconCircle name={icon} tone={tone} size={88} />
        <Text role="heading" variant="sheetTitle" align="center" style={styles.title}>
          {titleByOutcome[outcome]}
        </Text>
        <Text color="textSecondary" align="center">
          {summary}
        </Text>
      </View>
      <StatisticsCard
        statistics={(['add', 'update', 'remove'] as const).map((kind) => ({
          value: formatNumber(writtenCountByKind[kind]),
          label: t(`deviceContacts.report.kinds.${kind}`),
        }))}
      />
      {hasBecomeLocal && snapshot.bookId !== preview.book.id && (
        <Banner message={t('deviceContacts.report.formerLocalBook', { name: snapshot.bookName })} />
      )}
      <Banner
        tone="success"
        message={t('deviceContacts.report.undoInstructions', {
          name: snapshot.bookName,
          time: formatTimestamp(snapshot.createdAt, 'time'),
        })}
      />
    </>
  );
  const footer = (
    <>
      {!isCompleted && <Button label={t('deviceContacts.report.reviewRemaining')} onPress={onReviewRemaining} />}
      <Button variant={isCompleted ? 'primary' : 'secondary'} label={t('common.done')} onPress={closeReport} />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('deviceContacts.report.header')} leading="close" onLeadingPress={closeReport} />}
      footer={footer}
    >
      <CardList
        items={problems}
        getKey={({ step }) => step.contactId}
        renderItem={(problem) => <ProblemRow report={problem} />}
        header={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.md },
});
