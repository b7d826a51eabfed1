import type { ReactNode } from 'react';

import type { QueryResult } from '../../store/combineQueries';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the failed or loading state in place of part of a screen. */
export function QueryBoundary<Data>({
  query,
  children,
}: Props<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}
