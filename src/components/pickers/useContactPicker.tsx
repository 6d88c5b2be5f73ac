import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ContactFilter } from '../../database/contactLists';
import { createFilterSource, useContactList } from '../../store/contactList';
import { useSelectionStore } from '../../store/selection';
import { useServices } from '../../store/services';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { Screen } from '../../ui/Screen';
import { ConfirmButtons } from '../../ui/sheets/ConfirmButtons';
import { FullSheetHeader } from '../../ui/sheets/FullSheetHeader';
import { useSheets } from '../../ui/sheets/useSheets';
import { TextButton } from '../../ui/TextButton';
import { useAction } from '../../ui/useAction';
import { ContactList } from '../contactList/ContactList';
import { NoMatchesState } from '../contactList/NoMatchesState';

interface ContactPickerRequest {
  title: string;
  confirmLabel: string;
  filter: Omit<ContactFilter, 'text'>;
  initialIds?: readonly string[];
}

function ContactPicker({
  title,
  confirmLabel,
  filter,
  initialIds = [],
  onClose,
}: ContactPickerRequest & { onClose: (contactIds?: string[]) => void }): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const [text, setText] = useState('');
  const source = createFilterSource({ ...filter, text });
  const list = useContactList(source);
  const selectionStore = useSelectionStore(initialIds);
  const { selectedIds, selectIds } = useStore(selectionStore);
  const isAllSelected = text === '' && selectedIds.size === list.contactCount;
  const toggleAll = useAction(async () =>
    selectIds(isAllSelected ? [] : [...selectedIds, ...(await source.readIds(database))]),
  );

  const toggleAllButton = list.contactCount !== 0 && (
    <TextButton label={t(isAllSelected ? 'common.deselectAll' : 'common.selectAll')} onPress={toggleAll.run} />
  );
  const header = (
    <FullSheetHeader
      title={title}
      message={t('common.selectedCount', { count: selectedIds.size })}
      action={toggleAllButton}
    >
      <SearchField placeholder={t('contactList.searchPlaceholder')} value={text} onChangeText={setText} />
    </FullSheetHeader>
  );
  const emptyState = text ? (
    <NoMatchesState filterText={text} onClear={() => setText('')} />
  ) : (
    <EmptyState
      picture="people"
      title={t('contactList.noCandidates.title')}
      message={t('contactList.noCandidates.message')}
    />
  );
  return (
    <Screen
      header={header}
      footer={
        <ConfirmButtons
          label={confirmLabel}
          isDisabled={selectedIds.size === 0}
          onPress={() => onClose([...selectedIds])}
          onCancel={onClose}
        />
      }
    >
      <ContactList list={list} selectionStore={selectionStore} emptyState={emptyState} />
    </Screen>
  );
}

/** Returns a function that shows a searchable picker and resolves with the chosen ids, or undefined on cancel. */
export function useContactPicker(): (request: ContactPickerRequest) => Promise<string[] | undefined> {
  const { openSheet } = useSheets();
  return (request) => openSheet((close) => <ContactPicker {...request} onClose={close} />, { size: 'full' });
}
