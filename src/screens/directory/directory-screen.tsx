import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function DirectoryScreen(): ReactElement {
  return <Screen title="Directory" />;
}
