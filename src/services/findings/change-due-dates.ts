import { applyDueDateChange, type DueDateChange } from '../../domain/edit-due-dates';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

export async function changeDueDates(
  context: ServiceContext,
  auditId: string,
  change: DueDateChange,
): Promise<void> {
  await changeAudit(context, auditId, (data, { epochMs }) =>
    applyDueDateChange(data, change, epochMs),
  );
}
