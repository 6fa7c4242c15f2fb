import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { UserFacingError } from './domain/errors';
import { CurrentDateProvider } from './hooks/use-current-date';
import { ServiceReactContext } from './hooks/use-service-context';
import { readCurrentSettings, SettingsContext } from './hooks/use-settings';
import { useStartup, type Launch } from './hooks/use-startup';
import { AppNavigation } from './navigation/app-navigation';
import type { Platform } from './platform/platform';
import { ErrorBoundary } from './screens/startup/error-boundary';
import { StartupErrorScreen } from './screens/startup/startup-error-screen';
import { fontAssets } from './ui/fonts';
import { LoadingState } from './ui/loading-state';
import { Screen } from './ui/screen';
import { ThemeProvider } from './ui/theme';

const databaseError = {
  title: 'Your audits could not be opened',
  message: 'Nothing was deleted. Check that the phone has free storage, then try again.',
};

function LaunchedApp({ launch }: { launch: Launch }): ReactElement {
  const { context, queryClient, initialSettings } = launch;
  const { appShell } = context.platform;
  const { data: currentSettings } = useQuery(
    {
      queryKey: ['settings'],
      queryFn: () => readCurrentSettings(context.storage),
      initialData: initialSettings,
    },
    queryClient,
  );
  const { theme } = currentSettings.settings;
  useEffect(() => appShell.setColorScheme(theme), [appShell, theme]);

  return (
    <QueryClientProvider client={queryClient}>
      <ServiceReactContext value={context}>
        <SettingsContext value={currentSettings}>
          <ThemeProvider preference={theme}>
            <ErrorBoundary appShell={appShell}>
              <CurrentDateProvider>
                <AppNavigation />
              </CurrentDateProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SettingsContext>
      </ServiceReactContext>
    </QueryClientProvider>
  );
}

function Startup({ platform }: { platform: Platform }): ReactElement {
  const { state, retry } = useStartup(platform);
  // After a font error the system font is used.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  if (state.status === 'loading' || (!areFontsLoaded && !fontError)) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (state.status === 'ready') return <LaunchedApp launch={state.launch} />;
  const { title, message } = state.error instanceof UserFacingError ? state.error : databaseError;
  return (
    <StartupErrorScreen
      appShell={platform.appShell}
      title={title}
      message={message}
      onRetry={retry}
    />
  );
}

export function App({ platform }: { platform: Platform }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider preference="system">
            <Startup platform={platform} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
