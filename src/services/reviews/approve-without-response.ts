import { getDraftId } from '../../domain/records/draft';
import { applyReview, type ReviewInput } from '../../domain/review-rules';
import { changeFinding } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

/** Records that the auditor verified the fix on site. */
export async function approveWithoutResponse(
  context: ServiceContext,
  auditId: string,
  input: Pick<ReviewInput, 'findingId' | 'note' | 'photos'>,
): Promise<void> {
  const { findingId } = input;
  const target = { auditId, findingId, deletedDraftId: getDraftId('verification', findingId) };
  await changeFinding(context, target, (data, change) =>
    applyReview(data, { ...input, decision: 'approved', isVerifiedOnSite: true }, change),
  );
}
