import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { useId } from 'react';

import type { Page } from '../storage/sql';
import type { Storage } from '../storage/storage';
import { snapshotKeyPrefix } from './query-client';
import { useServiceContext } from './use-service-context';

const pageSize = 30;

export interface StorageQuery<T> {
  /** Undefined until the first read succeeds. */
  data: T | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export interface PagedQuery<Row> extends StorageQuery<Row[]> {
  loadNextPage: () => void;
}

/**
 * Reads again after each commit. A covered screen waits until it has focus, so a save costs the
 * same whatever is beneath the editor. `queryKey` holds every input of `read`; when it changes,
 * the previous data stays until the new data arrives.
 */
export function useStorageQuery<T>(
  queryKey: QueryKey,
  read: (storage: Storage) => Promise<T>,
): StorageQuery<T> {
  const { storage } = useServiceContext();
  return useQuery({
    queryKey,
    queryFn: () => read(storage),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Reads once for each mount. Use it for an editor's initial values. */
export function useSnapshotQuery<T>(
  queryKey: QueryKey,
  read: (storage: Storage) => Promise<T>,
): StorageQuery<T> {
  const { storage } = useServiceContext();
  const mountId = useId();
  return useQuery({
    queryKey: [snapshotKeyPrefix, mountId, ...queryKey],
    queryFn: () => read(storage),
  });
}

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

/** Like `useStorageQuery`, for a list that loads as it scrolls. */
export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (storage: Storage, page: Page) => Promise<Row[]>,
): PagedQuery<Row> {
  const { storage } = useServiceContext();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(storage, { limit: pageSize, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) => (rows.length < pageSize ? null : offset + pageSize),
    select: flattenPages<Row>,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data, isError, refetch, loadNextPage };
}
