import { getReplacedBackups } from '../../domain/backup-rules';
import type { JobOptions } from '../files/job-progress';
import { assertPinEntered } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';
import { runBackupJob } from './run-backup-job';
import { storeBackup, type BackupResult } from './store-backup';
import { listBackups } from './stored-backups';

/** Without the PIN, repeated manual backups could displace every earlier one. */
export async function assertManualBackupAuthorized(context: ServiceContext): Promise<void> {
  if (getReplacedBackups(await listBackups(context)).length > 0) {
    await assertPinEntered(context, 'replaceOldestBackup');
  }
}

/** Takes a manual backup. */
export function createBackup(
  context: ServiceContext,
  options: JobOptions = {},
): Promise<BackupResult> {
  return runBackupJob(context, options, async (workDirectoryPath) => {
    await assertManualBackupAuthorized(context);
    return storeBackup(context, workDirectoryPath, options);
  });
}
