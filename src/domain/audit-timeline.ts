import type { AuditDetails } from './audit-data';
import type { Timestamp } from './calendar-date';
import type { BundleLogEntry } from './records/bundle-log-entry';
import { formatFindingCount, joinDetails } from './text';

export interface TimelineEvent {
  id: string;
  kind: 'created' | 'signed' | 'sent' | 'received' | 'closed' | 'reopened';
  title: string;
  detail: string;
  occurredAt: Timestamp;
}

const purposeLabels: Record<BundleLogEntry['purpose'], string> = {
  request: 'Bundle',
  closure: 'Close-out notice',
  response: 'Response',
  progress: 'Progress update',
};

function describeTransfer(entry: BundleLogEntry, details: AuditDetails): TimelineEvent {
  const kind = entry.direction === 'exported' ? 'sent' : 'received';
  return {
    id: entry.id,
    kind,
    title: `${purposeLabels[entry.purpose]} ${kind}`,
    detail: joinDetails([
      kind === 'received' && entry.senderName !== '' && `From ${entry.senderName}`,
      entry.findingCount > 0 && formatFindingCount(entry.findingCount, details.profile),
      entry.purpose !== 'closure' && `Round ${entry.roundNumber}`,
    ]),
    occurredAt: entry.occurredAt,
  };
}

/** Returns what was signed, sent, received and closed, the newest first. */
export function getAuditTimeline(details: AuditDetails): TimelineEvent[] {
  const { audit, signatures, bundleLog, statusEvents } = details;
  const creation: TimelineEvent = {
    id: audit.id,
    kind: 'created',
    title: 'Audit started',
    detail: audit.auditorName,
    occurredAt: audit.createdAt,
  };
  const events = [
    ...(audit.origin === 'owned' ? [creation] : []),
    ...signatures.map(({ id, role, signerName, signedAt }): TimelineEvent => ({
      id,
      kind: 'signed',
      title: role === 'auditor' ? 'Signed by the auditor' : 'Signed by the site team',
      detail: signerName,
      occurredAt: signedAt,
    })),
    ...bundleLog.map((entry) => describeTransfer(entry, details)),
    ...statusEvents.map(({ id, kind, occurredAt }): TimelineEvent => ({
      id,
      kind,
      title: `Audit ${kind}`,
      detail: '',
      occurredAt,
    })),
  ];
  return events
    .sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt))
    .reverse();
}
