import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function SeveritySettingsScreen(): ReactElement {
  return <Screen title="SeveritySettings" />;
}
