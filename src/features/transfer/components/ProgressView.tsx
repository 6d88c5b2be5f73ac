import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatByteCount } from '../../../i18n/formatValues';
import type { Offer } from '../../../protocol/messages';
import { MIN_WIFI_BYTE_COUNT } from '../../../protocol/sender/outgoingTransfer';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ProgressRing } from '../../../ui/ProgressRing';
import { Row } from '../../../ui/Row';
import { ScrollBody } from '../../../ui/Screen';
import { StatisticsCard } from '../../../ui/StatisticsCard';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import type { TimedProgress } from '../services/progressTracker';
import { formatDuration, formatPackageName } from '../services/transferText';

const ICON_BY_STEP_STATUS = {
  pending: { name: 'radio-button-unchecked', color: 'iconMuted' },
  active: { name: 'timelapse', color: 'accent' },
  done: { name: 'check-circle', color: 'success' },
} as const;

type StepStatus = keyof typeof ICON_BY_STEP_STATUS;

interface ProgressViewProps {
  direction: 'sending' | 'receiving';
  offer: Offer;
  peerName: string;
  progress: TimedProgress;
}

function getStepStatus(isStarted: boolean, isDone: boolean): StepStatus {
  if (isDone) return 'done';
  return isStarted ? 'active' : 'pending';
}

function StepRow({ status, title, detail }: { status: StepStatus; title: string; detail?: string }): ReactNode {
  const trailing = (
    <Text variant="secondary" color="textSecondary">
      {detail}
    </Text>
  );
  return <Row leading={<Icon {...ICON_BY_STEP_STATUS[status]} />} title={title} trailing={trailing} />;
}

export function ProgressView({ direction, offer, peerName, progress }: ProgressViewProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`transfer.${direction}.progressTitle`, { packageName: formatPackageName(offer) });
  const hasContacts = progress.entryCount > 0;
  const hasEverything = progress.byteCount === offer.byteCount;

  return (
    <ScrollBody>
      <View style={styles.summary}>
        <ProgressRing fraction={progress.byteCount / offer.byteCount} label={title} />
        <Text variant="sheetTitle" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t(`transfer.${direction}.progressSubtitle`, { peerName })}
        </Text>
      </View>
      <StatisticsCard
        statistics={[
          {
            value: formatByteCount(progress.byteCount),
            label: t('transfer.progress.total', { size: formatByteCount(offer.byteCount) }),
          },
          { value: formatDuration(progress.remainingSeconds), label: t('transfer.progress.remaining') },
        ]}
      />
      <Card>
        <StepRow status="done" title={t('transfer.progress.codesMatched')} />
        <StepRow
          status={getStepStatus(true, hasContacts)}
          title={t('common.contactCount', { count: offer.itemCount })}
        />
        {offer.photoCount > 0 && (
          <StepRow
            status={getStepStatus(hasContacts, hasEverything)}
            title={t('transfer.statistics.photos', { count: offer.photoCount })}
            detail={t('common.progress', { position: Math.max(0, progress.entryCount - 1), total: offer.photoCount })}
          />
        )}
        {hasEverything && <StepRow status="active" title={t('transfer.progress.saving')} />}
      </Card>
      {progress.transport === 'wifi' && (
        <Banner tone="success" icon="wifi" message={t('transfer.progress.usingWifi')} />
      )}
      {progress.transport === 'bluetooth' && offer.byteCount >= MIN_WIFI_BYTE_COUNT && (
        <Banner icon="wifi" message={t('transfer.progress.usingBluetooth')} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.lg },
});
