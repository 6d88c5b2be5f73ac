import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../../../domain/book';
import { joinNonEmpty } from '../../../../domain/text';
import type { PackageRequest } from '../../../../domain/transferPackage';
import { formatByteCount } from '../../../../i18n/formatValues';
import { Banner } from '../../../../ui/Banner';
import { BookCover } from '../../../../ui/BookCover';
import { Card } from '../../../../ui/Card';
import { Icon } from '../../../../ui/Icon';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { Text } from '../../../../ui/Text';
import { TextButton } from '../../../../ui/TextButton';
import {
  estimateBluetoothSeconds,
  estimateByteCount,
  isSlowOverBluetooth,
  LARGE_PACKAGE_BYTE_COUNT,
  type ScopeEstimate,
} from '../../services/estimates';
import { formatDuration } from '../../services/transferText';

interface PackageCardProps {
  book: AddressBook;
  request: PackageRequest;
  estimate: ScopeEstimate;
  onChangeOptions: (options: Partial<PackageRequest>) => void;
  onChangeScope?: () => void;
}

function DurationNotice({ byteCount }: { byteCount: number }): ReactNode {
  const { t } = useTranslation();
  const duration = formatDuration(estimateBluetoothSeconds(byteCount));
  if (byteCount > LARGE_PACKAGE_BYTE_COUNT) {
    return <Banner tone="warning" message={t('transfer.send.largeEstimate', { duration })} />;
  }
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {t(isSlowOverBluetooth(byteCount) ? 'transfer.send.slowEstimate' : 'transfer.send.estimate', { duration })}
    </Text>
  );
}

/** What is sent, with its options and its estimated size and duration. */
export function PackageCard({ book, request, estimate, onChangeOptions, onChangeScope }: PackageCardProps): ReactNode {
  const { t } = useTranslation();
  const byteCount = estimateByteCount(estimate, request);
  const isWholeBook = request.scope.kind === 'book';
  const isEmpty = estimate.contactCount === 0;
  const contactCountText = t('common.contactCount', { count: estimate.contactCount });
  const description = isWholeBook ? contactCountText : t('transfer.send.fromBook', { name: book.name });
  const changeButton = onChangeScope && (
    <TextButton label={t('common.change')} accessibilityLabel={t('transfer.send.change')} onPress={onChangeScope} />
  );

  return (
    <Section title={t('transfer.send.what')}>
      <Card>
        <Row
          leading={<BookCover book={book} />}
          title={isWholeBook ? book.name : contactCountText}
          subtitle={joinNonEmpty([description, isEmpty ? null : formatByteCount(byteCount)], ' • ')}
          action={changeButton}
        />
        {!isEmpty && (
          <SwitchRow
            leading={<Icon name="image" />}
            title={t('transfer.send.includePhotos')}
            subtitle={t('transfer.send.photoCount', { count: estimate.photoCount })}
            isOn={request.includePhotos}
            onChange={(includePhotos) => onChangeOptions({ includePhotos })}
          />
        )}
        {!isEmpty && (
          <SwitchRow
            leading={<Icon name="notes" />}
            title={t('transfer.send.includeNotes')}
            isOn={request.includeNotes}
            onChange={(includeNotes) => onChangeOptions({ includeNotes })}
          />
        )}
      </Card>
      {isEmpty ? (
        <Banner tone="warning" message={t('transfer.send.empty')} />
      ) : (
        <DurationNotice byteCount={byteCount} />
      )}
    </Section>
  );
}
