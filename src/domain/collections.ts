/** Keeps the first item for each key. */
export function uniqueBy<TItem>(items: readonly TItem[], getKey: (item: TItem) => string): TItem[] {
  if (items.length < 2) return items.slice();
  const itemByKey = new Map<string, TItem>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemByKey.has(key)) itemByKey.set(key, item);
  }
  return [...itemByKey.values()];
}

export function groupBy<TItem, TKey>(items: Iterable<TItem>, getKey: (item: TItem) => TKey): Map<TKey, TItem[]> {
  const itemsByKey = new Map<TKey, TItem[]>();
  for (const item of items) appendToGroup(itemsByKey, getKey(item), item);
  return itemsByKey;
}

export function appendToGroup<TItem, TKey>(itemsByKey: Map<TKey, TItem[]>, key: TKey, item: TItem): void {
  const group = itemsByKey.get(key);
  if (group) group.push(item);
  else itemsByKey.set(key, [item]);
}

export function splitIntoBatches<TItem>(items: readonly TItem[], batchSize: number): TItem[][] {
  const batches: TItem[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    batches.push(items.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}
