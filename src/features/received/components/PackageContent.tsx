import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactPreviewRow } from '../../../components/contactPreview/ContactPreviewRow';
import type { TransferPackage } from '../../../domain/transferPackage';
import { formatRelativeDayAndTime } from '../../../i18n/formatDates';
import { formatByteCount } from '../../../i18n/formatValues';
import { useServices } from '../../../store/services';
import { Banner } from '../../../ui/Banner';
import { BookCover } from '../../../ui/BookCover';
import { Card } from '../../../ui/Card';
import { CardList } from '../../../ui/CardList';
import { QueryView } from '../../../ui/QueryView';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { markPackageRead, readPackageContent } from '../services/packageActions';
import { KeepPackageCard } from './KeepPackageCard';

export function PackageContent({ receivedPackage }: { receivedPackage: TransferPackage }): ReactNode {
  const { id, peerName, itemCount, bytes, payloadPath, createdAt, isUnread } = receivedPackage;
  const { t } = useTranslation();
  const services = useServices();
  // The document never changes, so it is not read again after a commit.
  const contentQuery = useQuery({
    queryKey: ['packageContent', payloadPath],
    queryFn: ({ signal }) => readPackageContent(services, receivedPackage, { signal }),
    structuralSharing: false,
    gcTime: 0,
  });

  useEffect(() => {
    // A failure only leaves the package marked as new.
    if (isUnread) markPackageRead(services, id).catch(() => undefined);
  }, [services, id, isUnread]);

  const size = `${t('common.contactCount', { count: itemCount })} • ${formatByteCount(bytes)}`;
  const time = formatRelativeDayAndTime(createdAt, services.system.getCurrentTime());
  return (
    <QueryView query={contentQuery}>
      {(content) => (
        <CardList
          items={content.contacts}
          getKey={(_, index) => String(index)}
          renderItem={(contact) => <ContactPreviewRow contact={contact} />}
          header={
            <>
              <Card>
                <Row leading={<BookCover />} title={t('received.sender', { peerName })} subtitle={`${size}\n${time}`} />
              </Card>
              <KeepPackageCard receivedPackage={receivedPackage} content={content} />
              {itemCount > 0 ? (
                <Section title={t('received.contacts')} />
              ) : (
                <Banner message={t('received.noContacts')} />
              )}
            </>
          }
        />
      )}
    </QueryView>
  );
}
