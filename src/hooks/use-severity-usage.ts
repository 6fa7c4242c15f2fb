import { readSeverityUsage } from '../storage/severity-records';
import { useStorageQuery, type StorageQuery } from './use-storage-query';

/** Maps each severity's id to the number of findings that have it. */
export function useSeverityUsage(): StorageQuery<Map<string, number>> {
  return useStorageQuery(['severityUsage'], readSeverityUsage);
}
