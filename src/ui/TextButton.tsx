import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers when it needs its surroundings to make sense. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  size?: 'small' | 'large';
  color?: ColorName;
  align?: 'flex-start' | 'center';
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  size = 'small',
  color = 'primary',
  align = 'center',
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { alignSelf: align, justifyContent: align }]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === 'large' ? 'title' : 'label'}
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
