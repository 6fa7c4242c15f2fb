import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackParamList } from '../navigation/routes';
import { useRootNavigation, type RootNavigation } from './use-root-navigation';
import { usePlatform } from './use-service-context';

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

export function useReminderTaps(): void {
  const { notificationScheduler } = usePlatform();
  const navigation = useRootNavigation();
  useEffect(
    () => notificationScheduler.subscribeToTaps(() => openDueFindings(navigation)),
    [notificationScheduler, navigation],
  );
}
