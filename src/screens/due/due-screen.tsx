import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function DueScreen(): ReactElement {
  return <Screen title="Due" />;
}
