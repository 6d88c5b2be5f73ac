import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { createServiceContext } from '../../src/services/context';
import { sweepFiles } from '../../src/services/sweepFiles';
import { seedEveryTable, type SeededData } from '../seedEveryTable';
import { createCheckpoint, createUuidSequence, readStoredData } from '../storedData';
import { createFaultInjector, type Fault, type FaultKind, type Outcome } from './faultInjector';

const SEED_TIME = new Date('2027-01-09T08:00').getTime();
const ACTION_TIME = new Date('2027-01-20T08:00').getTime();

/** Does its setup without faults, and returns the action under test. */
export type PrepareAction = (device: FakeDevice, data: SeededData) => Promise<() => Promise<unknown>>;

export type FaultRunner = Awaited<ReturnType<typeof createFaultRunner>>;

/** Runs one action many times. Each run starts from the same data, time and ids, so that its results are comparable. */
export async function createFaultRunner(prepareAction: PrepareAction) {
  const device = await createFakeDevice();
  const connection = await device.openSqlDatabase();
  device.system.getCurrentTime = () => SEED_TIME;
  const seededData = await seedEveryTable(device);
  device.system.getCurrentTime = () => ACTION_TIME;
  const restoreCheckpoint = await createCheckpoint(device);

  async function runAction(fault?: Fault) {
    await restoreCheckpoint();
    const injector = createFaultInjector();
    const faultyDevice = await createServiceContext({
      ...device,
      crypto: { ...device.crypto, createUuid: createUuidSequence() },
      openSqlDatabase: async () => injector.wrapAdapter(connection, ['executeScript', 'executeStatement', 'queryRows']),
      files: injector.wrapAdapter(device.files, [
        'readBytes',
        'writeBytes',
        'appendBytes',
        'getByteCount',
        'deletePath',
        'listPaths',
      ]),
    });
    const action = await prepareAction(faultyDevice, seededData);
    const dataBefore = fault ? undefined : await readStoredData(device);
    const { outcome, operationCount } = await injector.runAction(action, fault);
    // SQLite discards the open transaction of a process that ends. Without one, ROLLBACK fails.
    if (outcome.status === 'terminated') await connection.executeScript('ROLLBACK').catch(() => undefined);
    return { outcome, operationCount, dataBefore };
  }

  const { outcome, operationCount, dataBefore } = await runAction();
  if (outcome.status === 'rejected') throw outcome.error;
  if (operationCount === 0) throw new Error('The action performs no database or file operation');

  return {
    device,
    seededData,
    dataBefore,
    dataAfter: await readStoredData(device),
    faultlessOutcome: outcome,

    /** Runs the action once for each of its operations, with the fault at that one, and calls `verifyRun`. */
    async forEachFault(kind: FaultKind, verifyRun: (faultyOutcome: Outcome) => Promise<void> | void) {
      for (let operationNumber = 1; operationNumber <= operationCount; operationNumber += 1) {
        try {
          await verifyRun((await runAction({ kind, operationNumber })).outcome);
        } catch (cause) {
          throw new Error(`${kind} at operationNumber ${operationNumber} of ${operationCount}`, { cause });
        }
      }
    },

    /** Starts the next run of the app, including its file sweep. */
    async restartApp() {
      const restartedDevice = await createServiceContext(device);
      await sweepFiles(restartedDevice);
      return restartedDevice;
    },
  };
}
