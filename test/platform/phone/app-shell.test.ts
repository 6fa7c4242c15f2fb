import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, type AppStateStatus } from 'react-native';

import { appShell } from '../../../src/platform/phone/app-shell';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));

it('keeps the splash screen from the moment that the module loads', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('reports one lifecycle event for each transition', () => {
  const listener = jest.fn();
  const statuses: AppStateStatus[] = ['inactive', 'background', 'active'];
  appShell.subscribeToLifecycle(listener);

  statuses.forEach((status) => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status));

  expect(listener.mock.calls.flat()).toEqual(['background', 'foreground']);
});

it('removes the appearance override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  appShell.setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
