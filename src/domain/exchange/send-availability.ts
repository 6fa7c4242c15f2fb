import { countAnswers, getUnusedAuditeeSignature, hasSentResponse } from '../answer-state';
import { findSignature, type AuditData } from '../audit-data';
import { UserFacingError } from '../errors';
import { getFindingHistories } from '../finding-history';
import { isOpen } from '../finding-state';
import { findLastTransfer } from './bundle-log';

export type SendPurpose = 'request' | 'resend' | 'closure' | 'response' | 'progress';

const blockerTexts = {
  wrongRole: ['This cannot be sent from here', 'Only the other side of this audit can send it.'],
  notSigned: ['This audit is not signed', 'Sign off the audit first.'],
  closed: ['This audit is closed', 'The auditor must reopen it first.'],
  notClosed: ['This audit is not closed', 'Close the audit before you send the notice.'],
  nothingOpen: ['Nothing to answer', 'No item of this audit is open.'],
  nothingFlagged: ['Nothing new to send', 'Flag an item to start a new round, or use Send again.'],
  neverSent: ['Nothing has been sent yet', 'Send again repeats a file that you sent earlier.'],
  unanswered: ['Some items have no answer', 'Answer every item, or send a progress update.'],
  noNewAnswers: ['No new answers', 'Write or change an answer first.'],
  needsAuditeeSignature: ['Your answers are not signed', 'Sign before you send them.'],
} as const;

/** `needsAuditeeSignature` is reported only when a signature is all that is missing. */
type SendBlockerCode = keyof typeof blockerTexts;

export interface SendBlocker {
  code: SendBlockerCode;
  title: string;
  message: string;
}

/** True until a request starts the round that the auditor's current signature was given for. */
export function isNewlySigned(data: AuditData): boolean {
  const signature = findSignature(data, data.audit.auditorSignatureId);
  return signature !== undefined && signature.roundNumber > data.audit.roundNumber;
}

function hasFlagInCurrentRound(data: AuditData): boolean {
  return getFindingHistories(data).some(
    ({ finding, reviews }) =>
      isOpen(finding) &&
      finding.reviewState === 'flagged' &&
      reviews.at(-1)?.roundNumber === data.audit.roundNumber,
  );
}

function getAuditorBlockerCode(data: AuditData, purpose: SendPurpose): SendBlockerCode | null {
  const { audit } = data;
  if (purpose === 'response' || purpose === 'progress') return 'wrongRole';
  if (purpose === 'closure') return audit.status === 'closed' ? null : 'notClosed';
  if (purpose === 'resend' && !findLastTransfer(data, 'exported')) return 'neverSent';
  if (audit.auditorSignatureId === null) return 'notSigned';
  if (purpose === 'resend') return null;
  if (audit.status === 'closed') return 'closed';
  if (!data.findings.some(isOpen)) return 'nothingOpen';
  return isNewlySigned(data) || hasFlagInCurrentRound(data) ? null : 'nothingFlagged';
}

function getAuditeeBlockerCode(data: AuditData, purpose: SendPurpose): SendBlockerCode | null {
  if (purpose === 'request' || purpose === 'closure') return 'wrongRole';
  if (purpose === 'resend') return hasSentResponse(data) ? null : 'neverSent';
  if (data.audit.status === 'closed') return 'closed';
  const { unansweredCount, unsentCount } = countAnswers(data);
  if (purpose === 'response' && unansweredCount > 0) return 'unanswered';
  if (unsentCount === 0) return 'noNewAnswers';
  return getUnusedAuditeeSignature(data) ? null : 'needsAuditeeSignature';
}

/** Returns why the send action `purpose` is unavailable, or null if it is available. */
export function getSendBlocker(data: AuditData, purpose: SendPurpose): SendBlocker | null {
  const code =
    data.audit.origin === 'owned'
      ? getAuditorBlockerCode(data, purpose)
      : getAuditeeBlockerCode(data, purpose);
  if (code === null) return null;
  const [title, message] = blockerTexts[code];
  return { code, title, message };
}

export function assertSendable(data: AuditData, purpose: SendPurpose): void {
  const blocker = getSendBlocker(data, purpose);
  if (blocker) throw new UserFacingError(blocker.title, blocker.message);
}
