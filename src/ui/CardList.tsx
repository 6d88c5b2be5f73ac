import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from './Card';
import { useContentBottomPadding } from './Screen';
import { READABLE_COLUMN, SPACING } from './theme/metrics';
import { useListExtent } from './useListExtent';

interface CardListProps<TItem> {
  items: readonly TItem[];
  getKey: (item: TItem, index: number) => string;
  renderItem: (item: TItem, index: number) => ReactNode;
  /** `joined` puts all items on one card; with `separate`, each item draws its own. */
  variant?: 'joined' | 'separate';
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized screen body for lists of any length. */
export function CardList<TItem>({
  items,
  getKey,
  renderItem,
  variant = 'joined',
  header,
  footer,
}: CardListProps<TItem>): ReactNode {
  const paddingBottom = useContentBottomPadding();
  const { length, scrollProps } = useListExtent(items.length);
  const reachedItems = useMemo(() => items.slice(0, length), [items, length]);
  return (
    <FlashList
      {...scrollProps}
      data={reachedItems}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={[styles.column, variant === 'separate' && index > 0 && styles.spacedAbove]}>
          {variant === 'joined' ? (
            <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
              {renderItem(item, index)}
            </CardSegment>
          ) : (
            renderItem(item, index)
          )}
        </View>
      )}
      ListHeaderComponent={header ? <View style={[styles.column, styles.spacedBelow]}>{header}</View> : null}
      ListFooterComponent={
        footer ? <View style={[styles.column, items.length > 0 && styles.spacedAbove]}>{footer}</View> : null
      }
      contentContainerStyle={{ paddingTop: SPACING.lg, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, gap: SPACING.md },
  spacedAbove: { paddingTop: SPACING.md },
  spacedBelow: { paddingBottom: SPACING.md },
});
