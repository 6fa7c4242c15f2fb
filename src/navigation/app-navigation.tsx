import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { IncomingFileHandler } from '../components/incoming-file-handler';
import { PinPrompt } from '../components/pin/pin-prompt';
import { useBackgroundTasks } from '../hooks/use-background-tasks';
import { PinPromptContext } from '../hooks/use-pin-prompt';
import { useServiceContext } from '../hooks/use-service-context';
import { resumeDrafts } from '../services/drafts/resume-drafts';
import { OverlayProvider } from '../ui/overlay';
import { useTheme } from '../ui/theme';
import { getInitialState } from './initial-state';
import { RootNavigator } from './root-navigator';

/** Mounted once the navigator is ready, because these can navigate. */
function AppListeners(): ReactElement {
  useBackgroundTasks();
  return <IncomingFileHandler />;
}

export function AppNavigation(): ReactElement | null {
  const context = useServiceContext();
  const { scheme, colors } = useTheme();
  const [initialState, setInitialState] = useState<InitialState>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );

  useEffect(() => {
    resumeDrafts(context).then(
      (drafts) => setInitialState(getInitialState(drafts)),
      (error: unknown) => {
        // An unreadable draft must not make the stored audits unreachable.
        console.warn('Reading the drafts failed', error);
        setInitialState(getInitialState([]));
      },
    );
  }, [context]);

  function handleReady(): void {
    setIsReady(true);
    context.platform.appShell.hideSplashScreen();
  }

  if (!initialState) return null;
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <PinPromptContext value={PinPrompt}>
        <OverlayProvider>
          <RootNavigator />
          {isReady && <AppListeners />}
        </OverlayProvider>
      </PinPromptContext>
    </NavigationContainer>
  );
}
