import { useTranslation } from 'react-i18next';
import { restoreContacts, trashContacts } from '../../services/contacts';
import { useServices } from '../../store/services';
import { useSettings } from '../../store/settings';
import { useToasts } from '../../ui/toasts/ToastProvider';
import { useDeleteConfirmation } from './useDeleteConfirmation';

/** Returns a function that confirms, moves contacts to Trash and offers Undo. It resolves false on cancel. */
export function useTrashContacts(): (contactIds: readonly string[], displayName?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const { trashRetentionDays } = useSettings();
  const { showToast } = useToasts();
  const confirmDeletion = useDeleteConfirmation();

  return async function confirmAndTrashContacts(contactIds, displayName) {
    const count = contactIds.length;
    const isConfirmed = await confirmDeletion({
      title: displayName ? t('deletion.namedTitle', { name: displayName }) : t('deletion.title', { count }),
      message: t('deletion.message', { count, dayCount: trashRetentionDays }),
      contactCount: count,
    });
    if (!isConfirmed) return false;
    await trashContacts(services, contactIds);
    showToast(t('deletion.done', { count }), { undo: () => restoreContacts(services, contactIds) });
    return true;
  };
}
