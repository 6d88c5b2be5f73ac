import type { UseQueryResult } from '@tanstack/react-query';
import { findGroup, listGroups } from '../database/groups';
import type { Group } from '../domain/group';
import { useDatabaseQuery } from './queries';

export function useGroups(bookId: string): UseQueryResult<Group[]> {
  return useDatabaseQuery(['groups', bookId], ({ database }) => listGroups(database, bookId));
}

/** The data is null for a group that does not exist or is in Trash. */
export function useGroup(groupId: string): UseQueryResult<Group | null> {
  return useDatabaseQuery(['group', groupId], ({ database }) => findGroup(database, groupId));
}
