import type { Audit } from '../../domain/records/audit';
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

export function assertAuditUnlocked(context: ServiceContext, audit: Audit): void {
  if (audit.lockedByPin && !context.authorizedPinScopes.has(audit.id)) {
    throw new PinRequiredError(audit.id, `${audit.title} is locked.`);
  }
}
