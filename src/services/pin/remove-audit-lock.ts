import { updateAudit } from '../../domain/audit-data';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

export async function removeAuditLock(context: ServiceContext, auditId: string): Promise<void> {
  await changeAudit(context, auditId, (data) => updateAudit(data, { lockedByPin: false }));
}
