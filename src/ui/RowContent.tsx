import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { joinNonEmpty } from '../domain/text';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/metrics';

export interface RowContentProps {
  leading?: ReactNode;
  /** A label above `title`, which then reads as its value. */
  overline?: string;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  maxLineCount?: number;
  isTitleSelectable?: boolean;
}

export const ROW_LAYOUT: ViewStyle = {
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: 10,
};

/** The window width that a row with `leading` needs, per unit of font scale. */
const MIN_WIDTH_WITH_LEADING = 200;

/** Returns false when very large text needs the room of a decorative `leading`, or words would break. */
export function useHasRoomForLeading(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_WIDTH_WITH_LEADING * fontScale;
}

/** Returns what a screen reader says for a row. */
export function getRowLabel({ overline, title, subtitle }: RowContentProps): string {
  return joinNonEmpty([overline, title, subtitle], ', ');
}

export function RowContent({
  leading,
  overline,
  title,
  titleColor,
  subtitle,
  maxLineCount,
  isTitleSelectable,
}: RowContentProps): ReactNode {
  return (
    <>
      {leading}
      <View style={styles.texts}>
        {overline ? (
          <Text variant="secondary" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text
          variant={overline ? 'body' : 'title'}
          color={titleColor}
          selectable={isTitleSelectable}
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
