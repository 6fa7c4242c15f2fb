import type { Timestamp } from '../domain/calendar-date';
import { readDeviceState } from '../storage/settings-records';
import { useStorageQuery, type StorageQuery } from './use-storage-query';

/** `data` is null if this device has never taken a backup. */
export function useLastBackupTime(): StorageQuery<Timestamp | null> {
  return useStorageQuery(
    ['lastBackupTime'],
    async (storage) => (await readDeviceState(storage)).lastBackupAt,
  );
}
