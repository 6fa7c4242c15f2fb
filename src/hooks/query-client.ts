import { QueryClient, type QueryFilters } from '@tanstack/react-query';

import type { Storage } from '../storage/storage';

/** Queries whose key starts with this are not read again after a commit. */
export const snapshotKeyPrefix = 'snapshot';

const liveQueries: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[0] !== snapshotKeyPrefix,
};

/** Returns a client whose data stays fresh until `storage` commits a change. */
export function createQueryClient(storage: Storage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With gcTime 0, a newly opened screen never shows data from before a commit.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
  storage.subscribeToCommits((changedTableNames) => {
    if (changedTableNames.every((tableName) => tableName === 'drafts')) return;
    // Invalidation alone would keep the result of a first read that began before the commit.
    void queryClient
      .cancelQueries(liveQueries)
      .then(() => queryClient.invalidateQueries(liveQueries));
  });
  return queryClient;
}
