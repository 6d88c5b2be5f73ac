import type { UseQueryResult } from '@tanstack/react-query';
import { listSnapshots } from '../database/snapshots';
import type { Snapshot } from '../domain/snapshot';
import { useDatabaseQuery } from './queries';

export function useSnapshots(): UseQueryResult<Snapshot[]> {
  return useDatabaseQuery(['snapshots'], ({ database }) => listSnapshots(database));
}
