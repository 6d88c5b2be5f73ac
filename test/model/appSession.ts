import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { FakeDevice } from '../../dev/fakes/nodeDevice';
import type { PortableContact } from '../../src/domain/book';
import { AppError } from '../../src/domain/errors';
import { createDailySnapshots } from '../../src/features/backups/services/dailySnapshots';
import { createReminderScheduler } from '../../src/features/birthdays/services/reminderScheduler';
import { syncLocalBook } from '../../src/features/deviceContacts/services/syncLocalBook';
import { purgeExpiredTrash } from '../../src/features/trash/services/trashActions';
import { createServiceContext } from '../../src/services/context';
import { sweepFiles } from '../../src/services/sweepFiles';
import { BOOK_ACTIONS } from './bookActions';
import { CONTACT_ACTIONS } from './contactActions';
import { queryContacts } from './model';
import { createUserChoices, UnavailableActionError, type ActionEffect, type UserAction } from './userChoices';

const RETENTION_DAYS = 30;
const REFUSAL_CODES = ['localBookProtected', 'bookChanged', 'notFound'];

/** `undo` and `restartApp` follow any other action, so they are listed more often. */
export const ACTION_NAMES = [
  ...Object.keys({ ...CONTACT_ACTIONS, ...BOOK_ACTIONS }),
  ...new Array<string>(4).fill('undo'),
  ...new Array<string>(4).fill('restartApp'),
];

function ignoreRefusal(error: unknown) {
  const isRefusal = error instanceof AppError && REFUSAL_CODES.includes(error.code);
  if (!isRefusal && !(error instanceof UnavailableActionError)) throw error;
}

/** Acts as the app around the services: it holds the clock, the last Undo, the start-up tasks and the reminders. */
export async function startAppSession(adapters: FakeDevice, startTime: number) {
  let currentTime = startTime;
  adapters.system.getCurrentTime = () => currentTime;
  let device = await createServiceContext(adapters);
  let scheduler = createReminderScheduler(device);
  let undoableEffect: ActionEffect = {};

  const actionByName: Record<string, UserAction> = {
    ...CONTACT_ACTIONS,
    ...BOOK_ACTIONS,
    async undo() {
      await undoableEffect.undo?.();
      return { purgedContacts: undoableEffect.contactsPurgedByUndo };
    },
    async restartApp(_, { pickItem }) {
      currentTime += pickItem([0, 1, 1, 20]) * millisecondsInDay;
      const expiryTime = currentTime - RETENTION_DAYS * millisecondsInDay;
      const expiredContacts = await queryContacts(device, `deleted_at <= ${expiryTime}`);
      device = await createServiceContext(adapters);
      scheduler = createReminderScheduler(device);
      await Promise.all([sweepFiles(device), purgeExpiredTrash(device, RETENTION_DAYS), syncLocalBook(device)]);
      await createDailySnapshots(device);
      return { purgedContacts: expiredContacts };
    },
  };

  /** Returns the contacts that the action purged with the user's consent. */
  async function performAction(actionName: string, randomNumbers: number[]): Promise<PortableContact[]> {
    currentTime += millisecondsInMinute;
    const choices = createUserChoices(device, randomNumbers);
    const effect = await actionByName[actionName](device, choices).catch(ignoreRefusal);
    // An action without an effect leaves the previous toast, so its Undo can follow other changes.
    if (effect) undoableEffect = effect;
    await scheduler.handleCommit();
    return effect?.purgedContacts ?? [];
  }

  return { performAction };
}
