import type { UseQueryResult } from '@tanstack/react-query';
import { listGroups } from '../database/groups';
import type { Group } from '../domain/group';
import { useDatabaseQuery } from './queries';

export function useGroups(bookId: string): UseQueryResult<Group[]> {
  return useDatabaseQuery(['groups', bookId], ({ database }) => listGroups(database, bookId));
}
