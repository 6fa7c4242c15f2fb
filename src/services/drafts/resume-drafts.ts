import { isObsoleteDraft, requiresStoredFinding } from '../../domain/draft-validity';
import type { Draft } from '../../domain/records/draft';
import { readDrafts } from '../../storage/draft-records';
import { getAuditDetails } from '../audits/change-audit';
import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import { discardDraft } from './discard-draft';

/**
 * Returns the drafts to reopen, the oldest first. Deletes those that no editor can show, because
 * only an editor discards a draft and each launch would reopen their screens.
 */
export async function resumeDrafts(context: ServiceContext): Promise<Draft[]> {
  const resumedDrafts: Draft[] = [];
  for (const draft of await readDrafts(context.storage)) {
    const isObsolete =
      requiresStoredFinding(draft) &&
      draft.auditId !== null &&
      isObsoleteDraft(draft, await getAuditDetails(context, draft.auditId));
    if (isObsolete) await runInBackground('discardDraft', () => discardDraft(context, draft));
    else resumedDrafts.push(draft);
  }
  return resumedDrafts;
}
