import { countAnswers } from '../answer-state';
import type { AuditData } from '../audit-data';
import { getFindingState } from '../finding-state';
import { indexById } from '../record-list';
import type { AuditStatus } from '../records/audit';
import type { Finding } from '../records/finding';
import type { Bundle, RequestBundle, ResponseBundle } from './bundle';
import { describeBundle, type BundleDescription } from './bundle-log';

export interface RequestChanges {
  kind: 'request';
  isNewAudit: boolean;
  /** A later request had already been imported, so this one could only fill gaps. */
  isOutdated: boolean;
  isReopened: boolean;
  /** The next six counts are of findings that this import changed. */
  newFindingCount: number;
  editedFindingCount: number;
  flaggedCount: number;
  approvedCount: number;
  withdrawnCount: number;
  supersededCount: number;
  /** The next two counts are of the audit as it is now. */
  unansweredCount: number;
  notReceivedCount: number;
}

export interface ResponseChanges {
  kind: 'response';
  newResponseCount: number;
  /** Responses to findings that this device does not have. They were not imported. */
  unmatchedResponseCount: number;
}

export type ImportSummary = BundleDescription & {
  auditId: string;
  auditTitle: string;
  /** The audit's status after the import. */
  status: AuditStatus;
  newPhotoCount: number;
  /** Photos that the sender could not include, because their files were missing. */
  omittedPhotoCount: number;
} & (RequestChanges | ResponseChanges);

function countNewRecords(
  before: readonly { id: string }[],
  after: readonly { id: string }[],
): number {
  const recordsById = indexById(before);
  return after.filter(({ id }) => !recordsById.has(id)).length;
}

function summarizeRequest(
  before: AuditData | null,
  after: AuditData,
  bundle: RequestBundle<unknown>,
): RequestChanges {
  const previousFindingsById = indexById(before?.findings ?? []);
  const getPreviousRevision = ({ id }: Finding): number =>
    previousFindingsById.get(id)?.revision ?? 0;
  const changedFindings = after.findings.filter(
    (finding) => finding.revision > getPreviousRevision(finding),
  );
  const newFindingCount = changedFindings.filter(
    (finding) => getPreviousRevision(finding) === 0,
  ).length;
  const changedStates = after.findings.flatMap((finding) => {
    const previous = previousFindingsById.get(finding.id);
    const state = getFindingState(finding);
    const isUnchanged =
      previous && getFindingState(previous) === state && previous.reviewedAt === finding.reviewedAt;
    return isUnchanged ? [] : [state];
  });
  const { unansweredCount, notReceivedCount } = countAnswers(after);
  return {
    kind: 'request',
    isNewAudit: before === null,
    isOutdated: bundle.audit.revision < after.audit.revision,
    isReopened: before?.audit.status === 'closed' && after.audit.status !== 'closed',
    newFindingCount,
    editedFindingCount: changedFindings.length - newFindingCount,
    flaggedCount: changedStates.filter((state) => state === 'flagged').length,
    approvedCount: changedStates.filter((state) => state === 'approved').length,
    withdrawnCount: changedStates.filter((state) => state === 'withdrawn').length,
    supersededCount: changedStates.filter((state) => state === 'superseded').length,
    unansweredCount,
    notReceivedCount,
  };
}

function summarizeResponse(
  before: AuditData | null,
  after: AuditData,
  bundle: ResponseBundle<unknown>,
): ResponseChanges {
  return {
    kind: 'response',
    newResponseCount: countNewRecords(before?.responses ?? [], after.responses),
    unmatchedResponseCount: countNewRecords(after.responses, bundle.responses),
  };
}

export function summarizeImport(
  before: AuditData | null,
  after: AuditData,
  bundle: Bundle<unknown>,
): ImportSummary {
  return {
    ...describeBundle(bundle),
    auditId: after.audit.id,
    auditTitle: after.audit.title,
    status: after.audit.status,
    newPhotoCount: countNewRecords(before?.photos ?? [], after.photos),
    omittedPhotoCount: bundle.omittedPhotoIds.length,
    ...(bundle.kind === 'request'
      ? summarizeRequest(before, after, bundle)
      : summarizeResponse(before, after, bundle)),
  };
}
