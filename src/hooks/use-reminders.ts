import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

import type { StackParamList } from '../navigation/routes';
import { reconcileReminders } from '../services/reminders/reconcile-reminders';
import { runInBackground } from '../services/run-in-background';
import type { TableName } from '../storage/tables';
import { blockingPermissionKey, useRequestReminderPermission } from './use-reminder-permission';
import { usePlatform, useServiceContext } from './use-service-context';

type RootNavigation = NavigationContainerRef<ParamListBase>;

const reminderTableNames: readonly TableName[] = [
  'audits',
  'findings',
  'responses',
  'reviews',
  'settings',
];

/**
 * The screens that can be closed without losing input. `Response` saves its answer on leaving; if
 * it stayed open, its stale form could overwrite the same answer edited on a screen above it.
 */
const closableRouteNames = new Set<string>([
  'Tabs',
  'Audit',
  'AuditTimeline',
  'Finding',
  'FindingList',
  'Response',
  'Location',
  'Contact',
  'Settings',
  'Backups',
  'Privacy',
] satisfies (keyof StackParamList)[]);

function useRootNavigation(): RootNavigation {
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) throw new Error('useReminders requires a NavigationContainer ancestor');
  return navigation;
}

function useReconciliation(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  useEffect(() => {
    function startReconciling(): void {
      void runInBackground('reconcileReminders', () => reconcileReminders(context));
    }
    startReconciling();
    const unsubscribeFromCommits = context.storage.subscribeToCommits((tableNames) => {
      if (tableNames.some((name) => reminderTableNames.includes(name))) startReconciling();
    });
    const unsubscribeFromLifecycle = context.platform.appShell.subscribeToLifecycle((state) => {
      if (state !== 'foreground') return;
      startReconciling();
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

/** Returns to the Due tab. If that would close an editor, opens the same findings above it. */
function openDueFindings(navigation: RootNavigation): void {
  const routes = navigation.getRootState()?.routes ?? [];
  if (routes.every(({ name }) => closableRouteNames.has(name))) {
    navigation.dispatch(CommonActions.navigate('Tabs', { screen: 'Due' }, { pop: true }));
  } else {
    const params: StackParamList['FindingList'] = { title: 'Due', filter: { state: 'open' } };
    navigation.dispatch(CommonActions.navigate('FindingList', params));
  }
}

/** Reconciles reminders, asks for permission and handles taps. Call it once. */
export function useReminders(): void {
  const { notificationScheduler } = usePlatform();
  const navigation = useRootNavigation();
  useReconciliation();
  usePermissionPrompt();
  useEffect(
    () => notificationScheduler.subscribeToTaps(() => openDueFindings(navigation)),
    [notificationScheduler, navigation],
  );
}
