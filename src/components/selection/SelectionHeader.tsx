import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { ContactListState } from '../../store/contactList';
import { useServices } from '../../store/services';
import { StackHeader } from '../../ui/headers/StackHeader';
import { IconButton } from '../../ui/IconButton';
import { TextButton } from '../../ui/TextButton';
import { useAction } from '../../ui/useAction';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useSelectionActions, type SelectionAction, type SelectionTarget } from './useSelectionActions';

/** Below this window width at the default text size, "Select all" is an icon, which leaves room for the count. */
const MIN_LABELED_WIDTH = 375;

export interface SelectionHeaderProps extends SelectionTarget {
  list: ContactListState;
  /** The screen's own entries of the overflow menu. */
  extraActions?: readonly SelectionAction[];
}

export function SelectionHeader({ bookId, selectionStore, list, extraActions = [] }: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const { selectedIds, selectIds, endSelection } = useStore(selectionStore);
  const { showMenu } = useSelectionActions({ bookId, selectionStore });
  const title = t('common.selectedCount', { count: selectedIds.size });
  const isAllSelected = selectedIds.size === list.contactCount;
  useAnnouncement(title);

  const openMenu = useAction(() => showMenu(extraActions));
  const toggleAll = useAction(async () => {
    const contactIds = isAllSelected ? [] : await list.source.readIds(database);
    if (selectionStore.getState().isSelecting) selectIds(contactIds);
  });

  const toggleProps = { label: t(isAllSelected ? 'common.deselectAll' : 'common.selectAll'), onPress: toggleAll.run };
  const actions = (
    <>
      {width >= MIN_LABELED_WIDTH * fontScale ? (
        <TextButton {...toggleProps} />
      ) : (
        <IconButton {...toggleProps} icon={isAllSelected ? 'remove-done' : 'done-all'} color="accent" />
      )}
      <IconButton icon="more-vert" color="accent" label={t('selection.moreActions')} onPress={openMenu.run} />
    </>
  );
  return <StackHeader title={title} leading="close" onLeadingPress={endSelection} actions={actions} />;
}
