import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function SignatureScreen(): ReactElement {
  return <Screen title="Signature" />;
}
