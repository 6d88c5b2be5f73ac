import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { COMPACT_MAX_FONT_SCALE, SPACING } from './theme/metrics';
import { createStyleHook } from './theme/theme';

export interface Statistic {
  value: string;
  label: string;
  color?: ColorName;
}

export function StatisticsCard({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="plain">
      <View style={styles.statistics}>
        {statistics.map(({ value, label, color }, index) => (
          <View
            key={index}
            accessible
            aria-label={`${value} ${label}`}
            style={[styles.statistic, index > 0 && styles.divided]}
          >
            <Text variant="sheetTitle" color={color} align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {value}
            </Text>
            <Text
              variant="badge"
              color="textSecondary"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  statistics: { flexDirection: 'row', paddingVertical: 14 },
  statistic: { flex: 1, paddingHorizontal: SPACING.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
