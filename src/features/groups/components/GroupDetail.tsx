import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactList } from '../../../components/contactList/ContactList';
import { useGroupActions } from '../../../components/groups/useGroupActions';
import { useContactPicker } from '../../../components/pickers/useContactPicker';
import { SelectButton } from '../../../components/selection/SelectButton';
import { SelectionScreen } from '../../../components/selection/SelectionScreen';
import type { SelectionAction } from '../../../components/selection/useSelectionActions';
import type { ContactSummary } from '../../../domain/contact';
import type { Group } from '../../../domain/group';
import { formatDisplayName } from '../../../i18n/formatValues';
import { useAppNavigation } from '../../../navigation/navigation';
import { createFilterSource, useContactList } from '../../../store/contactList';
import { useSelectionStore } from '../../../store/selection';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { IconButton } from '../../../ui/IconButton';
import { Section } from '../../../ui/Section';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAction } from '../../../ui/useAction';
import { useGroupMenu } from '../hooks/useGroupMenu';
import { GroupActionsCard } from './GroupActionsCard';

function RemoveMemberButton({ group, contact }: { group: Group; contact: ContactSummary }): ReactNode {
  const { t } = useTranslation();
  const { askConfirmation } = useSheets();
  const { removeMembers } = useGroupActions();
  const name = formatDisplayName(contact.displayName);

  // Without the confirmation, the second half of a double tap would remove the member whose row moves up.
  const removeMember = useAction(async () => {
    const isConfirmed = await askConfirmation({
      icon: 'group-remove',
      title: t('groups.removeTitle', { name }),
      message: t('groups.removeMessage', { name: group.name }),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await removeMembers(group, [contact.id]);
  });

  return (
    <IconButton icon="remove-circle-outline" label={t('groups.removeMember', { name })} onPress={removeMember.run} />
  );
}

export function GroupDetail({ group }: { group: Group }): ReactNode {
  const { id: groupId, bookId, name, memberCount } = group;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickContacts = useContactPicker();
  const { addMembers, removeMembers } = useGroupActions();
  const list = useContactList(createFilterSource({ bookId, groupId }));
  const selectionStore = useSelectionStore();
  const openMenu = useAction(useGroupMenu(navigation.goBack));

  const pickMembers = useAction(async () => {
    const contactIds = await pickContacts({
      title: t('groups.addMembers'),
      confirmLabel: t('common.add'),
      filter: { bookId, excludedGroupId: groupId },
    });
    if (contactIds) await addMembers(group, contactIds);
  });

  const removeAction: SelectionAction = {
    label: t('groups.removeFromGroup'),
    icon: 'group-remove',
    async run({ contactIds }) {
      await removeMembers(group, contactIds);
      return true;
    },
  };

  const headerActions = (
    <>
      <IconButton icon="person-add-alt" color="accent" label={t('groups.addMembers')} onPress={pickMembers.run} />
      <IconButton
        icon="more-vert"
        color="accent"
        label={t('common.actionsFor', { name })}
        onPress={() => openMenu.run(group)}
      />
    </>
  );
  const listHeader = memberCount > 0 && (
    <>
      <GroupActionsCard group={group} />
      <Section
        variant="heading"
        title={t('groups.memberCount', { count: memberCount })}
        trailing={<SelectButton selectionStore={selectionStore} />}
      />
    </>
  );
  return (
    <SelectionScreen
      bookId={bookId}
      list={list}
      selectionStore={selectionStore}
      extraActions={[removeAction]}
      header={<StackHeader title={name} actions={headerActions} />}
    >
      <ContactList
        list={list}
        selectionStore={selectionStore}
        header={listHeader}
        renderRowAction={(contact) => <RemoveMemberButton group={group} contact={contact} />}
        onOpenContact={(contactId) => navigation.navigate('ContactDetail', { contactId })}
        emptyState={
          <EmptyState picture="group-add" title={t('groups.noMembers.title')} message={t('groups.noMembers.message')}>
            <Button label={t('contactList.choose')} onPress={pickMembers.run} />
          </EmptyState>
        }
      />
    </SelectionScreen>
  );
}
