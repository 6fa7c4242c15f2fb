import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function ReportSettingsScreen(): ReactElement {
  return <Screen title="ReportSettings" />;
}
