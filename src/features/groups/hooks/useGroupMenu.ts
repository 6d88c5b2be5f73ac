import { useTranslation } from 'react-i18next';
import { useDeleteConfirmation } from '../../../components/deletion/useDeleteConfirmation';
import { validateGroupName } from '../../../components/pickers/nameValidation';
import { listGroups } from '../../../database/groups';
import type { Group } from '../../../domain/group';
import { renameGroup, restoreGroup, trashGroup } from '../../../services/groups';
import { useServices } from '../../../store/services';
import { useSettings } from '../../../store/settings';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';

/** Returns a function that shows the actions for a group and runs the chosen one. */
export function useGroupMenu(onDeleted?: () => void): (group: Group) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { trashRetentionDays } = useSettings();
  const { promptText, showActions } = useSheets();
  const { showToast } = useToasts();
  const confirmDeletion = useDeleteConfirmation();

  async function handleRename(group: Group): Promise<void> {
    const bookGroups = await listGroups(services.database, group.bookId);
    const existingNames = bookGroups.filter(({ id }) => id !== group.id).map((otherGroup) => otherGroup.name);
    const name = await promptText({
      title: t('groups.renameTitle'),
      label: t('groups.groupName'),
      confirmLabel: t('common.save'),
      initialText: group.name,
      validate: (newName) => validateGroupName(newName, existingNames),
      onSubmit: (newName) => renameGroup(services, group.id, newName),
    });
    if (name) showToast(t('common.renamed', { name }), { undo: () => renameGroup(services, group.id, group.name) });
  }

  async function handleDelete({ id, name }: Group): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('common.deleteTitle', { name }),
      message: t('groups.deleteMessage', { dayCount: trashRetentionDays }),
      contactCount: 0,
    });
    if (!isConfirmed) return;
    await trashGroup(services, id);
    showToast(t('groups.deleted', { name }), { undo: () => restoreGroup(services, id) });
    onDeleted?.();
  }

  return function showGroupMenu(group) {
    return showActions({
      title: group.name,
      actions: [
        { label: t('common.rename'), icon: 'edit', run: () => handleRename(group) },
        { label: t('groups.deleteGroup'), icon: 'delete', tone: 'danger', run: () => handleDelete(group) },
      ],
    });
  };
}
