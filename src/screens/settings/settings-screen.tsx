import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
