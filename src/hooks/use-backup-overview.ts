import { readBackupOverview, type BackupOverview } from '../services/backups/read-backup-overview';
import { useServiceContext } from './use-service-context';
import { useStorageQuery, type StorageQuery } from './use-storage-query';

export function useBackupOverview(): StorageQuery<BackupOverview> {
  const context = useServiceContext();
  return useStorageQuery(['backupOverview'], () => readBackupOverview(context));
}
