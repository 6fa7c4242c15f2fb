import { updateAudit } from '../../domain/audit-data';
import { UserFacingError } from '../../domain/errors';
import { readDeviceState } from '../../storage/settings-records';
import { changeAudit } from '../audits/change-audit';
import type { ServiceContext } from '../service-context';

/** Takes effect at once, even if the PIN was entered for this audit earlier. */
export async function lockAudit(context: ServiceContext, auditId: string): Promise<void> {
  const { pinHash } = await readDeviceState(context.storage);
  if (pinHash === null) {
    throw new UserFacingError('No PIN is set', 'Set a PIN in Settings, then lock the audit.');
  }
  await changeAudit(context, auditId, (data) => updateAudit(data, { lockedByPin: true }));
  context.authorizedPinScopes.delete(auditId);
}
