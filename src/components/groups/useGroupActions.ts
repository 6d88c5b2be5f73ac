import { useTranslation } from 'react-i18next';
import { listGroups } from '../../database/groups';
import type { Group } from '../../domain/group';
import { addGroupMembers, createGroup, discardGroup, removeGroupMembers } from '../../services/groups';
import { useServices } from '../../store/services';
import { useSheets } from '../../ui/sheets/useSheets';
import { useToasts } from '../../ui/toasts/ToastProvider';
import { validateGroupName } from '../pickers/nameValidation';

interface GroupActions {
  /** Asks for a name. Resolves false on cancel. */
  promptNewGroup: (bookId: string, memberIds?: readonly string[]) => Promise<boolean>;
  addMembers: (group: Group, contactIds: readonly string[]) => Promise<void>;
  removeMembers: (group: Group, contactIds: readonly string[]) => Promise<void>;
}

/** Each action confirms its change with a toast that offers Undo. */
export function useGroupActions(): GroupActions {
  const { t } = useTranslation();
  const services = useServices();
  const { promptText } = useSheets();
  const { showToast } = useToasts();

  async function promptNewGroup(bookId: string, memberIds: readonly string[] = []): Promise<boolean> {
    const existingNames = (await listGroups(services.database, bookId)).map((group) => group.name);
    const count = memberIds.length;
    const chosenName = await promptText({
      title: t('groups.newGroup'),
      label: t('groups.groupName'),
      confirmLabel: t('common.create'),
      validate: (name) => validateGroupName(name, existingNames),
      async onSubmit(name) {
        const groupId = await createGroup(services, bookId, name, memberIds);
        const message = count > 0 ? t('groups.added', { count, name }) : t('common.created', { name });
        showToast(message, { undo: () => discardGroup(services, groupId) });
      },
    });
    return chosenName !== undefined;
  }

  async function addMembers({ id, name }: Group, contactIds: readonly string[]): Promise<void> {
    const addedIds = await addGroupMembers(services, id, contactIds);
    if (addedIds.length === 0) return showToast(t('groups.alreadyMembers', { name }));
    showToast(t('groups.added', { count: addedIds.length, name }), {
      undo: () => removeGroupMembers(services, id, addedIds),
    });
  }

  async function removeMembers({ id, name }: Group, contactIds: readonly string[]): Promise<void> {
    await removeGroupMembers(services, id, contactIds);
    showToast(t('groups.removed', { count: contactIds.length, name }), {
      undo: () => addGroupMembers(services, id, contactIds),
    });
  }

  return { promptNewGroup, addMembers, removeMembers };
}
