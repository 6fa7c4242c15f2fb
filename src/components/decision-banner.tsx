import type { ReactElement } from 'react';

import { toLocalDate } from '../domain/calendar-date';
import { getReviewLabel, type FindingHistory } from '../domain/finding-history';
import { formatShortDate } from '../domain/format-date';
import { useCurrentDate } from '../hooks/use-current-date';
import { Banner } from '../ui/banner';

/** The review that gave the finding its current state, with its note. */
export function DecisionBanner({ history }: { history: FindingHistory }): ReactElement | null {
  const currentDate = useCurrentDate();
  const review = history.reviews.at(-1);
  // On the auditee's device, a state can arrive without the review that caused it.
  if (review?.decision !== history.finding.reviewState) return null;
  const isFlagged = review.decision === 'flagged';
  const hasNewerAnswer =
    isFlagged &&
    history.sentResponses.some(({ answeredReviewId }) => answeredReviewId === review.id);
  const label = hasNewerAnswer ? 'More work was requested' : getReviewLabel(review);
  return (
    <Banner
      tone={isFlagged ? 'warning' : 'success'}
      icon={isFlagged ? 'flag' : 'circle-check'}
      title={`${label} on ${formatShortDate(toLocalDate(review.reviewedAt), currentDate)}`}
      text={review.note}
    />
  );
}
