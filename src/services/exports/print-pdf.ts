import { CancelledError, UserFacingError } from '../../domain/errors';
import type { Printer, PrintOptions } from '../../platform/documents';
import { throwIfCancelled, type JobOptions } from '../files/job-progress';
import { getResourceMutex } from '../resource-mutex';

export const printTimeoutMs = 120_000;

/** The native call never settles if its web view crashes. */
function printWithTimeout(printer: Printer, printOptions: PrintOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      const message = 'The phone took too long to print it. Close other apps and try again.';
      reject(new UserFacingError('The PDF could not be created', message));
    }, printTimeoutMs);
    printer
      .printToFile(printOptions)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Prints one document at a time. The native call cannot be aborted, so cancellation rejects at
 * once and the next call still waits for it.
 */
export function printPdf(
  printer: Printer,
  printOptions: PrintOptions,
  options: JobOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new CancelledError());
    options.signal?.addEventListener('abort', rejectAsCancelled);
    getResourceMutex(printer)
      .runExclusive(() => {
        throwIfCancelled(options);
        return printWithTimeout(printer, printOptions);
      })
      .then(resolve, reject)
      .finally(() => options.signal?.removeEventListener('abort', rejectAsCancelled));
  });
}
