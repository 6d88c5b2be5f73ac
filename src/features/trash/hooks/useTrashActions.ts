import { useTranslation } from 'react-i18next';
import { useDeleteConfirmation } from '../../../components/deletion/useDeleteConfirmation';
import { summarizeTrash } from '../../../database/trash';
import { joinNonEmpty } from '../../../domain/text';
import type { TrashItem, TrashSummary } from '../../../domain/trash';
import { formatRelativeDayAndTime } from '../../../i18n/formatDates';
import { formatPhone } from '../../../i18n/formatValues';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { emptyTrash, purgeTrashItem, restoreAllTrash, restoreTrashItem } from '../services/trashActions';

interface TrashActions {
  showItemMenu: (item: TrashItem, name: string) => Promise<void>;
  confirmRestoreAll: () => Promise<void>;
  confirmEmptyTrash: () => Promise<void>;
}

export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const services = useServices();
  const { askConfirmation, showActions } = useSheets();
  const { showToast } = useToasts();
  const confirmDeletion = useDeleteConfirmation();

  async function handleRestore(item: TrashItem, name: string): Promise<void> {
    await restoreTrashItem(services, item);
    showToast(t('trash.restored', { name, bookName: item.bookName }));
  }

  async function handlePurge(item: TrashItem, name: string): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('trash.purgeTitle', { name }),
      message: t('trash.purgeMessage'),
      contactCount: item.kind === 'contact' ? 1 : 0,
    });
    if (!isConfirmed) return;
    await purgeTrashItem(services, item);
    showToast(t('trash.purged', { name }));
  }

  function showItemMenu(item: TrashItem, name: string): Promise<void> {
    const time = formatRelativeDayAndTime(item.deletedAt, services.system.getCurrentTime());
    return showActions({
      title: name,
      message: joinNonEmpty([formatPhone(item.subtitle), t('trash.deletedFrom', { name: item.bookName, time })], '\n'),
      actions: [
        {
          label: t('common.restore'),
          description: item.isBookDeleted ? t('trash.revivesBook', { name: item.bookName }) : undefined,
          icon: 'restore-from-trash',
          run: () => handleRestore(item, name),
        },
        { label: t('trash.purge'), icon: 'delete-forever', tone: 'danger', run: () => handlePurge(item, name) },
      ],
    });
  }

  async function confirmRestoreAll(): Promise<void> {
    const count = (await summarizeTrash(services.database)).itemCount;
    const isConfirmed = await askConfirmation({
      icon: 'restore-from-trash',
      title: t('trash.restoreAllTitle', { count }),
      message: t('trash.restoreAllMessage'),
      confirmLabel: t('common.restore'),
    });
    if (!isConfirmed) return;
    await restoreAllTrash(services);
    showToast(t('trash.restoredAll', { count }));
  }

  function describeItems({ itemCount, contactCount }: TrashSummary): string {
    const contacts = t('common.contactCount', { count: contactCount });
    const groups = t('groups.groupCount', { count: itemCount - contactCount });
    if (contactCount === itemCount) return contacts;
    return contactCount === 0 ? groups : t('trash.contactsAndGroups', { contacts, groups });
  }

  async function confirmEmptyTrash(): Promise<void> {
    const summary = await summarizeTrash(services.database);
    const isConfirmed = await confirmDeletion({
      title: t('trash.emptyTrashTitle'),
      message: t('trash.emptyTrashMessage', { items: describeItems(summary) }),
      contactCount: summary.contactCount,
    });
    if (!isConfirmed) return;
    await emptyTrash(services, summary);
    showToast(t('trash.emptied'));
  }

  return { showItemMenu, confirmRestoreAll, confirmEmptyTrash };
}
