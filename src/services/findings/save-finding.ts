import { applyFindingEdit, type FindingEdit } from '../../domain/edit-findings';
import { getDraftId } from '../../domain/records/draft';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

/** Creates the finding `edit.input.id`, or changes it. Deletes its editor's draft. */
export async function saveFinding(
  context: ServiceContext,
  auditId: string,
  edit: FindingEdit,
): Promise<void> {
  await changeAudit(
    context,
    auditId,
    (data, change) => applyFindingEdit(data, edit, change),
    getDraftId('finding', edit.input.id),
  );
}
