import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  getBlockingPermission,
  requestReminderPermission,
  type BlockingPermission,
} from '../services/reminders/reminder-permission';
import { runInBackground } from '../services/run-in-background';
import { useServiceContext } from './use-service-context';
import { useStorageQuery } from './use-storage-query';

export const blockingPermissionKey = ['blockingPermission'];

/** Returns the permission while it prevents an upcoming reminder, and otherwise null. */
export function useBlockingPermission(): BlockingPermission | null {
  const context = useServiceContext();
  return useStorageQuery(blockingPermissionKey, () => getBlockingPermission(context)).data ?? null;
}

export function useRequestReminderPermission(): () => void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useCallback(() => {
    void runInBackground('requestReminderPermission', async () => {
      await requestReminderPermission(context);
      await queryClient.invalidateQueries({ queryKey: blockingPermissionKey });
    });
  }, [context, queryClient]);
}
