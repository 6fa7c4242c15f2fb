import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function ReviewScreen(): ReactElement {
  return <Screen title="Review" />;
}
