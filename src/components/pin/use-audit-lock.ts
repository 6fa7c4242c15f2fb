// TEMPORARY: the owner replaces this file and keeps its exported API.
import type { Audit } from '../../domain/records/audit';
import type { IconName } from '../../ui/icons';

export interface AuditLock {
  /** "Lock with PIN" or "Remove lock", for an audit's menu. */
  menuOption: { label: string; icon: IconName; disabledReason?: string };
  toggleLock: () => Promise<void>;
  /** Asks for the PIN now if the audit is locked. Call it before opening an editor. */
  requestUnlock: () => Promise<boolean>;
}

export function useAuditLock(_audit: Audit): AuditLock {
  return {
    menuOption: { label: 'Lock with PIN', icon: 'lock' },
    toggleLock: async () => undefined,
    requestUnlock: async () => true,
  };
}
