import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function FindingScreen(): ReactElement {
  return <Screen title="Finding" />;
}
