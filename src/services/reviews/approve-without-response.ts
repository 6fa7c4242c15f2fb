import { getDraftId } from '../../domain/records/draft';
import { applyReview, type ReviewInput } from '../../domain/review-rules';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

/** Records that the auditor verified the fix on site. */
export async function approveWithoutResponse(
  context: ServiceContext,
  auditId: string,
  input: Pick<ReviewInput, 'findingId' | 'note' | 'photos'>,
): Promise<void> {
  await changeAudit(
    context,
    auditId,
    (data, change) =>
      applyReview(data, { ...input, decision: 'approved', isVerifiedOnSite: true }, change),
    getDraftId('verification', input.findingId),
  );
}
