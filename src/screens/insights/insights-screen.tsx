import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function InsightsScreen(): ReactElement {
  return <Screen title="Insights" />;
}
