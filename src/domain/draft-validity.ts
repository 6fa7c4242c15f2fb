import { isAnswerable } from './answer-state';
import type { AuditData } from './audit-data';
import { getFindingHistories } from './finding-history';
import { isActive } from './finding-state';
import type { Draft, DraftKind } from './records/draft';

/** The kinds whose editor opens only for a stored finding. */
const findingDraftKinds: readonly DraftKind[] = ['response', 'review', 'verification'];

export function requiresStoredFinding({ kind }: Draft): boolean {
  return findingDraftKinds.includes(kind);
}

/** True if the finding of `draft` can no longer be answered or reviewed, so no editor shows it. */
export function isObsoleteDraft(draft: Draft, data: AuditData): boolean {
  const history = getFindingHistories(data).find(({ finding }) => finding.id === draft.recordId);
  if (!history || !isActive(history.finding)) return true;
  return draft.kind === 'response' && !isAnswerable(history, data);
}
