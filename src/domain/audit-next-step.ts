import type { AuditData } from './audit-data';
import { canClose } from './audit-status';
import { findLastTransfer } from './exchange/bundle-log';
import { getSendBlocker, isNewlySigned } from './exchange/send-availability';
import { getFindingHistories, isAwaitingReview } from './finding-history';

export type AuditStep =
  | 'addFinding'
  | 'signOff'
  | 'sendRequest'
  | 'importResponse'
  | 'review'
  | 'sendFlagged'
  | 'close'
  | 'sendClosure'
  | 'export';

/** True if the site team holds a copy of the closed audit that has not been told so. */
function needsClosureNotice(data: AuditData): boolean {
  return findLastTransfer(data, 'exported')?.purpose === 'request';
}

/** Returns what the auditor of an owned audit most likely does next. */
export function getNextStep(data: AuditData): AuditStep {
  const { audit, findings } = data;
  if (audit.status === 'closed') return needsClosureNotice(data) ? 'sendClosure' : 'export';
  if (audit.status === 'draft') return findings.length === 0 ? 'addFinding' : 'signOff';
  if (getFindingHistories(data).some(isAwaitingReview)) return 'review';
  if (canClose(data)) return 'close';
  if (getSendBlocker(data, 'request') !== null) return 'importResponse';
  return isNewlySigned(data) ? 'sendRequest' : 'sendFlagged';
}
