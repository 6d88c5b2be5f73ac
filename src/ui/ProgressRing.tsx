import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { useColors } from './theme/theme';

const SIZE = 168;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 10;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  title: string;
  subtitle: string;
}

export function ProgressRing({ fraction, title, subtitle }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const percent = Math.floor(Math.min(fraction || 0, 1) * 100);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.ring}
      >
        <View style={styles.drawing}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...CIRCLE_PROPS} stroke={colors.border} />
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        <Text variant="display" allowFontScaling={false}>{`${percent}%`}</Text>
      </View>
      <Text variant="sheetTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.lg },
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
