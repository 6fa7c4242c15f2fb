import type { ReactElement } from 'react';

import { getStatusLabel } from '../domain/audit-status';
import { findingStateLabels, type FindingState } from '../domain/finding-state';
import type { Audit, AuditStatus } from '../domain/records/audit';
import { Chip } from '../ui/chip';
import type { IconName } from '../ui/icons';
import type { Tone } from '../ui/tokens';

interface ChipStyle {
  icon: IconName;
  tone: Tone;
}

const ownedStatusStyles: Record<AuditStatus, ChipStyle> = {
  draft: { icon: 'pencil', tone: 'neutral' },
  signed: { icon: 'signature', tone: 'info' },
  sent: { icon: 'send', tone: 'info' },
  responded: { icon: 'inbox', tone: 'warning' },
  in_review: { icon: 'eye', tone: 'warning' },
  closed: { icon: 'circle-check', tone: 'success' },
};

const receivedStatusStyles: Record<AuditStatus, ChipStyle> = {
  ...ownedStatusStyles,
  sent: { icon: 'inbox', tone: 'warning' },
  responded: { icon: 'send', tone: 'info' },
  in_review: { icon: 'flag', tone: 'danger' },
};

const findingStateStyles: Record<FindingState, ChipStyle> = {
  open: { icon: 'circle-dashed', tone: 'neutral' },
  flagged: { icon: 'flag', tone: 'warning' },
  approved: { icon: 'circle-check', tone: 'success' },
  withdrawn: { icon: 'ban', tone: 'neutral' },
  superseded: { icon: 'repeat', tone: 'neutral' },
};

export function AuditStatusChip({
  audit,
}: {
  audit: Pick<Audit, 'origin' | 'status'>;
}): ReactElement {
  const styles = audit.origin === 'owned' ? ownedStatusStyles : receivedStatusStyles;
  return <Chip label={getStatusLabel(audit)} {...styles[audit.status]} />;
}

export function FindingStateChip({ state }: { state: FindingState }): ReactElement {
  return <Chip label={findingStateLabels[state]} {...findingStateStyles[state]} />;
}
