import { useEffect } from 'react';

import { runAutomaticBackup } from '../services/backups/run-automatic-backup';
import { cleanUpFiles } from '../services/files/clean-up-files';
import { runInBackground } from '../services/run-in-background';
import { usePinExpiry } from './use-pin-expiry';
import { useReminders } from './use-reminders';
import { useServiceContext } from './use-service-context';

/** Starts the work that needs no screen. Call it once, after the first screen is interactive. */
export function useBackgroundTasks(): void {
  const context = useServiceContext();
  useReminders();
  usePinExpiry();
  useEffect(() => {
    function startAutomaticBackup(): void {
      void runInBackground('runAutomaticBackup', () => runAutomaticBackup(context));
    }
    // Cleanup comes first, because it frees space that the backup may need.
    void runInBackground('cleanUpFiles', () => cleanUpFiles(context)).then(startAutomaticBackup);
    return context.platform.appShell.subscribeToLifecycle((state) => {
      // A return from the app's own camera or picker is part of a task, not an opening of the app.
      if (state === 'foreground' && context.systemUi.openCount === 0) startAutomaticBackup();
    });
  }, [context]);
}
