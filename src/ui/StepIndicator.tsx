import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from './theme/metrics';
import { createStyleHook } from './theme/theme';

/** Goes into the `children` of a `StackHeader`. */
export function StepIndicator({
  labels,
  currentIndex,
}: {
  labels: readonly string[];
  currentIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t('common.step', {
        position: currentIndex + 1,
        total: labels.length,
        name: labels[currentIndex] ?? '',
      })}
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant="badge"
            color={index === currentIndex ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  steps: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, gap: SPACING.sm },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
}));
