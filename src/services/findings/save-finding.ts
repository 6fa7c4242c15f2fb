import { applyFindingEdit, type FindingEdit } from '../../domain/edit-findings';
import { getDraftId } from '../../domain/records/draft';
import { changeFinding } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

/** Creates the finding `edit.input.id`, or changes it. Deletes its editor's draft. */
export async function saveFinding(
  context: ServiceContext,
  auditId: string,
  edit: FindingEdit,
): Promise<void> {
  const findingId = edit.input.id;
  const target = { auditId, findingId, deletedDraftId: getDraftId('finding', findingId) };
  await changeFinding(context, target, (data, change) => applyFindingEdit(data, edit, change));
}
