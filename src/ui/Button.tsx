import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { RADIUS, SPACING } from './theme/metrics';
import { useColors } from './theme/theme';
import { Touchable } from './Touchable';

const PALETTE_BY_VARIANT = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', border: 'fill', foreground: 'text' },
  tonal: { background: 'primaryTint', border: 'primaryTint', foreground: 'primary' },
  danger: { background: 'danger', border: 'danger', foreground: 'onPrimary' },
  dangerOutline: { background: 'surface', border: 'danger', foreground: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTE_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, foreground } = PALETTE_BY_VARIANT[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="title" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
