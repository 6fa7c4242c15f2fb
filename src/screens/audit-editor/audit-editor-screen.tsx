import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function AuditEditorScreen(): ReactElement {
  return <Screen title="AuditEditor" />;
}
