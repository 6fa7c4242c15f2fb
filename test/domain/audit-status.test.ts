import { applyClosing, applyReopening } from '../../src/domain/audit-status';
import { applyReview } from '../../src/domain/review-rules';
import { applySignature } from '../../src/domain/sign-off';
import {
  buildAudit,
  buildAuditData,
  buildChangeContext,
  buildFinding,
  buildResponse,
  buildSignature,
} from '../support/builders';

const change = buildChangeContext();
const signature = buildSignature();

function buildSignedAudit(status, overrides = {}) {
  return buildAuditData({
    audit: buildAudit({ status, auditorSignatureId: signature.id }),
    ...overrides,
  });
}

describe('signing', () => {
  it('moves a draft to signed', () => {
    expect(applySignature(buildAuditData(), signature, change).audit.status).toBe('signed');
  });

  it('moves a draft with an unreviewed response to responded', () => {
    const finding = buildFinding();
    const data = buildAuditData({
      findings: [finding],
      responses: [buildResponse({ findingId: finding.id })],
    });

    expect(applySignature(data, signature, change).audit.status).toBe('responded');
  });

  it('replaces an auditee signature that was never sent', () => {
    const data = buildAuditData({ audit: buildAudit({ origin: 'received', status: 'sent' }) });

    const signedTwice = applySignature(
      applySignature(data, signature, change),
      { ...signature, signerName: 'Second Signer' },
      change,
    );

    expect(signedTwice.signatures).toMatchObject([
      { role: 'auditee', signerName: 'Second Signer' },
    ]);
  });
});

describe('reviewing', () => {
  const finding = buildFinding();
  const approval = { findingId: finding.id, decision: 'approved', note: '' };

  it.each(['signed', 'sent', 'responded'])('moves %s to in_review', (status) => {
    const data = buildSignedAudit(status, { findings: [finding] });

    expect(applyReview(data, approval, change).audit.status).toBe('in_review');
  });

  it('requires a note for a flag', () => {
    const data = buildSignedAudit('responded', { findings: [finding] });

    expect(() =>
      applyReview(data, { ...approval, decision: 'flagged', note: ' ' }, change),
    ).toThrow('what still needs to be done');
  });

  it('keeps the earlier review when a decision changes', () => {
    const approved = applyReview(
      buildSignedAudit('responded', { findings: [finding] }),
      approval,
      change,
    );

    const flagged = applyReview(
      approved,
      { ...approval, decision: 'flagged', note: 'Not bolted' },
      change,
    );

    expect(flagged.reviews.map(({ decision }) => decision)).toEqual(['approved', 'flagged']);
    expect(flagged.findings).toMatchObject([{ reviewState: 'flagged', reviewNote: 'Not bolted' }]);
  });

  it('rejects an unsigned audit', () => {
    expect(() => applyReview(buildAuditData({ findings: [finding] }), approval, change)).toThrow(
      'Sign off the audit first',
    );
  });
});

describe('closing', () => {
  it('closes a signed audit without findings', () => {
    expect(applyClosing(buildSignedAudit('signed'), change).audit.status).toBe('closed');
  });

  it('rejects an audit with a flagged finding', () => {
    const data = buildSignedAudit('in_review', {
      findings: [buildFinding({ reviewState: 'flagged' })],
    });

    expect(() => applyClosing(data, change)).toThrow('Approve every open item first');
  });

  it('is not blocked by a withdrawn finding', () => {
    const findings = [buildFinding({ withdrawnAt: '2027-01-07T10:00:00.000Z' })];

    expect(applyClosing(buildSignedAudit('signed', { findings }), change).audit.status).toBe(
      'closed',
    );
  });

  it('gives in_review when the audit is reopened', () => {
    const closed = applyClosing(buildSignedAudit('signed'), change);

    expect(applyReopening(closed, change).audit).toMatchObject({
      status: 'in_review',
      closedAt: null,
    });
  });
});
