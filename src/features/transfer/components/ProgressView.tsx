import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatByteCount } from '../../../i18n/formatValues';
import type { Offer } from '../../../protocol/messages';
import { MIN_WIFI_BYTE_COUNT } from '../../../protocol/sender/outgoingTransfer';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { ProgressRing } from '../../../ui/ProgressRing';
import { getStepStatus, ProgressStepRow } from '../../../ui/ProgressStepRow';
import { ScrollBody } from '../../../ui/Screen';
import { StatisticsCard } from '../../../ui/StatisticsCard';
import type { TimedProgress } from '../services/progressTracker';
import { formatDuration, formatPackageName } from '../services/transferText';

interface ProgressViewProps {
  direction: 'sending' | 'receiving';
  offer: Offer;
  peerName: string;
  progress: TimedProgress;
}

export function ProgressView({ direction, offer, peerName, progress }: ProgressViewProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`transfer.${direction}.progressTitle`, { packageName: formatPackageName(offer) });
  const hasContacts = progress.entryCount > 0;
  const hasAllBytes = progress.byteCount === offer.byteCount;

  return (
    <ScrollBody>
      <ProgressRing
        fraction={progress.byteCount / offer.byteCount}
        title={title}
        subtitle={t(`transfer.${direction}.progressSubtitle`, { peerName })}
      />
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
        <ProgressStepRow status="done" title={t('transfer.progress.codesMatched')} />
        <ProgressStepRow
          status={hasContacts ? 'done' : 'active'}
          title={t('common.contactCount', { count: offer.itemCount })}
        />
        {offer.photoCount > 0 && (
          <ProgressStepRow
            status={getStepStatus({ isStarted: hasContacts, isDone: hasAllBytes })}
            title={t('transfer.statistics.photos', { count: offer.photoCount })}
            detail={t('common.progress', { position: Math.max(0, progress.entryCount - 1), total: offer.photoCount })}
          />
        )}
        {hasAllBytes && <ProgressStepRow status="active" title={t('transfer.progress.saving')} />}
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
