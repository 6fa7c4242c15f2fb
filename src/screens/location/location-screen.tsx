import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function LocationScreen(): ReactElement {
  return <Screen title="Location" />;
}
