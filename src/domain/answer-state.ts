import { findSignature, updateAudit, type AuditData } from './audit-data';
import { getFindingHistories, type FindingHistory } from './finding-history';
import { hasCurrentContent, isOpen } from './finding-state';
import type { AuditStatus } from './records/audit';
import type { FindingResponse } from './records/response';
import type { Signature } from './records/signature';

/** What a finding of a received audit needs from the auditee. */
export type AnswerState = 'notRequired' | 'notReceived' | 'unanswered' | 'unsent' | 'sent';

/** False if the finding was edited or flagged after `response` was written. */
function isCurrentAnswer(response: FindingResponse, history: FindingHistory): boolean {
  const { finding, reviews } = history;
  if (response.note === '' || response.findingRevision < finding.revision) return false;
  const latestReview = reviews.at(-1);
  if (finding.reviewState !== 'flagged' || !latestReview) return true;
  return response.answeredReviewId === latestReview.id;
}

/** True if the unsent answer has text that the auditee must confirm or change. */
export function isOutdatedAnswer(history: FindingHistory): boolean {
  const response = history.unsentResponse;
  return response !== null && response.note !== '' && !isCurrentAnswer(response, history);
}

export function getAnswerState(history: FindingHistory): AnswerState {
  const { finding, sentResponses, unsentResponse } = history;
  if (!isOpen(finding)) return 'notRequired';
  if (!hasCurrentContent(finding)) return 'notReceived';
  if (unsentResponse && isCurrentAnswer(unsentResponse, history)) return 'unsent';
  const hasSentAnswer = sentResponses.some((response) => isCurrentAnswer(response, history));
  return hasSentAnswer ? 'sent' : 'unanswered';
}

export function isAnswerable(history: FindingHistory, data: AuditData): boolean {
  const state = getAnswerState(history);
  return data.audit.status !== 'closed' && state !== 'notRequired' && state !== 'notReceived';
}

export function hasSentResponse(data: AuditData): boolean {
  return data.responses.some(({ sentAt }) => sentAt !== null);
}

export interface AnswerCounts {
  /** Open findings whose content has arrived. */
  requiredCount: number;
  answeredCount: number;
  unansweredCount: number;
  unsentCount: number;
  notReceivedCount: number;
}

export function countAnswers(data: AuditData): AnswerCounts {
  const states = getFindingHistories(data).map(getAnswerState);
  const countState = (state: AnswerState): number =>
    states.filter((candidate) => candidate === state).length;
  const answeredCount = countState('unsent') + countState('sent');
  return {
    requiredCount: answeredCount + countState('unanswered'),
    answeredCount,
    unansweredCount: countState('unanswered'),
    unsentCount: countState('unsent'),
    notReceivedCount: countState('notReceived'),
  };
}

/** Returns the auditee's signature if no sent response uses it yet. */
export function getUnusedAuditeeSignature(data: AuditData): Signature | null {
  const signature = findSignature(data, data.audit.auditeeSignatureId);
  if (!signature) return null;
  return data.responses.some(({ signatureId }) => signatureId === signature.id) ? null : signature;
}

/**
 * A received audit uses four statuses: `sent` (to answer), `in_review` (needs more work),
 * `responded` (submitted) and `closed`.
 */
export function getReceivedStatus(data: AuditData): AuditStatus {
  if (data.audit.closedAt !== null) return 'closed';
  const pendingHistories = getFindingHistories(data).filter((history) =>
    ['unanswered', 'unsent'].includes(getAnswerState(history)),
  );
  if (pendingHistories.some(({ finding }) => finding.reviewState === 'flagged')) return 'in_review';
  return pendingHistories.length === 0 && hasSentResponse(data) ? 'responded' : 'sent';
}

/** Every change to a received audit ends with this call. */
export function refreshReceivedStatus(data: AuditData): AuditData {
  return updateAudit(data, { status: getReceivedStatus(data) });
}
