import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { COMPACT_MAX_FONT_SCALE } from './theme/metrics';
import { Touchable } from './Touchable';

interface RoundActionProps {
  icon: IconName;
  tone: Tone;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A tinted icon over a label. Several share the width of a row. */
export function RoundAction({ icon, tone, label, isDisabled, onPress }: RoundActionProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, isDisabled && styles.disabledAction]}
    >
      <IconCircle name={icon} tone={tone} size={46} />
      <Text variant="badge" color="textSecondary" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 6 },
  disabledAction: { opacity: 0.4 },
});
