import {
  getHistoryEntries,
  getLatestResponses,
  isAwaitingReview,
} from '../../src/domain/finding-history';
import { buildFinding, buildResponse, buildReview } from '../support/builders';

function buildHistory(sentResponses, reviews = []) {
  return { finding: buildFinding(), sentResponses, unsentResponse: null, reviews };
}

it("returns each author's latest response, the newest first", () => {
  const responses = [
    buildResponse({ authorName: 'Ana', note: 'First', revision: 1 }),
    buildResponse({ authorName: 'Ben', note: 'Second', revision: 2 }),
    buildResponse({ authorName: 'Ana', note: 'Third', revision: 3 }),
  ];

  expect(getLatestResponses(buildHistory(responses)).map(({ note }) => note)).toEqual([
    'Third',
    'Second',
  ]);
});

it('puts a response before the review that covers it, whatever their timestamps', () => {
  const response = buildResponse({ respondedAt: '2030-01-01T00:00:00.000Z' });
  const review = buildReview({ responseIds: [response.id] });

  expect(getHistoryEntries(buildHistory([response], [review])).map(({ kind }) => kind)).toEqual([
    'response',
    'review',
  ]);
});

it('awaits review while a response is not covered by any review', () => {
  expect(isAwaitingReview(buildHistory([buildResponse()], [buildReview()]))).toBe(true);
});
