import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ContactSummary } from '../../domain/contact';
import { joinNonEmpty } from '../../domain/text';
import { formatDisplayName, formatPhone } from '../../i18n/formatValues';
import type { SelectionStore } from '../../store/selection';
import { CheckMark } from '../../ui/ChoiceRow';
import { playHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { ROW_LAYOUT, RowContent } from '../../ui/RowContent';
import { SPACING } from '../../ui/theme/metrics';
import { createStyleHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { ContactAvatar } from '../ContactAvatar';

interface ContactRowProps {
  contact: ContactSummary;
  selectionStore: SelectionStore;
  isHighlighted: boolean;
  /** A control at the end of the row, outside of selection mode. */
  renderAction?: (contact: ContactSummary) => ReactNode;
  onOpen?: (contactId: string) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  selectionStore,
  isHighlighted,
  renderAction,
  onOpen,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelecting = useStore(selectionStore, (state) => state.isSelecting);
  const isSelected = useStore(selectionStore, (state) => state.selectedIds.has(contact.id));
  const title = formatDisplayName(contact.displayName);
  const subtitle = formatPhone(contact.subtitle);
  const hasAction = renderAction !== undefined && !isSelecting;

  function toggleSelection(): void {
    playHaptic(isSelecting ? 'selection' : 'longPress');
    selectionStore.getState().toggleId(contact.id);
  }

  return (
    <View style={[styles.container, hasAction && styles.besideAction]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={joinNonEmpty([title, subtitle, contact.isFavorite ? t('fields.names.isFavorite') : ''], ', ')}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={[{ name: 'longpress', label: t('contactList.select') }]}
        onAccessibilityAction={toggleSelection}
        feedback="highlight"
        onPress={isSelecting ? toggleSelection : () => onOpen?.(contact.id)}
        onLongPress={toggleSelection}
        style={[styles.row, hasAction && styles.besideAction, isHighlighted && !isSelecting && styles.highlightedRow]}
      >
        {isSelecting && <CheckMark isChecked={isSelected} />}
        <RowContent leading={<ContactAvatar contact={contact} />} title={title} subtitle={subtitle} maxLineCount={1} />
        {contact.isFavorite && <Icon name="star" size={18} color="favorite" />}
      </Touchable>
      {hasAction && renderAction(contact)}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { ...ROW_LAYOUT, flex: 1, minHeight: 62 },
  besideAction: { paddingRight: SPACING.xs },
  highlightedRow: { backgroundColor: colors.primaryTint },
}));
