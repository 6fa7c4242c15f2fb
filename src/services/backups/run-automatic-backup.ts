import { isAutomaticBackupDue } from '../../domain/backup-rules';
import { LowStorageError } from '../../domain/errors';
import { readBackupSchedule } from '../../storage/backup-records';
import { getCurrentDate, type ServiceContext } from '../service-context';
import { runBackupJob } from './run-backup-job';
import { storeBackup } from './store-backup';
import { deleteExcessBackups, notifyBackupChange } from './stored-backups';

/**
 * Takes a backup if one is due and no other backup job is running. A failed backup stays due, so
 * its failure needs no stored record: the next launch tries again.
 */
export async function runAutomaticBackup(context: ServiceContext): Promise<void> {
  const { backups } = context;
  if (backups.mutex.isLocked()) return;
  const isDue = await backups.mutex.runExclusive(async () => {
    // A process that was terminated just after storing a backup has left one too many.
    await deleteExcessBackups(context);
    return isAutomaticBackupDue(await readBackupSchedule(context.storage), getCurrentDate(context));
  });
  if (!isDue) return;
  try {
    await runBackupJob(context, {}, (workDirectoryPath) =>
      storeBackup(context, workDirectoryPath, {}),
    );
  } catch (error) {
    backups.automaticFailure = error instanceof LowStorageError ? 'lowStorage' : 'unexpected';
    notifyBackupChange(context);
    if (backups.automaticFailure === 'unexpected') throw error;
  }
}
