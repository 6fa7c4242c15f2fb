import { useEffect, type ReactElement } from 'react';

import type { AppShell } from '../../platform/device';
import { ErrorState } from '../../ui/error-state';
import { Screen } from '../../ui/screen';

interface StartupErrorScreenProps {
  appShell: AppShell;
  title: string;
  message: string;
  onRetry: () => void;
}

export function StartupErrorScreen({
  appShell,
  ...errorProps
}: StartupErrorScreenProps): ReactElement {
  useEffect(() => appShell.hideSplashScreen(), [appShell]);
  return (
    <Screen>
      <ErrorState {...errorProps} />
    </Screen>
  );
}
