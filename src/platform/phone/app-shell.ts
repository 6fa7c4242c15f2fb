import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking } from 'react-native';

import type { AppShell, LifecycleState } from '../device';

// This must run at module scope, before the first render hides the splash screen.
void SplashScreen.preventAutoHideAsync();

function subscribeToLifecycle(listener: (state: LifecycleState) => void): () => void {
  let previousState: LifecycleState | undefined;
  const subscription = AppState.addEventListener('change', (status) => {
    // On iOS, `inactive` can be the last event before the app switcher terminates the process.
    const state = status === 'active' ? 'foreground' : 'background';
    if (state === previousState) return;
    previousState = state;
    listener(state);
  });
  return () => subscription.remove();
}

export const appShell: AppShell = {
  subscribeToLifecycle,
  hideSplashScreen: () => SplashScreen.hide(),
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openSystemSettings: () => Linking.openSettings(),
  // Unlike `canOpenURL`, `openURL` needs no scheme declaration on either platform.
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
