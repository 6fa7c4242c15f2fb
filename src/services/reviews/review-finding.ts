import { getDraftId } from '../../domain/records/draft';
import { applyReview, type ReviewInput } from '../../domain/review-rules';
import { changeFinding } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

export interface ReviewFindingInput extends Pick<ReviewInput, 'findingId' | 'note' | 'photos'> {
  decision: 'approved' | 'flagged';
}

export async function reviewFinding(
  context: ServiceContext,
  auditId: string,
  input: ReviewFindingInput,
): Promise<void> {
  const { findingId } = input;
  const target = { auditId, findingId, deletedDraftId: getDraftId('review', findingId) };
  await changeFinding(context, target, (data, change) => applyReview(data, input, change));
}
