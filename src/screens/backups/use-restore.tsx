import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../hooks/use-action';
import { useProgressDialog } from '../../hooks/use-progress-dialog';
import { discardStagedBackup } from '../../services/backups/discard-staged-backup';
import { restoreBackup } from '../../services/backups/restore-backup';
import { stageBackup, type BackupSource } from '../../services/backups/stage-backup';
import { assertPinEntered } from '../../services/pin/pin-guard';
import { useOverlay } from '../../ui/overlay';
import { useToast } from '../../ui/toast';
import { RestoreConfirmation } from './restore-confirmation';

/** The returned function restores `storedBackup`, or without one a file that the user picks. */
export function useRestore(): (storedBackup?: BackupSource) => Promise<boolean> {
  const navigation = useNavigation();
  const { runAction } = useAction();
  const runWithProgress = useProgressDialog();
  const { showOverlay } = useOverlay();
  const { showToast } = useToast();

  return (storedBackup) =>
    runAction(async (context) => {
      // runAction repeats this function after the PIN prompt, so the check precedes the picker.
      await assertPinEntered(context, 'restoreBackup');
      const source = storedBackup ?? (await context.platform.documentPicker.pickFile());
      if (!source) return;
      const staged = await runWithProgress('Checking the backup', (options) =>
        stageBackup(context, source, options),
      );
      try {
        const isConfirmed = await showOverlay<boolean>((close) => (
          <RestoreConfirmation staged={staged} onClose={close} />
        ));
        if (!isConfirmed) return;
        await runWithProgress('Restoring', (options) => restoreBackup(context, staged, options));
        // The screens beneath this one may show records that no longer exist.
        navigation.reset({ routes: [{ name: 'Tabs' }] });
        context.platform.haptics.playSuccess();
        showToast('Backup restored');
      } finally {
        await discardStagedBackup(context, staged);
      }
    }, 'Could not restore the backup');
}
