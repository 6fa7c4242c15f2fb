import type { FindingState } from './finding-state';
import type { Audit, AuditStatus } from './records/audit';

/** How a status is marked, on screens and in reports alike. */
export interface StatusStyle {
  icon:
    | 'ban'
    | 'circle-check'
    | 'circle-dashed'
    | 'eye'
    | 'flag'
    | 'inbox'
    | 'pencil'
    | 'repeat'
    | 'send'
    | 'signature';
  tone: 'neutral' | 'info' | 'warning' | 'danger' | 'success';
}

const ownedStatusStyles: Record<AuditStatus, StatusStyle> = {
  draft: { icon: 'pencil', tone: 'neutral' },
  signed: { icon: 'signature', tone: 'info' },
  sent: { icon: 'send', tone: 'info' },
  responded: { icon: 'inbox', tone: 'warning' },
  in_review: { icon: 'eye', tone: 'warning' },
  closed: { icon: 'circle-check', tone: 'success' },
};

const receivedStatusStyles: Record<AuditStatus, StatusStyle> = {
  ...ownedStatusStyles,
  sent: { icon: 'inbox', tone: 'warning' },
  responded: { icon: 'send', tone: 'info' },
  in_review: { icon: 'flag', tone: 'danger' },
};

export const findingStateStyles: Record<FindingState, StatusStyle> = {
  open: { icon: 'circle-dashed', tone: 'neutral' },
  flagged: { icon: 'flag', tone: 'warning' },
  approved: { icon: 'circle-check', tone: 'success' },
  withdrawn: { icon: 'ban', tone: 'neutral' },
  superseded: { icon: 'repeat', tone: 'neutral' },
};

export function getStatusStyle({ origin, status }: Pick<Audit, 'origin' | 'status'>): StatusStyle {
  return (origin === 'owned' ? ownedStatusStyles : receivedStatusStyles)[status];
}
