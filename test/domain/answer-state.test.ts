import { getAnswerState, getReceivedStatus } from '../../src/domain/answer-state';
import {
  buildAudit,
  buildAuditData,
  buildFinding,
  buildResponse,
  buildReview,
} from '../support/builders';

function buildHistory(overrides = {}) {
  return {
    finding: buildFinding(),
    sentResponses: [],
    unsentResponse: null,
    reviews: [],
    ...overrides,
  };
}

it('does not count an unsent response without a note as an answer', () => {
  const unsentResponse = buildResponse({ sentAt: null, note: '' });

  expect(getAnswerState(buildHistory({ unsentResponse }))).toBe('unanswered');
});

it.each(['fixed', 'in_progress', 'disputed'])('counts the outcome %s as an answer', (outcome) => {
  const unsentResponse = buildResponse({ sentAt: null, outcome });

  expect(getAnswerState(buildHistory({ unsentResponse }))).toBe('unsent');
});

it('needs a new answer after the finding is edited', () => {
  const history = buildHistory({
    finding: buildFinding({ revision: 2 }),
    sentResponses: [buildResponse({ findingRevision: 1 })],
  });

  expect(getAnswerState(history)).toBe('unanswered');
});

describe('a flagged finding', () => {
  const finding = buildFinding({ reviewState: 'flagged' });
  const flag = buildReview({ findingId: finding.id, decision: 'flagged' });

  it('is not answered by a response from before the flag', () => {
    expect(
      getAnswerState(buildHistory({ finding, reviews: [flag], sentResponses: [buildResponse()] })),
    ).toBe('unanswered');
  });

  it('is answered by a response to the flag', () => {
    const sentResponses = [buildResponse({ answeredReviewId: flag.id })];

    expect(getAnswerState(buildHistory({ finding, reviews: [flag], sentResponses }))).toBe('sent');
  });

  it('gives the audit the status for "needs more work"', () => {
    const data = buildAuditData({
      audit: buildAudit({ origin: 'received' }),
      findings: [finding],
      reviews: [flag],
    });

    expect(getReceivedStatus(data)).toBe('in_review');
  });
});

it('marks a finding whose listed revision has not arrived as not received', () => {
  const finding = buildFinding({ revision: 1, listedRevision: 2 });

  expect(getAnswerState(buildHistory({ finding }))).toBe('notReceived');
});
