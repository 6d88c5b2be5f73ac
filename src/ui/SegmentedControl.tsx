import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { CARD_SHADOW, COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from './theme/metrics';
import { createStyleHook } from './theme/theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<TValue> {
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {/* Android drops the `borderRadius` of a flattened view that gains a background later. */}
            <View collapsable={false} style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'label' : 'chip'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.button, backgroundColor: colors.fill },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.input },
  selectedSegment: {
    backgroundColor: colors.selectedSegment,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: CARD_SHADOW,
  },
}));
