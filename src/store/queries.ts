import { QueryClient, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Database } from '../database/database';
import type { AddressBook } from '../domain/book';
import type { JobOptions } from '../domain/jobs';
import type { ServiceContext } from '../services/context';
import { useServices } from './services';

const DATABASE_KEY = 'database';
const UNUSED_RESULT_LIFETIME_MS = 30_000;

type ReadData<TData> = (context: ServiceContext, options: JobOptions) => Promise<TData>;
type QueryOptions<TData, TSelected> = Omit<UseQueryOptions<TData, Error, TSelected>, 'queryKey' | 'queryFn'>;

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: UNUSED_RESULT_LIFETIME_MS },
    },
  });
  database.onCommit(() => {
    const filters = { queryKey: [DATABASE_KEY] };
    // Invalidation alone would let a first read that began before the commit finish with its old result.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
  return queryClient;
}

/** Reads from the database, and again after every commit. No action has to invalidate anything. */
export function useDatabaseQuery<TData, TSelected = TData>(
  key: readonly unknown[],
  readData: ReadData<TData>,
  options?: QueryOptions<TData, TSelected>,
): UseQueryResult<TSelected> {
  const services = useServices();
  return useQuery({
    ...options,
    queryKey: [DATABASE_KEY, ...key],
    queryFn: ({ signal }) => readData(services, { signal }),
  });
}

/** For an expensive computation over one book. It runs again only when `book.revision` or `key` changes. */
export function useBookQuery<TData, TSelected = TData>(
  book: Pick<AddressBook, 'id' | 'revision'>,
  key: readonly unknown[],
  readData: ReadData<TData>,
  options?: QueryOptions<TData, TSelected>,
): UseQueryResult<TSelected> {
  const services = useServices();
  return useQuery({
    structuralSharing: false,
    ...options,
    queryKey: ['book', book.id, book.revision, ...key],
    queryFn: ({ signal }) => readData(services, { signal }),
  });
}
