import { useTranslation } from 'react-i18next';
import type { ContactScope } from '../../domain/book';
import { MAX_MERGE_CONTACT_COUNT } from '../../domain/duplicates/mergeRules';
import { useAppNavigation } from '../../navigation/navigation';
import type { SelectionStore } from '../../store/selection';
import type { IconName } from '../../ui/Icon';
import type { OptionAppearance } from '../../ui/sheets/OptionSheet';
import { useSheets } from '../../ui/sheets/useSheets';
import { useTrashContacts } from '../deletion/useTrashContacts';
import { useScopeActions } from '../useScopeActions';
import { useAddToGroup } from './useAddToGroup';
import { useRelocateContacts } from './useRelocateContacts';

type SelectionScope = Extract<ContactScope, { kind: 'selection' }>;

export interface SelectionAction extends OptionAppearance {
  icon: IconName;
  /** Resolves true when it has changed the contacts, which ends the selection. */
  run: (scope: SelectionScope) => Promise<boolean | void> | void;
}

export interface SelectionTarget {
  bookId: string;
  selectionStore: SelectionStore;
}

interface SelectionActions {
  barActions: SelectionAction[];
  runAction: (action: SelectionAction) => Promise<void>;
  /** Shows the overflow menu, which starts with `extraActions`, and runs the chosen action. */
  showMenu: (extraActions: readonly SelectionAction[]) => Promise<void>;
}

export function useSelectionActions({ bookId, selectionStore }: SelectionTarget): SelectionActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showActions } = useSheets();
  const addToGroup = useAddToGroup();
  const { messageAction, transferAction, printAction, exportAction } = useScopeActions();
  const relocateContacts = useRelocateContacts();
  const trashContacts = useTrashContacts();

  const barActions: SelectionAction[] = [
    { label: t('selection.addToGroup'), icon: 'group-add', run: ({ contactIds }) => addToGroup(bookId, contactIds) },
    messageAction,
    transferAction,
    printAction,
    { label: t('common.delete'), icon: 'delete', tone: 'danger', run: ({ contactIds }) => trashContacts(contactIds) },
  ];

  function listMenuActions(selectedCount: number): SelectionAction[] {
    const canMerge = selectedCount > 1 && selectedCount <= MAX_MERGE_CONTACT_COUNT;
    return [
      { label: t('selection.move.action'), icon: 'drive-file-move', run: (scope) => relocateContacts('move', scope) },
      { label: t('selection.copy.action'), icon: 'content-copy', run: (scope) => relocateContacts('copy', scope) },
      exportAction,
      {
        label: t('selection.merge'),
        icon: 'merge-type',
        isDisabled: !canMerge,
        description: canMerge ? undefined : t('selection.needsMergeableCount', { limit: MAX_MERGE_CONTACT_COUNT }),
        run: ({ contactIds }) => navigation.navigate('MergeSelection', { bookId, contactIds }),
      },
    ];
  }

  async function runAction(action: SelectionAction): Promise<void> {
    const { selectedIds, endSelection } = selectionStore.getState();
    if (await action.run({ kind: 'selection', bookId, contactIds: [...selectedIds] })) endSelection();
  }

  function showMenu(extraActions: readonly SelectionAction[]): Promise<void> {
    const count = selectionStore.getState().selectedIds.size;
    return showActions({
      title: t('common.selectedCount', { count }),
      message: count === 0 ? t('selection.needsOne') : undefined,
      actions: [...extraActions, ...listMenuActions(count)].map((action) => ({
        ...action,
        isDisabled: count === 0 || action.isDisabled,
        run: () => runAction(action),
      })),
    });
  }

  return { barActions, runAction, showMenu };
}
