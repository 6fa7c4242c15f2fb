import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function FollowUpScreen(): ReactElement {
  return <Screen title="FollowUp" />;
}
