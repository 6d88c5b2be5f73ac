import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAvatar } from '../../../components/ContactAvatar';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { getRemainingDayCount, type TrashItem } from '../../../domain/trash';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { formatDisplayName } from '../../../i18n/formatValues';
import { useServices } from '../../../store/services';
import { useSettings } from '../../../store/settings';
import { useTrashItem, type TrashListing } from '../../../store/trash';
import { Row } from '../../../ui/Row';
import { SkeletonRow } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { COMPACT_MAX_FONT_SCALE } from '../../../ui/theme/metrics';

const MAX_URGENT_DAY_COUNT = 3;

interface TrashRowProps {
  listing: TrashListing;
  itemIndex: number;
  onPress: (item: TrashItem, name: string) => void;
}

export function TrashRow({ listing, itemIndex, onPress }: TrashRowProps): ReactNode {
  const { t } = useTranslation();
  const currentTime = useServices().system.getCurrentTime();
  const { trashRetentionDays } = useSettings();
  const item = useTrashItem(listing, itemIndex);
  if (!item) return <SkeletonRow />;

  const isGroup = item.kind === 'group';
  const name = isGroup ? item.displayName : formatDisplayName(item.displayName);
  const origin = t(`trash.origin.${item.kind}`, {
    name: item.bookName,
    day: formatRelativeDay(item.deletedAt, currentTime),
  });
  const dayCount = getRemainingDayCount(item.deletedAt, currentTime, trashRetentionDays);
  const daysLeft = t('trash.daysLeft', { count: dayCount });
  return (
    <Row
      leading={isGroup ? <GroupAvatar name={name} /> : <ContactAvatar contact={item} />}
      title={name}
      subtitle={origin}
      maxLineCount={2}
      trailing={
        <Text
          variant="badge"
          color={dayCount <= MAX_URGENT_DAY_COUNT ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {daysLeft}
        </Text>
      }
      accessibilityLabel={[name, origin, daysLeft].join(', ')}
      onPress={() => onPress(item, name)}
    />
  );
}
