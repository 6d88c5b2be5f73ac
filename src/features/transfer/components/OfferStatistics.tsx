import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatByteCount, formatNumber } from '../../../i18n/formatValues';
import type { Offer } from '../../../protocol/messages';
import { StatisticsCard } from '../../../ui/StatisticsCard';

export function OfferStatistics({ offer: { itemCount, photoCount, byteCount } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatisticsCard
      statistics={[
        { value: formatNumber(itemCount), label: t('transfer.statistics.contacts', { count: itemCount }) },
        { value: formatNumber(photoCount), label: t('transfer.statistics.photos', { count: photoCount }) },
        { value: formatByteCount(byteCount), label: t('transfer.statistics.size') },
      ]}
    />
  );
}
