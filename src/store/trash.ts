import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { listTrashPage, summarizeTrash } from '../database/trash';
import type { TrashItem, TrashSummary } from '../domain/trash';
import { PAGE_SIZE, usePagedItem } from './paging';
import { useDatabaseQuery } from './queries';

export interface TrashListing extends TrashSummary {
  filterText: string;
  firstItems: TrashItem[];
}

/** Counts the contacts and groups in Trash. */
export function useTrashItemCount(): UseQueryResult<number> {
  return useDatabaseQuery(['trashItemCount'], async ({ database }) => (await summarizeTrash(database)).itemCount);
}

/** Keeps the previous listing while that of a new `filterText` loads. */
export function useTrashListing(filterText: string): UseQueryResult<TrashListing> {
  return useDatabaseQuery(
    ['trashListing', filterText],
    async ({ database }) => ({
      ...(await summarizeTrash(database, filterText)),
      filterText,
      firstItems: await listTrashPage(database, filterText, 0, PAGE_SIZE),
    }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

export function useTrashItem({ filterText, firstItems }: TrashListing, itemIndex: number): TrashItem | undefined {
  return usePagedItem(['trashPage', filterText], firstItems, itemIndex, (reader, offset, limit) =>
    listTrashPage(reader, filterText, offset, limit),
  );
}
