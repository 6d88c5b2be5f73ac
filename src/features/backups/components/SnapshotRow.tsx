import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SnapshotReason } from '../../../domain/snapshot';
import { formatRelativeDayAndTime } from '../../../i18n/formatDates';
import { formatByteCount } from '../../../i18n/formatValues';
import { useServices } from '../../../store/services';
import { Icon, IconCircle, type IconName } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import type { Tone } from '../../../ui/theme/colors';
import { useAction } from '../../../ui/useAction';
import { useSnapshotActions } from '../hooks/useSnapshotActions';
import type { SnapshotEntry } from '../services/snapshotEntries';

const ICON_BY_REASON: Record<SnapshotReason, { name: IconName; tone: Tone }> = {
  manual: { name: 'bookmark', tone: 'primary' },
  daily: { name: 'today', tone: 'success' },
  beforeDelete: { name: 'delete', tone: 'danger' },
  beforeRestore: { name: 'restore', tone: 'warning' },
  beforeMerge: { name: 'merge', tone: 'purple' },
  beforeDeviceWrite: { name: 'smartphone', tone: 'indigo' },
};

export function SnapshotRow({ entry }: { entry: SnapshotEntry }): ReactNode {
  const { label, reason, contactCount, byteCount, createdAt } = entry.snapshot;
  const { t } = useTranslation();
  const { system } = useServices();
  const { showActions } = useSheets();
  const actions = useSnapshotActions(entry);
  const title = label || t(`backups.reasons.${reason}`);
  const bookName = entry.book ? entry.bookName : t('backups.deletedBook', { name: entry.bookName });
  const details = [
    `${bookName} • ${t('common.contactCount', { count: contactCount })}`,
    `${formatRelativeDayAndTime(createdAt, system.getCurrentTime())} • ${formatByteCount(byteCount)}`,
  ];
  const showMenu = useAction(() => showActions({ title, message: details.join('\n'), actions }));
  return (
    <Row
      leading={<IconCircle {...ICON_BY_REASON[reason]} />}
      title={title}
      subtitle={details.join('\n')}
      trailing={<Icon name="more-vert" />}
      accessibilityLabel={[title, ...details].join(', ')}
      onPress={showMenu.run}
    />
  );
}
