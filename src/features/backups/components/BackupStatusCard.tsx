import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AddressBook } from '../../../domain/book';
import type { Snapshot } from '../../../domain/snapshot';
import { formatRelativeDayAndTime } from '../../../i18n/formatDates';
import { useServices } from '../../../store/services';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { RowContent } from '../../../ui/RowContent';
import { SPACING } from '../../../ui/theme/metrics';
import { listChangedBooks } from '../services/dailySnapshots';

interface BackupStatusCardProps {
  books: readonly AddressBook[];
  /** Newest first. */
  snapshots: readonly Snapshot[];
  /** The card's buttons. */
  children: ReactNode;
}

export function BackupStatusCard({ books, snapshots, children }: BackupStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const changedBookCount = listChangedBooks(books, snapshots).length;
  const isUpToDate = changedBookCount === 0;
  const time = snapshots[0] && formatRelativeDayAndTime(snapshots[0].createdAt, system.getCurrentTime());
  return (
    <Card variant="padded">
      <View style={styles.status}>
        <RowContent
          leading={
            <IconCircle
              name={isUpToDate ? 'verified-user' : 'update'}
              tone={isUpToDate ? 'success' : 'warning'}
              size={48}
            />
          }
          title={isUpToDate ? t('backups.status.upToDate') : t('backups.status.changed', { count: changedBookCount })}
          subtitle={time && t('backups.status.latest', { time })}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md } });
