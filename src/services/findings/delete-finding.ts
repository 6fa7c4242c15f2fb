import { applyFindingDeletion } from '../../domain/edit-findings';
import { getDraftId } from '../../domain/records/draft';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

export async function deleteFinding(
  context: ServiceContext,
  auditId: string,
  findingId: string,
): Promise<void> {
  await changeAudit(
    context,
    auditId,
    (data, { epochMs }) => applyFindingDeletion(data, findingId, epochMs),
    getDraftId('finding', findingId),
  );
}
