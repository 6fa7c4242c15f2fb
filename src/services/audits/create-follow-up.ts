import { applyFollowUp, type RecheckDecisions } from '../../domain/follow-up';
import type { AuditInput } from '../../domain/records/audit';
import type { ServiceContext } from '../service-context';
import { changeAudits, requireAudit } from './change-audit';
import { saveAudit } from './save-audit';

export interface FollowUpRequest {
  previousAuditId: string;
  input: AuditInput;
  decisions: RecheckDecisions;
}

/** Creates the audit `input.id` and applies `decisions` in one transaction. */
export async function createFollowUp(
  context: ServiceContext,
  { previousAuditId, input, decisions }: FollowUpRequest,
): Promise<void> {
  // Without a decision the previous audit is unaffected, so its lock needs no PIN.
  if (decisions.size === 0) return saveAudit(context, input);
  await changeAudits(context, [previousAuditId, input.id], (storedAudits, change) => {
    const isCreated = storedAudits.some(({ audit }) => audit.id === input.id);
    if (isCreated) return storedAudits;
    return applyFollowUp(requireAudit(storedAudits[0]), input, decisions, change);
  });
}
