import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy" />;
}
