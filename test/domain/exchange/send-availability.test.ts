import { randomUUID } from 'node:crypto';

import { updateAudit, type AuditData } from '../../../src/domain/audit-data';
import { getSendBlocker, type SendPurpose } from '../../../src/domain/exchange/send-availability';
import {
  buildAudit,
  buildAuditData,
  buildFinding,
  buildResponse,
  buildReview,
  buildSignature,
  defaultAuditId,
} from '../../support/builders';

const finding = buildFinding();

const auditorSignature = buildSignature({ roundNumber: 1 });
const signed = buildAuditData({
  audit: buildAudit({ status: 'signed', auditorSignatureId: auditorSignature.id }),
  findings: [finding],
  signatures: [auditorSignature],
});
const sent: AuditData = {
  ...updateAudit(signed, { status: 'sent', roundNumber: 1 }),
  bundleLog: [
    {
      id: randomUUID(),
      auditId: defaultAuditId,
      bundleId: randomUUID(),
      direction: 'exported',
      purpose: 'request',
      roundNumber: 1,
      findingCount: 1,
      senderName: 'Sample Auditor',
      occurredAt: '2027-01-06T10:00:00.000Z',
    },
  ],
};
const flagged: AuditData = {
  ...sent,
  findings: [{ ...finding, reviewState: 'flagged' }],
  reviews: [buildReview({ findingId: finding.id, decision: 'flagged', roundNumber: 1 })],
};
const closed = updateAudit(sent, { status: 'closed' });
const edited = updateAudit(sent, { status: 'draft', auditorSignatureId: null });

const auditeeSignature = buildSignature({ role: 'auditee' });
const received = buildAuditData({
  audit: buildAudit({ origin: 'received', status: 'sent' }),
  findings: [finding],
});
const answered = {
  ...received,
  responses: [buildResponse({ findingId: finding.id, sentAt: null })],
};
const answeredAndSigned = {
  ...updateAudit(answered, { auditeeSignatureId: auditeeSignature.id }),
  signatures: [auditeeSignature],
};
const partlyAnswered = { ...answeredAndSigned, findings: [finding, buildFinding()] };
const partlyReceived = {
  ...answeredAndSigned,
  findings: [finding, buildFinding({ revision: 0, listedRevision: 1 })],
};
const submitted = { ...received, responses: [buildResponse({ findingId: finding.id })] };

it.each<[SendPurpose, string, AuditData]>([
  ['request', 'a signed audit', signed],
  ['request', 'a new flag', flagged],
  ['resend', 'a sent audit', sent],
  ['resend', 'a closed audit', closed],
  ['closure', 'a closed audit', closed],
  ['response', 'signed answers', answeredAndSigned],
  ['response', 'a finding whose content has not arrived', partlyReceived],
  ['progress', 'some signed answers', partlyAnswered],
  ['resend', 'submitted answers', submitted],
])('allows %s for %s', (purpose, _state, data) => {
  expect(getSendBlocker(data, purpose)).toBeNull();
});

it.each<[SendPurpose, string, string, AuditData]>([
  ['request', 'a draft', 'notSigned', edited],
  ['request', 'an audit without findings', 'nothingOpen', { ...signed, findings: [] }],
  ['request', 'a sent audit', 'nothingFlagged', sent],
  ['request', 'a flag that was sent', 'nothingFlagged', updateAudit(flagged, { roundNumber: 2 })],
  ['request', 'a closed audit', 'closed', closed],
  ['request', 'a received audit', 'wrongRole', received],
  ['resend', 'an audit that was never sent', 'neverSent', signed],
  ['resend', 'unsigned edits', 'notSigned', edited],
  ['resend', 'unsent answers', 'neverSent', answered],
  ['closure', 'an open audit', 'notClosed', sent],
  ['response', 'an owned audit', 'wrongRole', sent],
  ['response', 'an unanswered finding', 'unanswered', partlyAnswered],
  ['response', 'unsigned answers', 'needsAuditeeSignature', answered],
  ['response', 'submitted answers', 'noNewAnswers', submitted],
  ['response', 'a closed copy', 'closed', updateAudit(answeredAndSigned, { status: 'closed' })],
  ['progress', 'no answers', 'noNewAnswers', received],
])('blocks %s for %s with %s', (purpose, _state, expectedCode, data) => {
  expect(getSendBlocker(data, purpose)?.code).toBe(expectedCode);
});
