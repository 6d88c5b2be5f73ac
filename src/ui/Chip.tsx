import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from './theme/metrics';
import { createStyleHook } from './theme/theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'radio', isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="chip"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a parent with the standard gutter. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.primary },
  bar: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
