import { useEffect } from 'react';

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
    void runInBackground('cleanUpFiles', () => cleanUpFiles(context));
  }, [context]);
}
