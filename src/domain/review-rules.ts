import { z } from 'zod';

import { updateAudit, type AuditData, type ChangeContext } from './audit-data';
import { assertEditable, assertSigned } from './audit-status';
import { toTimestamp } from './calendar-date';
import { UserFacingError } from './errors';
import { getFindingHistory } from './finding-history';
import { isActive } from './finding-state';
import { replaceOwnedPhotos } from './owned-photos';
import { upsertRecord } from './record-list';
import type { Audit } from './records/audit';
import { photoContentSchema, type PhotoContent } from './records/photo';
import { reviewSchema, type Review } from './records/review';
import { getNextRevision } from './revision';
import { sanitizeText } from './text';

export interface ReviewInput {
  findingId: string;
  decision: Review['decision'];
  note: string;
  photos?: readonly PhotoContent[];
  isVerifiedOnSite?: boolean;
}

export const reviewFormSchema = z.object({
  note: reviewSchema.shape.note,
  photos: z.array(photoContentSchema),
});

export const missingFlagNoteMessage = 'Tell the site team what still needs to be done.';

/** Returns why the audit's findings cannot be reviewed, or null if they can. */
export function getReviewBlocker(audit: Audit): string | null {
  if (audit.status === 'closed') return 'Reopen the audit to change a decision';
  return audit.auditorSignatureId === null ? 'Sign off the audit first' : null;
}

/** Appends the review and copies its result to the finding, without changing the status. */
export function appendReview(
  data: AuditData,
  input: ReviewInput,
  { epochMs, createId }: ChangeContext,
): AuditData {
  const { finding, reviews, sentResponses } = getFindingHistory(data, input.findingId);
  const isReopening = input.decision === 'reopened';
  const review: Review = {
    id: createId(),
    auditId: data.audit.id,
    findingId: finding.id,
    decision: input.decision,
    note: input.note,
    isVerifiedOnSite: input.isVerifiedOnSite ?? false,
    responseIds: isReopening ? [] : sentResponses.map(({ id }) => id),
    roundNumber: data.audit.roundNumber,
    reviewedAt: toTimestamp(epochMs),
    revision: getNextRevision(reviews.at(-1)?.revision ?? 0, epochMs),
  };
  const findings = upsertRecord(data.findings, {
    ...finding,
    reviewState: review.decision === 'reopened' ? 'open' : review.decision,
    reviewNote: review.note,
    reviewedAt: review.reviewedAt,
  });
  return replaceOwnedPhotos(
    { ...data, findings, reviews: [...data.reviews, review] },
    { ownerType: 'review', ownerId: review.id },
    input.photos ?? [],
    epochMs,
  );
}

export function applyReview(data: AuditData, input: ReviewInput, change: ChangeContext): AuditData {
  assertEditable(data.audit);
  assertSigned(data.audit);
  if (!isActive(getFindingHistory(data, input.findingId).finding)) {
    throw new UserFacingError('Nothing to review', 'This item was withdrawn or raised again.');
  }
  if (input.decision === 'flagged' && sanitizeText(input.note) === '') {
    throw new UserFacingError('Add a note', missingFlagNoteMessage);
  }
  return updateAudit(appendReview(data, input, change), { status: 'in_review' });
}
