import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function AuditTimelineScreen(): ReactElement {
  return <Screen title="AuditTimeline" />;
}
