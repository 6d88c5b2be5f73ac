import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { getRowLabel, ROW_LAYOUT, RowContent, useHasRoomForLeading, type RowContentProps } from './RowContent';
import { SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

export interface RowProps extends RowContentProps {
  /** Passive content at the end, such as a badge. */
  trailing?: ReactNode;
  /** A control at the end. It sits outside the row's own target, so that screen readers reach it. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Give the reason in `subtitle`. */
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row({
  leading,
  trailing,
  action,
  hasChevron,
  isDisabled,
  accessibilityLabel,
  onPress,
  onLongPress,
  ...contentProps
}: RowProps): ReactNode {
  const hasRoomForLeading = useHasRoomForLeading();
  const style = [ROW_LAYOUT, styles.main, Boolean(action) && styles.mainBesideAction];
  const content = (
    <>
      <RowContent
        {...contentProps}
        leading={hasRoomForLeading && leading}
        titleColor={isDisabled ? 'textSecondary' : contentProps.titleColor}
      />
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="iconMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role="button"
          aria-label={accessibilityLabel ?? getRowLabel(contentProps)}
          feedback={action ? 'fade' : 'highlight'}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  mainBesideAction: { paddingRight: SPACING.xs },
  action: { paddingRight: SPACING.md },
});
