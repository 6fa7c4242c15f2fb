/** An expected failure. `title` and `message` are shown to the user unchanged. */
export class UserFacingError extends Error {
  readonly title: string;

  constructor(title: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.title = title;
  }
}

export class LowStorageError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super(
      'Not enough storage',
      'This phone is running out of space, so nothing was changed. Free up some space and try again.',
      options,
    );
    this.name = 'LowStorageError';
  }
}

export class CancelledError extends Error {
  constructor() {
    super('The operation was aborted through its AbortSignal');
    this.name = 'CancelledError';
  }
}
