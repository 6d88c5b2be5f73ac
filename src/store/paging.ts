import type { SqlReader } from '../database/database';
import { useDatabaseQuery } from './queries';

export const PAGE_SIZE = 100;

/** Returns the item at `itemIndex`, or undefined while its page loads. The rows of one page share one read. */
export function usePagedItem<TItem>(
  key: readonly unknown[],
  firstItems: readonly TItem[],
  itemIndex: number,
  readPage: (reader: SqlReader, offset: number, limit: number) => Promise<TItem[]>,
): TItem | undefined {
  const pageIndex = Math.floor(itemIndex / PAGE_SIZE);
  const pageQuery = useDatabaseQuery(
    [...key, pageIndex],
    ({ database }) => readPage(database, pageIndex * PAGE_SIZE, PAGE_SIZE),
    { enabled: pageIndex > 0 },
  );
  return (pageIndex === 0 ? firstItems : pageQuery.data)?.[itemIndex % PAGE_SIZE];
}
