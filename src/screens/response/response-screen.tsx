import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function ResponseScreen(): ReactElement {
  return <Screen title="Response" />;
}
