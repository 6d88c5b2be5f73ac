import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { COMPACT_MAX_FONT_SCALE } from './theme/metrics';
import { createStyleHook } from './theme/theme';
import { Touchable } from './Touchable';

/** Below this window width, an enlarged label would break in the middle of a word. */
const MIN_SCALED_LABEL_WIDTH = 360;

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
  const maxFontScale = useWindowDimensions().width < MIN_SCALED_LABEL_WIDTH ? 1 : COMPACT_MAX_FONT_SCALE;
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
      <Text variant="tab" color={color} align="center" numberOfLines={2} maxFontSizeMultiplier={maxFontScale}>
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
