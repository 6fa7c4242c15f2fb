import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function AuditListScreen(): ReactElement {
  return <Screen title="AuditList" />;
}
