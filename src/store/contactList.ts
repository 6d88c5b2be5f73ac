import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  listContactIds,
  listContactPage,
  listContactsByIds,
  listContactSections,
  type ContactFilter,
  type ContactSection,
  type ListedContact,
} from '../database/contactLists';
import type { SqlReader } from '../database/database';
import { groupBy } from '../domain/collections';
import { PAGE_SIZE, usePagedItem } from './paging';
import { useDatabaseQuery } from './queries';

/** Where a list gets its rows. `key` identifies the content for the cache. */
export interface ContactSource {
  key: unknown;
  hasSectionTitles: boolean;
  /** Set when the count is known without a read. */
  contactCount?: number;
  readPage(reader: SqlReader, offset: number, limit: number): Promise<ListedContact[]>;
  readSections(reader: SqlReader): Promise<ContactSection[]>;
  readIds(reader: SqlReader): Promise<readonly string[]>;
}

export function createFilterSource(filter: ContactFilter): ContactSource {
  return {
    key: filter,
    hasSectionTitles: true,
    readPage: (reader, offset, limit) => listContactPage(reader, filter, offset, limit),
    readSections: (reader) => listContactSections(reader, filter),
    readIds: (reader) => listContactIds(reader, filter),
  };
}

/** Lists `contactIds` in their order, as one untitled section. `key` must change whenever they do. */
export function createIdSource(key: unknown, contactIds: readonly string[]): ContactSource {
  return {
    key,
    hasSectionTitles: false,
    contactCount: contactIds.length,
    readPage: (reader, offset, limit) => listContactsByIds(reader, contactIds.slice(offset, offset + limit)),
    readSections: async () => [{ sectionIndex: 0, contactCount: contactIds.length }],
    readIds: async () => contactIds,
  };
}

export interface FirstPage {
  source: ContactSource;
  contacts: ListedContact[];
}

export interface ContactListState {
  /** The source of the rows that are shown. */
  source: ContactSource;
  /** Keeps the previous source's rows while those of a new source load. */
  firstPageQuery: UseQueryResult<FirstPage>;
  /** Runs only when there is more than one page. */
  sectionsQuery: UseQueryResult<ContactSection[]>;
  /** Covers only the first page until all contacts are counted. */
  sections: ContactSection[];
  /** Undefined until all contacts are counted. */
  contactCount: number | undefined;
}

function getPageSections({ source, contacts }: FirstPage): ContactSection[] {
  const contactsBySection = groupBy(contacts, (contact) => (source.hasSectionTitles ? contact.sectionIndex : 0));
  return Array.from(contactsBySection, ([sectionIndex, members]) => ({ sectionIndex, contactCount: members.length }));
}

/** Loads the first page before the section counts, so the time to the first rows does not depend on the book's size. */
export function useContactList(source: ContactSource): ContactListState {
  const firstPageQuery = useDatabaseQuery(
    ['firstContactPage', source.key],
    async ({ database }) => ({ source, contacts: await source.readPage(database, 0, PAGE_SIZE) }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const firstPage = firstPageQuery.data;
  const shownSource = firstPage?.source ?? source;
  const hasMorePages = firstPage?.contacts.length === PAGE_SIZE;
  const sectionsQuery = useDatabaseQuery(
    ['contactSections', shownSource.key],
    ({ database }) => shownSource.readSections(database),
    { enabled: hasMorePages, gcTime: 0 },
  );

  const pageSections = useMemo(() => firstPage && getPageSections(firstPage), [firstPage]);
  const allSections = hasMorePages ? sectionsQuery.data : pageSections;
  return {
    source: shownSource,
    firstPageQuery,
    sectionsQuery,
    sections: allSections ?? pageSections ?? [],
    contactCount: shownSource.contactCount ?? allSections?.reduce((sum, section) => sum + section.contactCount, 0),
  };
}

export function useListedContact({ source, contacts }: FirstPage, contactIndex: number): ListedContact | undefined {
  return usePagedItem(['contactPage', source.key], contacts, contactIndex, source.readPage);
}
