export type AppErrorCode =
  | 'bookChanged'
  | 'databaseTooNew'
  | 'fileTooLarge'
  | 'invalidBackup'
  | 'localBookProtected'
  | 'notFound'
  | 'snapshotFailed'
  | 'tooManyContacts';

/** An expected failure. `code` selects the text that the user sees; `message` is for developers. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** The wording of SQLite, of Android and POSIX, and of Foundation. None of the native modules exposes a code. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && (DISK_FULL_PATTERN.test(error.message) || isDiskFullError(error.cause));
}
