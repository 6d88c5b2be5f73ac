import type { Unsubscribe } from '../../../domain/emitter';
import { createSerialQueue } from '../../../domain/serialQueue';
import type { ServiceContext } from '../../../services/context';
import { createDailySnapshots } from './dailySnapshots';

/** Leaves the first seconds to the first screen and the sync with the phone's contacts. */
const START_DELAY_MS = 15_000;

/** Creates the daily snapshots shortly after this call and after each return to the foreground. */
export function scheduleDailySnapshots(context: ServiceContext): Unsubscribe {
  const enqueue = createSerialQueue();
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runJob(): void {
    // After a failure, Backups lists the book as changed and the next foreground tries again.
    enqueue(() => createDailySnapshots(context, { signal: controller.signal })).catch(() => undefined);
  }

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(runJob, START_DELAY_MS);
  }

  restartTimer();
  const unsubscribe = context.system.onForeground(restartTimer);
  return () => {
    unsubscribe();
    clearTimeout(timer);
    controller.abort();
  };
}
