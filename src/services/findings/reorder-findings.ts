import { applyFindingOrder } from '../../domain/edit-findings';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

export async function reorderFindings(
  context: ServiceContext,
  auditId: string,
  orderedFindingIds: readonly string[],
): Promise<void> {
  await changeAudit(context, auditId, (data) => applyFindingOrder(data, orderedFindingIds));
}
