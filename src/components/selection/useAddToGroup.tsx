import { useTranslation } from 'react-i18next';
import { listGroups } from '../../database/groups';
import type { Group } from '../../domain/group';
import { useServices } from '../../store/services';
import type { SheetOption } from '../../ui/sheets/OptionSheet';
import { useSheets } from '../../ui/sheets/useSheets';
import { GroupAvatar } from '../groups/GroupAvatar';
import { useGroupActions } from '../groups/useGroupActions';

/** Returns a function that adds contacts to an existing or a new group. It resolves false on cancel. */
export function useAddToGroup(): (bookId: string, contactIds: readonly string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { database } = useServices();
  const { chooseOption } = useSheets();
  const { addMembers, promptNewGroup } = useGroupActions();

  function toOption(group: Group): SheetOption<Group> {
    const description = t('groups.memberCount', { count: group.memberCount });
    return { value: group, label: group.name, description, leading: <GroupAvatar name={group.name} /> };
  }

  return async function addToGroup(bookId, contactIds) {
    const groups = await listGroups(database, bookId);
    if (groups.length === 0) return promptNewGroup(bookId, contactIds);
    const choice = await chooseOption<Group | 'newGroup'>({
      title: t('selection.addToGroup'),
      options: [{ value: 'newGroup', label: t('groups.newGroup'), icon: 'add' }, ...groups.map(toOption)],
    });
    if (choice === undefined) return false;
    if (choice === 'newGroup') return promptNewGroup(bookId, contactIds);
    await addMembers(choice, contactIds);
    return true;
  };
}
