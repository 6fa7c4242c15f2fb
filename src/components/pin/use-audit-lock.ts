import type { Audit } from '../../domain/records/audit';
import { useAction } from '../../hooks/use-action';
import { useSettings } from '../../hooks/use-settings';
import { lockAudit } from '../../services/pin/lock-audit';
import { assertAuditUnlocked } from '../../services/pin/pin-guard';
import { removeAuditLock } from '../../services/pin/remove-audit-lock';
import type { IconName } from '../../ui/icons';
import { useToast } from '../../ui/toast';

export interface AuditLock {
  /** "Lock with PIN" or "Remove lock", for an audit's menu. */
  menuOption: { label: string; icon: IconName; disabledReason?: string };
  toggleLock: () => Promise<void>;
  /** Asks for the PIN now if the audit is locked. Call it before opening an editor. */
  requestUnlock: () => Promise<boolean>;
}

export function useAuditLock(audit: Audit): AuditLock {
  const { hasPin } = useSettings();
  const { runAction } = useAction();
  const { showToast } = useToast();

  async function toggleLock(): Promise<void> {
    await runAction(async (context) => {
      if (audit.lockedByPin) {
        await removeAuditLock(context, audit.id);
        showToast('Lock removed', 'unlock');
      } else {
        await lockAudit(context, audit.id);
        showToast('Audit locked', 'lock');
      }
    }, 'Could not change the lock');
  }

  return {
    menuOption: audit.lockedByPin
      ? { label: 'Remove lock', icon: 'unlock' }
      : {
          label: 'Lock with PIN',
          icon: 'lock',
          disabledReason: hasPin ? undefined : 'Set a PIN in Settings first',
        },
    toggleLock,
    requestUnlock: () => runAction(async (context) => assertAuditUnlocked(context, audit)),
  };
}
