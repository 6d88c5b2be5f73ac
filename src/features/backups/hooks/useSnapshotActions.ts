import { useTranslation } from 'react-i18next';
import { useDeleteConfirmation } from '../../../components/deletion/useDeleteConfirmation';
import { useFileExport } from '../../../components/fileExport/useFileExport';
import { useRestoreSnapshot } from '../../../components/useRestoreSnapshot';
import { useAppNavigation } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { useSheets, type SheetAction } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { deleteSnapshot, writeSnapshotFiles } from '../services/snapshotActions';
import type { SnapshotEntry } from '../services/snapshotEntries';

export function useSnapshotActions({ snapshot, book, bookName: name, isLastCopy }: SnapshotEntry): SheetAction[] {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { askConfirmation } = useSheets();
  const { showToast } = useToasts();
  const confirmDeletion = useDeleteConfirmation();
  const exportFiles = useFileExport();
  const restoreWithProgress = useRestoreSnapshot(name);

  async function handleRestore(): Promise<void> {
    const restoredCount = t('common.contactCount', { count: snapshot.contactCount });
    const currentCount = book && t('common.contactCount', { count: book.contactCount });
    const isConfirmed = await askConfirmation({
      icon: 'restore',
      tone: 'warning',
      title: t('backups.restore.title', { name }),
      message: currentCount
        ? t('backups.restore.message', { currentCount, restoredCount })
        : t('backups.restore.deletedBookMessage', { restoredCount }),
      confirmLabel: t('common.restore'),
    });
    if (!isConfirmed) return;
    const undoSnapshot = await restoreWithProgress(snapshot);
    showToast(t('backups.restore.done', { name }), {
      undo: undoSnapshot ? () => restoreWithProgress(undoSnapshot) : undefined,
    });
    // This snapshot holds the phone's contacts, so the restore is complete only once they are written back.
    if (snapshot.reason === 'beforeDeviceWrite') navigation.navigate('DeviceWrite', { bookId: snapshot.bookId });
  }

  function handleMerge(): void {
    const sourceDescription = t('backups.merge.source', { name });
    navigation.navigate('Merge', { documentPath: snapshot.filePath, sourceDescription, targetBookId: book?.id });
  }

  function handleExport(): Promise<void> {
    return exportFiles('abook', (format, options) => writeSnapshotFiles(services, snapshot, format, options));
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('backups.delete.title'),
      message: isLastCopy ? t('backups.delete.lastCopyMessage', { name }) : t('backups.delete.message'),
      contactCount: isLastCopy ? snapshot.contactCount : 0,
    });
    if (!isConfirmed) return;
    await deleteSnapshot(services, snapshot);
    showToast(t('backups.delete.done'));
  }

  const restoreHint = t(book ? 'backups.restore.hint' : 'backups.restore.deletedBookHint');
  return [
    { label: t('common.restore'), description: restoreHint, icon: 'restore', run: handleRestore },
    { label: t('merge.action'), description: t('backups.merge.hint'), icon: 'merge', run: handleMerge },
    { label: t('common.export'), description: t('backups.exportHint'), icon: 'ios-share', run: handleExport },
    { label: t('common.delete'), icon: 'delete', tone: 'danger', run: handleDelete },
  ];
}
