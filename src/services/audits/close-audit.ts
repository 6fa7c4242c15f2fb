import { applyClosing } from '../../domain/audit-status';
import type { ServiceContext } from '../service-context';
import { changeAudit } from './change-audit';

export async function closeAudit(context: ServiceContext, auditId: string): Promise<void> {
  await changeAudit(context, auditId, applyClosing);
}
