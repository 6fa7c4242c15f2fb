import type { DueGroup } from '../domain/due-groups';
import type { FindingFilter, NamedLocation } from '../domain/finding-filter';
import type { Frequency } from '../domain/frequency-table';
import type { InsightScope } from '../domain/insight-filters';
import type { SeverityLevel } from '../domain/records/severity';
import {
  readAuditFieldCounts,
  readDueCounts,
  readFindingFieldCounts,
} from '../storage/finding-counts';
import { readInsights, type Insights } from '../storage/insights';
import { useCurrentDate } from './use-current-date';
import { useStorageQuery, type StorageQuery } from './use-storage-query';

export function useDueCounts(filter: FindingFilter): StorageQuery<Record<DueGroup, number>> {
  const currentDate = useCurrentDate();
  return useStorageQuery(['dueCounts', filter, currentDate], (storage) =>
    readDueCounts(storage, filter, currentDate),
  );
}

export function useLocationCounts(filter: FindingFilter): StorageQuery<Frequency<NamedLocation>[]> {
  return useStorageQuery(
    ['locationCounts', filter],
    async (storage) => (await readAuditFieldCounts(storage, filter)).locations,
  );
}

export function useSeverityCounts(filter: FindingFilter): StorageQuery<Frequency<SeverityLevel>[]> {
  return useStorageQuery(
    ['severityCounts', filter],
    async (storage) => (await readFindingFieldCounts(storage, filter)).severities,
  );
}

export function useInsights(scope: InsightScope): StorageQuery<Insights> {
  return useStorageQuery(['insights', scope], (storage) => readInsights(storage, scope));
}
