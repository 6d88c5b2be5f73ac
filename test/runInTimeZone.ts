import { runInThisContext } from 'node:vm';

/** Runs `action` with the local time of `timeZone`, an IANA name. */
export function runInTimeZone<TResult>(timeZone: string, action: () => TResult): TResult {
  // Jest gives tests a copy of `process.env`, and Node changes its time zone only on a write to the original.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  environment.TZ = timeZone;
  try {
    return action();
  } finally {
    environment.TZ = originalTimeZone;
  }
}
