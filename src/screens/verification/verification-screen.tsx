import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function VerificationScreen(): ReactElement {
  return <Screen title="Verification" />;
}
