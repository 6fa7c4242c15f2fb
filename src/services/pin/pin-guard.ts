import type { Audit } from '../../domain/records/audit';
import { isUsedByLockedAudit, readLockedAuditCount } from '../../storage/pin-records';
import { readDeviceState } from '../../storage/settings-records';
import type { ServiceContext } from '../service-context';

/** Thrown before anything changes. The UI asks for the PIN and repeats the operation. */
export class PinRequiredError extends Error {
  /** An audit id, or the name of a device-wide scope. */
  readonly scope: string;
  /** Tells the user why the PIN is needed. */
  readonly reason: string;

  constructor(scope: string, reason: string) {
    super(`scope ${scope} is not in authorizedPinScopes`);
    this.name = 'PinRequiredError';
    this.scope = scope;
    this.reason = reason;
  }
}

export function assertAuditUnlocked(
  context: ServiceContext,
  audit: Pick<Audit, 'id' | 'title' | 'lockedByPin'>,
): void {
  if (audit.lockedByPin && !context.authorizedPinScopes.has(audit.id)) {
    throw new PinRequiredError(audit.id, `${audit.title} is locked.`);
  }
}

/** The scopes that belong to no single audit, each with the reason that the prompt shows. */
const deviceScopeReasons = {
  changePin: 'Enter the current PIN to choose a new one.',
  removePin: 'The PIN is needed to remove it.',
  severities: 'Locked audits use these severities.',
  directory: 'A locked audit shows these details.',
  restoreBackup: 'Restoring replaces all data on this phone.',
  deleteBackup: 'The PIN is needed to delete a backup.',
  replaceOldestBackup: 'A new backup replaces the oldest one.',
};

export type DeviceScope = keyof typeof deviceScopeReasons;

/** Rejects with a PinRequiredError if the device has a PIN that was not entered for `scope`. */
export async function assertPinEntered(context: ServiceContext, scope: DeviceScope): Promise<void> {
  const { pinHash } = await readDeviceState(context.storage);
  if (pinHash !== null && !context.authorizedPinScopes.has(scope)) {
    throw new PinRequiredError(scope, deviceScopeReasons[scope]);
  }
}

/** Call before changing severities: while any audit is locked, that change needs the PIN. */
export async function assertSeveritiesUnlocked(context: ServiceContext): Promise<void> {
  if ((await readLockedAuditCount(context.storage)) > 0) {
    await assertPinEntered(context, 'severities');
  }
}

/** Call before changing the location or contact `id`, which a locked audit may display. */
export async function assertDirectoryRecordUnlocked(
  context: ServiceContext,
  id: string,
): Promise<void> {
  if (await isUsedByLockedAudit(context.storage, id)) await assertPinEntered(context, 'directory');
}
