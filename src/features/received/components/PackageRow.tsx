import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinNonEmpty } from '../../../domain/text';
import type { TransferPackage } from '../../../domain/transferPackage';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { useAppNavigation } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { Badge } from '../../../ui/Badge';
import { BookCover } from '../../../ui/BookCover';
import { Row } from '../../../ui/Row';
import { getPackageName } from '../services/packageActions';

export function PackageRow({ receivedPackage }: { receivedPackage: TransferPackage }): ReactNode {
  const { id, peerName, itemCount, createdAt, isUnread } = receivedPackage;
  const { t } = useTranslation();
  const { system } = useServices();
  const navigation = useAppNavigation();
  const name = getPackageName(receivedPackage);
  const sender = t('received.sender', { peerName });
  const details = `${t('common.contactCount', { count: itemCount })} • ${formatRelativeDay(createdAt, system.getCurrentTime())}`;
  return (
    <Row
      leading={<BookCover />}
      title={name}
      subtitle={`${sender}\n${details}`}
      trailing={isUnread && <Badge label={t('received.unread')} />}
      hasChevron
      accessibilityLabel={joinNonEmpty([name, isUnread ? t('received.unread') : '', sender, details], ', ')}
      onPress={() => navigation.navigate('ReceivedPackage', { packageId: id })}
    />
  );
}
