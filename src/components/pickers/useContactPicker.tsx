import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ContactFilter } from '../../database/contactLists';
import { createFilterSource, useContactList } from '../../store/contactList';
import { useSelectionStore } from '../../store/selection';
import { useServices } from '../../store/services';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/fields/SearchField';
import { Screen } from '../../ui/Screen';
import { ConfirmButtons } from '../../ui/sheets/ConfirmButtons';
import { SheetHeading } from '../../ui/sheets/SheetHeading';
import { useSheets } from '../../ui/sheets/useSheets';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';
import { createStyleHook } from '../../ui/theme/theme';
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
  const styles = useStyles();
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

  const header = (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <View style={styles.title}>
          <SheetHeading title={title} message={t('common.selectedCount', { count: selectedIds.size })} />
        </View>
        {list.contactCount !== 0 && (
          <TextButton label={t(isAllSelected ? 'common.deselectAll' : 'common.selectAll')} onPress={toggleAll.run} />
        )}
      </View>
      <SearchField placeholder={t('contactList.searchPlaceholder')} value={text} onChangeText={setText} />
    </View>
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

const useStyles = createStyleHook((colors) => ({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleLine: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
}));
