import { clearJournal, getJournalState } from '../../../database/deviceWriteJournal';
import { planSync } from '../../../domain/deviceSync/planSync';
import { AppError } from '../../../domain/errors';
import { throwIfCancelled } from '../../../domain/jobs';
import { assertContactCount } from '../../../domain/limits';
import { canReadContacts } from '../../../platform/deviceContacts';
import type { ServiceContext } from '../../../services/context';
import { countPendingChanges } from '../../../services/countPendingChanges';
import { applySyncPlan } from './applySyncPlan';
import { runWithDeviceLock } from './deviceLock';
import { importDevicePhotos } from './importDevicePhotos';
import { readSyncState, type DeviceRead } from './readSyncState';

const MAX_ATTEMPT_COUNT = 3;

/** The user can edit the local book while a sync is being planned, in which case it is planned again. */
async function mergeDeviceRead(context: ServiceContext, deviceRead: DeviceRead): Promise<void> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    const state = await readSyncState(context, deviceRead);
    try {
      return await applySyncPlan(context, state, await planSync(state.input));
    } catch (error) {
      const isConflict = error instanceof AppError && error.code === 'bookChanged';
      if (!isConflict || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** The work of `syncLocalBook`, for a caller that already holds the device lock. Returns null without access. */
export async function pullDeviceChanges(context: ServiceContext, signal?: AbortSignal): Promise<DeviceRead | null> {
  const { database, deviceContacts: store } = context;
  throwIfCancelled(signal);
  const access = await store.getAccess();
  if (!canReadContacts(access)) return null;
  const deviceContacts = await store.listContacts();
  assertContactCount(deviceContacts.length);
  // The read is complete only if access was not narrowed while it ran.
  const hasFullAccess = access === 'full' && (await store.getAccess()) === 'full';
  await mergeDeviceRead(context, { deviceContacts, hasFullAccess });
  await importDevicePhotos(context, signal);

  if ((await getJournalState(database)) === 'unfinished' && (await countPendingChanges(context)) === 0) {
    await database.runTransaction(clearJournal);
  }
  return { deviceContacts, hasFullAccess };
}

/**
 * Applies what changed on the device to the local book: first the text, then the photos. The first sync creates that
 * book. Without access it does nothing, and it never writes to the device.
 */
export async function syncLocalBook(context: ServiceContext, signal?: AbortSignal): Promise<void> {
  await runWithDeviceLock(context, () => pullDeviceChanges(context, signal));
}
