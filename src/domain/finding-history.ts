import { getFinding, type AuditData, type AuditDetails } from './audit-data';
import type { Timestamp } from './calendar-date';
import { isActive } from './finding-state';
import { groupRecords } from './record-list';
import type { Finding } from './records/finding';
import type { FindingResponse, ResponseOutcome } from './records/response';
import type { Review } from './records/review';
import { compareByRevision } from './revision';

/** A finding with its responses and reviews, each oldest first. */
export interface FindingHistory {
  finding: Finding;
  sentResponses: FindingResponse[];
  /** Exists only on the auditee's device. */
  unsentResponse: FindingResponse | null;
  reviews: Review[];
}

export type HistoryEntry =
  { kind: 'response'; response: FindingResponse } | { kind: 'review'; review: Review };

export const outcomeLabels: Record<ResponseOutcome, string> = {
  fixed: 'Fixed',
  in_progress: 'In progress',
  disputed: 'Disputed',
};

export function getReviewLabel(review: Review): string {
  if (review.isVerifiedOnSite) return 'Verified on site';
  return { approved: 'Approved', flagged: 'Flagged', reopened: 'Reopened' }[review.decision];
}

/** Sorts `responses` and `reviews` in place. */
function createFindingHistory(
  finding: Finding,
  responses: FindingResponse[] = [],
  reviews: Review[] = [],
): FindingHistory {
  responses.sort(compareByRevision);
  return {
    finding,
    sentResponses: responses.filter(({ sentAt }) => sentAt !== null),
    unsentResponse: responses.find(({ sentAt }) => sentAt === null) ?? null,
    reviews: reviews.sort(compareByRevision),
  };
}

/** Returns one history for each element of `data.findings`, in the same order. */
export function getFindingHistories(data: AuditData): FindingHistory[] {
  const responsesByFindingId = groupRecords(data.responses, ({ findingId }) => findingId);
  const reviewsByFindingId = groupRecords(data.reviews, ({ findingId }) => findingId);
  return data.findings.map((finding) =>
    createFindingHistory(
      finding,
      responsesByFindingId.get(finding.id),
      reviewsByFindingId.get(finding.id),
    ),
  );
}

export function getFindingHistory(data: AuditData, findingId: string): FindingHistory {
  return createFindingHistory(
    getFinding(data, findingId),
    data.responses.filter((response) => response.findingId === findingId),
    data.reviews.filter((review) => review.findingId === findingId),
  );
}

export function getUnreviewedResponses(history: FindingHistory): FindingResponse[] {
  const coveredIds = new Set(history.reviews.flatMap(({ responseIds }) => responseIds));
  return history.sentResponses.filter(({ id }) => !coveredIds.has(id));
}

export function isAwaitingReview(history: FindingHistory): boolean {
  return isActive(history.finding) && getUnreviewedResponses(history).length > 0;
}

/** Returns each author's latest sent response, the newest first. */
export function getLatestResponses(history: FindingHistory): FindingResponse[] {
  const latestByAuthor = new Map(
    history.sentResponses.map((response) => [response.authorName.toLowerCase(), response]),
  );
  return [...latestByAuthor.values()].sort(compareByRevision).reverse();
}

/**
 * Puts each response before the first review that covers it, and unreviewed responses last.
 * Timestamps are not compared, because they come from the clocks of different devices.
 */
export function getHistoryEntries(history: FindingHistory): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let remainingResponses = history.sentResponses;
  for (const review of history.reviews) {
    const isCovered = ({ id }: FindingResponse): boolean => review.responseIds.includes(id);
    for (const response of remainingResponses.filter(isCovered)) {
      entries.push({ kind: 'response', response });
    }
    entries.push({ kind: 'review', review });
    remainingResponses = remainingResponses.filter((response) => !isCovered(response));
  }
  for (const response of remainingResponses) entries.push({ kind: 'response', response });
  return entries;
}

/** The fields that responses and reviews have in common. */
export interface EntrySummary {
  type: 'Response' | 'Review';
  /** The response's outcome or the review's decision. */
  result: string;
  authorName: string;
  occurredAt: Timestamp;
  /** 0 before the first request. */
  roundNumber: number;
  note: string;
}

export function summarizeEntry(entry: HistoryEntry, { audit }: AuditDetails): EntrySummary {
  if (entry.kind === 'response') {
    const { outcome, authorName, respondedAt: occurredAt, roundNumber, note } = entry.response;
    const result = outcomeLabels[outcome];
    return { type: 'Response', result, authorName, occurredAt, roundNumber, note };
  }
  const { reviewedAt: occurredAt, roundNumber, note } = entry.review;
  const result = getReviewLabel(entry.review);
  return { type: 'Review', result, authorName: audit.auditorName, occurredAt, roundNumber, note };
}

export function getEntryId(entry: HistoryEntry): string {
  return entry.kind === 'response' ? entry.response.id : entry.review.id;
}
