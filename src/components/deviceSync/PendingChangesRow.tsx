import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../domain/book';
import { useAppNavigation } from '../../navigation/navigation';
import { usePendingChanges } from '../../store/deviceContacts';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../../ui/theme/metrics';
import { createStyleHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

interface PendingChangesRowProps {
  book: AddressBook;
  /** The side on which a line separates the row from its neighbor. */
  dividerEdge?: 'top' | 'bottom';
}

/** Leads to the changes that are not on the phone yet. It renders nothing unless `book` is local and has some. */
export function PendingChangesRow({ book, dividerEdge = 'bottom' }: PendingChangesRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  // A covered screen does not recount, because a write to the device commits many times.
  const isFocused = useIsFocused();
  const { data } = usePendingChanges(book.isLocal && isFocused);
  if (!book.isLocal || !data || data.changeCount <= 0) return null;

  const message = t('deviceContacts.pending.count', { count: data.changeCount });
  const actionLabel = t(data.isWriteUnfinished ? 'deviceContacts.pending.resume' : 'deviceContacts.pending.review');
  return (
    <Touchable
      role="button"
      aria-label={`${message}, ${actionLabel}`}
      feedback="highlight"
      onPress={() => navigation.navigate('DeviceWrite', { bookId: book.id })}
      style={[styles.row, styles[dividerEdge]]}
    >
      <Icon name={data.isWriteUnfinished ? 'sync-problem' : 'sync'} size={20} color="warning" />
      <Text
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Text variant="label" color="primary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {actionLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  top: { borderTopWidth: 1, borderTopColor: colors.divider },
  bottom: { borderBottomWidth: 1, borderBottomColor: colors.border },
  message: { flex: 1 },
}));
