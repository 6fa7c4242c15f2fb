import { applyResponseEdit, type ResponseEdit } from '../../domain/edit-response';
import { getDraftId } from '../../domain/records/draft';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

export async function saveResponse(
  context: ServiceContext,
  auditId: string,
  edit: ResponseEdit,
): Promise<void> {
  await changeAudit(
    context,
    auditId,
    (data, change) => applyResponseEdit(data, edit, change),
    getDraftId('response', edit.findingId),
  );
}
