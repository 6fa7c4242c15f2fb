import { UserFacingError } from '../errors';

export type BundleErrorReason =
  | 'invalid'
  | 'truncated'
  | 'overLimit'
  | 'newerVersion'
  | 'backupFile'
  | 'noMatchingAudit'
  | 'ownRequest';

const invalidTitle = 'This file is not a valid audit bundle';

const titles: Record<BundleErrorReason, string> = {
  invalid: invalidTitle,
  truncated: invalidTitle,
  overLimit: 'This bundle is too large',
  newerVersion: 'This bundle needs a newer app',
  backupFile: 'This is a backup file',
  noMatchingAudit: 'No matching audit',
  ownRequest: 'You created this audit',
};

/** A file that import refuses. Nothing has been changed. */
export class BundleError extends UserFacingError {
  readonly reason: BundleErrorReason;

  constructor(reason: BundleErrorReason, message: string, options?: ErrorOptions) {
    super(titles[reason], message, options);
    this.name = 'BundleError';
    this.reason = reason;
  }
}

/** `problem` is a sentence for the user that names the cause. */
export function createInvalidBundleError(problem: string, cause?: unknown): BundleError {
  return new BundleError('invalid', `${problem} Ask the sender to send it again.`, { cause });
}

export function createOverLimitError(limit: string): BundleError {
  return new BundleError('overLimit', `A bundle can hold at most ${limit}. Nothing was changed.`);
}
