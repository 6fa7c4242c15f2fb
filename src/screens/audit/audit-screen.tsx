import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function AuditScreen(): ReactElement {
  return <Screen title="Audit" />;
}
