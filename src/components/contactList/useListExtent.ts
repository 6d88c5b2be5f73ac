import { useMemo, useState } from 'react';

const EXTENT_STEP = 1000;

interface ListExtent {
  /** The list's `data`. Items must be distinct, because FlashList renders a recycled row again only for another item. */
  itemIndexes: number[];
  extendPast: (itemIndex: number) => void;
}

/**
 * Gives a list only the items that the user has come near, starting anew when `resetKey` changes. FlashList lays out
 * every item of `data`, which would make each keystroke of a filter take time in proportion to the book.
 */
export function useListExtent(itemCount: number, resetKey: string): ListExtent {
  const [extent, setExtent] = useState({ resetKey, limit: EXTENT_STEP });
  if (extent.resetKey !== resetKey) setExtent({ resetKey, limit: EXTENT_STEP });

  const length = Math.min(itemCount, extent.limit);
  const itemIndexes = useMemo(() => Array.from({ length }, (_, index) => index), [length]);

  function extendPast(itemIndex: number): void {
    if (itemIndex + EXTENT_STEP > extent.limit) setExtent({ resetKey, limit: itemIndex + EXTENT_STEP });
  }

  return { itemIndexes, extendPast };
}
