import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SendSummary } from '../../../../domain/messages/bulkSend';
import { formatNumber } from '../../../../i18n/formatValues';
import { useAppNavigation } from '../../../../navigation/navigation';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';
import { Screen } from '../../../../ui/Screen';
import { StatisticsCard, type Statistic } from '../../../../ui/StatisticsCard';
import { FlowHeader } from './FlowHeader';

function getOutcome({ sentCount, openedCount }: SendSummary): 'opened' | 'sent' | 'nothingSent' {
  if (openedCount > 0) return 'opened';
  return sentCount > 0 ? 'sent' : 'nothingSent';
}

export function SummaryStep({ summary }: { summary: SendSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sentCount, openedCount, skippedCount } = summary;
  const outcome = getOutcome(summary);

  const statistics: Statistic[] = [];
  if (sentCount > 0) statistics.push({ value: formatNumber(sentCount), label: t('messages.statuses.sent') });
  if (openedCount > 0) statistics.push({ value: formatNumber(openedCount), label: t('messages.statuses.opened') });
  statistics.push({
    value: formatNumber(skippedCount),
    label: t('messages.skipped'),
    color: skippedCount > 0 ? 'warning' : 'text',
  });

  return (
    <Screen
      header={<FlowHeader step="summary" onClose={navigation.goBack} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        picture={outcome === 'nothingSent' ? 'speaker-notes-off' : 'check'}
        tone={outcome === 'nothingSent' ? 'warning' : 'success'}
        title={t(`messages.summary.${outcome}.title`)}
        message={t(`messages.summary.${outcome}.message`)}
      >
        <StatisticsCard statistics={statistics} />
      </EmptyState>
    </Screen>
  );
}
