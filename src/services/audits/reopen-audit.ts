import { applyReopening } from '../../domain/audit-status';
import type { ServiceContext } from '../service-context';
import { changeAudit } from './change-audit';

export async function reopenAudit(context: ServiceContext, auditId: string): Promise<void> {
  await changeAudit(context, auditId, applyReopening);
}
