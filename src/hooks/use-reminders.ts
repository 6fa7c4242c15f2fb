import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reconcileReminders } from '../services/reminders/reconcile-reminders';
import { runInBackground } from '../services/run-in-background';
import type { TableName } from '../storage/tables';
import { blockingPermissionKey, useRequestReminderPermission } from './use-reminder-permission';
import { useReminderTaps } from './use-reminder-taps';
import { useRootNavigation } from './use-root-navigation';
import { useServiceContext } from './use-service-context';

const reminderTableNames: readonly TableName[] = [
  'audits',
  'findings',
  'responses',
  'reviews',
  'settings',
];

function useReconciliation(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  useEffect(() => {
    function startReconciliation(): void {
      void runInBackground('reconcileReminders', () => reconcileReminders(context));
    }
    startReconciliation();
    const unsubscribeFromCommits = context.storage.subscribeToCommits((tableNames) => {
      if (tableNames.some((name) => reminderTableNames.includes(name))) startReconciliation();
    });
    const unsubscribeFromLifecycle = context.platform.appShell.subscribeToLifecycle((state) => {
      if (state !== 'foreground') return;
      startReconciliation();
      void queryClient.invalidateQueries({ queryKey: blockingPermissionKey });
    });
    return () => {
      unsubscribeFromCommits();
      unsubscribeFromLifecycle();
    };
  }, [context, queryClient]);
}

/** Asks after a finding is saved or imported, once the finding editor has closed. */
function usePermissionPrompt(): void {
  const { storage } = useServiceContext();
  const navigation = useRootNavigation();
  const requestPermission = useRequestReminderPermission();
  useEffect(() => {
    let hasChangedFindings = false;
    function promptIfDue(): void {
      // "Save and next" opens the camera right after the commit, and the prompt would cover it.
      if (!hasChangedFindings || navigation.getCurrentRoute()?.name === 'FindingEditor') return;
      hasChangedFindings = false;
      requestPermission();
    }
    const unsubscribeFromCommits = storage.subscribeToCommits((tableNames) => {
      hasChangedFindings ||= tableNames.includes('findings');
      promptIfDue();
    });
    const unsubscribeFromNavigation = navigation.addListener('state', promptIfDue);
    return () => {
      unsubscribeFromCommits();
      unsubscribeFromNavigation();
    };
  }, [storage, navigation, requestPermission]);
}

/** Reconciles reminders, asks for permission and handles taps. Call it once. */
export function useReminders(): void {
  useReconciliation();
  usePermissionPrompt();
  useReminderTaps();
}
