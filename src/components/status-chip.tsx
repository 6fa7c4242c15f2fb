import type { ReactElement } from 'react';

import { getStatusLabel } from '../domain/audit-status';
import { findingStateLabels, type FindingState } from '../domain/finding-state';
import type { Audit } from '../domain/records/audit';
import { findingStateStyles, getStatusStyle } from '../domain/status-styles';
import { Chip } from '../ui/chip';

export function AuditStatusChip({
  audit,
}: {
  audit: Pick<Audit, 'origin' | 'status'>;
}): ReactElement {
  return <Chip label={getStatusLabel(audit)} {...getStatusStyle(audit)} />;
}

export function FindingStateChip({ state }: { state: FindingState }): ReactElement {
  return <Chip label={findingStateLabels[state]} {...findingStateStyles[state]} />;
}
