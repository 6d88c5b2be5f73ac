import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { listScopeContactIds } from '../../../database/contactLists';
import { readContacts } from '../../../database/contactReads';
import type { Contact } from '../../../domain/contact';
import { MAX_MERGE_CONTACT_COUNT, sortByCompleteness } from '../../../domain/duplicates/mergeRules';
import { useDatabaseQuery } from '../../../store/queries';

interface MergeMembers {
  /** The requested contacts that are still in the book. */
  liveIds: string[];
  /** Those contacts in merge order. Empty when there are more than `MAX_MERGE_CONTACT_COUNT`. */
  members: Contact[];
}

/** Does not reload during a merge or while the screen closes, when the preview would collapse to one contact. */
export function useMergeMembers(
  bookId: string,
  contactIds: string[],
  isMerging: boolean,
): UseQueryResult<MergeMembers> {
  const isFocused = useIsFocused();
  return useDatabaseQuery(
    ['mergeMembers', contactIds],
    async ({ database }) => {
      const liveIds = await listScopeContactIds(database, { kind: 'selection', bookId, contactIds });
      if (liveIds.length > MAX_MERGE_CONTACT_COUNT) return { liveIds, members: [] };
      return { liveIds, members: sortByCompleteness(await readContacts(database, liveIds)) };
    },
    { enabled: isFocused && !isMerging, gcTime: 0 },
  );
}
