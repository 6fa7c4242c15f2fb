import type { Backup } from '../../domain/backup-rules';
import { formatDateTime } from '../../domain/format-date';
import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { useProgressDialog } from '../../hooks/use-progress-dialog';
import { assertManualBackupAuthorized, createBackup } from '../../services/backups/create-backup';
import { deleteBackup } from '../../services/backups/delete-backup';
import { copyBackupToCache, shareBackupCopy } from '../../services/backups/share-backup';
import type { Option } from '../../ui/option-sheet';
import { useToast } from '../../ui/toast';
import { useDialogs } from '../../ui/use-dialogs';
import { useRestore } from './use-restore';

interface BackupActions {
  backUpNow: () => Promise<unknown>;
  saveCopy: (backup: Backup) => Promise<unknown>;
  restoreFromFile: () => Promise<unknown>;
  openBackupMenu: (backup: Backup) => Promise<void>;
}

type BackupAction = (backup: Backup) => Promise<unknown>;

export function useBackupActions(): BackupActions {
  const { runAction } = useAction();
  const runWithProgress = useProgressDialog();
  const startRestore = useRestore();
  const { chooseOption, confirm, showMessage } = useDialogs();
  const { showToast } = useToast();

  function backUpNow(): Promise<boolean> {
    return runAction(async (context) => {
      // Asking first keeps the progress dialog from flashing before the prompt.
      await assertManualBackupAuthorized(context);
      const { missingImageCount } = await runWithProgress('Backing up', (options) =>
        createBackup(context, options),
      );
      if (missingImageCount === 0) return showToast('Backup saved');
      await showMessage({
        tone: 'warning',
        title: `Backup saved without ${formatCount(missingImageCount, 'image')}`,
        message: 'Everything that is still on this phone is in the backup.',
      });
    }, 'Could not back up');
  }

  function saveCopy(backup: Backup): Promise<boolean> {
    return runAction(async (context) => {
      const copyPath = await runWithProgress('Preparing the copy', (options) =>
        copyBackupToCache(context, backup, options),
      );
      await shareBackupCopy(context, copyPath);
    }, 'Could not save a copy');
  }

  async function confirmDeletion(backup: Backup): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this backup?',
      message: `The backup of ${formatDateTime(backup.createdAt)} is removed from this phone. Your audits stay.`,
      confirmLabel: 'Delete backup',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async (context) => {
      await deleteBackup(context, backup);
      showToast('Backup deleted');
    }, 'Could not delete the backup');
  }

  async function openBackupMenu(backup: Backup): Promise<void> {
    const options: Option<BackupAction>[] = [
      { value: startRestore, label: 'Restore', icon: 'archive-restore' },
      { value: saveCopy, label: 'Save a copy', icon: 'share' },
      { value: confirmDeletion, label: 'Delete', icon: 'trash', isDestructive: true },
    ];
    const action = await chooseOption({ title: formatDateTime(backup.createdAt), options });
    await action?.(backup);
  }

  return { backUpNow, saveCopy, restoreFromFile: () => startRestore(), openBackupMenu };
}
