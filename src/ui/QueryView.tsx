import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryViewProps<TData> {
  query: UseQueryResult<TData>;
  children: (data: TData) => ReactNode;
}

/** Shows skeleton rows while `query` loads, an error with Retry when it fails, and otherwise its data. */
export function QueryView<TData>({ query, children }: QueryViewProps<TData>): ReactNode {
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (query.isPending) return <SkeletonList />;
  return children(query.data);
}
