import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDayAndTime } from '../../../i18n/formatDates';
import { useAppNavigation } from '../../../navigation/navigation';
import { useReceivedPackages } from '../../../store/packages';
import { useServices } from '../../../store/services';
import { useSnapshots } from '../../../store/snapshots';
import { useTrashItemCount } from '../../../store/trash';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';

export function StorageCard(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const navigation = useAppNavigation();
  const unreadCount = useReceivedPackages().data?.filter((receivedPackage) => receivedPackage.isUnread).length ?? 0;
  const unreadText = t('more.unreadCount', { count: unreadCount });
  const lastSnapshot = useSnapshots().data?.[0];
  const trashItemCount = useTrashItemCount().data ?? 0;
  return (
    <Card>
      <Row
        leading={<IconCircle name="move-to-inbox" tone="indigo" />}
        title={t('received.title')}
        subtitle={t('more.receivedCaption')}
        accessibilityLabel={unreadCount > 0 ? `${t('received.title')}, ${unreadText}` : undefined}
        trailing={unreadCount > 0 && <Badge label={unreadText} />}
        hasChevron
        onPress={() => navigation.navigate('Received')}
      />
      <Row
        leading={<IconCircle name="history" tone="success" />}
        title={t('backups.title')}
        subtitle={
          lastSnapshot
            ? t('backups.status.latest', {
                time: formatRelativeDayAndTime(lastSnapshot.createdAt, system.getCurrentTime()),
              })
            : t('backups.empty.title')
        }
        hasChevron
        onPress={() => navigation.navigate('Backups')}
      />
      <Row
        leading={<IconCircle name="delete" tone="danger" />}
        title={t('trash.title')}
        subtitle={trashItemCount > 0 ? t('trash.itemCount', { count: trashItemCount }) : t('more.noTrashItems')}
        hasChevron
        onPress={() => navigation.navigate('Trash')}
      />
    </Card>
  );
}
