import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function ReorderFindingsScreen(): ReactElement {
  return <Screen title="ReorderFindings" />;
}
