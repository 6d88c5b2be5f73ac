import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceOnlyPolicy } from '../../../domain/deviceSync/planDeviceWrite';
import { formatNumber } from '../../../i18n/formatValues';
import { Banner } from '../../../ui/Banner';
import { BookCover } from '../../../ui/BookCover';
import { Card } from '../../../ui/Card';
import { CardList } from '../../../ui/CardList';
import { Chip, ChipBar } from '../../../ui/Chip';
import { Row } from '../../../ui/Row';
import { StatisticsCard } from '../../../ui/StatisticsCard';
import type { DeviceWritePreview } from '../services/previewDeviceWrite';
import { groupPreviewItems, PREVIEW_CATEGORIES, type PreviewCategory } from '../services/previewItems';
import { PreviewItemRow } from './PreviewItemRow';

const STATISTICS = [
  { category: 'add', color: 'success' },
  { category: 'update', color: 'primary' },
  { category: 'deviceOnly', color: 'warning' },
] as const;

interface PreviewListProps {
  preview: DeviceWritePreview;
  policy: DeviceOnlyPolicy | null;
  /** Shown between the statistics and the contacts. */
  children: ReactNode;
}

export function PreviewList({ preview, policy, children }: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const { book } = preview;
  const [chosenCategory, setChosenCategory] = useState<PreviewCategory | null>(null);
  const itemsByCategory = useMemo(() => groupPreviewItems(preview, policy), [preview, policy]);
  const categories = PREVIEW_CATEGORIES.filter((category) => itemsByCategory[category].length > 0);
  // A change of `policy` can empty the chosen category.
  const shownCategory = categories.find((category) => category === chosenCategory);
  const allItems = useMemo(
    () => PREVIEW_CATEGORIES.flatMap((category) => itemsByCategory[category]),
    [itemsByCategory],
  );

  const header = (
    <>
      {preview.isResumed && <Banner tone="warning" icon="sync-problem" message={t('deviceContacts.preview.resumed')} />}
      <Card>
        <Row
          leading={<BookCover book={book} />}
          title={book.name}
          subtitle={t(
            book.isLocal ? 'deviceContacts.preview.changesSubtitle' : 'deviceContacts.preview.setAsLocalSubtitle',
          )}
        />
      </Card>
      <StatisticsCard
        statistics={STATISTICS.map(({ category, color }) => ({
          value: formatNumber(itemsByCategory[category].length),
          label: t(`deviceContacts.preview.filters.${category}`),
          color: categories.includes(category) ? color : 'textSecondary',
        }))}
      />
      {children}
      {categories.length > 1 && (
        <ChipBar>
          <Chip label={t('common.all')} isSelected={!shownCategory} onPress={() => setChosenCategory(null)} />
          {categories.map((category) => (
            <Chip
              key={category}
              label={t(`deviceContacts.preview.filters.${category}`)}
              isSelected={category === shownCategory}
              onPress={() => setChosenCategory(category)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
  const footer = (
    <>
      <Banner tone="success" message={t('deviceContacts.preview.snapshotNotice')} />
      <Banner icon="cloud-sync" message={t('deviceContacts.preview.accountsNotice')} />
    </>
  );

  return (
    <CardList
      items={shownCategory ? itemsByCategory[shownCategory] : allItems}
      getKey={(item, index) => `${item.action} ${index}`}
      renderItem={(item) => <PreviewItemRow item={item} />}
      header={header}
      footer={footer}
    />
  );
}
