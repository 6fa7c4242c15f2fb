import { updateAudit, type AuditData, type AuditDetails, type ChangeContext } from '../audit-data';
import { toTimestamp } from '../calendar-date';
import { getFindingHistories, isAwaitingReview } from '../finding-history';
import { getSeverityLevel, isOpen } from '../finding-state';
import { groupPhotosByOwnerId } from '../owned-photos';
import type { Finding } from '../records/finding';
import { getNextRevision } from '../revision';
import { pickAuditContent, pickFindingContent, type BundleFindingState } from './bundle';
import { selectOutgoingPhotos, toOutgoingSignature, type PreparedSend } from './outgoing-records';
import { isNewlySigned, type SendPurpose } from './send-availability';

/**
 * A further round contains only the flagged findings. "Send again" contains every open one,
 * because it is how a recipient who missed an earlier file gets their content.
 */
function isRequested(finding: Finding, isFurtherRound: boolean): boolean {
  return isOpen(finding) && (!isFurtherRound || finding.reviewState === 'flagged');
}

/** Counts the open findings that a new request would leave without the auditor's decision. */
export function countUnreviewedFindings(data: AuditData): number {
  const isFurtherRound = !isNewlySigned(data);
  return getFindingHistories(data).filter(
    (history) =>
      isOpen(history.finding) &&
      (isAwaitingReview(history) || !isRequested(history.finding, isFurtherRound)),
  ).length;
}

function markRequestSent(data: AuditData, isNewRound: boolean, epochMs: number): AuditData {
  const { status, roundNumber, revision } = data.audit;
  const findings = data.findings.map((finding) =>
    finding.sentAt === null ? { ...finding, sentAt: toTimestamp(epochMs) } : finding,
  );
  return updateAudit(
    { ...data, findings },
    {
      status: isNewRound || status === 'signed' ? 'sent' : status,
      roundNumber: isNewRound ? roundNumber + 1 : roundNumber,
      revision: getNextRevision(revision, epochMs),
    },
  );
}

function toFindingState(finding: Finding, { severities }: AuditDetails): BundleFindingState {
  return {
    id: finding.id,
    findingNumber: finding.findingNumber,
    order: finding.sortOrder,
    severityIndex: getSeverityLevel(finding, severities).index,
    reviewState: finding.reviewState,
    reviewedAt: finding.reviewedAt,
    withdrawnAt: finding.withdrawnAt,
    isSuperseded: finding.isSuperseded,
    sentAt: finding.sentAt,
    revision: finding.revision,
    createdAt: finding.createdAt,
  };
}

/** Prepares a request, its repetition, or the close-out notice of a closed audit. */
export function prepareRequest(
  details: AuditDetails,
  purpose: SendPurpose,
  { epochMs, createId }: ChangeContext,
): PreparedSend {
  const isNewRound = purpose === 'request';
  const isFurtherRound = isNewRound && !isNewlySigned(details);
  const sentData = markRequestSent(details, isNewRound, epochMs);
  const requestedFindings = sentData.findings.filter(
    (finding) => sentData.audit.status !== 'closed' && isRequested(finding, isFurtherRound),
  );
  const requestedIds = new Set(requestedFindings.map(({ id }) => id));
  const requestedReviews = sentData.reviews.filter(({ findingId }) => requestedIds.has(findingId));
  const photosByOwnerId = groupPhotosByOwnerId(sentData);
  return {
    sentData,
    bundle: {
      bundleId: createId(),
      kind: 'request',
      createdAt: toTimestamp(epochMs),
      audit: { ...pickAuditContent(sentData.audit), ...details.profile },
      findingStates: sentData.findings.map((finding) => toFindingState(finding, details)),
      findings: requestedFindings.map((finding) => ({
        ...toFindingState(finding, details),
        ...pickFindingContent(finding),
        photoIds: (photosByOwnerId.get(finding.id) ?? []).map(({ id }) => id),
      })),
      // Every review is included, so that the auditee also sees which answers were approved.
      reviews: sentData.reviews.map(({ auditId: _auditId, ...review }) => review),
      omittedPhotoIds: [],
      signatures: sentData.signatures
        .filter(({ role }) => role === 'auditor')
        .map(toOutgoingSignature),
      photos: selectOutgoingPhotos(sentData, [...requestedFindings, ...requestedReviews]),
    },
  };
}
