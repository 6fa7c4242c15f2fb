import { UserFacingError } from '../../domain/errors';

export class NotABackupError extends UserFacingError {
  constructor() {
    super(
      'This file is not a backup',
      'Choose a .zip file that this app saved as a backup. Nothing was changed.',
    );
    this.name = 'NotABackupError';
  }
}

export class BundleAsBackupError extends UserFacingError {
  constructor() {
    super(
      'This is an audit bundle, not a backup',
      'To open it, go to Audits and import it as a bundle. Nothing was changed.',
    );
    this.name = 'BundleAsBackupError';
  }
}

export class NewerBackupError extends UserFacingError {
  constructor() {
    super(
      'Update the app to restore this backup',
      'It was made by a newer version of the app. Nothing was changed.',
    );
    this.name = 'NewerBackupError';
  }
}

export class DamagedBackupError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super(
      'This backup is damaged',
      'Part of it is missing or unreadable, so nothing was changed. Copy it to this phone again, or choose another backup.',
      options,
    );
    this.name = 'DamagedBackupError';
  }
}
