import type { FailureReason } from './types';

/** A failed install, with the reason that selects the message for the user. */
export class InstallError extends Error {
  name = 'InstallError';
  readonly failureReason: FailureReason;

  constructor(failureReason: FailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failureReason = failureReason;
  }
}
