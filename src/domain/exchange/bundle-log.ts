import type { AuditData, ChangeContext } from '../audit-data';
import { toTimestamp } from '../calendar-date';
import type { BundleLogEntry } from '../records/bundle-log-entry';
import { compareByRevision } from '../revision';
import type { Bundle } from './bundle';

export type BundleDescription = Pick<
  BundleLogEntry,
  'bundleId' | 'purpose' | 'roundNumber' | 'findingCount' | 'senderName'
>;

export function describeBundle(bundle: Bundle<unknown>): BundleDescription {
  if (bundle.kind === 'request') {
    return {
      bundleId: bundle.bundleId,
      purpose: bundle.audit.closedAt === null ? 'request' : 'closure',
      roundNumber: bundle.audit.roundNumber,
      findingCount: bundle.findings.length,
      senderName: bundle.audit.auditorName,
    };
  }
  // A response bundle repeats the earlier rounds, so only its latest round is counted.
  const latestResponse = [...bundle.responses].sort(compareByRevision).at(-1);
  const roundNumber = latestResponse?.roundNumber ?? 0;
  const roundResponses = bundle.responses.filter((other) => other.roundNumber === roundNumber);
  return {
    bundleId: bundle.bundleId,
    purpose: bundle.isPartial ? 'progress' : 'response',
    roundNumber,
    findingCount: new Set(roundResponses.map(({ findingId }) => findingId)).size,
    senderName: latestResponse?.authorName ?? '',
  };
}

export function findImportEntry(data: AuditData, bundleId: string): BundleLogEntry | undefined {
  return data.bundleLog.find(
    (entry) => entry.direction === 'imported' && entry.bundleId === bundleId,
  );
}

export function findLastTransfer(
  data: AuditData,
  direction: BundleLogEntry['direction'],
): BundleLogEntry | undefined {
  return data.bundleLog.filter((entry) => entry.direction === direction).at(-1);
}

export function appendBundleLogEntry(
  data: AuditData,
  bundle: Bundle<unknown>,
  direction: BundleLogEntry['direction'],
  { epochMs, createId }: ChangeContext,
): AuditData {
  const entry = {
    ...describeBundle(bundle),
    id: createId(),
    auditId: data.audit.id,
    direction,
    occurredAt: toTimestamp(epochMs),
  };
  return { ...data, bundleLog: [...data.bundleLog, entry] };
}
