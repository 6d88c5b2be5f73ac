import { AppError, isDiskFullError } from '../domain/errors';
import { i18n } from '.';

/** Returns what the user is told about `error`: never a code or a stack trace. */
export function describeError(error: unknown): string {
  if (isDiskFullError(error)) return i18n.t('errors.diskFull');
  return i18n.t(error instanceof AppError ? `errors.${error.code}` : 'errors.unexpected');
}
