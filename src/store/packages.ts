import type { UseQueryResult } from '@tanstack/react-query';
import { listPackages } from '../database/transferPackages';
import type { TransferPackage } from '../domain/transferPackage';
import { useDatabaseQuery } from './queries';

export function useReceivedPackages(): UseQueryResult<TransferPackage[]> {
  return useDatabaseQuery(['receivedPackages'], ({ database }) => listPackages(database, 'received'));
}
