import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function BackupsScreen(): ReactElement {
  return <Screen title="Backups" />;
}
