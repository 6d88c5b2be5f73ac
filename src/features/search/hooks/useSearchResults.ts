import { hashKey, keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isCompleteCondition, searchContacts, type SearchQuery } from '../../../domain/advancedSearch';
import type { AddressBook } from '../../../domain/book';
import { createIdSource, useContactList, type ContactListState } from '../../../store/contactList';
import { useBookQuery } from '../../../store/queries';
import { loadSearchIndex } from '../services/loadSearchIndex';

const IDLE_SOURCE = createIdSource('idleSearch', []);
/** A faster search shows no progress, which would flicker with each keystroke. */
const PROGRESS_DELAY_MS = 200;

export type SearchStatus =
  { kind: 'idle' | 'searching' | 'done' } | { kind: 'failed'; error: Error; retry: () => void };

interface SearchResults {
  /** Keeps the previous results while a search runs. */
  list: ContactListState;
  status: SearchStatus;
}

function useIsProgressDue(isPending: boolean): boolean {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsDue(true), PROGRESS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDue(false);
    };
  }, [isPending]);
  return isPending && isDue;
}

/** Reads the book again only when it changes or `query` names other fields. Typing searches the index in memory. */
export function useSearchResults(book: AddressBook, query: SearchQuery): SearchResults {
  const fieldNames = [...new Set(query.conditions.map((condition) => condition.fieldName))].sort();
  const indexQuery = useBookQuery(
    book,
    ['searchIndex', fieldNames],
    (context, options) => loadSearchIndex(context, book.id, fieldNames, options),
    { gcTime: 0 },
  );

  const index = indexQuery.data;
  const isComplete = query.conditions.some(isCompleteCondition);
  const sourceKey = hashKey([book.id, book.revision, query]);
  const sourceQuery = useBookQuery(
    book,
    ['searchResults', query],
    async (_, options) =>
      isComplete && index ? createIdSource(sourceKey, await searchContacts(index, query, options)) : IDLE_SOURCE,
    { enabled: !isComplete || index !== undefined, placeholderData: keepPreviousData, gcTime: 0 },
  );

  const list = useContactList(indexQuery.isError ? IDLE_SOURCE : (sourceQuery.data ?? IDLE_SOURCE));
  const isProgressDue = useIsProgressDue(isComplete && list.source.key !== sourceKey);

  function getStatus(): SearchStatus {
    if (indexQuery.isError) return { kind: 'failed', error: indexQuery.error, retry: () => void indexQuery.refetch() };
    if (isProgressDue) return { kind: 'searching' };
    return { kind: list.source.key === IDLE_SOURCE.key ? 'idle' : 'done' };
  }

  return { list, status: getStatus() };
}
