import { UserFacingError } from './errors';
import { maxChildRecordsPerAudit, maxFindingsPerAudit } from './limits';
import type { Audit, AuditProfile } from './records/audit';
import type { BundleLogEntry } from './records/bundle-log-entry';
import type { Finding } from './records/finding';
import type { Photo } from './records/photo';
import type { FindingResponse } from './records/response';
import type { Review } from './records/review';
import type { Severity } from './records/severity';
import type { Signature } from './records/signature';
import type { StatusEvent } from './records/status-event';

/** One audit with all its records. Storage returns `findings` and `photos` by `sortOrder`. */
export interface AuditData {
  audit: Audit;
  findings: Finding[];
  responses: FindingResponse[];
  reviews: Review[];
  photos: Photo[];
  signatures: Signature[];
  bundleLog: BundleLogEntry[];
  statusEvents: StatusEvent[];
}

/** An audit with what screens and exports need to display it. */
export interface AuditDetails extends AuditData {
  /** This device's current values for an owned audit; the sender's for a received one. */
  profile: AuditProfile;
  /** This device's severities by rank, for `getSeverityLevel`. */
  severities: Severity[];
}

/** The time and the id source of one change. Passing them in keeps the rules pure. */
export interface ChangeContext {
  epochMs: number;
  createId: () => string;
}

export function createAuditData(audit: Audit): AuditData {
  return {
    audit,
    findings: [],
    responses: [],
    reviews: [],
    photos: [],
    signatures: [],
    bundleLog: [],
    statusEvents: [],
  };
}

export function updateAudit(data: AuditData, changes: Partial<Audit>): AuditData {
  return { ...data, audit: { ...data.audit, ...changes } };
}

export function getFinding(data: AuditData, findingId: string): Finding {
  const finding = data.findings.find(({ id }) => id === findingId);
  if (!finding) {
    throw new Error(`findingId ${findingId} does not belong to auditId ${data.audit.id}`);
  }
  return finding;
}

export function findSignature(data: AuditData, signatureId: string | null): Signature | undefined {
  return data.signatures.find(({ id }) => id === signatureId);
}

export const recordLimits = [
  ['findings', maxFindingsPerAudit],
  ['photos', maxChildRecordsPerAudit],
  ['responses', maxChildRecordsPerAudit],
  ['reviews', maxChildRecordsPerAudit],
  ['signatures', maxChildRecordsPerAudit],
] as const;

export function assertWithinLimits(data: AuditData): void {
  for (const [listName, maxCount] of recordLimits) {
    if (data[listName].length > maxCount) {
      throw new UserFacingError(
        'This audit is full',
        `An audit can hold at most ${maxCount.toLocaleString()} ${listName}. Nothing was changed.`,
      );
    }
  }
}
