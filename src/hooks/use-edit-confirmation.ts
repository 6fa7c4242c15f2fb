import type { AuditDetails } from '../domain/audit-data';
import { CancelledError } from '../domain/errors';
import { getAuditDetails } from '../services/audits/change-audit';
import { useDialogs } from '../ui/use-dialogs';
import { useAction } from './use-action';
import { useSignOffConfirmation } from './use-sign-off-confirmation';

export interface PendingEdit {
  auditId: string;
  /** True if saving would change `current`. */
  isChange: (current: AuditDetails) => boolean;
  /** True if the edited record was saved elsewhere after the editor read it. */
  isStale: (current: AuditDetails) => boolean;
}

/**
 * The returned function asks before an editor overwrites a newer version or clears the signature.
 * It reads the audit again, because an import or a reminder can open other screens above an editor.
 */
export function useEditConfirmation(): (edit: PendingEdit) => Promise<boolean> {
  const { runAction } = useAction();
  const { confirm } = useDialogs();
  const confirmSignOffChange = useSignOffConfirmation();

  function confirmOverwrite(): Promise<boolean> {
    return confirm({
      title: 'Replace the newer version?',
      message: 'This was changed after you opened it. Saving replaces those changes with yours.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  return ({ auditId, isChange, isStale }) =>
    runAction(async (context) => {
      const current = await getAuditDetails(context, auditId);
      if (!isChange(current)) return;
      const canOverwrite = !isStale(current) || (await confirmOverwrite());
      if (!canOverwrite || !(await confirmSignOffChange(current.audit))) throw new CancelledError();
    });
}
