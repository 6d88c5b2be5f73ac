import { listBooks } from '../../../database/books';
import { createSerialQueue } from '../../../domain/serialQueue';
import type { ServiceContext } from '../../../services/context';
import { reconcileReminders } from './reconcileReminders';

interface ReminderScheduler {
  /** For a change outside the database: the time, the permission, the settings or the language. */
  refreshReminders(): Promise<void>;
  /** Costs one small query when no book has changed. */
  handleCommit(): Promise<void>;
}

async function readRevisionKey({ database }: ServiceContext): Promise<string> {
  return (await listBooks(database)).map((book) => `${book.id}:${book.revision}`).join();
}

/** Runs `reconcileReminders` one call at a time. All requests that arrive during a run share the next one. */
export function createReminderScheduler(context: ServiceContext): ReminderScheduler {
  const enqueue = createSerialQueue();
  let refreshCount = 0;
  let reconciledInputKey: string | undefined;
  let reconciledTimeZoneOffset: number | undefined;

  async function reconcileIfChanged(): Promise<void> {
    const inputKey = `${refreshCount} ${await readRevisionKey(context)}`;
    if (inputKey === reconciledInputKey) return;
    // Android's alarms are absolute times and do not survive a force stop, so a launch or a new time zone resets them.
    const timeZoneOffset = new Date(context.system.getCurrentTime()).getTimezoneOffset();
    const shouldResetAlarms =
      context.system.operatingSystem === 'android' && timeZoneOffset !== reconciledTimeZoneOffset;
    await reconcileReminders(context, { shouldResetAlarms });
    reconciledInputKey = inputKey;
    reconciledTimeZoneOffset = timeZoneOffset;
  }

  return {
    refreshReminders() {
      refreshCount += 1;
      return enqueue(reconcileIfChanged);
    },
    handleCommit: () => enqueue(reconcileIfChanged),
  };
}
