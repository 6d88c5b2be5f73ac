import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

const MIN_ACTION_WIDTH = 52;

interface RoundActionProps {
  icon: IconName;
  tone: Tone;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A tinted icon over a label. */
export function RoundAction({ icon, tone, label, isDisabled, onPress }: RoundActionProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, { flexBasis: MIN_ACTION_WIDTH * fontScale }, isDisabled && styles.disabledAction]}
    >
      <IconCircle name={icon} tone={tone} size={46} />
      <Text variant="badge" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The actions share its width, and wrap when large text leaves them too little room. */
export function RoundActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -SPACING.md },
  action: { flexGrow: 1, alignItems: 'center', gap: 6 },
  disabledAction: { opacity: 0.4 },
});
