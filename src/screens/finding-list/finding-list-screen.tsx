import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function FindingListScreen(): ReactElement {
  return <Screen title="FindingList" />;
}
