import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { COMPACT_MAX_FONT_SCALE } from './theme/metrics';
import { createStyleHook } from './theme/theme';
import { Touchable } from './Touchable';

/** The frame of the tab bar, and of the selection bar that replaces it. */
export function BottomBar({ role, children }: { role: 'tablist' | 'toolbar'; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role={role}
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {children}
    </View>
  );
}

interface BottomBarItemProps {
  icon: IconName;
  label: string;
  color: ColorName;
  /** Set for a tab; omitted for an action. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function BottomBarItem({ icon, label, color, isSelected, isDisabled, onPress }: BottomBarItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.item, isDisabled && styles.disabledItem]}
    >
      <Icon name={icon} color={color} />
      <Text variant="tab" color={color} align="center" numberOfLines={2} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  disabledItem: { opacity: 0.4 },
}));
