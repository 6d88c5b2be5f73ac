import { useState } from 'react';

const EXTENT_STEP = 1000;
/** The list is extended this many screen heights before its end. */
const EXTENSION_THRESHOLD = 20;

interface ListExtent {
  /** How many items, from the first, belong in the list's `data`. */
  length: number;
  /** The FlashList props that extend the list as the user scrolls. */
  scrollProps: { onEndReached: () => void; onEndReachedThreshold: number };
  extendPast: (itemIndex: number) => void;
}

/**
 * Gives a list only the items that the user has come near, starting anew when `resetKey` changes. FlashList lays out
 * every item of `data`, which would make each change to a long list take time in proportion to its length.
 */
export function useListExtent(itemCount: number, resetKey = ''): ListExtent {
  const [extent, setExtent] = useState({ resetKey, limit: EXTENT_STEP });
  if (extent.resetKey !== resetKey) setExtent({ resetKey, limit: EXTENT_STEP });
  const length = Math.min(itemCount, extent.limit);

  function extendPast(itemIndex: number): void {
    if (itemIndex + EXTENT_STEP > extent.limit) setExtent({ resetKey, limit: itemIndex + EXTENT_STEP });
  }

  return {
    length,
    extendPast,
    scrollProps: { onEndReached: () => extendPast(length), onEndReachedThreshold: EXTENSION_THRESHOLD },
  };
}
