import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SelectionStore } from '../../store/selection';
import { TextButton } from '../../ui/TextButton';

/** Enters and leaves selection mode without a long press. */
export function SelectButton({ selectionStore }: { selectionStore: SelectionStore }): ReactNode {
  const { t } = useTranslation();
  const { isSelecting, selectIds, endSelection } = useStore(selectionStore);
  return isSelecting ? (
    <TextButton label={t('common.done')} onPress={endSelection} />
  ) : (
    <TextButton label={t('contactList.select')} onPress={() => selectIds([])} />
  );
}
