import { applyAuditEdit, createOwnedAudit } from '../../domain/edit-audit';
import type { AuditInput } from '../../domain/records/audit';
import { getDraftId } from '../../domain/records/draft';
import type { ServiceContext } from '../service-context';
import { changeAudits } from './change-audit';

/** Creates the audit `input.id`, or changes its details. Deletes its editor's draft. */
export async function saveAudit(context: ServiceContext, input: AuditInput): Promise<void> {
  await changeAudits(
    context,
    [input.id],
    ([stored], { epochMs }) => [
      stored ? applyAuditEdit(stored, input, epochMs) : createOwnedAudit(input, epochMs),
    ],
    getDraftId('audit', input.id),
  );
}
