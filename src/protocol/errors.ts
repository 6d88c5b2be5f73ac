import { AppError, isDiskFullError } from '../domain/errors';
import { JobCancelledError } from '../domain/jobs';

/** The reasons that one side reports to the other in an `abort` message. */
export const ABORT_REASONS = [
  'cancelled',
  'rejected',
  'codesDiffer',
  'timedOut',
  'corrupted',
  'tooLarge',
  'diskFull',
  'unexpected',
] as const;

export type FailureReason =
  | (typeof ABORT_REASONS)[number]
  | 'unreachable'
  | 'busy'
  | 'disconnected'
  | 'peerNewer'
  | 'peerOlder'
  | 'tooManyAttempts';

/** The end of a transfer that did not complete. `reason` selects the text that the user sees. */
export class TransferError extends Error {
  readonly reason: FailureReason;
  /** True when the peer reported `reason`. */
  readonly isRemote: boolean;

  constructor(reason: FailureReason, message: string, options: ErrorOptions & { isRemote?: boolean } = {}) {
    super(message, options);
    this.name = 'TransferError';
    this.reason = reason;
    this.isRemote = options.isRemote ?? false;
  }
}

function getFailureReason(error: unknown): FailureReason {
  if (error instanceof JobCancelledError) return 'cancelled';
  if (isDiskFullError(error)) return 'diskFull';
  if (!(error instanceof AppError)) return 'unexpected';
  if (error.code === 'fileTooLarge' || error.code === 'tooManyContacts') return 'tooLarge';
  return error.code === 'invalidBackup' ? 'corrupted' : 'unexpected';
}

export function toTransferError(error: unknown): TransferError {
  if (error instanceof TransferError) return error;
  const reason = getFailureReason(error);
  return new TransferError(reason, `The transfer failed with reason ${reason}`, { cause: error });
}
