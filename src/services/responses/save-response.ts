import { applyResponseEdit, type ResponseEdit } from '../../domain/edit-response';
import { getDraftId } from '../../domain/records/draft';
import { changeFinding } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

export async function saveResponse(
  context: ServiceContext,
  auditId: string,
  edit: ResponseEdit,
): Promise<void> {
  const { findingId } = edit;
  const target = { auditId, findingId, deletedDraftId: getDraftId('response', findingId) };
  await changeFinding(context, target, (data, change) => applyResponseEdit(data, edit, change));
}
