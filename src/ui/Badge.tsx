import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from './theme/metrics';
import { useColors } from './theme/theme';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" color={tone} numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.chip },
});
