import type { FindingFilter } from '../domain/finding-filter';
import type { FindingListItem } from '../domain/finding-list-item';
import { readFindingCount, readFindingPage } from '../storage/finding-list';
import { usePagedQuery, useStorageQuery } from './use-storage-query';
import type { PagedQuery, StorageQuery } from './use-storage-query';

export function useFindingList(filter: FindingFilter): PagedQuery<FindingListItem> {
  return usePagedQuery(['findingList', filter], (storage, page) =>
    readFindingPage(storage, filter, page),
  );
}

export function useFindingCount(filter: FindingFilter, maxCount?: number): StorageQuery<number> {
  return useStorageQuery(['findingCount', filter, maxCount], (storage) =>
    readFindingCount(storage, filter, maxCount),
  );
}
