import type { ReactElement } from 'react';

import type { StorageQuery } from '../hooks/use-storage-query';
import { ErrorState } from '../ui/error-state';
import { LoadingState } from '../ui/loading-state';

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: StorageQuery<unknown> }): ReactElement {
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState
      title="Could not load this"
      message="Your data is unchanged. Please try again."
      onRetry={() => void query.refetch()}
    />
  );
}
