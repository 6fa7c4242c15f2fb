import { countAnswers } from '../../../src/domain/answer-state';
import { getFinding } from '../../../src/domain/audit-data';
import { getFindingHistory, getLatestResponses } from '../../../src/domain/finding-history';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { closeAudit } from '../../../src/services/audits/close-audit';
import { reopenAudit } from '../../../src/services/audits/reopen-audit';
import { planBundle } from '../../../src/services/bundles/plan-bundle';
import { deleteFinding } from '../../../src/services/findings/delete-finding';
import { reviewFinding } from '../../../src/services/reviews/review-finding';
import {
  answerFinding,
  answerFindings,
  exportBundleBytes,
  exportSignedResponse,
  importBundleBytes,
  sendRequest,
  sendResponse,
  startAnsweredExchange,
  startExchange,
} from '../../support/exchange';
import { seedFinding, seedSignature, startServices } from '../../support/seed-records';

/** The first finding is flagged and the second approved. The next round is not sent yet. */
async function startReviewedExchange() {
  const exchange = await startAnsweredExchange();
  const { auditor, auditId, firstId, secondId } = exchange;
  const flag = { findingId: firstId, decision: 'flagged', note: 'Bolt it down' } as const;
  await reviewFinding(auditor.context, auditId, flag);
  await reviewFinding(auditor.context, auditId, {
    findingId: secondId,
    decision: 'approved',
    note: '',
  });
  return exchange;
}

async function startClosedExchange() {
  const exchange = await startReviewedExchange();
  const { auditor, auditId, firstId } = exchange;
  await reviewFinding(auditor.context, auditId, {
    findingId: firstId,
    decision: 'approved',
    note: '',
  });
  await closeAudit(auditor.context, auditId);
  return exchange;
}

describe('the first round', () => {
  it('marks the audit and its findings as sent', async () => {
    const { auditor, auditId } = await startExchange();

    await exportBundleBytes(auditor, auditId);

    const { audit, findings } = await getAuditDetails(auditor.context, auditId);
    expect(audit).toMatchObject({ status: 'sent', roundNumber: 1 });
    expect(findings.map(({ sentAt }) => sentAt)).not.toContain(null);
  });

  it('gives the auditee a received audit to answer', async () => {
    const { auditor, auditee, auditId } = await startExchange({ photoCount: 1 });

    const summary = await sendRequest(auditor, auditee, auditId);

    expect(summary).toMatchObject({ isNewAudit: true, newFindingCount: 2, newPhotoCount: 2 });
    const { audit, findings } = await getAuditDetails(auditee.context, auditId);
    expect(audit).toMatchObject({ origin: 'received', status: 'sent' });
    expect(findings.map(({ description }) => description)).toEqual([
      'Guard missing',
      'Exit blocked',
    ]);
  });

  it('moves both devices to responded when the response is imported', async () => {
    const { auditor, auditee, auditId } = await startAnsweredExchange({ photoCount: 1 });

    for (const { context } of [auditor, auditee]) {
      const { audit, responses, photos } = await getAuditDetails(context, auditId);
      expect(audit.status).toBe('responded');
      expect(responses.map(({ authorName }) => authorName)).toEqual([
        'Sample Foreman',
        'Sample Foreman',
      ]);
      expect(photos).toHaveLength(4);
    }
  });

  it('sends only the answers so far in a progress update', async () => {
    const { auditor, auditee, auditId, firstId } = await startExchange();
    await sendRequest(auditor, auditee, auditId);
    await answerFinding(auditee, auditId, firstId, { outcome: 'in_progress' });

    const summary = await sendResponse(auditee, auditor, auditId, { purpose: 'progress' });

    expect(summary).toMatchObject({ purpose: 'progress', newResponseCount: 1 });
    expect((await getAuditDetails(auditee.context, auditId)).audit.status).toBe('sent');
  });

  it('keeps the responses of several people', async () => {
    const { auditor, auditId, firstId } = await startAnsweredExchange();
    const colleague = await startServices();
    await sendRequest(auditor, colleague, auditId, 'resend');
    await answerFindings(colleague, auditId);

    await sendResponse(colleague, auditor, auditId, { signerName: 'Sample Fitter' });

    const history = getFindingHistory(await getAuditDetails(auditor.context, auditId), firstId);
    const authorNames = getLatestResponses(history).map(({ authorName }) => authorName);
    expect(authorNames.sort()).toEqual(['Sample Fitter', 'Sample Foreman']);
  });
});

describe('a further round', () => {
  it('reports the decisions in the import summary', async () => {
    const { auditor, auditee, auditId } = await startReviewedExchange();

    const summary = await sendRequest(auditor, auditee, auditId);

    expect(summary).toMatchObject({
      roundNumber: 2,
      findingCount: 1,
      flaggedCount: 1,
      approvedCount: 1,
    });
  });

  it('asks for a new answer to the flagged finding only', async () => {
    const { auditor, auditee, auditId } = await startReviewedExchange();

    await sendRequest(auditor, auditee, auditId);

    const received = await getAuditDetails(auditee.context, auditId);
    expect(received.audit.status).toBe('in_review');
    expect(countAnswers(received)).toMatchObject({ requiredCount: 1, unansweredCount: 1 });
  });

  it('gives the auditee the review note', async () => {
    const { auditor, auditee, auditId, firstId } = await startReviewedExchange();

    await sendRequest(auditor, auditee, auditId);

    const received = await getAuditDetails(auditee.context, auditId);
    expect(getFinding(received, firstId).reviewNote).toBe('Bolt it down');
  });

  it('keeps the responses and signatures of both rounds', async () => {
    const { auditor, auditee, auditId, firstId } = await startReviewedExchange();
    await sendRequest(auditor, auditee, auditId);
    await answerFindings(auditee, auditId, { note: 'Bolted down' });

    await sendResponse(auditee, auditor, auditId);

    const owned = await getAuditDetails(auditor.context, auditId);
    const { sentResponses } = getFindingHistory(owned, firstId);
    expect(sentResponses.map(({ note }) => note)).toEqual(['Guard fitted', 'Bolted down']);
    expect(owned.signatures).toHaveLength(3);
  });

  it('counts the unreviewed findings before sending', async () => {
    const { auditor, auditId, firstId } = await startAnsweredExchange();
    await reviewFinding(auditor.context, auditId, {
      findingId: firstId,
      decision: 'flagged',
      note: 'No',
    });

    const plan = await planBundle(auditor.context, auditId, 'request');

    expect(plan).toMatchObject({ roundNumber: 2, findingCount: 1, unreviewedCount: 1 });
  });

  it('does not clear a flag when a response from an earlier round arrives late', async () => {
    const { auditor, auditee, auditId, firstId } = await startReviewedExchange();
    await answerFinding(auditee, auditId, firstId, { note: 'A correction in round 1' });
    const lateResponse = await exportSignedResponse(auditee, auditId);
    await exportBundleBytes(auditor, auditId);

    await importBundleBytes(auditor, lateResponse);

    const owned = await getAuditDetails(auditor.context, auditId);
    expect(getFinding(owned, firstId)).toMatchObject({
      reviewState: 'flagged',
      reviewNote: 'Bolt it down',
    });
  });

  it('shows a finding as not received until its request arrives', async () => {
    const { auditor, auditId, firstId } = await startAnsweredExchange();
    await reviewFinding(auditor.context, auditId, {
      findingId: firstId,
      decision: 'flagged',
      note: 'No',
    });

    const summary = await sendRequest(auditor, await startServices(), auditId);

    expect(summary).toMatchObject({ unansweredCount: 1, notReceivedCount: 1 });
  });

  it('contains the open and the flagged findings after a new signing', async () => {
    const { auditor, auditee, auditId } = await startReviewedExchange();
    await seedFinding(auditor, auditId);
    await seedSignature(auditor, auditId);

    const summary = await sendRequest(auditor, auditee, auditId);

    expect(summary).toMatchObject({ findingCount: 2, newFindingCount: 1, unansweredCount: 2 });
  });

  it('keeps the responses to a withdrawn finding', async () => {
    const { auditor, auditee, auditId, firstId } = await startAnsweredExchange();
    await deleteFinding(auditor.context, auditId, firstId);
    await seedSignature(auditor, auditId);

    const summary = await sendRequest(auditor, auditee, auditId);

    expect(summary).toMatchObject({ withdrawnCount: 1 });
    expect((await getAuditDetails(auditee.context, auditId)).responses).toHaveLength(2);
  });
});

describe('Send again', () => {
  it("keeps the auditor's round and status in the middle of a review", async () => {
    const { auditor, auditId } = await startReviewedExchange();

    await exportBundleBytes(auditor, auditId, 'resend');

    const { audit } = await getAuditDetails(auditor.context, auditId);
    expect(audit).toMatchObject({ status: 'in_review', roundNumber: 1 });
  });

  it("does not send the auditee's unsigned answers", async () => {
    const { auditor, auditee, auditId, firstId } = await startAnsweredExchange();
    await answerFinding(auditee, auditId, firstId, { note: 'Still typing' });

    const summary = await importBundleBytes(
      auditor,
      await exportBundleBytes(auditee, auditId, 'resend'),
    );

    expect(summary).toMatchObject({ newResponseCount: 0 });
    expect(countAnswers(await getAuditDetails(auditee.context, auditId)).unsentCount).toBe(1);
  });
});

describe('closing', () => {
  it("closes the auditee's copy with a close-out notice", async () => {
    const { auditor, auditee, auditId } = await startClosedExchange();

    const summary = await sendRequest(auditor, auditee, auditId, 'closure');

    expect(summary).toMatchObject({ purpose: 'closure', findingCount: 0, status: 'closed' });
    expect((await getAuditDetails(auditor.context, auditId)).audit.status).toBe('closed');
  });

  it("reopens the auditee's copy with a later request", async () => {
    const { auditor, auditee, auditId, firstId } = await startClosedExchange();
    await sendRequest(auditor, auditee, auditId, 'closure');
    await reopenAudit(auditor.context, auditId);
    await reviewFinding(auditor.context, auditId, {
      findingId: firstId,
      decision: 'flagged',
      note: 'Loose again',
    });

    const summary = await sendRequest(auditor, auditee, auditId);

    expect(summary).toMatchObject({ isReopened: true, status: 'in_review', unansweredCount: 1 });
  });

  it('stores a response to a closed audit without changing its status', async () => {
    const { auditor, auditee, auditId, firstId } = await startClosedExchange();
    await answerFinding(auditee, auditId, firstId, { note: 'One more thing' });

    const summary = await sendResponse(auditee, auditor, auditId);

    expect(summary).toMatchObject({ newResponseCount: 1, status: 'closed' });
  });
});
