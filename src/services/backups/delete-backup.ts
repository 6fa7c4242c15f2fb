import type { Backup } from '../../domain/backup-rules';
import { assertPinEntered } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';
import { getBackupPath, notifyBackupChange } from './stored-backups';

export async function deleteBackup(context: ServiceContext, backup: Backup): Promise<void> {
  await assertPinEntered(context, 'deleteBackup');
  await context.backups.mutex.runExclusive(() =>
    context.platform.fileSystem.deleteEntry(getBackupPath(backup)),
  );
  notifyBackupChange(context);
}
