import type { AuditDetails } from '../../domain/audit-data';
import { getNextStep } from '../../domain/audit-next-step';
import { canClose } from '../../domain/audit-status';
import { getSendBlocker, isNewlySigned } from '../../domain/exchange/send-availability';
import type { SendPurpose } from '../../domain/exchange/send-availability';
import { isOpen } from '../../domain/finding-state';
import { formatFindingCount } from '../../domain/text';
import type { Option } from '../../ui/option-sheet';
import type { AuditAction, AuditActions } from './use-audit-actions';

function getCloseDisabledReason(details: AuditDetails): string | undefined {
  if (canClose(details)) return undefined;
  if (details.audit.auditorSignatureId === null) return 'Sign off the audit first.';
  const openCount = details.findings.filter(isOpen).length;
  return `${formatFindingCount(openCount, details.profile)} still to approve.`;
}

/** Lists the actions that the audit's state allows, except those that the bottom bar shows. */
export function getMenuOptions(
  details: AuditDetails,
  actions: AuditActions,
): Option<AuditAction>[] {
  const { audit, findings, responses } = details;
  const isDraft = audit.status === 'draft';
  const isClosed = audit.status === 'closed';
  const isSigned = !isDraft && !isClosed;
  const canSend = (purpose: SendPurpose): boolean => getSendBlocker(details, purpose) === null;
  const step = getNextStep(details);
  const availableActions = [
    isDraft && actions.signOff,
    canSend('request') && (isNewlySigned(details) ? actions.sendRequest : actions.sendFlagged),
    audit.roundNumber > 0 && {
      ...actions.resend,
      disabledReason: getSendBlocker(details, 'resend')?.message,
    },
    audit.roundNumber > 0 && actions.importResponse,
    isSigned && responses.length > 0 && actions.review,
    !isClosed &&
      step !== 'close' && { ...actions.close, disabledReason: getCloseDisabledReason(details) },
    canSend('closure') && actions.sendClosure,
    isClosed && actions.reopen,
    isSigned && actions.addWithoutPhoto,
    !isClosed && findings.some(isOpen) && actions.changeDueDates,
    !isClosed && findings.length > 1 && actions.reorder,
    actions.followUp,
    actions.showHistory,
    actions.toggleLock,
    actions.delete,
  ];
  return availableActions.flatMap((action) =>
    action && action !== actions[step] ? { ...action, value: action } : [],
  );
}
