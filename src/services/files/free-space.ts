import { CancelledError, LowStorageError, UserFacingError } from '../../domain/errors';
import { PinRequiredError } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';

/** Larger than any single write, so a failure below this amount is attributed to the disk. */
const lowStorageThresholdBytes = 25_000_000;

export async function assertFreeSpace(context: ServiceContext, byteCount: number): Promise<void> {
  if ((await context.platform.fileSystem.getFreeBytes()) < byteCount) throw new LowStorageError();
}

/**
 * Returns a LowStorageError if a full disk explains `error`, and otherwise `error`. The native
 * modules have no error code for a full disk, so call this before deleting partial files.
 */
export async function classifyWriteError(
  context: ServiceContext,
  error: unknown,
): Promise<unknown> {
  const isExpected = [UserFacingError, CancelledError, PinRequiredError].some(
    (errorClass) => error instanceof errorClass,
  );
  if (isExpected) return error;
  const isDiskFull =
    /disk is full|no space left/i.test(String(error)) ||
    (await context.platform.fileSystem.getFreeBytes()) < lowStorageThresholdBytes;
  return isDiskFull ? new LowStorageError({ cause: error }) : error;
}
